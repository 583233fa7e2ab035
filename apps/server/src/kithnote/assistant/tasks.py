import asyncio
from contextlib import suppress

from sqlalchemy import select

from kithnote.assistant.attempts import ATTEMPT_LEASE, attempt_extraction
from kithnote.circles.access import get_circle_access
from kithnote.database import SessionFactory, get_current_time
from kithnote.errors import NotFoundError
from kithnote.extraction.types import Extractor
from kithnote.messages.models import ChatMessage
from kithnote.users.models import User

# A batch runs concurrently, so a run lasts no longer than one model timeout.
RETRY_BATCH_SIZE = 5


async def retry_due_extractions(session_factory: SessionFactory, extractor: Extractor) -> None:
    """Attempt the messages whose backoff has passed, or whose first attempt never ended."""
    messages = await _claim_due_messages(session_factory)
    attempts = [_retry_extraction(session_factory, extractor, message) for message in messages]
    # An error in one attempt must not cancel the others, which are claimed with it every time.
    results = await asyncio.gather(*attempts, return_exceptions=True)
    if errors := [result for result in results if isinstance(result, Exception)]:
        raise ExceptionGroup("Extraction attempts raised errors.", errors)


async def _claim_due_messages(session_factory: SessionFactory) -> list[ChatMessage]:
    now = get_current_time()
    statement = (
        select(ChatMessage)
        .where(ChatMessage.next_attempt_at <= now)
        .order_by(ChatMessage.next_attempt_at)
        .limit(RETRY_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    async with session_factory.begin() as session:
        messages = list(await session.scalars(statement))
        for message in messages:
            message.next_attempt_at = now + ATTEMPT_LEASE
    return messages


async def _retry_extraction(
    session_factory: SessionFactory, extractor: Extractor, message: ChatMessage
) -> None:
    async with session_factory() as session:
        author = await session.get(User, message.author_id)
        if author is None:
            return
        # The author can leave the circle at any time, which deletes the message.
        with suppress(NotFoundError):
            access = await get_circle_access(session, author, message.circle_id)
            await attempt_extraction(session, access, extractor, message)
            await session.commit()
