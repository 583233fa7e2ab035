"""The handoff: the entries, notes and concern changes by others since a member last looked."""

from datetime import datetime, timedelta

from sqlalchemy import and_, bindparam, func, select, true
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from kithnote.circles.access import BoundMembership, CircleAccess, is_visible_to
from kithnote.circles.models import Membership
from kithnote.concerns.models import Concern
from kithnote.concerns.reads import VISIBLE_CONCERNS, fetch_concerns
from kithnote.concerns.schemas import MAX_CONCERN_COUNT
from kithnote.dashboard.models import ActivityCursor
from kithnote.dashboard.queries import ENTRY_COUNT
from kithnote.dashboard.schemas import ActivityNote, ActivityResponse, ActivitySummary
from kithnote.database import get_current_time
from kithnote.notes.models import Note
from kithnote.notes.reads import VISIBLE_NOTES
from kithnote.observations.models import Observation
from kithnote.observations.queries import IS_IN_RECORD, RESPONSES, fetch_responses
from kithnote.users.service import select_display_name

# Bounds the cost for a member who never marks anything seen.
ACTIVITY_WINDOW = timedelta(days=30)
MAX_OBSERVATION_COUNT = 200
MAX_NOTE_COUNT = 200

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
_IS_UNSEEN_NOTE = and_(
    Note.circle_id == BoundMembership.circle_id,
    Note.author_id != BoundMembership.user_id,
    Note.created_at > func.greatest(_SEEN_UNTIL, bindparam("window_start")),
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
_CONCERN_TOTALS = select(
    func.count().label("concern_count"), func.max(Concern.updated_at).label("latest_concern_at")
).where(_IS_UNSEEN_CONCERN)
_NOTE_TOTALS = VISIBLE_NOTES.with_only_columns(
    func.count().label("note_count"), func.max(Note.created_at).label("latest_note_at")
).where(_IS_UNSEEN_NOTE)
# Each side is one row. Joining them saves the dashboard a round trip.
_CONCERN_AND_NOTE_TOTALS = select(_CONCERN_TOTALS.subquery().join(_NOTE_TOTALS.subquery(), true()))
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
_UNSEEN_NOTES = (
    VISIBLE_NOTES.add_columns(
        func.coalesce(Concern.item_code, Observation.item_code).label("item_code")
    )
    .where(_IS_UNSEEN_NOTE)
    .order_by(Note.created_at.desc(), Note.id)
    .limit(MAX_NOTE_COUNT)
)


async def summarize_activity(session: AsyncSession, access: CircleAccess) -> ActivitySummary:
    parameters = _build_parameters(access)
    authors = (await session.execute(_TOTALS_BY_AUTHOR, parameters)).all()
    totals = (await session.execute(_CONCERN_AND_NOTE_TOTALS, parameters)).one()
    change_times = [totals.latest_concern_at, totals.latest_note_at]
    change_times += [author.latest_at for author in authors]
    return ActivitySummary(
        entry_count=sum(author.entry_count for author in authors),
        author_names=list(dict.fromkeys(author.name for author in authors)),
        concern_count=totals.concern_count,
        note_count=totals.note_count,
        latest_at=max(filter(None, change_times), default=None),
    )


async def get_activity(session: AsyncSession, access: CircleAccess) -> ActivityResponse:
    # The summary is read first, so that its `latest_at` covers nothing that the lists lack.
    summary = await summarize_activity(session, access)
    parameters = _build_parameters(access)
    observations = await fetch_responses(session, _UNSEEN_OBSERVATIONS, parameters)
    concerns = await fetch_concerns(session, access, _UNSEEN_CONCERNS, **parameters)
    note_rows = await session.execute(_UNSEEN_NOTES, parameters)
    return ActivityResponse(
        summary=summary,
        observations=observations[:MAX_OBSERVATION_COUNT],
        has_more_observations=len(observations) > MAX_OBSERVATION_COUNT,
        concerns=concerns,
        notes=[ActivityNote.model_validate(row) for row in note_rows],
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
