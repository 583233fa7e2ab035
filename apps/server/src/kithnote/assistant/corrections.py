"""A message that corrects the one before it, such as "sorry, I meant 120"."""

import re
from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kithnote.circles.access import CircleAccess
from kithnote.messages.models import ChatMessage, ReviewStatus, Sender
from kithnote.messages.service import mark_message_discarded
from kithnote.observations.drafts import delete_drafts, list_drafts
from kithnote.observations.schemas import ObservationCreate, ObservationResponse

MAX_CORRECTION_DELAY = timedelta(minutes=10)

_EXPLICIT_CORRECTION = re.compile(
    r"\b(?:meant(?! to (?!type|write))|typo|mistyped|^correction(?! dose)|make that)\b",
    re.IGNORECASE,
)
_POSSIBLE_CORRECTION = re.compile(r"(?:sorry|oops|whoops|actually|no,? wait|wait)\b", re.IGNORECASE)


def is_possible_correction(text: str) -> bool:
    return bool(_EXPLICIT_CORRECTION.search(text) or _POSSIBLE_CORRECTION.match(text))


async def discard_corrected_message(
    session: AsyncSession,
    access: CircleAccess,
    message: ChatMessage,
    rows: Sequence[ObservationCreate],
) -> bool:
    """Discard the previous message if `rows` replace all of its drafts. Return whether they do."""
    if not rows or not _EXPLICIT_CORRECTION.search(message.text):
        return False
    previous = await _find_previous_message(session, message)
    if previous is None or previous.review_status != ReviewStatus.OPEN:
        return False
    drafts = await list_drafts(session, access, previous.draft_ids)
    has_same_items = _list_item_codes(drafts) == _list_item_codes(rows)
    if not has_same_items or not all(_is_bare_number(draft, previous) for draft in drafts):
        return False
    await delete_drafts(session, access, previous.draft_ids)
    await mark_message_discarded(session, previous)
    return True


async def _find_previous_message(session: AsyncSession, message: ChatMessage) -> ChatMessage | None:
    result = await session.scalars(
        select(ChatMessage)
        .where(
            ChatMessage.circle_id == message.circle_id,
            ChatMessage.author_id == message.author_id,
            ChatMessage.sender == Sender.USER,
            ChatMessage.sent_at >= message.sent_at - MAX_CORRECTION_DELAY,
            ChatMessage.sent_at < message.sent_at,
        )
        .order_by(ChatMessage.sent_at.desc())
        .limit(1)
    )
    return result.first()


def _list_item_codes(rows: Sequence[ObservationCreate | ObservationResponse]) -> list[str]:
    return sorted(row.item_code for row in rows)


def _is_bare_number(draft: ObservationResponse, message: ChatMessage) -> bool:
    """A stated time or a note would be lost with the draft, since a correction omits them."""
    has_stated_time = draft.observed_at != message.sent_at
    return draft.value_number is not None and not draft.value_text and not has_stated_time
