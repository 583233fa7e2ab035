"""The handoff: what other members logged and which concerns changed since a member last looked."""

from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, and_, case, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from kithnote.circles.access import CircleAccess, is_visible_to
from kithnote.circles.models import Membership
from kithnote.concerns.enums import ConcernStatus
from kithnote.concerns.models import Concern
from kithnote.concerns.reads import fetch_concerns, select_concerns
from kithnote.concerns.schemas import MAX_CONCERN_COUNT
from kithnote.dashboard.models import ActivityCursor
from kithnote.dashboard.queries import ENTRY_COUNT
from kithnote.dashboard.schemas import ActivityResponse, ActivitySummary
from kithnote.database import get_current_time
from kithnote.observations.models import Observation
from kithnote.observations.queries import fetch_responses, is_in_record_of, select_responses
from kithnote.users.service import select_display_name

# Bounds the cost for a member who never marks anything seen.
ACTIVITY_WINDOW = timedelta(days=30)
MAX_OBSERVATION_COUNT = 200


async def summarize_activity(session: AsyncSession, membership: Membership) -> ActivitySummary:
    result = await session.execute(
        select(
            select_display_name(Observation.author_id).label("name"),
            ENTRY_COUNT,
            func.max(Observation.created_at).label("latest_at"),
        )
        .where(_is_unseen_observation(membership))
        .group_by(Observation.author_id)
        .order_by(ENTRY_COUNT.desc(), "name")
    )
    authors = result.all()
    concern_totals = await session.execute(
        select(func.count(), func.max(Concern.updated_at)).where(_is_unseen_concern(membership))
    )
    concern_count, concern_changed_at = concern_totals.one()
    change_times = [concern_changed_at, *(author.latest_at for author in authors)]
    return ActivitySummary(
        entry_count=sum(author.entry_count for author in authors),
        author_names=list(dict.fromkeys(author.name for author in authors)),
        concern_count=concern_count,
        latest_at=max(filter(None, change_times), default=None),
    )


async def get_activity(session: AsyncSession, access: CircleAccess) -> ActivityResponse:
    # The summary is read first, so that its `latest_at` covers nothing that the lists lack.
    summary = await summarize_activity(session, access.membership)
    observations = await fetch_responses(
        session,
        select_responses(access)
        .where(_is_unseen_observation(access.membership))
        .order_by(Observation.observed_at.desc(), Observation.id.desc())
        .limit(MAX_OBSERVATION_COUNT + 1),
    )
    concerns = await fetch_concerns(
        session,
        access,
        select_concerns(access)
        .where(_is_unseen_concern(access.membership))
        .order_by(Concern.updated_at.desc(), Concern.id)
        .limit(MAX_CONCERN_COUNT),
    )
    return ActivityResponse(
        summary=summary,
        observations=observations[:MAX_OBSERVATION_COUNT],
        has_more_observations=len(observations) > MAX_OBSERVATION_COUNT,
        concerns=concerns,
    )


async def mark_activity_seen(
    session: AsyncSession, membership: Membership, seen_until: datetime
) -> None:
    """Advance the member's cursor. It never moves back, or past the present."""
    statement = insert(ActivityCursor).values(
        circle_id=membership.circle_id,
        user_id=membership.user_id,
        seen_until=min(seen_until, get_current_time()),
    )
    later_time = func.greatest(ActivityCursor.seen_until, statement.excluded.seen_until)
    await session.execute(
        statement.on_conflict_do_update(
            index_elements=[ActivityCursor.circle_id, ActivityCursor.user_id],
            set_={"seen_until": later_time},
        )
    )


def _select_seen_until(membership: Membership) -> ColumnElement[datetime]:
    seen_until = select(ActivityCursor.seen_until).where(
        ActivityCursor.circle_id == membership.circle_id,
        ActivityCursor.user_id == membership.user_id,
    )
    return func.greatest(seen_until.scalar_subquery(), membership.joined_at)


def _is_unseen_observation(membership: Membership) -> ColumnElement[bool]:
    return and_(
        is_in_record_of(membership),
        Observation.author_id.is_distinct_from(membership.user_id),
        # By time of saving, so that an entry synced late from an offline phone still counts.
        Observation.created_at > _select_seen_until(membership),
        Observation.observed_at > get_current_time() - ACTIVITY_WINDOW,
    )


def _is_unseen_concern(membership: Membership) -> ColumnElement[bool]:
    changed_by_id = case(
        (Concern.status == ConcernStatus.ACKNOWLEDGED, Concern.acknowledged_by_id),
        (Concern.status == ConcernStatus.RESOLVED, Concern.resolved_by_id),
        else_=select(Observation.author_id)
        .where(Observation.id == Concern.observation_id)
        .scalar_subquery(),
    )
    return and_(
        is_visible_to(Concern, membership),
        changed_by_id.is_distinct_from(membership.user_id),
        Concern.updated_at > _select_seen_until(membership),
        Concern.updated_at > get_current_time() - ACTIVITY_WINDOW,
    )
