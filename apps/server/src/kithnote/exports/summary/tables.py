"""The concerns, symptoms, help levels and medications of one period."""

from collections import Counter, defaultdict
from statistics import multimode

from kithnote.catalog.enums import AdlLevel, ItemKind, Severity
from kithnote.concerns.enums import ConcernRule, ConcernStatus
from kithnote.concerns.schemas import ConcernResponse
from kithnote.exports.record import Entry
from kithnote.exports.summary.types import Period, TableRow, TableSection, count_days
from kithnote.exports.wording import describe_dosage
from kithnote.medications.models import Medication
from kithnote.observations.normalization import (
    DOSE_GIVEN_CODE,
    DOSE_MISSED_CODE,
    DOSE_REFUSED_CODE,
)
from kithnote.trends.summaries import format_day_count, format_short_date

_MAX_OCCURRENCE_COUNT = 3
_DOSE_OUTCOMES = {
    DOSE_GIVEN_CODE: "given",
    DOSE_MISSED_CODE: "missed",
    DOSE_REFUSED_CODE: "refused",
}


def find_worst_severity(entries: list[Entry]) -> Severity:
    severities = [entry.severity for entry in entries]
    return max(severities, key=lambda severity: severity.rank, default=Severity.NONE)


def find_usual_adl_level(entries: list[Entry]) -> AdlLevel | None:
    """Return the most frequent level. A tie takes the more independent one."""
    modes = multimode(entry.adl_level for entry in entries if entry.adl_level)
    return min(modes, key=lambda level: level.score, default=None)


def build_concern_table(concerns: list[ConcernResponse]) -> TableSection:
    """Group repeats on one row, the most severe and then the newest first."""
    groups = defaultdict(list)
    for concern in sorted(
        concerns, key=lambda concern: (concern.severity.rank, concern.observed_at), reverse=True
    ):
        # Titles tell low from high readings, but each weight gain has its own.
        key = concern.rule if concern.rule == ConcernRule.WEIGHT_GAIN else concern.title
        groups[key].append(concern)
    rows = [_build_concern_row(group) for group in groups.values()]
    headers = ["", "When and what", "Status"]
    return TableSection("Concerns and incidents", headers, rows, "None logged.")


def _build_concern_row(concerns: list[ConcernResponse]) -> TableRow:
    occurrences = [
        f"{format_short_date(concern.local_date)}: {concern.facts}"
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


def build_medication_table(medications: list[Medication], period: Period) -> TableSection:
    """List every medication that was not stopped before `period`."""
    first_date = period.date_range.first_date
    rows = [
        TableRow(
            medication.name,
            [_describe_course(medication, period), _describe_doses(medication, period)],
        )
        for medication in medications
        if (medication.stop_date or first_date) >= first_date
    ]
    return TableSection("Medications", ["", "As listed", "Doses logged"], rows, "None listed.")


def _describe_course(medication: Medication, period: Period) -> str:
    today = period.date_range.last_date
    phrases = [describe_dosage(medication)]
    if medication.start_date and medication.start_date >= period.date_range.first_date:
        verb = "starts" if medication.start_date > today else "started"
        phrases.append(f"{verb} {format_short_date(medication.start_date)}")
    if medication.stop_date:
        verb = "stopped" if medication.stop_date < today else "until"
        phrases.append(f"{verb} {format_short_date(medication.stop_date)}")
    return " · ".join(phrases)


def _describe_doses(medication: Medication, period: Period) -> str:
    counts = Counter(
        entry.item_code for entry in period.entries if entry.medication_id == medication.id
    )
    phrases = [f"{counts[code]} {word}" for code, word in _DOSE_OUTCOMES.items() if counts[code]]
    return ", ".join(phrases) or "None"
