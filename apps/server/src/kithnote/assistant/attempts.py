"""One attempt to turn a stored message into drafts and a reply."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

import structlog
from sqlalchemy.ext.asyncio import AsyncSession

from kithnote.assistant.context import build_extraction_input
from kithnote.assistant.corrections import discard_corrected_message
from kithnote.assistant.drafts import DraftRows, build_draft_rows
from kithnote.assistant.replies.composition import compose_reply
from kithnote.assistant.replies.reply import Reply, store_reply
from kithnote.circles.access import CircleAccess, get_circle_access
from kithnote.events import EventName
from kithnote.extraction.coverage import is_fully_captured
from kithnote.extraction.emergency import detect_emergency
from kithnote.extraction.types import ExtractionError, ExtractionInput, Extractor
from kithnote.medications.models import Medication
from kithnote.medications.service import list_active_medications
from kithnote.messages.models import ChatMessage, ReviewStatus, SyncState
from kithnote.messages.service import get_own_message, publish_to_author
from kithnote.observations.drafts import delete_drafts, list_drafts
from kithnote.observations.models import ObservationStatus
from kithnote.observations.writes import insert_observations
from kithnote.retries import get_next_attempt_time

# How long the worker leaves a message to the process that is extracting it.
ATTEMPT_LEASE = timedelta(seconds=60)
MAX_ATTEMPT_COUNT = 10
FAILURE_TEXT = "I couldn’t read this just now. You can try again or add the entries by hand."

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
) -> None:
    """Commit `session`, extract, then store the outcome in a transaction that the caller commits.

    The first commit makes the message durable and frees the connection for the extraction.
    """
    medications = await list_active_medications(session, access.circle)
    extraction_input = await build_extraction_input(
        session, access, message, medications, includes_summary=extractor.reads_context_summary
    )
    emergency_kind = detect_emergency(extraction_input)
    if emergency_kind and message.sync_state == SyncState.QUEUED:
        # The advice reaches the phone with message:new, without waiting for a slow model.
        await store_reply(session, message, Reply([], emergency_kind))
    await session.commit()

    drafts = await _extract_drafts(extractor, extraction_input, medications, message.id)

    # Meanwhile, the membership can change, the message can close, or another attempt can finish.
    access = await get_circle_access(session, access.user, access.circle.id, lock=True)
    message = await get_own_message(session, access, message.id)
    if not await needs_extraction(session, access, message):
        return

    if drafts is None:
        reply = Reply([FAILURE_TEXT], emergency_kind)
        await _record_failure(session, message)
    else:
        replaces_previous = await discard_corrected_message(session, access, message, drafts.rows)
        reply = await compose_reply(
            session,
            access,
            extraction_input,
            drafts,
            emergency_kind,
            replaces_previous=replaces_previous,
        )
        await _store_drafts(session, access, message, drafts)
    await store_reply(session, message, reply)


async def _extract_drafts(
    extractor: Extractor,
    extraction_input: ExtractionInput,
    medications: Sequence[Medication],
    message_id: UUID,
) -> DraftRows | None:
    """Return None on any failure, so that the author is offered a retry and manual entry."""
    try:
        observations = await extractor.extract_observations(extraction_input)
        return build_draft_rows(observations, medications, extraction_input)
    except ExtractionError as error:
        logger.warning("extraction_failed", message_id=str(message_id), reason=str(error))
    except Exception:
        logger.exception("extraction_crashed", message_id=str(message_id))
    return None


async def _record_failure(session: AsyncSession, message: ChatMessage) -> None:
    message.sync_state = SyncState.FAILED
    message.attempt_count += 1
    can_retry = message.attempt_count < MAX_ATTEMPT_COUNT
    message.next_attempt_at = get_next_attempt_time(message.attempt_count) if can_retry else None
    await publish_to_author(session, EventName.MESSAGE_UPDATED, message)


async def _store_drafts(
    session: AsyncSession, access: CircleAccess, message: ChatMessage, drafts: DraftRows
) -> None:
    rows = drafts.rows
    if message.draft_ids:
        await delete_drafts(session, access, message.draft_ids)
    if rows:
        await insert_observations(session, access, rows, message.id, ObservationStatus.DRAFT)
    source_texts = [row.source_text for row in rows if row.source_text]
    message.draft_ids = [row.id for row in rows]
    message.captured_count = drafts.reading_count
    message.is_fully_captured = bool(rows) and is_fully_captured(message.text, source_texts)
    message.sync_state = SyncState.SENT
    message.next_attempt_at = None
    await publish_to_author(session, EventName.EXTRACTION_READY, message)
