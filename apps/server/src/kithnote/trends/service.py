from datetime import date, timedelta
from decimal import Decimal
from functools import cache, partial

from sqlalchemy.ext.asyncio import AsyncSession

from kithnote.catalog.enums import Category
from kithnote.catalog.schemas import Unit
from kithnote.catalog.service import ITEMS_BY_CODE
from kithnote.catalog.units import convert_from_canonical
from kithnote.circles.access import CircleAccess
from kithnote.local_time import DateRange
from kithnote.trends.aggregates import DailyAggregate, load_daily_aggregates
from kithnote.trends.charts import ADL, BLOOD_PRESSURE, SYMPTOMS
from kithnote.trends.schemas import ChartType, Trend, TrendPoint, TrendSeries, ValueRange
from kithnote.trends.series import ChartData, Series, build_chart_data
from kithnote.trends.summaries import get_adl_label, rank_symptoms, summarize_chart


async def list_trends(
    session: AsyncSession, access: CircleAccess, date_range: DateRange
) -> list[Trend]:
    aggregates = await load_daily_aggregates(session, access, date_range)
    return [
        build_trend(data, access.circle.person_name, date_range)
        for data in build_chart_data(access, aggregates)
    ]


def build_trend(data: ChartData, person_name: str, date_range: DateRange) -> Trend:
    """Build the chart of `date_range`, which ends today."""
    day_count = (date_range.last_date - date_range.first_date).days + 1
    dates = [date_range.first_date + timedelta(days=offset) for offset in range(day_count)]
    latest_day = max(data.days, key=lambda day: day.latest_at)
    return Trend(
        code=data.chart.code,
        title=data.chart.title,
        chart_type=data.chart.chart_type,
        category=_get_category(data),
        unit=data.unit.symbol or None,
        decimals=data.unit.decimals,
        axis_range=data.chart.axis_range,
        latest_text=_format_latest(data, latest_day),
        latest_date=latest_day.date,
        summary=summarize_chart(data, person_name, today=date_range.last_date),
        series=[_build_series(data, series, dates) for series in data.series],
    )


def _get_category(data: ChartData) -> Category:
    """Symptoms span three categories, so their chart opens the one that its summary names."""
    symptoms = rank_symptoms(data)
    if not symptoms:
        return data.chart.category
    item_code, _ = symptoms[0]
    return ITEMS_BY_CODE[item_code].category


def _format_latest(data: ChartData, day: DailyAggregate) -> str:
    if data.chart is BLOOD_PRESSURE:
        halves = [_format_pair_half(series, day, data.unit) for series in data.series]
        return f"{'/'.join(halves)} {data.unit.symbol}"
    value = day.latest if data.chart.is_vital else _get_plotted_value(data, day)
    if value is None:
        return next(iter(day.text_readings or ()))
    if data.chart is ADL:
        return get_adl_label(value)
    if data.chart is SYMPTOMS:
        return f"{value or 'None'} noted"
    return data.format_value(value)


def _format_pair_half(series: Series, latest_day: DailyAggregate, unit: Unit) -> str:
    """Return a dash for a missing half, rather than pair it with an older reading's."""
    for day in series.days[-1:]:
        if day.latest_at == latest_day.latest_at and day.latest is not None:
            return str(convert_from_canonical(day.latest, unit))
    return "–"


def _get_plotted_value(data: ChartData, day: DailyAggregate) -> Decimal | None:
    return day.total if data.chart.chart_type == ChartType.BAR else day.mean


def _build_series(data: ChartData, series: Series, dates: list[date]) -> TrendSeries:
    dates_out_of_range = series.dates_below_range | series.dates_above_range
    is_line = data.chart.chart_type == ChartType.LINE
    # Most values repeat, and converting them is the main cost of a long range.
    convert_value = cache(partial(_convert_value, unit=data.unit))
    points_by_date = {
        day.date: TrendPoint(
            date=day.date,
            value=convert_value(_get_plotted_value(data, day)),
            low=convert_value(day.low) if is_line else None,
            high=convert_value(day.high) if is_line else None,
            text_readings=tuple(dict.fromkeys(day.text_readings or ())),
            is_out_of_range=day.date in dates_out_of_range,
        )
        for day in series.days
    }
    return TrendSeries(
        code=series.code,
        label=ITEMS_BY_CODE[series.code].label if data.chart.is_vital else data.chart.title,
        normal_range=_convert_range(series, data.unit),
        points=[points_by_date.get(day) or TrendPoint(date=day) for day in dates],
    )


def _convert_value(canonical_value: Decimal | None, unit: Unit) -> float | None:
    return None if canonical_value is None else float(convert_from_canonical(canonical_value, unit))


def _convert_range(series: Series, unit: Unit) -> ValueRange | None:
    if series.normal_range is None:
        return None
    return ValueRange(
        min=convert_from_canonical(series.normal_range.min, unit),
        max=convert_from_canonical(series.normal_range.max, unit),
    )
