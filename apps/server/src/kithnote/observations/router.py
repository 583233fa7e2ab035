from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from kithnote.circles.dependencies import MemberAccess
from kithnote.http.dependencies import DatabaseSession
from kithnote.observations import reads, sync
from kithnote.observations.schemas import (
    ObservationDetail,
    ObservationQuery,
    ObservationResponse,
    SyncRequest,
    SyncResponse,
)
from kithnote.pagination import Page

router = APIRouter(prefix="/circles/{circle_id}/observations", tags=["observations"])


@router.get("")
async def list_observations(
    query: Annotated[ObservationQuery, Query()], access: MemberAccess, session: DatabaseSession
) -> Page[ObservationResponse]:
    return await reads.list_observations(session, access, query)


@router.post("/sync")
async def sync_observations(
    body: SyncRequest, access: MemberAccess, session: DatabaseSession
) -> SyncResponse:
    return await sync.sync_observations(session, access, body.checksums)


@router.get("/{observation_id}")
async def get_observation(
    observation_id: UUID, access: MemberAccess, session: DatabaseSession
) -> ObservationDetail:
    return await reads.get_observation_detail(session, access, observation_id)
