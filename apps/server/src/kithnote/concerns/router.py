from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from kithnote.circles.dependencies import ContributorAccess, MemberAccess
from kithnote.concerns import reads, service
from kithnote.concerns.schemas import (
    ConcernDetail,
    ConcernQuery,
    ConcernResolution,
    ConcernResponse,
    ConcernSelection,
)
from kithnote.http.dependencies import DatabaseSession
from kithnote.pagination import Page

router = APIRouter(prefix="/circles/{circle_id}/concerns", tags=["concerns"])


@router.get("")
async def list_concerns(
    query: Annotated[ConcernQuery, Query()], access: MemberAccess, session: DatabaseSession
) -> Page[ConcernResponse]:
    return await reads.list_concerns(session, access, query)


@router.get("/{concern_id}")
async def get_concern(
    concern_id: UUID, access: MemberAccess, session: DatabaseSession
) -> ConcernDetail:
    return await reads.get_concern_detail(session, access, concern_id)


@router.post("/acknowledge")
async def acknowledge_concerns(
    body: ConcernSelection, access: ContributorAccess, session: DatabaseSession
) -> Page[ConcernResponse]:
    return Page(items=await service.acknowledge_concerns(session, access, body.concern_ids))


@router.post("/resolve")
async def resolve_concerns(
    body: ConcernResolution, access: ContributorAccess, session: DatabaseSession
) -> Page[ConcernResponse]:
    return Page(items=await service.resolve_concerns(session, access, body.concern_ids, body.note))
