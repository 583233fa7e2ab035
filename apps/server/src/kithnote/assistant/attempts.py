"""One attempt to turn a stored message into drafts and a reply."""

from collections.abc import Sequence
from datetime import timedelta

import structlog
from sqlalchemy.ext.asyncio import AsyncSession

from kithnote.assistant.context import build_extraction_input
from kithnote.assistant.drafts import build_draft_rows, split_at_row_limit
from kithnote.assistant.replies.reply import Reply, store_reply
from kithnote.circles.access import CircleAccess, get_circle_access, require_role
from kithnote.circles.models import Role
from kithnote.circles.service import lock_circle
from kithnote.events import EventName
from kithnote.extraction.coverage import is_fully_captured
from kithnote.extraction.emergency import detect_emergency
from kithnote.extraction.types import ExtractionError, Extractor
from kithnote.messages.models import ChatMessage, ReviewStatus, SyncState
from kithnote.messages.service import get_own_message, publish_to_author
from kithnote.observations.drafts import delete_drafts, list_drafts
from kithnote.observations.models import ObservationStatus
from kithnote.observations.schemas import ObservationCreate
from kithnote.observations.writes import insert_observations
from kithnote.retries import get_next_attempt_time

# How long the worker leaves a message to the process that is extracting it.
ATTEMPT_LEASE = timedelta(seconds=60)
MAX_ATTEMPT_COUNT = 10

logger = structlog.get_logger()


async def needs_extraction(
    session: AsyncSession, access: CircleAccess, message: ChatMessage
) -> bool:
    """Return whether `message` is open and has either no result yet or only expired drafts."""
    if message.review_status != ReviewStatus.OPEN:
        return False
    if message.sync_state != SyncState.SENT:
        return True
    return bool(message.draft_ids) and not await list_drafts(session, access, message.draft_ids)


async def attempt_extraction(
    session: AsyncSession, access: CircleAccess, extractor: Extractor, message: ChatMessage
) -> CircleAccess:
    extraction_input = await build_extraction_input(session, access, message)
    emergency_kind = detect_emergency(extraction_input)
    await session.commit()
    session.expunge_all()
    try:
        rows = build_draft_rows(await extractor.extract_observations(extraction_input))
    except ExtractionError as error:
        logger.warning("extraction_failed", message_id=str(message.id), reason=str(error))
        rows = None
    await lock_circle(session, access.circle.id)
    access = await get_circle_access(session, access.user, access.circle.id)
    require_role(access, Role.OWNER, Role.CONTRIBUTOR)
    message = await get_own_message(session, access, message.id)
    if not await needs_extraction(session, access, message):
        return access
    if rows is None:
        await _record_failure(session, message)
        await store_reply(session, message, Reply(["I couldn’t read this."], emergency_kind))
    else:
        await _store_drafts(session, access, message, split_at_row_limit(rows)[0])
        await store_reply(session, message, Reply(["Thanks."], emergency_kind))
    return access


async def _record_failure(session: AsyncSession, message: ChatMessage) -> None:
    message.sync_state = SyncState.FAILED
    message.attempt_count += 1
    can_retry = message.attempt_count < MAX_ATTEMPT_COUNT
    message.next_attempt_at = get_next_attempt_time(message.attempt_count) if can_retry else None
    await publish_to_author(session, EventName.MESSAGE_UPDATED, message)


async def _store_drafts(
    session: AsyncSession,
    access: CircleAccess,
    message: ChatMessage,
    rows: Sequence[ObservationCreate],
) -> None:
    if message.draft_ids:
        await delete_drafts(session, access, message.draft_ids)
    if rows:
        await insert_observations(session, access, rows, message.id, ObservationStatus.DRAFT)
    source_texts = [row.source_text for row in rows if row.source_text]
    message.draft_ids = [row.id for row in rows]
    message.is_fully_captured = bool(rows) and is_fully_captured(message.text, source_texts)
    message.sync_state = SyncState.SENT
    message.next_attempt_at = None
    await publish_to_author(session, EventName.EXTRACTION_READY, message)
