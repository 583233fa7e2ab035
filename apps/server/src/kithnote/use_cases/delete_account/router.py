from http import HTTPStatus

from fastapi import APIRouter

from kithnote.auth.dependencies import CurrentUser
from kithnote.http.dependencies import DatabaseSession
from kithnote.use_cases.delete_account import service

router = APIRouter(tags=["auth"])


@router.delete("/me", status_code=HTTPStatus.NO_CONTENT)
async def delete_account(user: CurrentUser, session: DatabaseSession) -> None:
    """Delete the profile, memberships, messages and each circle that has no other member.

    Fails with `ownership_transfer_required` while the user owns a circle with other members.
    """
    await service.delete_account(session, user)
