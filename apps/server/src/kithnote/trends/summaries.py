"""One-sentence summaries. Each speaks only of the days that were logged."""

from collections import Counter
from datetime import date, timedelta
from decimal import Decimal
from statistics import mean

from kithnote.catalog.enums import AdlLevel
from kithnote.catalog.service import ITEMS_BY_CODE
from kithnote.catalog.units import round_number
from kithnote.trends.charts import ADL, FLUIDS, MEALS, SYMPTOMS, WEIGHT
from kithnote.trends.series import ChartData

NOTABLE_WEIGHT_CHANGE_KG = 1
FLUID_ROUNDING_ML = 10
ML_PER_LITRE = 1000
WEEK = timedelta(days=7)


def summarize_chart(data: ChartData, person_name: str, today: date) -> str:
    if data.chart is WEIGHT:
        return _summarize_weight(data, person_name, today)
    if data.chart is FLUIDS:
        return _summarize_fluids(data, today)
    if data.chart is MEALS:
        return f"About {data.format_value(_average_days(data))} eaten on {_format_logged(data)}"
    if data.chart is ADL:
        return f"{get_adl_label(_average_days(data))} on average over {_format_logged(data)}"
    if data.chart is SYMPTOMS:
        return _summarize_symptoms(data)
    return _summarize_against_range(data, person_name)


def get_adl_label(score: Decimal) -> str:
    return list(AdlLevel)[int(round_number(score, 0))].label


def find_most_frequent_symptom(data: ChartData) -> tuple[str, int] | None:
    """Return the item code that was present on the most days, and that day count."""
    day_counts = Counter(code for day in data.days for code in set(day.symptom_codes or ()))
    return max(sorted(day_counts.items()), key=lambda entry: entry[1], default=None)


def format_day_count(day_count: int) -> str:
    return "1 day" if day_count == 1 else f"{day_count} days"


def format_short_date(day: date) -> str:
    return f"{day:%b} {day.day}"


def _format_logged(data: ChartData) -> str:
    return f"the {format_day_count(len({day.date for day in data.days}))} logged"


def _format_past_date(day: date, today: date) -> str:
    if today - day == timedelta(days=1):
        return "yesterday"
    return f"{day:%A}" if today - day < WEEK else format_short_date(day)


def _average_days(data: ChartData) -> Decimal:
    return mean(day.mean for day in data.days if day.mean is not None)


def _summarize_weight(data: ChartData, person_name: str, today: date) -> str:
    """Describe the largest change within a week of the last weight, or else in the whole range."""
    weights = {day.date: day.latest for day in reversed(data.days) if day.latest is not None}
    last_date = max(weights)
    differences = {day: abs(weights[last_date] - weight) for day, weight in weights.items()}
    notable_dates = [day for day in weights if differences[day] >= NOTABLE_WEIGHT_CHANGE_KG]
    if not notable_dates:
        return _summarize_unchanged_weight(data, person_name)
    recent_dates = [day for day in notable_dates if last_date - day <= WEEK]
    start_date = max(recent_dates or notable_dates, key=lambda day: differences[day])
    change = data.format_change(weights[start_date], weights[last_date])
    return f"{change} since {_format_past_date(start_date, today)}"


def _summarize_unchanged_weight(data: ChartData, person_name: str) -> str:
    [series] = data.series
    if series.dates_below_range or series.dates_above_range:
        return _summarize_against_range(data, person_name)
    if len(series.days) == 1:
        return "Logged on 1 day, too few to show a change"
    return f"Steady over {_format_logged(data)}"


def _summarize_fluids(data: ChartData, today: date) -> str:
    # Today's total is incomplete and would lower the average.
    totals = [day.total for day in data.days if day.date < today and day.total is not None]
    if not totals:
        return "Only today is logged so far"
    average = round_number(mean(totals) / FLUID_ROUNDING_ML, 0) * FLUID_ROUNDING_ML
    amount = data.format_value(average)
    if data.unit.symbol == "ml" and average >= ML_PER_LITRE:
        amount = f"{round_number(mean(totals) / ML_PER_LITRE, 1)} litres"
    return f"About {amount} a day over {format_day_count(len(totals))} logged"


def _summarize_symptoms(data: ChartData) -> str:
    most_frequent = find_most_frequent_symptom(data)
    if most_frequent is None:
        return f"None noticed on {_format_logged(data)}"
    item_code, day_count = most_frequent
    return f"{ITEMS_BY_CODE[item_code].label} was noted most, on {format_day_count(day_count)}"


def _summarize_against_range(data: ChartData, person_name: str) -> str:
    usual_range = f"{person_name}’s usual range"
    below_count = len({day for series in data.series for day in series.dates_below_range})
    above_count = len({day for series in data.series for day in series.dates_above_range})
    if below_count and above_count:
        return f"Below {usual_range} on {format_day_count(below_count)}, above it on {above_count}"
    if below_count:
        return f"Below {usual_range} on {format_day_count(below_count)}"
    if above_count:
        return f"Above {usual_range} on {format_day_count(above_count)}"
    return f"Every reading within {usual_range}"
