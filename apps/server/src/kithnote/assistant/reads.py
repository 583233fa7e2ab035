"""The chat thread as one member sees it."""

from collections.abc import Mapping
from typing import Any
from uuid import UUID

from sqlalchemy import Row, Select, and_, any_, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from kithnote.assistant.replies.reply import Reply
from kithnote.assistant.schemas import ExchangeResponse, MessageResponse, MessageReview
from kithnote.circles.access import BoundMembership, CircleAccess
from kithnote.circles.models import Circle
from kithnote.errors import NotFoundError
from kithnote.local_time import get_local_date
from kithnote.messages.models import ChatMessage, ReviewStatus, Sender
from kithnote.messages.service import is_message_readable_by
from kithnote.observations.drafts import list_drafts
from kithnote.observations.models import Observation
from kithnote.observations.queries import IS_IN_RECORD
from kithnote.observations.schemas import ObservationResponse
from kithnote.pagination import Page, PageQuery, build_page, paginate_statement
from kithnote.users.service import select_display_name

WITHDRAWN_REPLY_TEXT = "This reply used an entry that is no longer available."

ExchangeSelect = Select[*tuple[Any, ...]]

_ReplyMessage = aliased(ChatMessage, name="reply")
_IS_OWN_REPLY = and_(
    _ReplyMessage.reply_to_id == ChatMessage.id, ChatMessage.author_id == BoundMembership.user_id
)
_VISIBLE_CITATION_COUNT = select(func.count()).where(
    Observation.id == any_(_ReplyMessage.cited_observation_ids), IS_IN_RECORD
)
_EXCHANGES: ExchangeSelect = (
    select(
        ChatMessage,
        _ReplyMessage,
        select_display_name(ChatMessage.author_id).label("author_name"),
        _VISIBLE_CITATION_COUNT.label("visible_citation_count"),
    )
    .outerjoin_from(ChatMessage, _ReplyMessage, _IS_OWN_REPLY)
    .where(is_message_readable_by(BoundMembership), ChatMessage.sender == Sender.USER)
)
_EXCHANGE_BY_ID = _EXCHANGES.where(ChatMessage.id == bindparam("message_id"))


async def get_exchange(
    session: AsyncSession, access: CircleAccess, message_id: UUID
) -> ExchangeResponse:
    exchanges = await _fetch_exchanges(session, access, _EXCHANGE_BY_ID, message_id=message_id)
    if not exchanges:
        raise NotFoundError("message_not_found", "message_id is not in this circle.")
    return exchanges[0]


async def list_messages(
    session: AsyncSession, access: CircleAccess, query: PageQuery
) -> Page[MessageResponse]:
    """Page over user messages, so that nothing separates a message from its reply."""
    statement = paginate_statement(_EXCHANGES, ChatMessage.sent_at, ChatMessage.id, query)
    page = build_page(
        await _fetch_exchanges(session, access, statement),
        query,
        lambda exchange: (exchange.message.sent_at, exchange.message.id),
    )
    messages = [
        message
        for exchange in page.items
        for message in (exchange.reply, exchange.message)
        if message
    ]
    return Page(items=messages, next_cursor=page.next_cursor)


async def _fetch_exchanges(
    session: AsyncSession, access: CircleAccess, statement: ExchangeSelect, **parameters: object
) -> list[ExchangeResponse]:
    rows = (await session.execute(statement, access.build_parameters(**parameters))).all()
    draft_ids = [
        draft_id
        for row in rows
        if row.ChatMessage.review_status == ReviewStatus.OPEN
        for draft_id in row.ChatMessage.draft_ids
    ]
    drafts = await list_drafts(session, access, draft_ids) if draft_ids else []
    drafts_by_id = {draft.id: draft for draft in drafts}
    return [_build_exchange(row, access, drafts_by_id) for row in rows]


def _build_exchange(
    row: Row[*tuple[Any, ...]],
    access: CircleAccess,
    drafts_by_id: Mapping[UUID, ObservationResponse],
) -> ExchangeResponse:
    message = _build_message(row.ChatMessage, row.author_name, access.circle)
    if message.author_id == access.user.id:
        message.review = _build_review(row.ChatMessage, drafts_by_id)
    if row.reply is None:
        return ExchangeResponse(message=message, reply=None)

    reply = _build_message(row.reply, row.author_name, access.circle)
    # An old reply must not keep showing an observation that was deleted or hidden since.
    if row.visible_citation_count < len(row.reply.cited_observation_ids):
        reply.text = Reply([WITHDRAWN_REPLY_TEXT], reply.emergency_kind).text
        reply.links = []
    return ExchangeResponse(message=message, reply=reply)


def _build_message(message: ChatMessage, author_name: str, circle: Circle) -> MessageResponse:
    return MessageResponse(
        id=message.id,
        circle_id=message.circle_id,
        author_id=message.author_id,
        author_name=author_name,
        sender=message.sender,
        text=message.text,
        input_mode=message.input_mode,
        sync_state=message.sync_state,
        is_shared=message.is_shared,
        sent_at=message.sent_at,
        local_date=get_local_date(message.sent_at, circle.zone_info),
        created_at=message.created_at,
        review=None,
        reply_to_id=message.reply_to_id,
        emergency_kind=message.emergency_kind,
        links=message.links,
    )


def _build_review(
    message: ChatMessage, drafts_by_id: Mapping[UUID, ObservationResponse]
) -> MessageReview:
    drafts = [drafts_by_id[draft_id] for draft_id in message.draft_ids if draft_id in drafts_by_id]
    is_open = message.review_status == ReviewStatus.OPEN
    return MessageReview(
        status=message.review_status,
        drafts=drafts,
        captured_count=message.captured_count,
        has_expired_drafts=is_open and bool(message.draft_ids) and not drafts,
        is_shared_by_default=message.is_fully_captured,
    )
