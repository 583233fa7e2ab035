"""Synchronization of the phone's cache, one whole day at a time."""

from collections.abc import Mapping
from datetime import date
from itertools import groupby

from sqlalchemy import Text, cast, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from kithnote.circles.access import CircleAccess
from kithnote.local_time import DateRange, get_range_ending_today
from kithnote.observations.models import Observation
from kithnote.observations.queries import LOCAL_DATE, RESPONSES, is_observed_within, select_record
from kithnote.observations.schemas import ObservationResponse, SyncDay, SyncResponse

CACHED_DAY_COUNT = 90

_COLUMNS = RESPONSES.selected_columns
# The author's name and the source's visibility can change without an edit.
_ROW_HASH = func.hashtextextended(
    func.concat(_COLUMNS.id, _COLUMNS.updated_at, _COLUMNS.author_name, _COLUMNS.source_message_id),
    0,
)


async def sync_observations(
    session: AsyncSession, access: CircleAccess, cached_checksums: Mapping[date, str]
) -> SyncResponse:
    cached_range = get_range_ending_today(CACHED_DAY_COUNT, access.circle.zone_info)
    checksums = await _compute_day_checksums(session, access, cached_range)
    changed_dates = [day for day in checksums if checksums[day] != cached_checksums.get(day)]
    days = await _load_days(session, access, changed_dates)
    days += [
        SyncDay(date=day, checksum=checksums[day], observations=None)
        for day in checksums.keys() - changed_dates
    ]
    days.sort(key=lambda day: day.date, reverse=True)
    return SyncResponse(first_date=cached_range.first_date, days=days)


async def _compute_day_checksums(
    session: AsyncSession, access: CircleAccess, cached_range: DateRange
) -> dict[date, str]:
    # No upper bound: an observation may be up to an hour ahead, which can be tomorrow.
    rows = (
        select_record(access)
        .add_columns(_ROW_HASH.label("row_hash"))
        .where(Observation.observed_at >= cached_range.start)
        .subquery()
    )
    checksum = cast(func.sum(rows.c.row_hash), Text)
    result = await session.execute(select(rows.c.local_date, checksum).group_by(rows.c.local_date))
    return dict(result.all())


async def _load_days(
    session: AsyncSession, access: CircleAccess, dates: list[date]
) -> list[SyncDay]:
    """Load `dates` with new checksums, since a write may have committed after the first query."""
    if not dates:
        return []
    checksum = cast(func.sum(_ROW_HASH).over(partition_by=LOCAL_DATE), Text).label("checksum")
    result = await session.execute(
        select_record(access)
        .add_columns(checksum)
        .where(
            is_observed_within(DateRange(min(dates), max(dates), access.circle.zone_info)),
            LOCAL_DATE.in_(dates),
        )
        .order_by(Observation.observed_at.desc(), Observation.id.desc())
    )
    rows_by_day = groupby(result.all(), key=lambda row: (row.local_date, row.checksum))
    return [
        SyncDay(
            date=day,
            checksum=day_checksum,
            observations=[ObservationResponse.model_validate(row._asdict()) for row in rows],
        )
        for (day, day_checksum), rows in rows_by_day
    ]
