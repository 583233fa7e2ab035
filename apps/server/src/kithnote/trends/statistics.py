"""Figures over a whole range, in canonical units, for both the dashboard and the visit summary."""

from datetime import date, timedelta
from decimal import Decimal
from statistics import mean
from typing import NamedTuple

from kithnote.trends.charts import FLUIDS
from kithnote.trends.series import ChartData, Series

NOTABLE_WEIGHT_CHANGE_KG = 1
WEEK = timedelta(days=7)


class WeightChange(NamedTuple):
    start_date: date
    start_weight: Decimal
    end_weight: Decimal


def compute_averages(data: ChartData, today: date) -> list[Decimal]:
    """Return each series' mean reading, or for fluids the mean daily total.

    The list is empty if a series has no number.
    """
    if data.chart is FLUIDS:
        totals = list_complete_totals(data, today)
        return [mean(totals)] if totals else []
    if not all(map(_count_numbers, data.series)):
        return []
    return [_sum_numbers(series) / _count_numbers(series) for series in data.series]


def list_complete_totals(data: ChartData, today: date) -> list[Decimal]:
    """Today's total is incomplete and would lower an average."""
    return [day.total for day in data.days if day.date < today and day.total is not None]


def list_daily_extremes(series: Series) -> list[Decimal]:
    """Return the lowest and the highest number of each day, all in ascending order."""
    return sorted(
        value for day in series.days for value in (day.low, day.high) if value is not None
    )


def count_days_out_of_range(data: ChartData) -> tuple[int, int]:
    """Return the number of days with a reading below the range, and with one above it."""
    return (
        len({day for series in data.series for day in series.dates_below_range}),
        len({day for series in data.series for day in series.dates_above_range}),
    )


def get_weights_by_date(data: ChartData) -> dict[date, Decimal]:
    """Return the last weight of each day, newest first."""
    return {day.date: day.latest for day in reversed(data.days) if day.latest is not None}


def find_notable_weight_change(data: ChartData) -> WeightChange | None:
    """Return the largest change within a week of the last weight, or else in the whole range."""
    weights = get_weights_by_date(data)
    last_date = max(weights)
    differences = {day: abs(weights[last_date] - weight) for day, weight in weights.items()}
    notable_dates = [day for day in weights if differences[day] >= NOTABLE_WEIGHT_CHANGE_KG]
    if not notable_dates:
        return None
    recent_dates = [day for day in notable_dates if last_date - day <= WEEK]
    start_date = max(recent_dates or notable_dates, key=lambda day: differences[day])
    return WeightChange(start_date, weights[start_date], weights[last_date])


def _count_numbers(series: Series) -> int:
    return sum(day.reading_count - len(day.text_readings or ()) for day in series.days)


def _sum_numbers(series: Series) -> Decimal:
    return sum((day.total for day in series.days if day.total is not None), Decimal(0))
