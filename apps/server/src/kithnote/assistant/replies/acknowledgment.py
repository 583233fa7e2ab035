"""The paragraph that answers a report: an opening, one change and one question."""

from collections.abc import Sequence

from sqlalchemy.ext.asyncio import AsyncSession

from kithnote.assistant.replies.changes import find_change
from kithnote.assistant.replies.follow_ups import FollowUp
from kithnote.assistant.wording import Paragraph, Reader
from kithnote.catalog.enums import Severity
from kithnote.circles.access import CircleAccess
from kithnote.observations.schemas import ObservationCreate

REVIEW_REMINDER_TEXT = "Please check what I picked up, then save it."

_UPSETTING_CODES = {"fall", "head_injury", "injury", "burn", "hospital_admission"}


async def acknowledge_report(
    session: AsyncSession,
    access: CircleAccess,
    rows: Sequence[ObservationCreate],
    follow_up: FollowUp | None,
    reader: Reader,
) -> Paragraph:
    opening = "I’m sorry to hear that." if any(map(_is_upsetting, rows)) else "Thanks."
    closing = follow_up.question if follow_up else REVIEW_REMINDER_TEXT
    if change := await find_change(session, access, rows, reader):
        return Paragraph(f"{opening} {change.text} {closing}", change.cited_readings)
    return Paragraph(f"{opening} {closing}")


def _is_upsetting(row: ObservationCreate) -> bool:
    return row.item_code in _UPSETTING_CODES or row.severity == Severity.SEVERE
