"""What members do with concerns. Repeating an action changes nothing."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Update, update
from sqlalchemy.ext.asyncio import AsyncSession

from kithnote.circles.access import CircleAccess, is_visible_to
from kithnote.circles.models import Membership
from kithnote.circles.service import lock_circle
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


async def release_acknowledgements(session: AsyncSession, membership: Membership) -> None:
    """Reopen what a member acknowledged and can no longer act on. The caller holds the lock."""
    released = await session.scalars(
        update(Concern)
        .where(
            Concern.circle_id == membership.circle_id,
            Concern.status == ConcernStatus.ACKNOWLEDGED,
            Concern.acknowledged_by_id == membership.user_id,
        )
        .values(status=ConcernStatus.OPEN, acknowledged_by_id=None, acknowledged_at=None)
        .returning(Concern)
    )
    updates = [(concern.id, concern.audience) for concern in released]
    await publish_concern_events(session, EventName.CONCERN_UPDATED, membership.circle_id, updates)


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
    await lock_circle(session, access.circle.id)
    updated = await session.scalars(
        statement.where(Concern.id.in_(concern_ids), is_visible_to(Concern, access.membership))
        .values(updated_by_id=access.user.id)
        .returning(Concern)
    )
    updates = [(concern.id, concern.audience) for concern in updated]
    await publish_concern_events(session, EventName.CONCERN_UPDATED, access.circle.id, updates)
    return await get_concerns(session, access, concern_ids)
