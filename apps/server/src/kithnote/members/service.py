"""Memberships. The caller of each change holds the circle's lock."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from kithnote.circles.access import CircleAccess
from kithnote.circles.models import Membership, Role
from kithnote.circles.service import publish_member_change, publish_removal_notice
from kithnote.concerns.service import release_stale_acknowledgements
from kithnote.errors import ConflictError, NotFoundError
from kithnote.members.cleanup import clean_up_after_demotion, clean_up_after_removal
from kithnote.members.schemas import MemberResponse, MemberUpdate
from kithnote.users.models import User


async def list_members(session: AsyncSession, circle_id: UUID) -> list[MemberResponse]:
    rows = await session.execute(
        _select_members(circle_id).order_by(Membership.role != Role.OWNER, Membership.joined_at)
    )
    return [MemberResponse.model_validate(row) for row in rows]


async def update_member(
    session: AsyncSession, circle_id: UUID, user_id: UUID, update: MemberUpdate
) -> MemberResponse:
    membership = await _get_membership(session, circle_id, user_id)
    _require_non_owner(membership)
    for field_name, value in update.model_dump(exclude_none=True).items():
        setattr(membership, field_name, value)
    if update.role == Role.VIEWER:
        await clean_up_after_demotion(session, membership)
    await release_stale_acknowledgements(session, circle_id)
    await publish_member_change(session, circle_id, user_id)
    result = await session.execute(_select_members(circle_id).where(Membership.user_id == user_id))
    return MemberResponse.model_validate(result.one())


async def remove_member(session: AsyncSession, circle_id: UUID, user_id: UUID) -> None:
    membership = await _get_membership(session, circle_id, user_id)
    _require_non_owner(membership)
    await clean_up_after_removal(session, membership)
    await session.delete(membership)
    await release_stale_acknowledgements(session, circle_id)
    await publish_member_change(session, circle_id, user_id)
    await publish_removal_notice(session, circle_id, user_id)


async def transfer_ownership(session: AsyncSession, access: CircleAccess, user_id: UUID) -> None:
    new_owner = await _get_membership(session, access.circle.id, user_id)
    access.membership.role = Role.CONTRIBUTOR
    # The unique index on owners is checked per statement, so the demotion must be written first.
    await session.flush()
    new_owner.role = Role.OWNER
    new_owner.sensitive_access = True
    access.circle.owner_id = user_id
    await publish_member_change(session, access.circle.id, access.user.id, user_id)


def _select_members(circle_id: UUID) -> Select[UUID, str, Role, bool, datetime]:
    return (
        select(
            Membership.user_id,
            User.display_name,
            Membership.role,
            Membership.sensitive_access,
            Membership.joined_at,
        )
        .join_from(Membership, User)
        .where(Membership.circle_id == circle_id)
    )


async def _get_membership(session: AsyncSession, circle_id: UUID, user_id: UUID) -> Membership:
    membership = await session.get(Membership, (circle_id, user_id))
    if membership is None:
        raise NotFoundError("member_not_found", "user_id is not a member of this circle.")
    return membership


def _require_non_owner(membership: Membership) -> None:
    if membership.role == Role.OWNER:
        raise ConflictError(
            "ownership_transfer_required", "The owner's membership changes only by a transfer."
        )
