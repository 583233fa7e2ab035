"""The rules that lay out slots and decide which slot a recorded dose answers."""

from collections.abc import Sequence
from datetime import UTC, date, datetime, timedelta
from zoneinfo import ZoneInfo

from kithnote.doses.schemas import DoseDay, DoseSlot, MedicationSummary, RecordedDose
from kithnote.local_time import get_day_start, get_local_date
from kithnote.medications.models import Medication

ONE_DAY = timedelta(days=1)
MAX_NEXT_DAY_LEAD_TIME = timedelta(hours=2)


def build_day(medications: Sequence[Medication], day: date, time_zone: ZoneInfo) -> DoseDay:
    slots = [
        slot for medication in medications for slot in _build_slots(medication, day, time_zone)
    ]
    return DoseDay(
        date=day,
        slots=sorted(slots, key=lambda slot: slot.scheduled_at),
        as_needed_medications=[
            MedicationSummary.model_validate(medication)
            for medication in medications
            if medication.is_as_needed and medication.is_active_on(day)
        ],
    )


def find_slot_time(
    dose: RecordedDose, medication: Medication, time_zone: ZoneInfo
) -> datetime | None:
    """Return the scheduled time of the slot of `medication` that `dose` answers."""
    if scheduled_at := dose.scheduled_at:
        # The dose stays on its day even if the medication's times have changed since.
        times = _list_slot_times(medication, get_local_date(scheduled_at, time_zone), time_zone)
        return min(times, key=lambda slot_time: abs(slot_time - scheduled_at), default=None)

    observed_date = get_local_date(dose.observed_at, time_zone)
    started_times = [
        slot.scheduled_at
        for day in (observed_date - ONE_DAY, observed_date, observed_date + ONE_DAY)
        for slot in _build_slots(medication, day, time_zone)
        if slot.window_starts_at < dose.observed_at
    ]
    return max(started_times, default=None)


def _build_slots(medication: Medication, day: date, time_zone: ZoneInfo) -> list[DoseSlot]:
    summary = MedicationSummary.model_validate(medication)
    previous_time = max(_list_slot_times(medication, day - ONE_DAY, time_zone), default=None)
    slots = []
    for scheduled_at in _list_slot_times(medication, day, time_zone):
        # A morning dose given late in the evening must not mark the next morning's as given.
        window_start = min(get_day_start(day, time_zone), scheduled_at - MAX_NEXT_DAY_LEAD_TIME)
        if previous_time:
            midpoint = previous_time + (scheduled_at - previous_time) / 2
            window_start = max(window_start, midpoint)
        slots.append(
            DoseSlot(medication=summary, scheduled_at=scheduled_at, window_starts_at=window_start)
        )
        previous_time = scheduled_at
    return slots


def _list_slot_times(medication: Medication, day: date, time_zone: ZoneInfo) -> list[datetime]:
    """A time that a clock change skips falls an hour later. One that it repeats occurs once."""
    local_times = medication.list_times_on(day)
    return sorted(
        {datetime.combine(day, local_time, time_zone).astimezone(UTC) for local_time in local_times}
    )
