"""The answer to a report: what needs action, then an opening, one change and one question."""

from collections.abc import Sequence
from dataclasses import dataclass

from sqlalchemy.ext.asyncio import AsyncSession

from kithnote.assistant.lines import Line, Paragraph, cite_readings
from kithnote.assistant.replies import vitals
from kithnote.assistant.replies.changes import Change, find_change
from kithnote.assistant.replies.follow_ups import (
    FollowUp,
    find_safety_follow_up,
    list_present_codes,
)
from kithnote.assistant.replies.repeated_doses import describe_repeated_doses
from kithnote.assistant.replies.vital_follow_ups import find_vital_follow_up
from kithnote.assistant.wording import Reader
from kithnote.catalog.enums import Category, Severity
from kithnote.circles.access import CircleAccess
from kithnote.extraction.types import ExtractionInput
from kithnote.observations.schemas import ObservationCreate

REVIEW_REMINDER_TEXT = "Please check what I picked up, then save it."
CRISIS_LINE_TEXT = (
    "That must be hard to hear. Please stay with them and call a crisis line (988 in the US) or "
    "your local emergency services now."
)

_NUMBER_CHECK = FollowUp("Is that number right? You can change it in Review.")
_UPSETTING_CODES = {
    "fall",
    "head_injury",
    "injury",
    "burn",
    "emergency_visit",
    "hospital_admission",
}


@dataclass(frozen=True)
class Assessment:
    warnings: Sequence[Paragraph] = ()
    remark: Line | None = None
    follow_up: FollowUp | None = None


async def assess_report(
    session: AsyncSession,
    access: CircleAccess,
    rows: Sequence[ObservationCreate],
    extraction_input: ExtractionInput,
    *,
    may_ask_for_vital: bool,
) -> Assessment:
    reader = Reader.from_access(access, extraction_input.sent_at)
    implausible_rows = vitals.list_implausible_rows(rows)
    readings = vitals.build_vital_readings(rows, implausible_rows, reader)
    change = await find_change(session, access, readings, reader)
    earlier_readings = change.earlier_readings if change and change.is_plausible else []
    warnings = vitals.describe_vital_findings(access.circle, readings, earlier_readings, reader)
    if dose_warning := await describe_repeated_doses(session, access, rows, reader):
        warnings.append(dose_warning)
    if "suicidal_thoughts" in list_present_codes(rows):
        warnings.append([Line(CRISIS_LINE_TEXT)])

    follow_up = find_safety_follow_up(rows, extraction_input)
    if doubt := _describe_doubtful_number(implausible_rows, change):
        return Assessment(warnings, doubt, follow_up or _NUMBER_CHECK)
    if warnings:
        return Assessment(warnings, follow_up=follow_up)
    has_incident = any(row.category == Category.INCIDENT for row in rows)
    if may_ask_for_vital and follow_up is None and not has_incident:
        follow_up = await find_vital_follow_up(session, access, rows, extraction_input, reader)
    return Assessment(remark=_cite_change(change) if change else None, follow_up=follow_up)


def acknowledge_report(
    rows: Sequence[ObservationCreate], assessment: Assessment, *, is_first: bool
) -> Line:
    remark, follow_up = assessment.remark, assessment.follow_up
    sentences = [remark.text] if remark else []
    sentences.append(follow_up.question if follow_up else REVIEW_REMINDER_TEXT)
    if is_first:
        is_upsetting = any(map(_is_upsetting, rows))
        sentences.insert(0, "I’m sorry to hear that." if is_upsetting else "Thanks.")
    return Line(" ".join(sentences), remark.cited_ids if remark else ())


def _describe_doubtful_number(
    implausible_rows: Sequence[ObservationCreate], change: Change | None
) -> Line | None:
    if implausible_rows:
        return Line(vitals.describe_implausible_row(implausible_rows[0]))
    return _cite_change(change) if change and not change.is_plausible else None


def _cite_change(change: Change) -> Line:
    return cite_readings(change.text, change.earlier_readings[:1])


def _is_upsetting(row: ObservationCreate) -> bool:
    return row.item_code in _UPSETTING_CODES or row.severity == Severity.SEVERE
