"""What differs from the period of equal length before. A day without entries counts for nothing."""

from collections.abc import Iterator
from datetime import date

from kithnote.catalog.enums import ItemKind
from kithnote.exports.record import Entry
from kithnote.exports.summary.tables import find_usual_adl_level, find_worst_severity
from kithnote.exports.summary.types import Period, TableRow, TableSection, count_days
from kithnote.trends.charts import BLOOD_PRESSURE, FLUIDS, MEALS, WEIGHT
from kithnote.trends.series import ChartData
from kithnote.trends.statistics import (
    NOTABLE_WEIGHT_CHANGE_KG,
    compute_averages,
    get_weights_by_date,
)
from kithnote.trends.wording import format_day_count, format_short_date

# In canonical units. They keep noise off the page and are not clinical thresholds.
_MIN_CHANGES_BY_CHART = {
    BLOOD_PRESSURE.code: 10,
    FLUIDS.code: 200,
    MEALS.code: 15,
    "blood_glucose": 20,
    "heart_rate": 10,
    "oxygen_saturation": 2,
    "respiratory_rate": 4,
    "temperature": 0.5,
}
_MIN_SYMPTOM_FREQUENCY_CHANGE = 0.2
# Against a period that was barely logged, every symptom would look new.
_MIN_LOGGED_DAY_RATIO = 0.25


def build_changes(previous: Period, current: Period) -> TableSection:
    title = f"Changes from the {format_day_count(previous.day_count)} before"
    day_counts = [previous.logged_day_count, current.logged_day_count]
    if min(day_counts) <= max(day_counts) * _MIN_LOGGED_DAY_RATIO:
        return TableSection(title, [], [], "There are not enough entries to compare.")
    rows = [
        *_compare_measurements(previous, current),
        *_compare_adl_levels(previous, current),
        *_compare_symptoms(previous, current),
    ]
    return TableSection(title, ["", "Before", "Now"], rows, "No clear change in what was logged.")


def _compare_measurements(previous: Period, current: Period) -> Iterator[TableRow]:
    previous_data_by_code = {data.chart.code: data for data in previous.measurements}
    for data in current.measurements:
        previous_data = previous_data_by_code.get(data.chart.code)
        if previous_data and data.chart is WEIGHT:
            yield from _compare_weights(previous_data, data)
        elif previous_data:
            yield from _compare_averages(previous_data, data, today=current.date_range.last_date)


def _compare_weights(previous: ChartData, current: ChartData) -> Iterator[TableRow]:
    """The row has dates and no difference, which would compete with that of the chart's caption."""
    last_weights = dict(max(get_weights_by_date(data).items()) for data in (previous, current))
    before, now = last_weights.values()
    if abs(now - before) >= NOTABLE_WEIGHT_CHANGE_KG:
        values = [
            f"{current.format_value(weight)} on {format_short_date(day)}"
            for day, weight in last_weights.items()
        ]
        yield TableRow(f"{WEIGHT.title}, latest", values)


def _compare_averages(previous: ChartData, current: ChartData, today: date) -> Iterator[TableRow]:
    before, now = compute_averages(previous, today), compute_averages(current, today)
    differences = [abs(later - earlier) for earlier, later in zip(before, now, strict=False)]
    if max(differences, default=0) < _MIN_CHANGES_BY_CHART[current.chart.code]:
        return
    if current.chart is BLOOD_PRESSURE:
        values = [f"{current.format_numbers(pair)} {current.unit.symbol}" for pair in (before, now)]
    else:
        change = current.format_change(before[0], now[0])
        values = [current.format_value(before[0]), f"{current.format_value(now[0])} ({change})"]
    yield TableRow(f"{current.chart.title}, average", values)


def _compare_adl_levels(previous: Period, current: Period) -> Iterator[TableRow]:
    previous_entries = previous.group_entries(ItemKind.ADL)
    for label, entries in current.group_entries(ItemKind.ADL).items():
        before = find_usual_adl_level(previous_entries.get(label, []))
        now = find_usual_adl_level(entries)
        if before and now and before != now:
            yield TableRow(f"{label}, usually", [before.label, now.label])


def _compare_symptoms(previous: Period, current: Period) -> list[TableRow]:
    """Return symptoms that are new, worse, or more or less frequent, the worst first."""
    before, now = (period.group_entries(ItemKind.SYMPTOM) for period in (previous, current))
    day_count_before, day_count_now = previous.logged_day_count, current.logged_day_count
    ranked_rows = []
    for label in now | before:
        earlier, later = before.get(label, []), now.get(label, [])
        increase = count_days(later) / day_count_now - count_days(earlier) / day_count_before
        severity = find_worst_severity(later)
        is_worse = severity.rank > find_worst_severity(earlier).rank
        if is_worse or abs(increase) >= _MIN_SYMPTOM_FREQUENCY_CHANGE:
            onset = "" if earlier else f", first on {format_short_date(later[0].local_date)}"
            values = [
                _describe_symptom(earlier, day_count_before),
                _describe_symptom(later, day_count_now) + onset,
            ]
            ranked_rows.append(((-severity.rank, -increase), TableRow(label, values)))
    return [row for _, row in sorted(ranked_rows, key=lambda ranked_row: ranked_row[0])]


def _describe_symptom(entries: list[Entry], logged_day_count: int) -> str:
    if not entries:
        return "Not noted"
    frequency = f"{count_days(entries)} of {format_day_count(logged_day_count)}"
    return f"{frequency}, {find_worst_severity(entries)} at worst"
