"""The link from a dose to a medication of its circle."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kithnote.circles.models import Circle
from kithnote.errors import FieldError
from kithnote.medications.models import Medication
from kithnote.observations.schemas import ObservationFields
from kithnote.observations.validation import raise_for_field_errors


async def resolve_medication_names(
    session: AsyncSession, circle: Circle, rows: Sequence[ObservationFields]
) -> list[str | None]:
    """Return the medication name of each row, or raise if a medication is not in `circle`.

    A removed medication is accepted, because its dose may have been queued before the removal.
    """
    medication_ids = {row.medication_id for row in rows if row.medication_id}
    names_by_id = await _fetch_names(session, circle, medication_ids) if medication_ids else {}
    raise_for_field_errors(
        [
            FieldError(
                "medicationId", "unknown_medication", "medicationId is not in this circle.", index
            )
            for index, row in enumerate(rows)
            if row.medication_id and row.medication_id not in names_by_id
        ]
    )
    return [names_by_id[row.medication_id] if row.medication_id else None for row in rows]


async def _fetch_names(
    session: AsyncSession, circle: Circle, medication_ids: set[UUID]
) -> dict[UUID, str]:
    result = await session.execute(
        select(Medication.id, Medication.name).where(
            Medication.circle_id == circle.id, Medication.id.in_(medication_ids)
        )
    )
    return dict(result.all())
