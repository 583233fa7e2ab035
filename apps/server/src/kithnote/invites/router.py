from datetime import timedelta
from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from kithnote.auth.dependencies import CurrentUser
from kithnote.circles.dependencies import OwnerAccess
from kithnote.circles.schemas import CircleResponse
from kithnote.http.dependencies import DatabaseSession
from kithnote.invites import service
from kithnote.invites.schemas import InviteAccept, InviteCreate, InviteResponse
from kithnote.mail.dependencies import MailScheduler
from kithnote.pagination import Page
from kithnote.rate_limits.dependencies import AppRateLimiter, ClientAddress
from kithnote.rate_limits.service import RateLimit

INVITE_MAILS_PER_USER = RateLimit("invite_mails_per_user", 20, timedelta(days=1))
INVITE_ATTEMPTS_PER_USER = RateLimit("invite_attempts_per_user", 10, timedelta(minutes=15))
INVITE_ATTEMPTS_PER_ADDRESS = RateLimit("invite_attempts_per_address", 50, timedelta(minutes=15))

router = APIRouter(tags=["invites"])


@router.post("/circles/{circle_id}/invites", status_code=HTTPStatus.CREATED)
async def create_invite(
    body: InviteCreate,
    access: OwnerAccess,
    session: DatabaseSession,
    rate_limiter: AppRateLimiter,
    schedule_mail: MailScheduler,
) -> InviteResponse:
    """Fails with `circle_full` or `too_many_invites` at the circle's limits."""
    if body.email:
        await rate_limiter.enforce_limit(INVITE_MAILS_PER_USER, access.user.id)
    invite, mail_id = await service.create_invite(session, access, body)
    if mail_id:
        schedule_mail(mail_id)
    return InviteResponse.model_validate(invite)


@router.get("/circles/{circle_id}/invites")
async def list_invites(access: OwnerAccess, session: DatabaseSession) -> Page[InviteResponse]:
    """All invites that can still be used, newest first."""
    invites = await service.list_pending_invites(session, access.circle.id)
    return Page(items=[InviteResponse.model_validate(invite) for invite in invites])


@router.delete("/circles/{circle_id}/invites/{invite_id}", status_code=HTTPStatus.NO_CONTENT)
async def revoke_invite(invite_id: UUID, access: OwnerAccess, session: DatabaseSession) -> None:
    """Fails with `invite_already_accepted` if someone has joined with the code."""
    await service.revoke_invite(session, access.circle.id, invite_id)


@router.post("/invites/accept")
async def accept_invite(
    body: InviteAccept,
    user: CurrentUser,
    session: DatabaseSession,
    rate_limiter: AppRateLimiter,
    client_address: ClientAddress,
) -> CircleResponse:
    """Fails with `invite_invalid` for any unusable code, or with `circle_full`."""
    await rate_limiter.enforce_limit(INVITE_ATTEMPTS_PER_USER, user.id)
    await rate_limiter.enforce_limit(INVITE_ATTEMPTS_PER_ADDRESS, client_address)
    access = await service.accept_invite(session, user, body.code)
    return CircleResponse.from_membership(access.circle, access.membership)
