"""Figures over readings that have one unit, are newest first and include a number."""

from collections.abc import Sequence
from decimal import Decimal
from statistics import mean

from kithnote.assistant.lines import Line, cite_readings, link_reading
from kithnote.assistant.questions.types import QuestionKind
from kithnote.assistant.readings import Reading
from kithnote.assistant.wording import (
    Reader,
    describe_difference,
    format_day,
    format_entry_count,
    format_reading_value,
    format_value,
)
from kithnote.catalog.service import FLUID_CODE
from kithnote.catalog.units import round_number


def describe_extreme(
    kind: QuestionKind, period_label: str, readings: Sequence[Reading], reader: Reader
) -> list[Line]:
    ranked_readings = sort_by_value(readings)
    if kind == QuestionKind.HIGHEST:
        return [link_reading(ranked_readings[-1], reader, f"Highest {period_label}")]
    return [link_reading(ranked_readings[0], reader, f"Lowest {period_label}")]


def describe_average(
    subject: str, period_label: str, readings: Sequence[Reading], reader: Reader
) -> list[Line]:
    entry_count = format_entry_count(len(_list_values(readings)))
    average = _format_average(readings, reader)
    text = f"{subject}: the average {period_label} is {average}, from {entry_count}."
    return [cite_readings(text + _describe_text_readings(readings), readings)]


def describe_total(period_label: str, readings: Sequence[Reading], reader: Reader) -> str:
    values = _list_values(readings)
    item = _select_numeric(readings)[0].item
    total = format_value(sum(values, Decimal(0)), item, reader)
    text = f"{total} recorded {period_label}, in {format_entry_count(len(values))}."
    text += _describe_daily_average(_select_numeric(readings), reader)
    if missing_count := sum(reading.item is item for reading in readings) - len(values):
        text += f" This leaves out {format_entry_count(missing_count)} with no amount."
    return text


def describe_range(period_label: str, readings: Sequence[Reading], reader: Reader) -> str:
    ranked_readings = sort_by_value(_select_numeric(readings))
    lowest = format_reading_value(ranked_readings[0], reader)
    highest = format_reading_value(ranked_readings[-1], reader)
    text = f"{len(readings)} readings {period_label}, between {lowest} and {highest}."
    if readings[0].item_code != "weight":
        average = _format_average(readings, reader)
        return f"{text} The average was {average}.{_describe_text_readings(readings)}"
    values = _list_values(readings)
    difference = describe_difference(values[0], values[-1], readings[0].item, reader)
    return f"{text} The latest is {difference} {format_day(readings[-1].local_date, reader.today)}."


def _describe_daily_average(readings: Sequence[Reading], reader: Reader) -> str:
    """Today's drinks are not complete yet, so they would lower the average."""
    omits_today = readings[0].item_code == FLUID_CODE and readings[0].local_date == reader.today
    if omits_today:
        readings = [reading for reading in readings if reading.local_date != reader.today]
    day_count = len({reading.local_date for reading in readings})
    if day_count < 2:
        return ""
    total = sum(_list_values(readings), Decimal(0))
    average = format_value(total / day_count, readings[0].item, reader)
    days = f"{day_count} days logged before today" if omits_today else f"{day_count} days logged"
    return f" That’s about {average} a day on the {days}."


def _format_average(readings: Sequence[Reading], reader: Reader) -> str:
    average = mean(_list_values(readings))
    if diastolics := [reading.diastolic for reading in readings if reading.diastolic]:
        return f"{round_number(average, 0)}/{_format_average(diastolics, reader)}"
    return format_value(average, _select_numeric(readings)[0].item, reader)


def _describe_text_readings(readings: Sequence[Reading]) -> str:
    text_count = len(sort_by_value(readings)) - len(_select_numeric(readings))
    displays = " or ".join(readings[0].item.text_readings)
    sentence = f" The numbers leave out {text_count} where the meter read {displays}."
    return sentence if text_count else ""


def sort_by_value(readings: Sequence[Reading]) -> list[Reading]:
    comparable_readings = [reading for reading in readings if reading.sort_value is not None]
    return sorted(comparable_readings, key=lambda reading: reading.sort_value or 0)


def _select_numeric(readings: Sequence[Reading]) -> list[Reading]:
    return [reading for reading in readings if reading.canonical_value is not None]


def _list_values(readings: Sequence[Reading]) -> list[Decimal]:
    return [reading.canonical_value for reading in readings if reading.canonical_value is not None]
