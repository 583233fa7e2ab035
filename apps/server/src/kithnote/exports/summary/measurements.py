"""Vitals and intake, as charts with their key figures."""

from decimal import Decimal
from statistics import mean

from kithnote.catalog.units import convert_from_canonical
from kithnote.exports.summary.types import CaptionedChart, Period
from kithnote.exports.wording import format_count
from kithnote.local_time import get_today
from kithnote.trends.charts import FLUIDS, WEIGHT
from kithnote.trends.series import ChartData, Series
from kithnote.trends.service import build_trend
from kithnote.trends.summaries import format_day_count, format_short_date


def build_captioned_chart(data: ChartData, period: Period, person_name: str) -> CaptionedChart:
    trend = build_trend(data, person_name, period.date_range)
    if not data.chart.is_vital:
        return CaptionedChart(trend, trend.title, _describe_intake(data, period))
    reading_count = max(sum(day.reading_count for day in series.days) for series in data.series)
    ranges = [_format_range(data, series) for series in data.series]
    return CaptionedChart(
        trend,
        f"{trend.title} · {trend.latest_text}",
        [
            f"Latest {format_short_date(trend.latest_date)} · "
            f"{format_count(reading_count, 'reading', 'readings')} · {' / '.join(ranges)}",
            _describe_weight_change(data) if data.chart is WEIGHT else _describe_outliers(data),
        ],
    )


def compute_averages(data: ChartData, period: Period) -> list[Decimal]:
    """Return each series' mean over its logged days, or nothing if a series has no number."""
    today = get_today(period.date_range.time_zone)
    daily_values = [
        # Today's total is incomplete and would lower the average.
        [day.total for day in series.days if day.total is not None and day.date < today]
        if data.chart is FLUIDS
        else [day.mean for day in series.days if day.mean is not None]
        for series in data.series
    ]
    return [mean(values) for values in daily_values] if all(daily_values) else []


def format_values(data: ChartData, canonical_values: list[Decimal]) -> str:
    """Format one value per series: "72 bpm", "132/78 mmHg"."""
    *leading_values, last_value = canonical_values
    numbers = [str(convert_from_canonical(value, data.unit)) for value in leading_values]
    return "/".join([*numbers, data.format_value(last_value)])


def list_daily_weights(data: ChartData) -> list[Decimal]:
    return [day.latest for day in data.days if day.latest is not None]


def _describe_intake(data: ChartData, period: Period) -> list[str]:
    averages = compute_averages(data, period)
    suffix = "a day" if data.chart is FLUIDS else "of each meal eaten"
    return [
        f"Average {format_values(data, averages)} {suffix}" if averages else "Today so far",
        f"Logged on {format_day_count(len(data.days))}",
    ]


def _format_range(data: ChartData, series: Series) -> str:
    values = [value for day in series.days for value in (day.low, day.high) if value is not None]
    text_readings = {reading for day in series.days for reading in day.text_readings or ()}
    readings = [
        *(text_readings & {"LO"}),
        *[str(convert_from_canonical(value, data.unit)) for value in sorted(values)],
        *(text_readings & {"HI"}),
    ]
    return "–".join(dict.fromkeys(readings[:1] + readings[-1:])) or "none"


def _describe_weight_change(data: ChartData) -> str:
    weights = list_daily_weights(data)
    if len(weights) == 1:
        return "Logged on 1 day"
    is_unchanged = data.format_value(weights[0]) == data.format_value(weights[-1])
    change = "Unchanged" if is_unchanged else data.format_change(weights[0], weights[-1])
    return f"{change} since {format_short_date(data.days[0].date)}"


def _describe_outliers(data: ChartData) -> str:
    dates_by_direction = {
        "Low": {day for series in data.series for day in series.dates_below_range},
        "High": {day for series in data.series for day in series.dates_above_range},
    }
    phrases = [
        f"{direction} on {format_day_count(len(dates))}"
        for direction, dates in dates_by_direction.items()
        if dates
    ]
    return " · ".join(phrases) or "All within the usual range"
