"""The single query behind all charts."""

from collections import defaultdict
from datetime import date, datetime
from decimal import Decimal
from typing import NamedTuple

from sqlalchemy import CTE, ColumnElement, Executable, Integer, case, cast, func, select
from sqlalchemy.dialects.postgresql import JSONB, aggregate_order_by
from sqlalchemy.ext.asyncio import AsyncSession

from kithnote.catalog.enums import AdlLevel, Severity
from kithnote.catalog.service import CATALOG
from kithnote.circles.access import CircleAccess
from kithnote.local_time import DateRange
from kithnote.observations.models import Observation
from kithnote.observations.queries import IS_IN_RECORD, IS_OBSERVED_FROM_START_TO_END, LOCAL_DATE
from kithnote.trends.charts import CHARTS, SYMPTOMS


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


_SERIES_CODES_BY_ITEM = {
    item_code: item_code if chart.is_vital else chart.code
    for chart in CHARTS
    for item_code in chart.item_codes
}
_METER_CODES = [item.code for item in CATALOG.items if item.text_readings]

# NULL for an item without a chart. The lookup is faster than a CASE over lists of item codes.
_SERIES_CODE = cast(_SERIES_CODES_BY_ITEM, JSONB)[Observation.item_code].astext
_VALUE = case(
    *[(Observation.adl_level == level, level.score) for level in AdlLevel],
    (_SERIES_CODE == SYMPTOMS.code, cast(Observation.severity != Severity.NONE, Integer)),  # noqa: SIM300
    else_=Observation.canonical_value,
)


def _select_readings(*extra_filters: ColumnElement[bool]) -> CTE:
    return (
        select(
            _SERIES_CODE.label("series_code"),
            LOCAL_DATE.label("local_date"),
            _VALUE.label("value"),
            Observation.item_code,
            Observation.value_text,
            Observation.observed_at,
            Observation.created_at,
        )
        .where(IS_IN_RECORD, IS_OBSERVED_FROM_START_TO_END, *extra_filters)
        .cte()
        # Otherwise every aggregate evaluates the expressions again.
        .prefix_with("MATERIALIZED")
    )


def _select_aggregates(*extra_filters: ColumnElement[bool]) -> Executable:
    readings = _select_readings(*extra_filters).c
    newest_first = (readings.observed_at.desc(), readings.created_at.desc())
    is_present_symptom = (readings.series_code == SYMPTOMS.code) & (readings.value > 0)
    # A meal or drink without an amount is not charted, but a meter's "LO" is.
    has_value = readings.value.is_not(None) | readings.item_code.in_(_METER_CODES)
    return (
        select(
            readings.series_code,
            readings.local_date,
            func.count(),
            func.avg(readings.value),
            func.sum(readings.value),
            func.min(readings.value),
            func.max(readings.value),
            func.array_agg(aggregate_order_by(readings.value, *newest_first))[1],
            func.max(readings.observed_at),
            func.array_agg(aggregate_order_by(readings.value_text, *newest_first)).filter(
                readings.value.is_(None)
            ),
            func.array_agg(readings.item_code).filter(is_present_symptom),
        )
        .where(readings.series_code.is_not(None), has_value)
        .group_by(readings.local_date, readings.series_code)
        .order_by(readings.local_date)
    )


_UNFILTERED_AGGREGATES = _select_aggregates()


async def load_daily_aggregates(
    session: AsyncSession,
    access: CircleAccess,
    date_range: DateRange,
    *extra_filters: ColumnElement[bool],
) -> dict[str, list[DailyAggregate]]:
    """Return by series code the days that have data visible to the member, oldest first."""
    statement = _select_aggregates(*extra_filters) if extra_filters else _UNFILTERED_AGGREGATES
    parameters = access.build_parameters(start=date_range.start, end=date_range.end)
    result = await session.execute(statement, parameters)
    aggregates_by_series = defaultdict(list)
    for series_code, *columns in result.all():
        aggregates_by_series[series_code].append(DailyAggregate(*columns))
    return dict(aggregates_by_series)
