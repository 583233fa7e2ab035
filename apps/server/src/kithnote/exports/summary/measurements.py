"""Vitals and intake, as charts with their key figures."""

from datetime import date

from kithnote.exports.summary.types import CaptionedChart, Period
from kithnote.trends.charts import FLUIDS, MEALS, WEIGHT
from kithnote.trends.series import ChartData, Series
from kithnote.trends.service import build_trend
from kithnote.trends.statistics import (
    compute_averages,
    count_days_out_of_range,
    find_notable_weight_change,
    get_weights_by_date,
    list_complete_totals,
    list_daily_extremes,
)
from kithnote.trends.wording import format_count, format_day_count, format_short_date


def build_captioned_chart(data: ChartData, period: Period, person_name: str) -> CaptionedChart:
    """Build the chart of `period`, which ends today."""
    today = period.date_range.last_date
    trend = build_trend(data, person_name, period.date_range)
    if data.chart is FLUIDS:
        return CaptionedChart(trend, trend.title, _describe_fluids(data, today))
    if data.chart is MEALS:
        return CaptionedChart(trend, trend.title, _describe_meals(data, today))
    lines = [
        [f"Latest {format_short_date(trend.latest_date)}", *_describe_readings(data)],
        _describe_weight(data)
        if data.chart is WEIGHT
        else [*_describe_average(data, today), *_describe_outliers(data)],
    ]
    captions = [" · ".join(phrases) for phrases in lines]
    return CaptionedChart(trend, f"{trend.title} · {trend.latest_text}", captions)


def _describe_fluids(data: ChartData, today: date) -> list[str]:
    day_count = len(list_complete_totals(data, today))
    if not day_count:
        return ["No daily average yet", "Only today is logged so far"]
    [average] = compute_averages(data, today)
    return [
        f"Average {data.format_value(average)} a day",
        f"On the {format_day_count(day_count)} logged before {format_short_date(today)}",
    ]


def _describe_meals(data: ChartData, today: date) -> list[str]:
    [average] = compute_averages(data, today)
    return [
        f"Average {data.format_value(average)} of each meal eaten",
        f"On the {format_day_count(len(data.days))} logged",
    ]


def _count_readings(data: ChartData) -> int:
    return max(sum(day.reading_count for day in series.days) for series in data.series)


def _describe_readings(data: ChartData) -> list[str]:
    if _count_readings(data) == 1:
        return ["1 reading"]
    ranges = " / ".join(_format_range(data, series) for series in data.series)
    return [format_count(_count_readings(data), "reading"), ranges]


def _format_range(data: ChartData, series: Series) -> str:
    text_readings = {reading for day in series.days for reading in day.text_readings or ()}
    readings = [
        *(text_readings & {"LO"}),
        *[data.format_numbers([value]) for value in list_daily_extremes(series)],
        *(text_readings & {"HI"}),
    ]
    return "–".join(dict.fromkeys(readings[:1] + readings[-1:])) or "none"


def _describe_average(data: ChartData, today: date) -> list[str]:
    averages = compute_averages(data, today)
    if not averages or _count_readings(data) == 1:
        return []
    text_readings = sorted({reading for day in data.days for reading in day.text_readings or ()})
    exclusion = f" without {'/'.join(text_readings)}" if text_readings else ""
    return [f"Average {data.format_numbers(averages)}{exclusion}"]


def _describe_weight(data: ChartData) -> list[str]:
    weights = get_weights_by_date(data)
    if len(weights) == 1:
        return ["Logged on 1 day"]
    first_date = min(weights)
    first_weight = (
        f"{data.format_numbers([weights[first_date]])} on {format_short_date(first_date)}"
    )
    change = find_notable_weight_change(data)
    if change is None:
        return [first_weight]
    amount = data.format_change(change.start_weight, change.end_weight)
    return [first_weight, f"{amount} since {format_short_date(change.start_date)}"]


def _describe_outliers(data: ChartData) -> list[str]:
    phrases = [
        f"{direction} on {format_day_count(day_count)}"
        for direction, day_count in zip(["Low", "High"], count_days_out_of_range(data), strict=True)
        if day_count
    ]
    return phrases or ["Within the limits"]
