from fastapi import APIRouter

from kithnote.auth.dependencies import CurrentUser
from kithnote.http.dependencies import DatabaseSession
from kithnote.pagination import Page
from kithnote.use_cases.list_circles import service
from kithnote.use_cases.list_circles.schemas import CircleSummary

router = APIRouter(tags=["circles"])


@router.get("/circles")
async def list_circles(user: CurrentUser, session: DatabaseSession) -> Page[CircleSummary]:
    return Page(items=await service.list_circles(session, user))
