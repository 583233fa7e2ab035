from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from kithnote.assistant.attempts import ATTEMPT_LEASE, attempt_extraction, needs_extraction
from kithnote.assistant.reads import get_exchange
from kithnote.assistant.schemas import ExchangeResponse, ExtractRequest
from kithnote.circles.access import CircleAccess
from kithnote.database import get_current_time
from kithnote.errors import ConflictError, NotFoundError
from kithnote.events import EventName
from kithnote.extraction.types import Extractor
from kithnote.messages.models import ChatMessage, ReviewStatus, Sender, SyncState
from kithnote.messages.service import get_own_message, mark_message_discarded, publish_to_author
from kithnote.observations.drafts import delete_drafts

_INSERT_NEW_MESSAGE = insert(ChatMessage).on_conflict_do_nothing().returning(ChatMessage)


async def send_message(
    session: AsyncSession, access: CircleAccess, extractor: Extractor, request: ExtractRequest
) -> ExchangeResponse:
    message = await _insert_message(session, access, request)
    if message is None:
        message = await _get_repeated_message(session, access, request)
    if await needs_extraction(session, access, message):
        await attempt_extraction(session, access, extractor, message)
    return await get_exchange(session, access, message.id)


async def discard_message(session: AsyncSession, access: CircleAccess, message_id: UUID) -> None:
    """Drop the drafts of an open message and close it. A closed message stays as it is."""
    message = await get_own_message(session, access, message_id)
    if message.review_status == ReviewStatus.OPEN:
        await delete_drafts(session, access, message.draft_ids)
        await mark_message_discarded(session, message)


async def _insert_message(
    session: AsyncSession, access: CircleAccess, request: ExtractRequest
) -> ChatMessage | None:
    """Insert the message as pending work for the worker. Return None if its id exists."""
    now = get_current_time()
    values = {
        "id": request.id,
        "circle_id": access.circle.id,
        "author_id": access.user.id,
        "sender": Sender.USER,
        "text": request.text,
        "input_mode": request.input_mode,
        "sync_state": SyncState.QUEUED,
        "sent_at": min(request.sent_at, now),
        "next_attempt_at": now + ATTEMPT_LEASE,
    }
    message = await session.scalar(_INSERT_NEW_MESSAGE, values)
    if message:
        await publish_to_author(session, EventName.MESSAGE_NEW, message)
    return message


async def _get_repeated_message(
    session: AsyncSession, access: CircleAccess, request: ExtractRequest
) -> ChatMessage:
    conflict = ConflictError("id_in_use", "id belongs to a different message.")
    try:
        message = await get_own_message(session, access, request.id)
    except NotFoundError:
        raise conflict from None
    if message.text != request.text:
        raise conflict
    return message
