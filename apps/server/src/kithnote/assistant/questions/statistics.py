"""Totals and ranges over the readings of one item."""

from collections.abc import Sequence
from decimal import Decimal
from statistics import mean

from kithnote.assistant.questions.periods import Period
from kithnote.assistant.questions.topics import FLUIDS
from kithnote.assistant.readings import Reading
from kithnote.assistant.wording import (
    Reader,
    describe_difference,
    format_day,
    format_entry_count,
    format_reading_value,
    format_value,
)
from kithnote.catalog.enums import ItemKind


def describe_statistics(readings: Sequence[Reading], period: Period, reader: Reader) -> str | None:
    """Return None if `readings`, which are newest first, are better listed one by one."""
    item = readings[0].item
    values = [
        reading.canonical_value for reading in readings if reading.canonical_value is not None
    ]
    if not values or any(reading.item_code != item.code for reading in readings):
        return None
    if item.kind == ItemKind.WELLNESS or item.code in FLUIDS.item_codes:
        return _describe_total(readings, values, period, reader)
    if item.kind == ItemKind.VITAL and len(values) > 1:
        return _describe_range(readings, values, period, reader)
    return None


def _describe_total(
    readings: Sequence[Reading], values: Sequence[Decimal], period: Period, reader: Reader
) -> str:
    item = readings[0].item
    total = sum(values, Decimal(0))
    sentences = [
        f"{format_value(total, item, reader)} recorded {period.label}, "
        f"in {format_entry_count(len(values))}."
    ]
    day_count = len({reading.local_date for reading in _select_numeric(readings)})
    if day_count > 1:
        average = format_value(total / day_count, item, reader)
        sentences.append(f"That’s about {average} a day on the {day_count} days logged.")
    if missing_count := len(readings) - len(values):
        sentences.append(f"This leaves out {format_entry_count(missing_count)} with no amount.")
    return " ".join(sentences)


def _describe_range(
    readings: Sequence[Reading], values: Sequence[Decimal], period: Period, reader: Reader
) -> str:
    latest = readings[0]
    numeric_readings = _select_numeric(readings)
    lowest = format_reading_value(numeric_readings[values.index(min(values))], reader)
    highest = format_reading_value(numeric_readings[values.index(max(values))], reader)
    sentences = [f"{len(readings)} readings {period.label}, between {lowest} and {highest}."]
    if latest.item_code == "weight":
        difference = describe_difference(values[0], values[-1], latest.item, reader)
        sentences.append(
            f"The latest is {difference} {format_day(readings[-1].local_date, reader.today)}."
        )
    elif not latest.diastolic:
        sentences.append(f"The average was {format_value(mean(values), latest.item, reader)}.")
    if off_scale_count := len(readings) - len(values):
        displays = " or ".join(latest.item.text_readings)
        sentences.append(
            f"The numbers leave out {off_scale_count} where the meter read {displays}."
        )
    return " ".join(sentences)


def _select_numeric(readings: Sequence[Reading]) -> list[Reading]:
    return [reading for reading in readings if reading.canonical_value is not None]
