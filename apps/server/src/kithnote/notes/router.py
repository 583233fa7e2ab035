from datetime import timedelta
from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from kithnote.circles.dependencies import LockedMemberAccess, MemberAccess
from kithnote.http.dependencies import DatabaseSession
from kithnote.notes import reads, service
from kithnote.notes.schemas import NoteCreate, NoteQuery, NoteResponse
from kithnote.notifications.dependencies import DeliveryScheduler
from kithnote.pagination import Page
from kithnote.rate_limits.dependencies import AppRateLimiter
from kithnote.rate_limits.service import RateLimit

NOTES_PER_USER = RateLimit("notes_per_user", 120, timedelta(hours=1))

router = APIRouter(prefix="/circles/{circle_id}/notes", tags=["notes"])


@router.get("")
async def list_notes(
    query: Annotated[NoteQuery, Query()], access: MemberAccess, session: DatabaseSession
) -> Page[NoteResponse]:
    """List the notes on a concern and its observation, or on an observation and its concerns."""
    return await reads.list_notes(session, access, query)


@router.post("", status_code=HTTPStatus.CREATED)
async def create_note(
    body: NoteCreate,
    access: LockedMemberAccess,
    session: DatabaseSession,
    rate_limiter: AppRateLimiter,
    schedule_deliveries: DeliveryScheduler,
) -> NoteResponse:
    await rate_limiter.enforce_limit(NOTES_PER_USER, access.user.id)
    note, deliveries = await service.create_note(session, access, body)
    schedule_deliveries(deliveries)
    return note


@router.delete("/{note_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_note(note_id: UUID, access: LockedMemberAccess, session: DatabaseSession) -> None:
    await service.delete_note(session, access, note_id)
