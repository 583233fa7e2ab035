"""The rules that lay out slots and decide which slot a recorded dose answers."""

from collections.abc import Sequence
from datetime import UTC, date, datetime, timedelta
from itertools import product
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

    slots: list[DoseSlot] = []
    for medication in medications:
        medication_slots = _build_slots(medication, dates, time_zone)
        medication_doses = [dose for dose in doses if dose.medication_id == medication.id]
        for dose in medication_doses:
            if slot := _find_slot(dose, medication_slots, time_zone):
                slot.doses.append(dose)
        slots += medication_slots
    slots.sort(key=lambda slot: slot.local_time)

    return [
        DoseDay(
            date=day,
            starts_at=get_day_start(day, time_zone),
            ends_at=get_day_end(day, time_zone),
            slots=[slot for slot in slots if slot.local_date == day],
            as_needed=_build_as_needed(medications, doses, day),
        )
        for day in dates
    ]


def _build_slots(
    medication: Medication, dates: Sequence[date], time_zone: ZoneInfo
) -> list[DoseSlot]:
    """A time that a clock change skips falls an hour later. One that it repeats occurs once."""
    slots: list[DoseSlot] = []
    for day, local_time in product(filter(medication.is_active_on, dates), medication.daily_times):
        scheduled_at = datetime.combine(day, local_time, time_zone).astimezone(UTC)
        # A morning dose given late in the evening must not mark the next morning's as given.
        window_start = min(get_day_start(day, time_zone), scheduled_at - MAX_NEXT_DAY_LEAD_TIME)
        if slots:
            midpoint = scheduled_at - (scheduled_at - slots[-1].scheduled_at) / 2
            window_start = max(window_start, midpoint)
        slots.append(
            DoseSlot(
                medication_id=medication.id,
                medication_name=medication.name,
                medication_dose=medication.dose,
                scheduled_at=scheduled_at,
                window_starts_at=window_start,
                local_date=day,
                local_time=local_time,
            )
        )
    return slots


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
    """Return the slot that `dose` answers among `slots`, its medication's in ascending order."""
    scheduled_at = dose.scheduled_at
    if scheduled_at is None:
        started_slots = [slot for slot in slots if slot.window_starts_at < dose.observed_at]
        return started_slots[-1] if started_slots else None
    # The dose stays on its day even if the medication's times have changed since.
    scheduled_date = get_local_date(scheduled_at, time_zone)
    same_day_slots = [slot for slot in slots if slot.local_date == scheduled_date]
    return min(same_day_slots, key=lambda slot: abs(slot.scheduled_at - scheduled_at), default=None)
