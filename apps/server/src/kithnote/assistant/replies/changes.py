"""The one change against the record that a reply points out."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta
from decimal import Decimal

from sqlalchemy.ext.asyncio import AsyncSession

from kithnote.assistant.readings import Reading, load_readings
from kithnote.assistant.wording import Reader, describe_difference, format_day
from kithnote.catalog.service import SYSTOLIC_CODE
from kithnote.circles.access import CircleAccess
from kithnote.observations.models import Observation

COMPARISON_WINDOW = timedelta(days=30)
# Enough for the week of weights that the weight gain rule compares.
EARLIER_READING_COUNT = 14
MAX_PLAUSIBLE_WEIGHT_CHANGE_RATIO = Decimal("0.1")

# The smallest change that a reply mentions, in the canonical unit. Most relevant vital first.
# Blood sugar is absent because it rises and falls with every meal.
_MIN_CHANGES_BY_VITAL_CODE = {
    "weight": Decimal("0.2"),
    "oxygen_saturation": Decimal(2),
    "temperature": Decimal("0.5"),
    SYSTOLIC_CODE: Decimal(10),
    "heart_rate": Decimal(10),
    "respiratory_rate": Decimal(4),
}


@dataclass(frozen=True)
class Change:
    text: str
    earlier_readings: Sequence[Reading]
    """Newest first. `text` compares the reported reading with the first."""
    is_plausible: bool


async def find_change(
    session: AsyncSession, access: CircleAccess, readings: Sequence[Reading], reader: Reader
) -> Change | None:
    """Return the most relevant of `readings` that differs from the saved reading before it."""
    latest_readings_by_code = {
        reading.item_code: reading
        for reading in sorted(readings, key=lambda reading: reading.observed_at)
    }
    for item_code in _MIN_CHANGES_BY_VITAL_CODE:
        reading = latest_readings_by_code.get(item_code)
        if reading and (change := await _compare_with_record(session, access, reading, reader)):
            return change
    return None


async def _compare_with_record(
    session: AsyncSession, access: CircleAccess, reading: Reading, reader: Reader
) -> Change | None:
    end = reading.observed_at
    earlier_readings = await load_readings(
        session,
        access,
        Observation.item_code == reading.item_code,
        Observation.observed_at.between(end - COMPARISON_WINDOW, end),
        limit=EARLIER_READING_COUNT if reading.item_code == "weight" else 1,
    )
    value = reading.canonical_value
    previous_value = earlier_readings[0].canonical_value if earlier_readings else None
    if value is None or previous_value is None:
        return None
    size = abs(value - previous_value)
    if size < _MIN_CHANGES_BY_VITAL_CODE[reading.item_code]:
        return None

    difference = describe_difference(value, previous_value, reading.item, reader)
    is_plausible = (
        reading.item_code != "weight" or size <= MAX_PLAUSIBLE_WEIGHT_CHANGE_RATIO * previous_value
    )
    text = _describe_change(reading, difference, earlier_readings[0], reader)
    return Change(text, earlier_readings, is_plausible)


def _describe_change(reading: Reading, difference: str, previous: Reading, reader: Reader) -> str:
    is_today = reading.local_date == reader.today
    previous_day = format_day(previous.local_date, reader.today)
    if previous.local_date == reading.local_date:
        previous_day = "earlier today" if is_today else "earlier that day"
    verb = "is" if is_today else f"{format_day(reading.local_date, reader.today)} was"
    return f"{reading.item.label} {verb} {difference} {previous_day}."
