"""What members do with concerns, under the circle's lock. Repeating an action changes nothing."""

from collections.abc import Iterable, Sequence
from uuid import UUID

from sqlalchemy import Update, exists, update
from sqlalchemy.ext.asyncio import AsyncSession

from kithnote.circles.access import CircleAccess, is_visible_to
from kithnote.circles.models import Membership, Role
from kithnote.concerns.enums import ConcernStatus
from kithnote.concerns.events import publish_concern_events
from kithnote.concerns.models import Concern
from kithnote.concerns.reads import get_concerns
from kithnote.concerns.schemas import ConcernResponse
from kithnote.database import get_current_time
from kithnote.events import EventName


async def acknowledge_concerns(
    session: AsyncSession, access: CircleAccess, concern_ids: Sequence[UUID]
) -> list[ConcernResponse]:
    """Acknowledge those that are open. The first member to acknowledge a concern keeps it."""
    statement = (
        update(Concern)
        .where(Concern.status == ConcernStatus.OPEN)
        .values(
            status=ConcernStatus.ACKNOWLEDGED,
            acknowledged_by_id=access.user.id,
            acknowledged_at=get_current_time(),
        )
    )
    return await _update_concerns(session, access, concern_ids, statement)


async def resolve_concerns(
    session: AsyncSession, access: CircleAccess, concern_ids: Sequence[UUID], note: str | None
) -> list[ConcernResponse]:
    statement = (
        update(Concern)
        .where(Concern.status != ConcernStatus.RESOLVED)
        .values(
            status=ConcernStatus.RESOLVED,
            resolved_by_id=access.user.id,
            resolved_at=get_current_time(),
            resolution_note=note or None,
        )
    )
    return await _update_concerns(session, access, concern_ids, statement)


async def release_stale_acknowledgements(session: AsyncSession, circle_id: UUID) -> None:
    """Reopen each concern whose acknowledger can no longer see it or act on it."""
    can_acknowledger_act = exists().where(
        Membership.user_id == Concern.acknowledged_by_id,
        Membership.role != Role.VIEWER,
        is_visible_to(Concern, Membership),
    )
    released = await session.scalars(
        update(Concern)
        .where(
            Concern.circle_id == circle_id,
            Concern.status == ConcernStatus.ACKNOWLEDGED,
            ~can_acknowledger_act,
        )
        .values(status=ConcernStatus.OPEN, acknowledged_by_id=None, acknowledged_at=None)
        .returning(Concern)
    )
    await _publish_updates(session, circle_id, released)


async def erase_resolution_notes(session: AsyncSession, user_id: UUID) -> None:
    """Remove a user's own words from the concerns that outlive their account."""
    await session.execute(
        update(Concern)
        .where(Concern.resolved_by_id == user_id)
        .values(resolution_note=None, updated_at=Concern.updated_at)
    )


async def _update_concerns(
    session: AsyncSession, access: CircleAccess, concern_ids: Sequence[UUID], statement: Update
) -> list[ConcernResponse]:
    """Apply `statement` and return every concern. A missing id rolls the request back."""
    updated = await session.scalars(
        statement.where(Concern.id.in_(concern_ids), is_visible_to(Concern, access.membership))
        .values(updated_by_id=access.user.id)
        .returning(Concern)
    )
    await _publish_updates(session, access.circle.id, updated)
    return await get_concerns(session, access, concern_ids)


async def _publish_updates(
    session: AsyncSession, circle_id: UUID, concerns: Iterable[Concern]
) -> None:
    updates = [(concern.id, concern.audience) for concern in concerns]
    await publish_concern_events(session, EventName.CONCERN_UPDATED, circle_id, updates)
