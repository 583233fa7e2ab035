from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, and_, bindparam, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from kithnote.circles.access import AnyMembership, BoundMembership, CircleAccess
from kithnote.errors import NotFoundError
from kithnote.events import Event, EventName, publish_event
from kithnote.messages.models import ChatMessage, ReviewStatus, Sender, SyncState

MAX_MESSAGE_LENGTH = 8000

_OWN_MESSAGE = (
    select(ChatMessage)
    .where(
        ChatMessage.id == bindparam("message_id"),
        ChatMessage.circle_id == BoundMembership.circle_id,
        ChatMessage.author_id == BoundMembership.user_id,
        ChatMessage.sender == Sender.USER,
    )
    .execution_options(populate_existing=True)
)


def is_message_readable_by(membership: AnyMembership) -> ColumnElement[bool]:
    """A message is private to its author until shared, whatever the reader's sensitive access."""
    return and_(
        ChatMessage.circle_id == membership.circle_id,
        or_(ChatMessage.is_shared, ChatMessage.author_id == membership.user_id),
    )


async def get_own_message(
    session: AsyncSession, access: CircleAccess, message_id: UUID
) -> ChatMessage:
    message = await session.scalar(_OWN_MESSAGE, access.build_parameters(message_id=message_id))
    if message is None:
        raise NotFoundError("message_not_found", "The user has no such message in this circle.")
    return message


async def mark_message_saved(
    session: AsyncSession, message: ChatMessage, *, is_shared: bool
) -> None:
    _close_message(message, ReviewStatus.SAVED)
    message.is_shared = is_shared
    if is_shared:
        event = Event(name=EventName.MESSAGE_NEW, circle_id=message.circle_id, ids=[message.id])
        await publish_event(session, event)
    else:
        await publish_to_author(session, EventName.MESSAGE_UPDATED, message)


async def mark_message_discarded(session: AsyncSession, message: ChatMessage) -> None:
    _close_message(message, ReviewStatus.DISCARDED)
    await publish_to_author(session, EventName.MESSAGE_UPDATED, message)


def _close_message(message: ChatMessage, review_status: ReviewStatus) -> None:
    message.review_status = review_status
    message.sync_state = SyncState.SENT
    message.next_attempt_at = None


async def publish_to_author(session: AsyncSession, name: EventName, message: ChatMessage) -> None:
    await publish_event(
        session,
        Event(name=name, circle_id=message.circle_id, ids=[message.id], user_id=message.author_id),
    )


async def unshare_messages(
    session: AsyncSession, circle_id: UUID, message_ids: Collection[UUID]
) -> None:
    """Make messages private permanently: only a message's first save can share it."""
    if not message_ids:
        return
    result = await session.scalars(
        update(ChatMessage)
        .where(ChatMessage.id.in_(message_ids), ChatMessage.is_shared)
        .values(is_shared=False)
        .returning(ChatMessage.id)
    )
    if unshared_ids := list(result):
        await publish_event(
            session, Event(name=EventName.MESSAGE_UPDATED, circle_id=circle_id, ids=unshared_ids)
        )


def is_awaiting_review() -> ColumnElement[bool]:
    """Select messages whose content is lost unless their author acts."""
    return and_(
        ChatMessage.review_status == ReviewStatus.OPEN,
        or_(ChatMessage.draft_ids != [], ChatMessage.sync_state == SyncState.FAILED),
    )
