"""The single query behind all charts."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import date, datetime
from decimal import Decimal
from typing import NamedTuple

from sqlalchemy import ColumnElement, Text, any_, case, func, literal, select
from sqlalchemy.dialects.postgresql import ARRAY, array_agg
from sqlalchemy.ext.asyncio import AsyncSession

from kithnote.catalog.enums import AdlLevel, Severity
from kithnote.circles.access import CircleAccess
from kithnote.local_time import DateRange
from kithnote.observations.models import Observation
from kithnote.observations.queries import is_in_record_of, is_observed_within, select_local_date
from kithnote.trends.charts import ADL, CHARTS, FLUIDS, MEALS, SYMPTOMS


class DailyAggregate(NamedTuple):
    """One series on one day, in the canonical unit. Numbers are None if it has only text."""

    date: date
    reading_count: int
    mean: Decimal | None
    total: Decimal | None
    low: Decimal | None
    high: Decimal | None
    latest: Decimal | None
    latest_at: datetime
    text_readings: list[str] | None
    """Newest first."""
    symptom_codes: list[str] | None


def _is_any_item(item_codes: Sequence[str]) -> ColumnElement[bool]:
    # One array parameter, where IN would bind over a hundred symptom codes separately.
    return Observation.item_code == any_(literal(item_codes, ARRAY(Text)))


_VITAL_CODES = [code for chart in CHARTS if chart.is_vital for code in chart.item_codes]
_HAS_NUMBER = Observation.canonical_value.is_not(None)

# NULL for an observation that no chart shows, such as a drink without an amount.
_SERIES_CODE = case(
    (Observation.adl_level.is_not(None), ADL.code),
    (_is_any_item(_VITAL_CODES), Observation.item_code),
    (_is_any_item(FLUIDS.item_codes) & _HAS_NUMBER, FLUIDS.code),
    (_is_any_item(MEALS.item_codes) & _HAS_NUMBER, MEALS.code),
    (_is_any_item(SYMPTOMS.item_codes), SYMPTOMS.code),
)
_IS_SYMPTOM = _is_any_item(SYMPTOMS.item_codes)
_IS_PRESENT = Observation.severity != Severity.NONE

_VALUE = case(
    *[(Observation.adl_level == level, level.score) for level in AdlLevel],
    (_IS_SYMPTOM, case((_IS_PRESENT, 1), else_=0)),
    else_=Observation.canonical_value,
)


async def load_daily_aggregates(
    session: AsyncSession,
    access: CircleAccess,
    date_range: DateRange,
    *extra_filters: ColumnElement[bool],
) -> dict[str, list[DailyAggregate]]:
    """Return by series code the days that have data visible to the member, oldest first."""
    readings = (
        select(
            _SERIES_CODE.label("series_code"),
            select_local_date(access.circle),
            _VALUE.label("value"),
            Observation.item_code,
            Observation.value_text,
            Observation.observed_at,
            Observation.created_at,
        )
        .where(is_in_record_of(access.membership), is_observed_within(date_range), *extra_filters)
        .subquery()
        .c
    )
    newest_first = (readings.observed_at.desc(), readings.created_at.desc())
    result = await session.execute(
        select(
            readings.series_code,
            readings.local_date,
            func.count(),
            func.avg(readings.value),
            func.sum(readings.value),
            func.min(readings.value),
            func.max(readings.value),
            array_agg(readings.value).aggregate_order_by(*newest_first)[1],
            func.max(readings.observed_at),
            array_agg(readings.value_text)
            .aggregate_order_by(*newest_first)
            .filter(readings.value.is_(None)),
            array_agg(readings.item_code).filter(
                readings.series_code == SYMPTOMS.code, readings.value > 0
            ),
        )
        .where(readings.series_code.is_not(None))
        .group_by(readings.series_code, readings.local_date)
        .order_by(readings.series_code, readings.local_date)
    )
    aggregates_by_series = defaultdict(list)
    for series_code, *columns in result.all():
        aggregates_by_series[series_code].append(DailyAggregate(*columns))
    return dict(aggregates_by_series)
