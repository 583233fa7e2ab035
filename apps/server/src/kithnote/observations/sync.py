"""Synchronization of the phone's cache, one whole day at a time."""

from collections.abc import Mapping
from datetime import date

from sqlalchemy import Text, cast, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from kithnote.circles.access import CircleAccess
from kithnote.local_time import DateRange, get_range_ending_today
from kithnote.observations.models import Observation
from kithnote.observations.queries import (
    LOCAL_DATE,
    fetch_responses,
    is_observed_within,
    select_record,
)
from kithnote.observations.schemas import ObservationResponse, SyncDay, SyncResponse

CACHED_DAY_COUNT = 90


async def sync_observations(
    session: AsyncSession, access: CircleAccess, cached_checksums: Mapping[date, str]
) -> SyncResponse:
    cached_range = get_range_ending_today(CACHED_DAY_COUNT, access.circle.zone_info)
    checksums = await _compute_day_checksums(session, access, cached_range)
    changed_dates = [day for day in checksums if checksums[day] != cached_checksums.get(day)]
    observations_by_date = await _load_days(session, access, changed_dates)
    return SyncResponse(
        first_date=cached_range.first_date,
        days=[
            SyncDay(date=day, checksum=checksum, observations=observations_by_date.get(day))
            for day, checksum in sorted(checksums.items(), reverse=True)
        ],
    )


async def _compute_day_checksums(
    session: AsyncSession, access: CircleAccess, cached_range: DateRange
) -> dict[date, str]:
    """Hash what the member sees of each day, including values that change without an edit."""
    # No upper bound: an observation may be up to an hour ahead, which can be tomorrow.
    rows = select_record(access).where(Observation.observed_at >= cached_range.start).subquery()
    row_version = func.concat(
        rows.c.id, rows.c.updated_at, rows.c.author_name, rows.c.source_message_id
    )
    checksum = cast(func.sum(func.hashtextextended(row_version, 0)), Text)
    result = await session.execute(select(rows.c.local_date, checksum).group_by(rows.c.local_date))
    return dict(result.all())


async def _load_days(
    session: AsyncSession, access: CircleAccess, dates: list[date]
) -> dict[date, list[ObservationResponse]]:
    if not dates:
        return {}
    statement = (
        select_record(access)
        .where(
            is_observed_within(DateRange(min(dates), max(dates), access.circle.zone_info)),
            LOCAL_DATE.in_(dates),
        )
        .order_by(Observation.observed_at.desc(), Observation.id.desc())
    )
    observations_by_date: dict[date, list[ObservationResponse]] = {day: [] for day in dates}
    for observation in await fetch_responses(session, statement):
        observations_by_date[observation.local_date].append(observation)
    return observations_by_date
