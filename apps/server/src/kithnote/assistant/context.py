"""What an extractor is told besides the message itself."""

from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import bindparam, not_, select
from sqlalchemy.ext.asyncio import AsyncSession

from kithnote.assistant.readings import load_readings, select_first_per_item
from kithnote.assistant.wording import Reader, describe_reading
from kithnote.catalog.service import CATALOG
from kithnote.circles.access import CircleAccess
from kithnote.extraction.types import ExtractionInput, HistoryMessage
from kithnote.medications.models import Medication
from kithnote.messages.models import ChatMessage, Sender
from kithnote.observations.models import Observation

HISTORY_MESSAGE_COUNT = 10
HISTORY_DURATION = timedelta(hours=24)
MAX_SUMMARY_LENGTH = 2000
SUMMARY_READING_COUNT = 40

_HISTORY = (
    select(ChatMessage.sender, ChatMessage.text, ChatMessage.asked_item_code)
    .where(
        ChatMessage.author_id == bindparam("author_id"),
        ChatMessage.circle_id == bindparam("circle_id"),
        ChatMessage.sent_at.between(bindparam("start"), bindparam("end")),
        ChatMessage.id != bindparam("message_id"),
        ChatMessage.reply_to_id.is_distinct_from(bindparam("message_id")),
    )
    .order_by(ChatMessage.sent_at.desc(), ChatMessage.created_at.desc())
    .limit(HISTORY_MESSAGE_COUNT)
)


async def build_extraction_input(
    session: AsyncSession,
    access: CircleAccess,
    message: ChatMessage,
    medications: Sequence[Medication],
    *,
    includes_summary: bool,
) -> ExtractionInput:
    summary = await _build_context_summary(session, access, message) if includes_summary else ""
    return ExtractionInput(
        text=message.text,
        sent_at=message.sent_at,
        time_zone=access.circle.zone_info,
        units=access.user.unit_preferences,
        catalog=CATALOG,
        history=await _load_history(session, message),
        context_summary=summary,
        conditions=access.circle.conditions,
        medication_names=[medication.name for medication in medications],
    )


async def _build_context_summary(
    session: AsyncSession, access: CircleAccess, message: ChatMessage
) -> str:
    """Return the baseline notes and the latest non-sensitive reading of each recent item.

    It is computed for each message, so no save, edit or deletion can leave it stale.
    """
    readings = await load_readings(
        session, access, not_(Observation.sensitive), limit=SUMMARY_READING_COUNT
    )
    reader = Reader.from_access(access, message.sent_at)
    summary = access.circle.baseline_notes[:MAX_SUMMARY_LENGTH]
    for reading in select_first_per_item(readings):
        line = f"\n{describe_reading(reading, reader)}"
        if len(summary) + len(line) > MAX_SUMMARY_LENGTH:
            break
        summary += line
    return summary.strip()


async def _load_history(session: AsyncSession, message: ChatMessage) -> list[HistoryMessage]:
    parameters = {
        "message_id": message.id,
        "author_id": message.author_id,
        "circle_id": message.circle_id,
        "start": message.sent_at - HISTORY_DURATION,
        "end": message.sent_at,
    }
    result = await session.execute(_HISTORY, parameters)
    return [
        HistoryMessage("user" if sender == Sender.USER else "assistant", text, asked_item_code)
        for sender, text, asked_item_code in reversed(result.all())
    ]
