from datetime import timedelta

from sqlalchemy import delete

from kithnote.database import SessionFactory, get_current_time
from kithnote.observations.models import (
    DELETED_RETENTION,
    DRAFT_LIFETIME,
    Observation,
    ObservationStatus,
)


async def purge_expired_drafts(session_factory: SessionFactory) -> None:
    await _purge_observations(session_factory, ObservationStatus.DRAFT, DRAFT_LIFETIME)


async def purge_deleted_observations(session_factory: SessionFactory) -> None:
    await _purge_observations(session_factory, ObservationStatus.DELETED, DELETED_RETENTION)


async def _purge_observations(
    session_factory: SessionFactory, status: ObservationStatus, retention: timedelta
) -> None:
    async with session_factory.begin() as session:
        await session.execute(
            delete(Observation).where(
                Observation.status == status,
                Observation.updated_at <= get_current_time() - retention,
            )
        )
