"""The handoff: what other members logged and which concerns changed since a member last looked."""

from datetime import datetime, timedelta

from sqlalchemy import and_, bindparam, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from kithnote.circles.access import BoundMembership, CircleAccess, is_visible_to
from kithnote.circles.models import Membership
from kithnote.concerns.models import Concern
from kithnote.concerns.reads import VISIBLE_CONCERNS, fetch_concerns
from kithnote.concerns.schemas import MAX_CONCERN_COUNT
from kithnote.dashboard.models import ActivityCursor
from kithnote.dashboard.queries import ENTRY_COUNT
from kithnote.dashboard.schemas import ActivityResponse, ActivitySummary
from kithnote.database import get_current_time
from kithnote.observations.models import Observation
from kithnote.observations.queries import IS_IN_RECORD, RESPONSES, fetch_responses
from kithnote.users.service import select_display_name

# Bounds the cost for a member who never marks anything seen.
ACTIVITY_WINDOW = timedelta(days=30)
MAX_OBSERVATION_COUNT = 200

_CURSOR_TIME = select(ActivityCursor.seen_until).where(
    ActivityCursor.circle_id == BoundMembership.circle_id,
    ActivityCursor.user_id == BoundMembership.user_id,
)
_SEEN_UNTIL = func.greatest(_CURSOR_TIME.scalar_subquery(), bindparam("joined_at"))

_IS_UNSEEN_OBSERVATION = and_(
    IS_IN_RECORD,
    Observation.author_id.is_distinct_from(BoundMembership.user_id),
    # By time of saving, so that an entry synced late from an offline phone still counts.
    Observation.created_at > _SEEN_UNTIL,
    Observation.observed_at > bindparam("window_start"),
)
_IS_UNSEEN_CONCERN = and_(
    is_visible_to(Concern, BoundMembership),
    Concern.updated_by_id.is_distinct_from(BoundMembership.user_id),
    Concern.updated_at > _SEEN_UNTIL,
    Concern.updated_at > bindparam("window_start"),
)

_TOTALS_BY_AUTHOR = (
    select(
        select_display_name(Observation.author_id).label("name"),
        ENTRY_COUNT,
        func.max(Observation.created_at).label("latest_at"),
    )
    .where(_IS_UNSEEN_OBSERVATION)
    .group_by(Observation.author_id)
    .order_by(ENTRY_COUNT.desc(), "name")
)
_CONCERN_TOTALS = select(func.count(), func.max(Concern.updated_at)).where(_IS_UNSEEN_CONCERN)
_UNSEEN_OBSERVATIONS = (
    RESPONSES.where(_IS_UNSEEN_OBSERVATION)
    .order_by(Observation.observed_at.desc(), Observation.id.desc())
    .limit(MAX_OBSERVATION_COUNT + 1)
)
_UNSEEN_CONCERNS = (
    VISIBLE_CONCERNS.where(_IS_UNSEEN_CONCERN)
    .order_by(Concern.updated_at.desc(), Concern.id)
    .limit(MAX_CONCERN_COUNT)
)


async def summarize_activity(session: AsyncSession, access: CircleAccess) -> ActivitySummary:
    parameters = _build_parameters(access)
    authors = (await session.execute(_TOTALS_BY_AUTHOR, parameters)).all()
    concern_count, concern_changed_at = (await session.execute(_CONCERN_TOTALS, parameters)).one()
    change_times = [concern_changed_at, *(author.latest_at for author in authors)]
    return ActivitySummary(
        entry_count=sum(author.entry_count for author in authors),
        author_names=list(dict.fromkeys(author.name for author in authors)),
        concern_count=concern_count,
        latest_at=max(filter(None, change_times), default=None),
    )


async def get_activity(session: AsyncSession, access: CircleAccess) -> ActivityResponse:
    # The summary is read first, so that its `latest_at` covers nothing that the lists lack.
    summary = await summarize_activity(session, access)
    parameters = _build_parameters(access)
    observations = await fetch_responses(session, _UNSEEN_OBSERVATIONS, parameters)
    concerns = await fetch_concerns(session, access, _UNSEEN_CONCERNS, **parameters)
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


def _build_parameters(access: CircleAccess) -> dict[str, object]:
    return access.build_parameters(
        joined_at=access.membership.joined_at, window_start=get_current_time() - ACTIVITY_WINDOW
    )
