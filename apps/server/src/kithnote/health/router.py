from http import HTTPStatus

from fastapi import APIRouter
from sqlalchemy import select

from kithnote.http.dependencies import DatabaseSession

router = APIRouter(tags=["health"])


@router.get("/health", status_code=HTTPStatus.NO_CONTENT)
async def check_liveness() -> None:
    """Succeeds while the process serves requests. Phones poll it to detect that they are online."""


@router.get("/ready", status_code=HTTPStatus.NO_CONTENT)
async def check_readiness(session: DatabaseSession) -> None:
    """Succeeds while the database answers, and otherwise returns 503."""
    await session.execute(select(1))
