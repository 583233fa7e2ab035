"""The rules that lay out slots and decide which slot a recorded dose answers."""

from collections.abc import Sequence
from datetime import UTC, date, datetime, timedelta
from zoneinfo import ZoneInfo

from kithnote.doses.schemas import AsNeededMedication, DoseDay, DoseSlot, RecordedDose
from kithnote.local_time import DateRange, get_day_end, get_day_start, get_local_date
from kithnote.medications.models import Medication

MAX_NEXT_DAY_LEAD_TIME = timedelta(hours=2)


def build_days(
    medications: Sequence[Medication], doses: Sequence[RecordedDose], date_range: DateRange
) -> list[DoseDay]:
    """Return each day of `date_range`. The order of `medications` and of `doses` is preserved."""
    time_zone = date_range.time_zone
    day_count = (date_range.last_date - date_range.first_date).days + 1
    dates = [date_range.first_date + timedelta(days=offset) for offset in range(day_count)]
    days = [
        DoseDay(
            date=day,
            starts_at=get_day_start(day, time_zone),
            ends_at=get_day_end(day, time_zone),
            slots=_build_slots(medications, day, time_zone),
            as_needed=_build_as_needed(medications, doses, day),
        )
        for day in dates
    ]
    slots = [slot for day in days for slot in day.slots]
    for dose in doses:
        if slot := _find_slot(dose, slots, time_zone):
            slot.doses.append(dose)
    return days


def _build_slots(
    medications: Sequence[Medication], day: date, time_zone: ZoneInfo
) -> list[DoseSlot]:
    """A time that a clock change skips falls an hour later. One that it repeats occurs once."""
    slots = [
        DoseSlot(
            medication_id=medication.id,
            medication_name=medication.name,
            medication_dose=medication.dose,
            scheduled_at=datetime.combine(day, local_time, time_zone).astimezone(UTC),
            local_time=local_time,
        )
        for medication in medications
        if medication.is_active_on(day)
        for local_time in medication.daily_times
    ]
    return sorted(slots, key=lambda slot: slot.local_time)


def _build_as_needed(
    medications: Sequence[Medication], doses: Sequence[RecordedDose], day: date
) -> list[AsNeededMedication]:
    recent_doses = [dose for dose in doses if day - timedelta(days=1) <= dose.local_date <= day]
    return [
        AsNeededMedication(
            medication_id=medication.id,
            medication_name=medication.name,
            medication_dose=medication.dose,
            doses=[dose for dose in recent_doses if dose.medication_id == medication.id],
        )
        for medication in medications
        if medication.is_as_needed and medication.is_active_on(day)
    ]


def _find_slot(
    dose: RecordedDose, slots: Sequence[DoseSlot], time_zone: ZoneInfo
) -> DoseSlot | None:
    """Return the nearest slot that `dose` can answer, and the earlier one of a tie."""
    reference_time = dose.scheduled_at or dose.observed_at
    candidates = [slot for slot in slots if _can_answer_slot(dose, slot, time_zone)]
    return min(candidates, key=lambda slot: abs(slot.scheduled_at - reference_time), default=None)


def _can_answer_slot(dose: RecordedDose, slot: DoseSlot, time_zone: ZoneInfo) -> bool:
    if dose.medication_id != slot.medication_id:
        return False
    slot_date = get_local_date(slot.scheduled_at, time_zone)
    if dose.scheduled_at:
        # The dose stays on its day even if the medication's times have changed since.
        return slot_date == get_local_date(dose.scheduled_at, time_zone)
    # A morning dose given late in the evening must not mark the next morning's as given.
    return (
        slot_date <= dose.local_date
        or slot.scheduled_at - dose.observed_at <= MAX_NEXT_DAY_LEAD_TIME
    )
