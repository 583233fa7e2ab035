"""Invites. Every change to a usable invite happens under its circle's lock."""

from uuid import UUID

from sqlalchemy import ColumnElement, delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from kithnote.circles.access import CircleAccess
from kithnote.circles.models import Circle, Membership
from kithnote.circles.service import count_members, publish_member_change
from kithnote.database import get_current_time
from kithnote.errors import ConflictError, NotFoundError
from kithnote.invites.codes import generate_code, normalize_code
from kithnote.invites.models import INVITE_LIFETIME, Invite, InviteStatus
from kithnote.invites.schemas import InviteCreate
from kithnote.mail.models import OutgoingMail
from kithnote.mail.service import queue_mail
from kithnote.users.models import User

MAX_MEMBER_COUNT = 50
MAX_PENDING_INVITE_COUNT = 50


async def create_invite(
    session: AsyncSession, access: CircleAccess, fields: InviteCreate
) -> tuple[Invite, UUID | None]:
    """Return the invite, and the id of its mail if this call queued one."""
    if existing_invite := await session.get(Invite, fields.id):
        if existing_invite.circle_id != access.circle.id:
            raise ConflictError("id_in_use", "id belongs to an invite of another circle.")
        return existing_invite, None

    await _check_member_limit(session, access.circle.id)
    if len(await list_pending_invites(session, access.circle.id)) >= MAX_PENDING_INVITE_COUNT:
        raise ConflictError(
            "too_many_invites", f"A circle has at most {MAX_PENDING_INVITE_COUNT} pending invites."
        )
    invite = Invite(
        circle_id=access.circle.id,
        code=generate_code(),
        created_by=access.user.id,
        expires_at=get_current_time() + INVITE_LIFETIME,
        **fields.model_dump(),
    )
    session.add(invite)
    mail_id = _queue_invite_mail(session, access, invite, fields.email) if fields.email else None
    return invite, mail_id


async def list_pending_invites(session: AsyncSession, circle_id: UUID) -> list[Invite]:
    invites = await session.scalars(
        select(Invite)
        .where(Invite.circle_id == circle_id, _is_usable())
        .order_by(Invite.expires_at.desc())
    )
    return list(invites)


async def revoke_invite(session: AsyncSession, circle_id: UUID, invite_id: UUID) -> None:
    invite = await session.get(Invite, invite_id)
    if invite is None or invite.circle_id != circle_id:
        raise NotFoundError("invite_not_found", "invite_id is not an invite of this circle.")
    # A success here would tell the owner that the code's holder was kept out.
    if invite.status == InviteStatus.ACCEPTED:
        raise ConflictError("invite_already_accepted", "The invite has already admitted a member.")
    await close_invites(session, InviteStatus.REVOKED, Invite.id == invite_id)
    await session.execute(
        delete(OutgoingMail).where(
            OutgoingMail.circle_id == circle_id, OutgoingMail.body.contains(invite.link)
        )
    )


async def close_invites(
    session: AsyncSession, status: InviteStatus, *criteria: ColumnElement[bool]
) -> None:
    """Give `status` to the pending invites that match `criteria`."""
    await session.execute(
        update(Invite)
        .where(Invite.status == InviteStatus.PENDING, *criteria)
        .values(status=status, email=None)
    )


async def accept_invite(session: AsyncSession, user: User, entered_code: str) -> CircleAccess:
    """Admit `user`. For an existing member, neither the membership nor the invite changes."""
    has_code = Invite.code == normalize_code(entered_code)
    circle = await session.scalar(
        select(Circle).join(Invite).where(has_code).with_for_update(of=Circle, key_share=True)
    )
    # The user's own accepted invite matches so that a retry after a lost response succeeds.
    invite = await session.scalar(
        select(Invite).where(has_code, _is_usable() | (Invite.accepted_by == user.id))
    )
    if circle and invite:
        if membership := await session.get(Membership, (circle.id, user.id)):
            return CircleAccess(user, circle, membership)
        if invite.status == InviteStatus.PENDING:
            return CircleAccess(user, circle, await _add_member(session, invite, user))
    raise NotFoundError("invite_invalid", "code is expired, revoked, used or unknown.")


async def _add_member(session: AsyncSession, invite: Invite, user: User) -> Membership:
    await _check_member_limit(session, invite.circle_id)
    membership = Membership(
        circle_id=invite.circle_id,
        user_id=user.id,
        role=invite.role,
        sensitive_access=invite.sensitive_access,
    )
    session.add(membership)
    invite.accepted_by = user.id
    await close_invites(session, InviteStatus.ACCEPTED, Invite.id == invite.id)
    await publish_member_change(session, invite.circle_id, user.id)
    return membership


async def _check_member_limit(session: AsyncSession, circle_id: UUID) -> None:
    if await count_members(session, circle_id) >= MAX_MEMBER_COUNT:
        raise ConflictError("circle_full", f"A circle has at most {MAX_MEMBER_COUNT} members.")


def _is_usable() -> ColumnElement[bool]:
    """Select unexpired pending invites, whether or not the expiry job has run."""
    return (Invite.status == InviteStatus.PENDING) & (Invite.expires_at > get_current_time())


def _queue_invite_mail(
    session: AsyncSession, access: CircleAccess, invite: Invite, recipient: str
) -> UUID:
    # A mistyped address reaches a stranger, so the mail does not name the person who is cared for.
    return queue_mail(
        session,
        recipient=recipient,
        subject="You are invited to a care circle on Kithnote",
        template_path="invites/templates/invite.txt",
        context={"inviter": access.user, "invite": invite, "lifetime_days": INVITE_LIFETIME.days},
        circle_id=invite.circle_id,
        lifetime=INVITE_LIFETIME,
    )
