"""The concerns, symptoms and help levels of one period."""

from collections import defaultdict
from zoneinfo import ZoneInfo

from kithnote.catalog.adl_levels import find_usual_level
from kithnote.catalog.enums import AdlLevel, ItemKind, Severity
from kithnote.concerns.enums import ConcernRule, ConcernStatus
from kithnote.concerns.schemas import ConcernResponse
from kithnote.exports.record import Entry
from kithnote.exports.summary.types import Period, TableRow, TableSection, count_days
from kithnote.exports.wording import format_date_and_time
from kithnote.trends.wording import format_day_count, format_short_date

_MAX_OCCURRENCE_COUNT = 3


def find_worst_severity(entries: list[Entry]) -> Severity:
    severities = [entry.severity for entry in entries]
    return max(severities, key=lambda severity: severity.rank, default=Severity.NONE)


def find_usual_adl_level(entries: list[Entry]) -> AdlLevel | None:
    return find_usual_level(entry.adl_level for entry in entries)


def build_concern_table(concerns: list[ConcernResponse], time_zone: ZoneInfo) -> TableSection:
    """Group repeats on one row, the most severe and then the newest first."""
    groups = defaultdict(list)
    for concern in sorted(
        concerns, key=lambda concern: (concern.severity.rank, concern.observed_at), reverse=True
    ):
        # Titles tell low from high readings, but each weight gain has its own.
        key = concern.rule if concern.rule == ConcernRule.WEIGHT_GAIN else concern.title
        groups[key].append(concern)
    rows = [_build_concern_row(group, time_zone) for group in groups.values()]
    headers = ["", "When and what", "Kithnote’s rating, status"]
    return TableSection("Concerns and incidents", headers, rows, "None logged.")


def _build_concern_row(concerns: list[ConcernResponse], time_zone: ZoneInfo) -> TableRow:
    occurrences = [
        f"{format_date_and_time(concern.observed_at.astimezone(time_zone))}: {concern.facts}"
        for concern in concerns[:_MAX_OCCURRENCE_COUNT]
    ]
    if len(concerns) > _MAX_OCCURRENCE_COUNT:
        last_date = max(concern.local_date for concern in concerns)
        occurrences.append(f"{len(concerns)} times in all, last on {format_short_date(last_date)}")
    is_resolved = all(concern.status == ConcernStatus.RESOLVED for concern in concerns)
    worst = concerns[0]
    status = f"{worst.severity.capitalize()}, {'resolved' if is_resolved else 'open'}"
    is_severe = worst.severity == Severity.SEVERE
    return TableRow(worst.title, [" · ".join(occurrences), status], is_severe)


def build_symptom_table(period: Period) -> TableSection:
    groups = sorted(
        period.group_entries(ItemKind.SYMPTOM).values(),
        key=lambda entries: (find_worst_severity(entries).rank, count_days(entries)),
        reverse=True,
    )
    rows = [_build_symptom_row(entries) for entries in groups]
    return TableSection("Symptoms, mood and thinking", ["", "Noted on", "At worst", "Last"], rows)


def _build_symptom_row(entries: list[Entry]) -> TableRow:
    severity = find_worst_severity(entries)
    values = [
        format_day_count(count_days(entries)),
        severity.capitalize(),
        format_short_date(entries[-1].local_date),
    ]
    return TableRow(entries[0].item.label, values, is_severe=severity == Severity.SEVERE)


def build_adl_table(period: Period) -> TableSection:
    scored_rows = []
    for label, entries in period.group_entries(ItemKind.ADL).items():
        ratings = [(entry.adl_level, entry.local_date) for entry in entries if entry.adl_level]
        if usual_level := find_usual_adl_level(entries):
            latest_level, latest_date = ratings[-1]
            latest = f"{latest_level.label}, {format_short_date(latest_date)}"
            scored_rows.append((latest_level.score, TableRow(label, [usual_level.label, latest])))
    rows = [row for _, row in sorted(scored_rows, key=lambda scored_row: -scored_row[0])]
    return TableSection("Help needed", ["", "Usually", "Latest"], rows)
