"""The one change against the record that a reply points out."""

from collections.abc import Sequence
from datetime import timedelta
from decimal import Decimal

from sqlalchemy.ext.asyncio import AsyncSession

from kithnote.assistant.readings import Reading, load_readings
from kithnote.assistant.wording import Paragraph, Reader, describe_difference, format_day
from kithnote.catalog.service import ITEMS_BY_CODE, SYSTOLIC_CODE
from kithnote.catalog.units import convert_to_canonical
from kithnote.circles.access import CircleAccess
from kithnote.observations.models import Observation
from kithnote.observations.normalization import find_entered_unit
from kithnote.observations.schemas import ObservationCreate

COMPARISON_WINDOW = timedelta(days=30)

# The smallest change that a reply mentions, in the canonical unit. Most relevant vital first.
_MIN_CHANGES_BY_VITAL_CODE = {
    "weight": Decimal("0.2"),
    "oxygen_saturation": Decimal(2),
    "temperature": Decimal("0.5"),
    "blood_glucose": Decimal(20),
    SYSTOLIC_CODE: Decimal(10),
    "heart_rate": Decimal(10),
    "respiratory_rate": Decimal(4),
}


async def find_change(
    session: AsyncSession, access: CircleAccess, rows: Sequence[ObservationCreate], reader: Reader
) -> Paragraph | None:
    """Describe the most relevant vital among `rows` that differs from the reading before it."""
    latest_rows_by_code = {
        row.item_code: row for row in sorted(rows, key=lambda row: row.observed_at)
    }
    for item_code in _MIN_CHANGES_BY_VITAL_CODE:
        row = latest_rows_by_code.get(item_code)
        if row and (change := await _compare_with_record(session, access, row, reader)):
            return change
    return None


async def _compare_with_record(
    session: AsyncSession, access: CircleAccess, row: ObservationCreate, reader: Reader
) -> Paragraph | None:
    value = _get_plausible_canonical_value(row)
    previous = await _load_previous_reading(session, access, row)
    if value is None or previous is None or previous.canonical_value is None:
        return None
    if abs(value - previous.canonical_value) < _MIN_CHANGES_BY_VITAL_CODE[row.item_code]:
        return None

    difference = describe_difference(value, previous.canonical_value, previous.item, reader)
    is_today = previous.local_date == reader.today
    day = "earlier today" if is_today else format_day(previous.local_date, reader.today)
    return Paragraph(f"{previous.item.label} is {difference} {day}.", [previous])


async def _load_previous_reading(
    session: AsyncSession, access: CircleAccess, row: ObservationCreate
) -> Reading | None:
    readings = await load_readings(
        session,
        access,
        Observation.item_code == row.item_code,
        Observation.observed_at.between(row.observed_at - COMPARISON_WINDOW, row.observed_at),
        limit=1,
    )
    return next(iter(readings), None)


def _get_plausible_canonical_value(row: ObservationCreate) -> Decimal | None:
    unit = find_entered_unit(row, ITEMS_BY_CODE[row.item_code])
    if unit and row.value_number is not None and unit.min <= row.value_number <= unit.max:
        return convert_to_canonical(row.value_number, unit)
    return None
