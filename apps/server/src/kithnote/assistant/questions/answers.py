"""The wording of answers. An empty result is "none recorded", since unlogged is not zero."""

from collections.abc import Sequence
from decimal import Decimal

from kithnote.assistant.questions.periods import Period
from kithnote.assistant.questions.statistics import describe_statistics
from kithnote.assistant.questions.topics import FLUIDS, Topic
from kithnote.assistant.readings import Reading, select_first_per_item
from kithnote.assistant.wording import (
    Paragraph,
    Reader,
    describe_with_author,
    format_entry_count,
    format_value,
)
from kithnote.catalog.enums import Category, ItemKind
from kithnote.medications.models import Allergy, Medication

MAX_LISTED_READING_COUNT = 5


def describe_latest(topic: Topic, readings: Sequence[Reading], reader: Reader) -> Paragraph:
    if not readings:
        return Paragraph(f"{topic.label}: none recorded.")
    if len(readings) == 1:
        text = f"Last recorded: {describe_with_author(readings[0], reader)}."
    else:
        text = f"Last recorded:{_list_readings(readings, reader)}"
    return Paragraph(text, readings, readings)


def describe_empty_period(
    topic: Topic, period: Period, latest_readings: Sequence[Reading], reader: Reader
) -> Paragraph:
    text = f"{topic.label}: none recorded {period.label}."
    if latest_readings:
        text += f"\n{describe_latest(topic, latest_readings, reader).text}"
    return Paragraph(text, latest_readings, latest_readings)


def describe_period(
    topic: Topic, period: Period, readings: Sequence[Reading], reader: Reader
) -> Paragraph:
    """Summarize `readings`, which are newest first and not empty."""
    if len(readings) > 1 and (statistics := describe_statistics(readings, period, reader)):
        heading = f"{topic.label}: {statistics} Last entry:"
        return Paragraph(heading + _list_readings(readings[:1], reader), readings, readings[:1])

    present_readings = [reading for reading in readings if not reading.is_absent]
    if not present_readings:
        return describe_empty_period(topic, period, readings[:1], reader)
    listed = present_readings[:MAX_LISTED_READING_COUNT]
    heading = f"{topic.label}: {format_entry_count(len(present_readings))} recorded {period.label}."
    if len(listed) < len(present_readings):
        heading += " The latest:"
    return Paragraph(heading + _list_readings(listed, reader), readings, listed)


def describe_overview(period: Period, readings: Sequence[Reading], reader: Reader) -> Paragraph:
    if not readings:
        return Paragraph(f"Nothing is recorded {period.label}.")
    sentences = [f"{format_entry_count(len(readings))} recorded {period.label}."]
    if fluid_total := _sum_fluids(readings):
        sentences.append(f"Fluids come to {format_value(fluid_total, FLUIDS.main_item, reader)}.")
    highlights = _select_highlights(readings)
    if len(highlights) < len(readings):
        sentences.append("Among them:")
    return Paragraph(" ".join(sentences) + _list_readings(highlights, reader), readings, highlights)


def describe_medications(medications: Sequence[Medication]) -> Paragraph:
    if not medications:
        return Paragraph("Current medications: none recorded.")
    names = ", ".join(medication.name for medication in medications)
    return Paragraph(f"On the medication list: {names}. The list itself has the doses and times.")


def describe_allergies(allergies: Sequence[Allergy]) -> Paragraph:
    names = ", ".join(allergy.name for allergy in allergies)
    return Paragraph(f"Recorded allergies: {names}." if names else "Allergies: none recorded.")


def _list_readings(readings: Sequence[Reading], reader: Reader) -> str:
    return "".join(f"\n• {describe_with_author(reading, reader)}" for reading in readings)


def _sum_fluids(readings: Sequence[Reading]) -> Decimal:
    fluids = [reading for reading in readings if reading.item_code in FLUIDS.item_codes]
    return sum((reading.canonical_value or Decimal(0) for reading in fluids), Decimal(0))


def _select_highlights(readings: Sequence[Reading]) -> list[Reading]:
    """Return one reading per item: incidents, then symptoms by severity, then vitals."""
    ranked_readings = sorted(
        readings,
        key=lambda reading: (
            reading.item.category != Category.INCIDENT,
            -reading.severity.rank,
            reading.item.kind != ItemKind.VITAL,
        ),
    )
    return select_first_per_item(ranked_readings)[:MAX_LISTED_READING_COUNT]
