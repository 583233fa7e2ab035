"""Extracted observations that await review. Only their author ever sees them."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, and_, delete
from sqlalchemy.ext.asyncio import AsyncSession

from kithnote.circles.access import CircleAccess
from kithnote.database import get_current_time
from kithnote.observations.models import DRAFT_LIFETIME, Observation, ObservationStatus
from kithnote.observations.queries import fetch_responses, select_responses
from kithnote.observations.schemas import ObservationResponse


async def list_drafts(
    session: AsyncSession, access: CircleAccess, draft_ids: Collection[UUID]
) -> list[ObservationResponse]:
    """Return the unexpired drafts among `draft_ids`, whether or not the purge has run."""
    statement = select_responses(access).where(
        Observation.id.in_(draft_ids),
        is_own_draft(access),
        Observation.updated_at > get_current_time() - DRAFT_LIFETIME,
    )
    return await fetch_responses(session, statement)


async def delete_drafts(
    session: AsyncSession, access: CircleAccess, draft_ids: Collection[UUID]
) -> None:
    await session.execute(
        delete(Observation).where(Observation.id.in_(draft_ids), is_own_draft(access))
    )


def is_own_draft(access: CircleAccess) -> ColumnElement[bool]:
    return and_(
        Observation.circle_id == access.circle.id,
        Observation.author_id == access.user.id,
        Observation.status == ObservationStatus.DRAFT,
    )
