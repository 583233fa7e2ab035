from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Query

from kithnote.circles.dependencies import MemberAccess
from kithnote.dashboard import activity, service
from kithnote.dashboard.schemas import (
    ActivityResponse,
    ActivitySeen,
    DashboardQuery,
    DashboardResponse,
)
from kithnote.http.dependencies import DatabaseSession

router = APIRouter(prefix="/circles/{circle_id}", tags=["dashboard"])


@router.get("/dashboard")
async def get_dashboard(
    query: Annotated[DashboardQuery, Query()], access: MemberAccess, session: DatabaseSession
) -> DashboardResponse:
    return await service.get_dashboard(session, access, query.range_days)


@router.get("/activity")
async def get_activity(access: MemberAccess, session: DatabaseSession) -> ActivityResponse:
    return await activity.get_activity(session, access)


@router.put("/activity/seen", status_code=HTTPStatus.NO_CONTENT)
async def mark_activity_seen(
    body: ActivitySeen, access: MemberAccess, session: DatabaseSession
) -> None:
    await activity.mark_activity_seen(session, access.membership, body.seen_until)
