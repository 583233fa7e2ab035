"""Values, times and readings in the words of one reader."""

from dataclasses import dataclass
from datetime import date, datetime, time
from decimal import Decimal
from textwrap import shorten
from uuid import UUID
from zoneinfo import ZoneInfo

from kithnote.assistant.readings import Reading
from kithnote.catalog.enums import ItemKind
from kithnote.catalog.schemas import CatalogItem
from kithnote.catalog.units import (
    UnitPreferences,
    convert_from_canonical,
    format_quantity,
    get_preferred_unit,
    round_number,
)
from kithnote.circles.access import CircleAccess
from kithnote.local_time import get_local_date

MAX_DETAIL_LENGTH = 80
HOUR_SYMBOL = "h"

_WORDS_BY_DAYS_AGO = {-1: "tomorrow", 0: "today", 1: "yesterday"}


@dataclass(frozen=True)
class Reader:
    user_id: UUID
    units: UnitPreferences
    time_zone: ZoneInfo
    today: date

    @classmethod
    def from_access(cls, access: CircleAccess, sent_at: datetime) -> "Reader":
        time_zone = access.circle.zone_info
        today = get_local_date(sent_at, time_zone)
        return cls(access.user.id, access.user.unit_preferences, time_zone, today)


def format_date(day: date, today: date) -> str:
    return f"{day:%B} {day.day}" if day.year == today.year else f"{day:%B} {day.day}, {day.year}"


def format_day(day: date, today: date) -> str:
    """Return "today", "yesterday", "tomorrow" or "on December 12"."""
    return _WORDS_BY_DAYS_AGO.get((today - day).days, f"on {format_date(day, today)}")


def format_clock_time(local_time: time) -> str:
    return f"{local_time:%I:%M %p}".removeprefix("0")


def format_time(instant: datetime, reader: Reader) -> str:
    local_time = instant.astimezone(reader.time_zone)
    day = format_day(local_time.date(), reader.today)
    return f"{day} at {format_clock_time(local_time.time())}"


def format_author(author_id: UUID | None, author_name: str, reader: Reader) -> str:
    return "you" if author_id == reader.user_id else author_name


def format_entry_count(entry_count: int) -> str:
    return "1 entry" if entry_count == 1 else f"{entry_count} entries"


def format_value(canonical_value: Decimal, item: CatalogItem, reader: Reader) -> str:
    unit = get_preferred_unit(item, reader.units)
    if unit.symbol == HOUR_SYMBOL:
        # Whole hours are too coarse for a night's sleep.
        return format_quantity(round_number(canonical_value, 1), unit)
    return format_quantity(convert_from_canonical(canonical_value, unit), unit)


def format_reading_value(reading: Reading, reader: Reader) -> str | None:
    if reading.canonical_value is None:
        return None
    if reading.diastolic:
        systolic = round_number(reading.canonical_value, 0)
        return f"{systolic}/{format_reading_value(reading.diastolic, reader)}"
    return format_value(reading.canonical_value, reading.item, reader)


def describe_difference(
    canonical_value: Decimal, earlier_value: Decimal, item: CatalogItem, reader: Reader
) -> str:
    """Return a phrase such as "1.4 kg more than" or "the same as"."""
    unit = get_preferred_unit(item, reader.units)
    difference = convert_from_canonical(canonical_value, unit)
    difference -= convert_from_canonical(earlier_value, unit)
    if difference == 0:
        return "the same as"
    increase, decrease = ("more", "less") if item.code == "weight" else ("higher", "lower")
    return (
        f"{format_quantity(abs(difference), unit)} {increase if difference > 0 else decrease} than"
    )


def describe_reading(reading: Reading, reader: Reader) -> str:
    """Return a phrase such as "Weight (71.4 kg) today at 9:10 AM"."""
    is_present_symptom = reading.item.kind == ItemKind.SYMPTOM and not reading.is_absent
    details = [
        "not present" if reading.is_absent else None,
        reading.severity.value if is_present_symptom else None,
        reading.adl_level.label.lower() if reading.adl_level else None,
        format_reading_value(reading, reader),
        reading.medication_name,
        shorten(reading.value_text or "", MAX_DETAIL_LENGTH, placeholder="…"),
    ]
    detail_text = ", ".join(dict.fromkeys(detail for detail in details if detail))
    label = "Blood pressure" if reading.diastolic else reading.item.label
    subject = f"{label} ({detail_text})" if detail_text else label
    return f"{subject} {format_time(reading.observed_at, reader)}"
