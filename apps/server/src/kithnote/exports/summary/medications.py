"""The medication list, with the doses of one period."""

from collections import Counter, defaultdict
from datetime import datetime, timedelta

from kithnote.doses.schedule import build_day, find_slot_time
from kithnote.doses.schemas import OUTCOMES_BY_ITEM_CODE, DoseOutcome, RecordedDose
from kithnote.exports.record import Entry
from kithnote.exports.summary.types import Period, TableRow, TableSection
from kithnote.exports.wording import describe_dosage
from kithnote.local_time import DateRange, get_local_date
from kithnote.medications.models import Medication
from kithnote.trends.wording import format_short_date


def build_medication_table(
    medications: list[Medication], period: Period, now: datetime
) -> TableSection:
    """List every medication that was not stopped before `period`, then all remaining doses."""
    date_range = period.date_range
    first_date = date_range.first_date
    listed_medications = {
        medication.id: medication
        for medication in medications
        if (medication.stop_date or first_date) >= first_date
    }
    doses_by_medication_id, other_doses_by_name = defaultdict(list), defaultdict(list)
    for entry in period.entries:
        if entry.item_code not in OUTCOMES_BY_ITEM_CODE:
            continue
        if entry.medication_id in listed_medications:
            doses_by_medication_id[entry.medication_id].append(_build_dose(entry))
        else:
            other_doses_by_name[entry.medication_name or "Other doses"].append(_build_dose(entry))

    rows = [
        _build_listed_row(medication, doses_by_medication_id[medication.id], date_range, now)
        for medication in listed_medications.values()
    ]
    rows += [
        TableRow(name, ["Not linked to a current medication", _describe_doses(doses)])
        for name, doses in other_doses_by_name.items()
    ]
    return TableSection("Medications", ["", "As listed", "Doses"], rows, "None listed.")


def _build_dose(entry: Entry) -> RecordedDose:
    return RecordedDose(
        observation_id=entry.id,
        medication_id=entry.medication_id,
        description=entry.medication_name or entry.value_text,
        outcome=OUTCOMES_BY_ITEM_CODE[entry.item_code],
        author_id=entry.author_id,
        author_name=entry.author_name,
        observed_at=entry.observed_at,
        scheduled_at=entry.scheduled_at,
    )


def _build_listed_row(
    medication: Medication, doses: list[RecordedDose], date_range: DateRange, now: datetime
) -> TableRow:
    unlogged_count = _count_unlogged_slots(medication, doses, date_range, now)
    values = [_describe_course(medication, date_range), _describe_doses(doses, unlogged_count)]
    return TableRow(medication.name, values)


def _count_unlogged_slots(
    medication: Medication, doses: list[RecordedDose], date_range: DateRange, now: datetime
) -> int:
    """Count past slots without a dose, since `medication` was listed or first had a dose."""
    time_zone = date_range.time_zone
    tracking_start = min([medication.created_at, *(dose.observed_at for dose in doses)])
    first_date = max(date_range.first_date, get_local_date(tracking_start, time_zone))
    due_times = {
        slot.scheduled_at
        for offset in range((date_range.last_date - first_date).days + 1)
        for slot in build_day([medication], first_date + timedelta(days=offset), time_zone).slots
        if tracking_start <= slot.scheduled_at <= now
    }
    return len(due_times - {find_slot_time(dose, medication, time_zone) for dose in doses})


def _describe_course(medication: Medication, date_range: DateRange) -> str:
    today = date_range.last_date
    phrases = [describe_dosage(medication)]
    if medication.start_date and medication.start_date >= date_range.first_date:
        verb = "starts" if medication.start_date > today else "started"
        phrases.append(f"{verb} {format_short_date(medication.start_date)}")
    if medication.stop_date:
        verb = "stopped" if medication.stop_date < today else "until"
        phrases.append(f"{verb} {format_short_date(medication.stop_date)}")
    return " · ".join(phrases)


def _describe_doses(doses: list[RecordedDose], unlogged_count: int = 0) -> str:
    counts = Counter(dose.outcome for dose in doses)
    phrases = [f"{counts[outcome]} {outcome}" for outcome in DoseOutcome if counts[outcome]]
    if unlogged_count:
        phrases.append(f"{unlogged_count} not logged")
    return ", ".join(phrases) or "None logged"
