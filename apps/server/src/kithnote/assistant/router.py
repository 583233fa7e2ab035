from datetime import timedelta
from http import HTTPStatus
from typing import Annotated, cast
from uuid import UUID

from fastapi import APIRouter, Depends, Query, Request

from kithnote.assistant import reads, service
from kithnote.assistant.schemas import ExchangeResponse, ExtractRequest, MessageResponse
from kithnote.circles.dependencies import ContributorAccess, MemberAccess
from kithnote.extraction.types import Extractor
from kithnote.http.dependencies import DatabaseSession
from kithnote.pagination import Page, PageQuery
from kithnote.rate_limits.dependencies import AppRateLimiter
from kithnote.rate_limits.service import RateLimit

EXTRACTION_LIMIT = RateLimit("extraction", max_request_count=60, window=timedelta(minutes=1))

router = APIRouter(prefix="/circles/{circle_id}", tags=["messages"])


async def get_extractor(request: Request) -> Extractor:
    return cast(Extractor, request.app.state.gateways.extractor)


@router.post("/extract")
async def send_message(
    body: ExtractRequest,
    access: ContributorAccess,
    session: DatabaseSession,
    extractor: Annotated[Extractor, Depends(get_extractor)],
    rate_limiter: AppRateLimiter,
) -> ExchangeResponse:
    """Store a message and extract its drafts. If extraction fails, `message.syncState` is failed.

    Repeating a request retries a failed message, replaces expired drafts, and otherwise returns
    the current state.
    """
    await rate_limiter.enforce_limit(EXTRACTION_LIMIT, access.user.id)
    return await service.send_message(session, access, extractor, body)


@router.get("/messages")
async def list_messages(
    query: Annotated[PageQuery, Query()], access: MemberAccess, session: DatabaseSession
) -> Page[MessageResponse]:
    """List the thread newest first: a reply is the item directly before its message.

    `limit` counts user messages, and their replies come in addition.
    """
    return await reads.list_messages(session, access, query)


@router.get("/messages/{message_id}")
async def get_message(
    message_id: UUID, access: MemberAccess, session: DatabaseSession
) -> ExchangeResponse:
    return await reads.get_exchange(session, access, message_id)


@router.post("/messages/{message_id}/discard", status_code=HTTPStatus.NO_CONTENT)
async def discard_message(
    message_id: UUID, access: ContributorAccess, session: DatabaseSession
) -> None:
    await service.discard_message(session, access, message_id)
