"""Changes to saved observations. `use_cases.write_observations` adds their consequences."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from kithnote.circles.access import CircleAccess, require_author_or_owner
from kithnote.database import get_current_time
from kithnote.errors import ForbiddenError
from kithnote.observations.blood_pressure_edits import prepare_edited_rows
from kithnote.observations.medication_names import resolve_medication_names
from kithnote.observations.models import Observation, ObservationStatus
from kithnote.observations.normalization import build_column_values
from kithnote.observations.queries import is_in_record_of, is_same_reading_as
from kithnote.observations.reads import get_observation
from kithnote.observations.replays import require_replay
from kithnote.observations.schemas import ObservationCreate, ObservationFields

_INSERT_NEW_ROWS = (
    insert(Observation)
    .on_conflict_do_nothing()
    .returning(Observation)
    .execution_options(render_nulls=True)
)


async def insert_observations(
    session: AsyncSession,
    access: CircleAccess,
    rows: Sequence[ObservationCreate],
    source_message_id: UUID | None,
    status: ObservationStatus = ObservationStatus.SAVED,
) -> list[Observation]:
    """Insert `rows`, which must not be empty, and return the new ones.

    A replayed row is skipped, so it undoes no edit and revives no deletion. Any other row
    whose id exists raises `ConflictError`.
    """
    medication_names = await resolve_medication_names(session, access.circle, rows)
    now = get_current_time()
    values = [
        build_column_values(row)
        | {
            "circle_id": access.circle.id,
            "author_id": access.user.id,
            "source_message_id": source_message_id,
            "source_text": row.source_text if source_message_id else None,
            "medication_name": medication_name,
            "status": status,
            "created_at": now,
            "updated_at": now,
        }
        for row, medication_name in zip(rows, medication_names, strict=True)
    ]
    inserted = list(await session.scalars(_INSERT_NEW_ROWS, values))
    if len(inserted) < len(rows):
        await require_replay(session, access, rows)
    return inserted


async def get_own_observation(
    session: AsyncSession, access: CircleAccess, observation_id: UUID
) -> Observation:
    observation = await get_observation(session, access, observation_id)
    if observation.author_id != access.user.id:
        raise ForbiddenError("not_author", "Only the author can change an observation.")
    return observation


async def apply_edits(
    session: AsyncSession,
    access: CircleAccess,
    observations: Sequence[Observation],
    rows: Sequence[ObservationFields],
) -> None:
    """Replace the fields of each of `observations` with those of the row at the same index."""
    rows = await prepare_edited_rows(session, access, observations, rows)
    medication_names = await resolve_medication_names(session, access.circle, rows)
    for observation, row, medication_name in zip(observations, rows, medication_names, strict=True):
        if row.medication_id != observation.medication_id:
            observation.medication_name = medication_name
        for column_name, value in build_column_values(row).items():
            setattr(observation, column_name, value)
        observation.updated_at = observation.edited_at = get_current_time()


async def mark_reading_deleted(
    session: AsyncSession, access: CircleAccess, observation_id: UUID
) -> list[Observation]:
    """Mark an observation deleted, with the other half of a blood pressure, and return them."""
    requested = await get_observation(session, access, observation_id)
    require_author_or_owner(access, requested.author_id)
    statement = select(Observation).where(
        is_in_record_of(access.membership), is_same_reading_as(requested)
    )
    observations = list(await session.scalars(statement))
    for observation in observations:
        observation.status = ObservationStatus.DELETED
        observation.updated_at = get_current_time()
    return observations
