"""Tells a replayed save from a different one with the same ids, such as a second phone's."""

from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kithnote.circles.access import CircleAccess
from kithnote.errors import ConflictError, FieldError
from kithnote.observations.models import Observation
from kithnote.observations.normalization import build_column_values
from kithnote.observations.schemas import ObservationFields


async def require_replay(
    session: AsyncSession, access: CircleAccess, rows: Sequence[ObservationFields]
) -> None:
    """Raise `ConflictError` unless the user has stored each of `rows` with the same values."""
    statement = select(Observation).where(
        Observation.id.in_([row.id for row in rows]),
        Observation.circle_id == access.circle.id,
        Observation.author_id == access.user.id,
    )
    stored_by_id = {stored.id: stored for stored in await session.scalars(statement)}
    if len(stored_by_id) != len(rows):
        raise ConflictError("id_in_use", "An observation id belongs to another author or circle.")
    field_errors = [
        FieldError("id", "already_saved", "id is already saved with other values.", row_index)
        for row_index, row in enumerate(rows)
        if _has_other_values(stored_by_id[row.id], row)
    ]
    if field_errors:
        raise ConflictError("already_saved", "No observation was saved; see errors.", field_errors)


def _has_other_values(stored: Observation, row: ObservationFields) -> bool:
    # After an edit, a true replay differs from the stored values too.
    if stored.edited_at:
        return False
    values = build_column_values(row)
    return any(getattr(stored, name) != values[name] for name in ObservationFields.model_fields)
