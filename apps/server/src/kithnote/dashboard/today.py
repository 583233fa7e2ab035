"""Today's counts, and what the person's conditions call for that nobody has logged."""

from dataclasses import dataclass

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from kithnote.catalog.enums import Category
from kithnote.catalog.service import ITEMS_BY_CODE, SYSTOLIC_CODE, list_daily_item_codes
from kithnote.circles.access import CircleAccess
from kithnote.dashboard.queries import ENTRY_COUNT
from kithnote.dashboard.schemas import CategoryCount, TodaySummary
from kithnote.local_time import get_range_ending_today
from kithnote.observations.models import Observation
from kithnote.observations.queries import IS_IN_RECORD, IS_OBSERVED_FROM_START_TO_END


@dataclass(frozen=True)
class Topic:
    """What a caregiver is asked about. An entry of any of `item_codes` answers it."""

    label: str
    item_codes: set[str]


_PAIN_CODES = {code for code, item in ITEMS_BY_CODE.items() if item.unit == "/10"}
_TOPICS_BY_DAILY_ITEM = {
    "ambulation": Topic("walking", {"ambulation", "walking_exercise"}),
    "confusion": Topic("alertness", {"confusion", "drowsiness", "normal_alertness"}),
    "leg_swelling": Topic("swelling", {"leg_swelling", "swelling"}),
    "low_mood": Topic("mood", {"low_mood", "good_mood"}),
    "pain": Topic("pain", _PAIN_CODES),
    "shortness_of_breath": Topic("breathing", {"shortness_of_breath", "orthopnea", "wheezing"}),
    SYSTOLIC_CODE: Topic("blood pressure", {SYSTOLIC_CODE}),
}

_TOTALS_BY_CATEGORY = (
    select(Observation.category, ENTRY_COUNT, func.array_agg(Observation.item_code))
    .where(IS_IN_RECORD, IS_OBSERVED_FROM_START_TO_END)
    .group_by(Observation.category)
)


async def summarize_today(session: AsyncSession, access: CircleAccess) -> TodaySummary:
    today = get_range_ending_today(1, access.circle.zone_info)
    parameters = access.build_parameters(start=today.start, end=today.end)
    rows = (await session.execute(_TOTALS_BY_CATEGORY, parameters)).all()
    entry_counts = {category: entry_count for category, entry_count, _ in rows}
    logged_codes = {item_code for _, _, item_codes in rows for item_code in item_codes}
    topics = [_get_topic(code) for code in list_daily_item_codes(access.circle.conditions)]
    return TodaySummary(
        date=today.last_date,
        ends_at=today.end,
        category_counts=[
            CategoryCount(category=category, entry_count=entry_counts.get(category, 0))
            for category in Category
        ],
        unlogged_topics=[topic.label for topic in topics if not topic.item_codes & logged_codes],
    )


def _get_topic(item_code: str) -> Topic:
    default_topic = Topic(ITEMS_BY_CODE[item_code].label.lower(), {item_code})
    return _TOPICS_BY_DAILY_ITEM.get(item_code, default_topic)
