from collections import defaultdict
from collections.abc import Sequence

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from kithnote.catalog.enums import Category
from kithnote.catalog.service import ITEMS_BY_CODE
from kithnote.circles.access import CircleAccess
from kithnote.concerns.enums import ConcernStatus
from kithnote.concerns.reads import list_unresolved_concerns
from kithnote.concerns.schemas import ConcernResponse
from kithnote.dashboard.activity import summarize_activity
from kithnote.dashboard.queries import ENTRY_COUNT
from kithnote.dashboard.schemas import (
    CategoryCount,
    ConcernGroup,
    DashboardResponse,
    TodaySummary,
    UnloggedItem,
)
from kithnote.local_time import get_range_ending_today
from kithnote.observations.models import Observation
from kithnote.observations.queries import is_in_record_of, is_observed_within
from kithnote.trends.charts import BLOOD_PRESSURE, list_daily_item_codes
from kithnote.trends.service import list_trends


async def get_dashboard(
    session: AsyncSession, access: CircleAccess, range_days: int
) -> DashboardResponse:
    date_range = get_range_ending_today(range_days, access.circle.zone_info)
    trends = await list_trends(session, access, date_range)
    return DashboardResponse(
        has_entries=bool(trends) or await _has_entries(session, access),
        today=await _summarize_today(session, access),
        concern_groups=_group_concerns(await list_unresolved_concerns(session, access)),
        activity_summary=await summarize_activity(session, access.membership),
        trends=trends,
    )


async def _has_entries(session: AsyncSession, access: CircleAccess) -> bool:
    statement = select(func.max(Observation.observed_at)).where(is_in_record_of(access.membership))
    return await session.scalar(statement) is not None


async def _summarize_today(session: AsyncSession, access: CircleAccess) -> TodaySummary:
    today = get_range_ending_today(1, access.circle.zone_info)
    result = await session.execute(
        select(Observation.category, ENTRY_COUNT, func.array_agg(Observation.item_code))
        .where(is_in_record_of(access.membership), is_observed_within(today))
        .group_by(Observation.category)
    )
    rows = result.all()
    entry_counts = {category: entry_count for category, entry_count, _ in rows}
    logged_codes = {item_code for _, _, item_codes in rows for item_code in item_codes}
    return TodaySummary(
        date=today.last_date,
        category_counts=[
            CategoryCount(category=category, entry_count=entry_counts.get(category, 0))
            for category in Category
        ],
        unlogged_items=[
            UnloggedItem(item_code=item_code, label=_get_entry_label(item_code))
            for item_code in list_daily_item_codes(access.circle.conditions)
            if item_code not in logged_codes
        ],
    )


def _get_entry_label(item_code: str) -> str:
    is_blood_pressure = item_code in BLOOD_PRESSURE.item_codes
    return BLOOD_PRESSURE.title if is_blood_pressure else ITEMS_BY_CODE[item_code].label


def _group_concerns(concerns: Sequence[ConcernResponse]) -> list[ConcernGroup]:
    """Group `concerns` by rule and item, keeping their order."""
    groups = defaultdict(list)
    for concern in concerns:
        groups[concern.rule, concern.item_code].append(concern)
    return [
        ConcernGroup(
            concern=group[0],
            concern_ids=[concern.id for concern in group],
            open_count=sum(concern.status == ConcernStatus.OPEN for concern in group),
        )
        for group in groups.values()
    ]
