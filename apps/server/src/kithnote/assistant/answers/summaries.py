"""Counts and lists of a topic's readings, which are newest first and not empty."""

from collections import Counter
from collections.abc import Sequence
from itertools import pairwise

from kithnote.assistant.answers.statistics import describe_range, describe_total, sort_by_value
from kithnote.assistant.lines import Line, cite_readings, link_reading, list_readings
from kithnote.assistant.questions.periods import Period
from kithnote.assistant.questions.types import Topic
from kithnote.assistant.readings import Reading
from kithnote.assistant.wording import Reader, format_entry_count
from kithnote.catalog.enums import ItemKind
from kithnote.doses.schemas import OUTCOMES_BY_ITEM_CODE

MAX_LISTED_COUNT = 6
MAX_EPISODE_GAP_DAYS = 7


def describe_readings(
    subject: str, period_label: str, topic: Topic, readings: Sequence[Reading], reader: Reader
) -> list[Line]:
    if _is_vital_series(readings):
        heading = f"{subject}: {describe_range(period_label, readings, reader)}"
        return [cite_readings(heading, readings), *_list_vital_series(readings, reader)]
    heading = f"{subject}: {_summarize_readings(period_label, topic, readings, reader)}"
    if len(readings) > MAX_LISTED_COUNT:
        heading += " The latest:"
    return [cite_readings(heading, readings), *list_readings(readings[:MAX_LISTED_COUNT], reader)]


def describe_onset(
    period: Period | None, readings: Sequence[Reading], reader: Reader
) -> list[Line]:
    """An old episode must not pass for the start of the current one, so both are given."""
    latest, first = readings[0], readings[-1]
    lines = [link_reading(first, reader, f"First {period.label if period else 'recorded'}")]
    episode_starts = [
        reading
        for reading, earlier in pairwise(readings)
        if (reading.local_date - earlier.local_date).days > MAX_EPISODE_GAP_DAYS
    ]
    if episode_starts:
        lines.append(link_reading(episode_starts[0], reader, "Again, after a gap of over a week"))
    if latest not in [first, *episode_starts]:
        lines.append(link_reading(latest, reader, "Latest"))
    return lines


def _is_vital_series(readings: Sequence[Reading]) -> bool:
    """A few readings need no figures beside their list, except for the change in a weight."""
    item = readings[0].item
    is_one_vital = item.kind == ItemKind.VITAL and all(other.item is item for other in readings)
    number_count = sum(reading.canonical_value is not None for reading in readings)
    return is_one_vital and number_count > (1 if item.code == "weight" else MAX_LISTED_COUNT)


def _list_vital_series(readings: Sequence[Reading], reader: Reader) -> list[Line]:
    if len(readings) <= MAX_LISTED_COUNT:
        return list_readings(readings, reader)
    lowest, *_, highest = sort_by_value(readings)
    readings_by_heading = {"Latest": readings[0], "Highest": highest, "Lowest": lowest}
    return [
        link_reading(reading, reader, heading) for heading, reading in readings_by_heading.items()
    ]


def _summarize_readings(
    period_label: str, topic: Topic, readings: Sequence[Reading], reader: Reader
) -> str:
    if topic.is_about_doses:
        counts = Counter(OUTCOMES_BY_ITEM_CODE[reading.item_code] for reading in readings)
        outcomes = ", ".join(f"{count} {outcome}" for outcome, count in sorted(counts.items()))
        return f"{outcomes} {period_label}."

    if topic.is_cumulative and any(reading.canonical_value is not None for reading in readings):
        return describe_total(period_label, readings, reader)

    day_count = len({reading.local_date for reading in readings})
    days = f", on {day_count} days" if day_count > 1 else ""
    return f"{format_entry_count(len(readings))} recorded {period_label}{days}."
