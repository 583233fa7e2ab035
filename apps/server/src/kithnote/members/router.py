from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from kithnote.circles.dependencies import LockedMemberAccess, MemberAccess, OwnerAccess
from kithnote.circles.schemas import CircleResponse
from kithnote.http.dependencies import DatabaseSession
from kithnote.members import service
from kithnote.members.schemas import (
    MemberResponse,
    MembershipUpdate,
    MemberUpdate,
    OwnershipTransfer,
)
from kithnote.pagination import Page

router = APIRouter(prefix="/circles/{circle_id}", tags=["members"])


@router.get("/members")
async def list_members(access: MemberAccess, session: DatabaseSession) -> Page[MemberResponse]:
    """All members: the owner, then the others in the order in which they joined."""
    return Page(items=await service.list_members(session, access.circle.id))


@router.patch("/members/{user_id}")
async def update_member(
    user_id: UUID, body: MemberUpdate, access: OwnerAccess, session: DatabaseSession
) -> MemberResponse:
    """A change to `viewer` discards the member's unsaved drafts."""
    return await service.update_member(session, access.circle.id, user_id, body)


@router.delete("/members/{user_id}", status_code=HTTPStatus.NO_CONTENT)
async def remove_member(user_id: UUID, access: OwnerAccess, session: DatabaseSession) -> None:
    await service.remove_member(session, access.circle.id, user_id)


@router.put("/owner")
async def transfer_ownership(
    body: OwnershipTransfer, access: OwnerAccess, session: DatabaseSession
) -> CircleResponse:
    """The previous owner becomes a contributor and keeps sensitive access."""
    await service.transfer_ownership(session, access, body.user_id)
    return CircleResponse.from_membership(access.circle, access.membership)


@router.patch("/membership")
async def update_membership(body: MembershipUpdate, access: LockedMemberAccess) -> CircleResponse:
    """Mute or unmute this circle's notifications for the signed-in user."""
    access.membership.is_muted = body.is_muted
    return CircleResponse.from_membership(access.circle, access.membership)


@router.delete("/membership", status_code=HTTPStatus.NO_CONTENT)
async def leave_circle(access: LockedMemberAccess, session: DatabaseSession) -> None:
    """Fails with `ownership_transfer_required` for the owner."""
    await service.remove_member(session, access.circle.id, access.user.id)
