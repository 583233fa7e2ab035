"""The warning about a reported dose that is already in the record."""

from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from kithnote.assistant.lines import Line
from kithnote.assistant.wording import Reader, format_time
from kithnote.catalog.service import DOSE_GIVEN_CODE
from kithnote.circles.access import CircleAccess
from kithnote.doses.schemas import DoseOutcome, DoseSchedule, RecordedDose
from kithnote.doses.service import get_dose_schedule
from kithnote.observations.schemas import ObservationCreate

# Doses that are closer together are pointed out even if they do not answer the same slot.
MIN_DOSE_INTERVAL = timedelta(hours=2)
REPEATED_DOSE_ADVICE = (
    "If it’s the same dose, don’t save it again. If it was given twice, call the pharmacist or "
    "care team now."
)


async def describe_repeated_doses(
    session: AsyncSession, access: CircleAccess, rows: Sequence[ObservationCreate], reader: Reader
) -> list[Line]:
    dose_rows = [row for row in rows if row.item_code == DOSE_GIVEN_CODE and row.medication_id]
    if not dose_rows:
        return []
    schedule = await get_dose_schedule(session, access)
    lines = [
        _describe_recorded_dose(dose, reader)
        for dose in schedule.doses
        if any(_is_repeated_by(dose, row, schedule) for row in dose_rows)
    ]
    return [*lines, Line(REPEATED_DOSE_ADVICE)] if lines else []


def _is_repeated_by(dose: RecordedDose, row: ObservationCreate, schedule: DoseSchedule) -> bool:
    if dose.outcome != DoseOutcome.GIVEN or dose.medication_id != row.medication_id:
        return False
    started_slot_times = [
        slot.scheduled_at
        for day in schedule.days
        for slot in day.slots
        if slot.medication.id == row.medication_id and slot.window_starts_at < row.observed_at
    ]
    is_same_slot = dose.scheduled_at in started_slot_times[-1:]
    return is_same_slot or abs(dose.observed_at - row.observed_at) < MIN_DOSE_INTERVAL


def _describe_recorded_dose(dose: RecordedDose, reader: Reader) -> Line:
    author = "You" if dose.author_id == reader.user_id else dose.author_name
    text = f"{author} already recorded {dose.description} {format_time(dose.observed_at, reader)}."
    return Line(text, [dose.observation_id])
