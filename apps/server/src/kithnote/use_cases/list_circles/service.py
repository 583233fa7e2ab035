from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from kithnote.circles.models import Circle, Membership
from kithnote.messages.models import ChatMessage
from kithnote.messages.service import is_awaiting_review
from kithnote.observations.models import Observation
from kithnote.observations.queries import is_in_record_of
from kithnote.use_cases.list_circles.schemas import CircleSummary
from kithnote.users.models import User


async def list_circles(session: AsyncSession, user: User) -> list[CircleSummary]:
    member_count = select(func.count()).where(Membership.circle_id == Circle.id).correlate(Circle)
    last_entry_at = (
        select(Observation.observed_at)
        .where(is_in_record_of(Membership))
        .order_by(Observation.observed_at.desc())
        .limit(1)
    )
    unreviewed_message_count = select(func.count()).where(
        ChatMessage.circle_id == Circle.id, ChatMessage.author_id == user.id, is_awaiting_review()
    )
    rows = await session.execute(
        select(
            Circle,
            Membership,
            member_count.label("member_count"),
            last_entry_at.label("last_entry_at"),
            unreviewed_message_count.label("unreviewed_message_count"),
        )
        .join(Membership, Membership.circle_id == Circle.id)
        .where(Membership.user_id == user.id)
        .order_by(Membership.joined_at)
    )
    return [
        CircleSummary.from_membership(
            row.Circle,
            row.Membership,
            member_count=row.member_count,
            last_entry_at=row.last_entry_at,
            unreviewed_message_count=row.unreviewed_message_count,
        )
        for row in rows
    ]
