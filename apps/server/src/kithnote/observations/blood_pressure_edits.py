"""Keeps an edited blood pressure whole, and distinct from the others of its save."""

from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kithnote.circles.access import CircleAccess
from kithnote.errors import FieldError
from kithnote.observations.blood_pressure import (
    BLOOD_PRESSURE_CODES,
    MAX_SEPARATION_OFFSET,
    separate_blood_pressure_pairs,
)
from kithnote.observations.models import Observation
from kithnote.observations.queries import is_in_record_of
from kithnote.observations.schemas import ObservationFields
from kithnote.observations.validation import raise_for_field_errors


async def prepare_edited_rows(
    session: AsyncSession,
    access: CircleAccess,
    observations: Sequence[Observation],
    rows: Sequence[ObservationFields],
) -> list[ObservationFields]:
    """Return `rows` with a unique time for each pair. Raise `InvalidInputError` for half a pair."""
    siblings = await _list_sibling_blood_pressures(session, access, observations, rows)
    _require_whole_pairs(observations, siblings)
    return separate_blood_pressure_pairs(rows, [sibling.observed_at for sibling in siblings])


async def _list_sibling_blood_pressures(
    session: AsyncSession,
    access: CircleAccess,
    observations: Sequence[Observation],
    rows: Sequence[ObservationFields],
) -> list[Observation]:
    """Return the other blood pressure rows of the same saves, around the old and new times."""
    versions: list[Observation | ObservationFields] = [*observations, *rows]
    times = [row.observed_at for row in versions if row.item_code in BLOOD_PRESSURE_CODES]
    if not times:
        return []
    statement = select(Observation).where(
        is_in_record_of(access.membership),
        Observation.item_code.in_(BLOOD_PRESSURE_CODES),
        Observation.observed_at.between(min(times), max(times) + MAX_SEPARATION_OFFSET),
        Observation.created_at.in_({observation.created_at for observation in observations}),
        Observation.id.not_in([row.id for row in rows]),
    )
    return list(await session.scalars(statement))


def _require_whole_pairs(
    observations: Sequence[Observation], siblings: Sequence[Observation]
) -> None:
    """An edit of one half could not be validated against the other, and could split the pair."""
    sibling_keys = {(sibling.observed_at, sibling.created_at) for sibling in siblings}
    raise_for_field_errors(
        [
            FieldError("id", "incomplete_pair", "The other half of id's pair is missing.", index)
            for index, observation in enumerate(observations)
            if observation.item_code in BLOOD_PRESSURE_CODES
            and (observation.observed_at, observation.created_at) in sibling_keys
        ]
    )
