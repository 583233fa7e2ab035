"""What an extractor is told besides the message itself."""

from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kithnote.catalog.service import CATALOG
from kithnote.circles.access import CircleAccess
from kithnote.extraction.types import ExtractionInput, HistoryMessage
from kithnote.messages.models import ChatMessage, Sender

HISTORY_MESSAGE_COUNT = 10
HISTORY_DURATION = timedelta(hours=24)


async def build_extraction_input(
    session: AsyncSession, access: CircleAccess, message: ChatMessage
) -> ExtractionInput:
    return ExtractionInput(
        text=message.text,
        sent_at=message.sent_at,
        time_zone=access.circle.zone_info,
        units=access.user.unit_preferences,
        catalog=CATALOG,
        history=await _load_history(session, message),
        conditions=access.circle.conditions,
    )


async def _load_history(session: AsyncSession, message: ChatMessage) -> list[HistoryMessage]:
    result = await session.execute(
        select(ChatMessage.sender, ChatMessage.text, ChatMessage.asked_item_code)
        .where(
            ChatMessage.author_id == message.author_id,
            ChatMessage.circle_id == message.circle_id,
            ChatMessage.sent_at.between(message.sent_at - HISTORY_DURATION, message.sent_at),
            ChatMessage.id != message.id,
            ChatMessage.reply_to_id.is_distinct_from(message.id),
        )
        .order_by(ChatMessage.sent_at.desc(), ChatMessage.created_at.desc())
        .limit(HISTORY_MESSAGE_COUNT)
    )
    return [
        HistoryMessage("user" if sender == Sender.USER else "assistant", text, asked_item_code)
        for sender, text, asked_item_code in reversed(result.all())
    ]
