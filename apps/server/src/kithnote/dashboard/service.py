from collections import defaultdict
from collections.abc import Sequence

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from kithnote.circles.access import CircleAccess
from kithnote.concerns.enums import ConcernRule, ConcernStatus
from kithnote.concerns.reads import list_unresolved_concerns
from kithnote.concerns.schemas import ConcernResponse
from kithnote.dashboard.activity import summarize_activity
from kithnote.dashboard.schemas import ConcernGroup, DashboardResponse, TrendRangeDays
from kithnote.dashboard.today import summarize_today
from kithnote.local_time import get_range_ending_today
from kithnote.notes.reads import list_latest_notes
from kithnote.notes.schemas import NoteResponse
from kithnote.observations.models import Observation
from kithnote.observations.queries import is_in_record_of
from kithnote.trends.service import list_trends

# Their titles are "Low …" or "High …", and the two call for different next steps.
_DIRECTIONAL_RULES = (ConcernRule.GLUCOSE, ConcernRule.VITAL_OUT_OF_RANGE)


async def get_dashboard(
    session: AsyncSession, access: CircleAccess, range_days: TrendRangeDays
) -> DashboardResponse:
    date_range = get_range_ending_today(range_days, access.circle.zone_info)
    trends = await list_trends(session, access, date_range)
    concerns = await list_unresolved_concerns(session, access)
    observation_ids = [concern.observation_id for concern in concerns]
    notes = await list_latest_notes(session, access, observation_ids)
    return DashboardResponse(
        has_entries=bool(trends) or await _has_entries(session, access),
        today=await summarize_today(session, access),
        concern_groups=_group_concerns(concerns, notes),
        activity_summary=await summarize_activity(session, access),
        range_days=range_days,
        trends=trends,
    )


async def _has_entries(session: AsyncSession, access: CircleAccess) -> bool:
    statement = select(func.max(Observation.observed_at)).where(is_in_record_of(access.membership))
    return await session.scalar(statement) is not None


def _group_concerns(
    concerns: Sequence[ConcernResponse], notes: Sequence[NoteResponse]
) -> list[ConcernGroup]:
    """Group `concerns` by rule, item and a reading's direction, keeping their order."""
    groups = defaultdict(list)
    for concern in concerns:
        direction_title = concern.title if concern.rule in _DIRECTIONAL_RULES else None
        groups[concern.rule, concern.item_code, direction_title].append(concern)
    return [
        ConcernGroup(
            concern=group[0],
            concern_ids=[concern.id for concern in group],
            open_count=sum(concern.status == ConcernStatus.OPEN for concern in group),
            latest_note=_find_latest_note(group, notes),
        )
        for group in groups.values()
    ]


def _find_latest_note(
    concerns: Sequence[ConcernResponse], notes: Sequence[NoteResponse]
) -> NoteResponse | None:
    subject_ids = {concern.id for concern in concerns}
    subject_ids |= {concern.observation_id for concern in concerns}
    matches = [note for note in notes if (note.concern_id or note.observation_id) in subject_ids]
    return max(matches, key=lambda note: note.created_at, default=None)
