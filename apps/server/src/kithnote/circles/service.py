from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from kithnote.circles.access import CircleAccess, get_circle_access
from kithnote.circles.care_plan import CareContactsUpdate, VitalRangesUpdate
from kithnote.circles.models import Circle, Membership, Role
from kithnote.circles.schemas import CircleCreate, CircleFields
from kithnote.errors import ConflictError
from kithnote.events import Event, EventName, publish_event
from kithnote.users.models import User

MAX_OWNED_CIRCLE_COUNT = 50


async def create_circle(session: AsyncSession, owner: User, fields: CircleCreate) -> CircleAccess:
    inserted_id = await session.scalar(
        insert(Circle)
        .values(owner_id=owner.id, **fields.model_dump())
        .on_conflict_do_nothing(index_elements=[Circle.id])
        .returning(Circle.id)
    )
    if inserted_id:
        await _check_circle_limit(session, owner)
        session.add(
            Membership(
                circle_id=fields.id, user_id=owner.id, role=Role.OWNER, sensitive_access=True
            )
        )
    return await get_circle_access(session, owner, fields.id)


async def _check_circle_limit(session: AsyncSession, owner: User) -> None:
    result = await session.execute(
        select(func.count()).where(Membership.user_id == owner.id, Membership.role == Role.OWNER)
    )
    if result.scalar_one() >= MAX_OWNED_CIRCLE_COUNT:
        raise ConflictError(
            "too_many_circles", f"The user already owns {MAX_OWNED_CIRCLE_COUNT} circles."
        )


async def update_circle(
    session: AsyncSession,
    circle: Circle,
    fields: CircleFields | VitalRangesUpdate | CareContactsUpdate,
) -> None:
    for field_name, value in fields.model_dump(mode="json").items():
        setattr(circle, field_name, value)
    await publish_event(session, Event(name=EventName.CIRCLE_UPDATED, circle_id=circle.id))


async def delete_circle(session: AsyncSession, circle_id: UUID) -> None:
    """Delete a locked circle and, through cascading foreign keys, its whole record."""
    member_ids = await session.scalars(
        select(Membership.user_id).where(Membership.circle_id == circle_id)
    )
    for member_id in member_ids:
        await publish_removal_notice(session, circle_id, member_id)
    await session.execute(delete(Circle).where(Circle.id == circle_id))


async def publish_member_change(session: AsyncSession, circle_id: UUID, *user_ids: UUID) -> None:
    await publish_event(
        session, Event(name=EventName.MEMBER_CHANGED, circle_id=circle_id, ids=list(user_ids))
    )


async def publish_removal_notice(session: AsyncSession, circle_id: UUID, user_id: UUID) -> None:
    """Publish the one event of a circle that reaches a user who is no longer its member."""
    await publish_event(
        session,
        Event(name=EventName.MEMBER_CHANGED, circle_id=circle_id, ids=[user_id], user_id=user_id),
    )


async def count_members(session: AsyncSession, circle_id: UUID) -> int:
    result = await session.execute(select(func.count()).where(Membership.circle_id == circle_id))
    return result.scalar_one()
