"""One-sentence summaries. Each speaks only of the days that were logged."""

from collections import Counter
from datetime import date, timedelta
from decimal import Decimal

from kithnote.catalog.enums import AdlLevel
from kithnote.catalog.service import ITEMS_BY_CODE
from kithnote.catalog.units import round_number
from kithnote.trends.charts import ADL, FLUIDS, MEALS, SYMPTOMS, WEIGHT
from kithnote.trends.series import ChartData
from kithnote.trends.statistics import (
    NOTABLE_WEIGHT_CHANGE_KG,
    WEEK,
    compute_averages,
    count_days_out_of_range,
    find_notable_weight_change,
    list_complete_totals,
    list_daily_extremes,
)
from kithnote.trends.wording import format_count, format_day_count, format_short_date

ML_PER_LITRE = 1000


def summarize_chart(data: ChartData, person_name: str, today: date) -> str:
    if data.chart is WEIGHT:
        return _summarize_weight(data, person_name, today)
    if data.chart is FLUIDS:
        return _summarize_fluids(data, today)
    if data.chart is MEALS:
        [average] = compute_averages(data, today)
        return f"About {data.format_value(average)} eaten on {_format_logged_days(data)}"
    if data.chart is ADL:
        [average] = compute_averages(data, today)
        return f"{get_adl_label(average)} on average over {_format_logged_days(data)}"
    if data.chart is SYMPTOMS:
        return _summarize_symptoms(data)
    return _summarize_against_range(data, person_name)


def get_adl_label(score: Decimal) -> str:
    return list(AdlLevel)[int(round_number(score, 0))].label


def rank_symptoms(data: ChartData) -> list[tuple[str, int]]:
    """Return each symptom's item code and the number of days it was present, the most first."""
    item_codes = sorted(code for day in data.days for code in set(day.symptom_codes or ()))
    return Counter(item_codes).most_common()


def _format_logged_days(data: ChartData) -> str:
    return f"the {format_day_count(len({day.date for day in data.days}))} logged"


def _format_past_date(day: date, today: date) -> str:
    if today - day == timedelta(days=1):
        return "yesterday"
    return f"{day:%A}" if today - day < WEEK else format_short_date(day)


def _summarize_weight(data: ChartData, person_name: str, today: date) -> str:
    if change := find_notable_weight_change(data):
        amount = data.format_change(change.start_weight, change.end_weight)
        return f"{amount} since {_format_past_date(change.start_date, today)}"
    if any(count_days_out_of_range(data)):
        return _summarize_against_range(data, person_name)
    lowest, *_, highest = list_daily_extremes(data.series[0])
    if highest - lowest >= NOTABLE_WEIGHT_CHANGE_KG:
        return f"Between {data.format_value(lowest)} and {data.format_value(highest)}"
    if len(data.days) == 1:
        return "Logged on 1 day, too few to show a change"
    return f"Steady over {_format_logged_days(data)}"


def _summarize_fluids(data: ChartData, today: date) -> str:
    day_count = len(list_complete_totals(data, today))
    if not day_count:
        return "Only today is logged so far"
    [average] = compute_averages(data, today)
    amount = data.format_value(average)
    if data.unit.symbol == "ml" and average >= ML_PER_LITRE:
        amount = f"{round_number(average / ML_PER_LITRE, 1)} liters"
    return f"About {amount} a day on the {format_day_count(day_count)} logged before today"


def _summarize_symptoms(data: ChartData) -> str:
    symptoms = rank_symptoms(data)
    if not symptoms:
        return f"None noticed on {_format_logged_days(data)}"
    (item_code, day_count), *other_symptoms = symptoms
    label, days = ITEMS_BY_CODE[item_code].label, format_day_count(day_count)
    if not other_symptoms:
        return f"{label} was noted on {days}"
    if tie_count := sum(other_count == day_count for _, other_count in other_symptoms):
        return f"{label} and {format_count(tie_count, 'other')} were each noted on {days}"
    return f"{label} was noted most, on {days}"


def _summarize_against_range(data: ChartData, person_name: str) -> str:
    """The catalog's range is where concerns begin, which says nothing of what is usual."""
    limits, lower_limit, upper_limit = "the limits", "the lower limit", "the upper limit"
    if all(series.has_personal_range for series in data.series):
        limits = lower_limit = upper_limit = f"{person_name}’s usual range"
    below_count, above_count = count_days_out_of_range(data)
    days_below, days_above = format_day_count(below_count), format_day_count(above_count)
    if below_count and above_count:
        return f"Outside {limits}: low on {days_below} and high on {days_above}"
    if below_count:
        return f"Below {lower_limit} on {days_below}"
    if above_count:
        return f"Above {upper_limit} on {days_above}"
    return f"Every reading within {limits}"
