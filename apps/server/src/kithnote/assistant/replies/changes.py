"""The one change against the record that a reply points out."""

from collections.abc import Sequence
from datetime import timedelta
from decimal import Decimal

from sqlalchemy.ext.asyncio import AsyncSession

from kithnote.assistant.readings import load_readings
from kithnote.assistant.wording import Paragraph, Reader, describe_difference, format_day
from kithnote.catalog.service import ITEMS_BY_CODE, SYSTOLIC_CODE
from kithnote.catalog.units import convert_to_canonical
from kithnote.circles.access import CircleAccess
from kithnote.observations.models import Observation
from kithnote.observations.normalization import find_entered_unit
from kithnote.observations.schemas import ObservationCreate

COMPARISON_WINDOW = timedelta(days=30)

# Most relevant first.
_COMPARED_VITAL_CODES = [
    "weight",
    "oxygen_saturation",
    "temperature",
    "blood_glucose",
    SYSTOLIC_CODE,
    "heart_rate",
    "respiratory_rate",
]


async def find_change(
    session: AsyncSession, access: CircleAccess, rows: Sequence[ObservationCreate], reader: Reader
) -> Paragraph | None:
    """Compare the most relevant vital among `rows` with the saved reading before it."""
    compared_vital = _select_vital(rows)
    if compared_vital is None:
        return None
    row, canonical_value = compared_vital
    readings = await load_readings(
        session,
        access,
        Observation.item_code == row.item_code,
        Observation.observed_at.between(row.observed_at - COMPARISON_WINDOW, row.observed_at),
        limit=1,
    )
    previous = next(iter(readings), None)
    if previous is None or previous.canonical_value is None:
        return None

    item = previous.item
    difference = describe_difference(canonical_value, previous.canonical_value, item, reader)
    is_today = previous.local_date == reader.today
    day = "earlier today" if is_today else format_day(previous.local_date, reader.today)
    return Paragraph(f"{item.label} is {difference} {day}.", [previous])


def _select_vital(rows: Sequence[ObservationCreate]) -> tuple[ObservationCreate, Decimal] | None:
    """Return the most relevant row with a plausible number, and its canonical value."""
    for item_code in _COMPARED_VITAL_CODES:
        item_rows = [row for row in reversed(rows) if row.item_code == item_code]
        row = max(item_rows, key=lambda row: row.observed_at, default=None)
        if row is None or row.value_number is None:
            continue
        unit = find_entered_unit(row, ITEMS_BY_CODE[item_code])
        if unit and unit.min <= row.value_number <= unit.max:
            return row, convert_to_canonical(row.value_number, unit)
    return None
