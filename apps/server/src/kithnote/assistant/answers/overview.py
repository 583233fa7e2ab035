"""The answer to "How was she today?" and "Summarize the week"."""

from collections.abc import Sequence
from decimal import Decimal

from sqlalchemy.ext.asyncio import AsyncSession

from kithnote.assistant.answers.concerns import describe_concerns
from kithnote.assistant.answers.queries import TOO_MANY_ENTRIES_TEXT, load_period_readings
from kithnote.assistant.findings import collect_vital_findings
from kithnote.assistant.lines import Line, Paragraph, cite_readings, list_readings
from kithnote.assistant.questions.periods import Period
from kithnote.assistant.readings import Reading, select_first_per_item
from kithnote.assistant.wording import Reader, format_entry_count, format_value
from kithnote.catalog.enums import Category, ItemKind
from kithnote.catalog.service import FLUID_CODE
from kithnote.circles.access import CircleAccess
from kithnote.circles.models import Circle
from kithnote.concerns.reads import list_unresolved_concerns

MAX_HIGHLIGHT_COUNT = 5


async def answer_overview(
    session: AsyncSession, access: CircleAccess, period: Period, reader: Reader
) -> Paragraph:
    readings = await load_period_readings(session, access, None, period)
    if readings is None:
        return [Line(TOO_MANY_ENTRIES_TEXT)]
    if not readings:
        return [Line(f"Nothing is recorded {period.label}.")]

    concerns = [
        concern
        for concern in await list_unresolved_concerns(session, access)
        if period.contains(concern.observed_at, reader.time_zone)
    ]
    trigger_ids = {concern.observation_id for concern in concerns}
    other_readings = [reading for reading in readings if reading.id not in trigger_ids]
    highlights = _select_highlights(other_readings, access.circle)

    heading = f"{format_entry_count(len(readings))} recorded {period.label}."
    if period.is_within_one_day:
        heading += _describe_fluid_total(readings, reader)
    if 0 < len(highlights) < len(readings):
        heading += " Among them:"
    lines = describe_concerns(concerns, reader) if concerns else []
    return [*lines, cite_readings(heading, readings), *list_readings(highlights, reader)]


def _describe_fluid_total(readings: Sequence[Reading], reader: Reader) -> str:
    fluids = [reading for reading in readings if reading.item_code == FLUID_CODE]
    total = sum((reading.canonical_value or Decimal(0) for reading in fluids), Decimal(0))
    return f" Fluids come to {format_value(total, fluids[0].item, reader)}." if total else ""


def _select_highlights(readings: Sequence[Reading], circle: Circle) -> list[Reading]:
    """Return one reading per item, in the order of the sort key."""
    out_of_range_ids = {finding.trigger.id for finding in collect_vital_findings(circle, readings)}
    ranked_readings = sorted(
        readings,
        key=lambda reading: (
            reading.item.category != Category.INCIDENT,
            reading.id not in out_of_range_ids,
            -reading.severity.rank,
            reading.item.kind != ItemKind.VITAL,
        ),
    )
    return select_first_per_item(ranked_readings)[:MAX_HIGHLIGHT_COUNT]
