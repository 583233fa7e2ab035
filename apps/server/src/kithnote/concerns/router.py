from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from kithnote.circles.dependencies import MemberAccess
from kithnote.concerns import reads
from kithnote.concerns.schemas import ConcernQuery, ConcernResponse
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
) -> ConcernResponse:
    return await reads.get_concern(session, access, concern_id)
