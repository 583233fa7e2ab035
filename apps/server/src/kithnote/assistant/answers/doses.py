"""Answers about recent and upcoming doses. They lead with the slots that nobody recorded."""

from collections.abc import Sequence
from datetime import timedelta
from itertools import groupby

from kithnote.assistant.lines import Line, Paragraph, build_link
from kithnote.assistant.questions.periods import Period
from kithnote.assistant.questions.types import Topic
from kithnote.assistant.wording import Reader, format_author, format_time
from kithnote.doses.schemas import DoseOutcome, DoseSchedule, DoseSlot, RecordedDose
from kithnote.local_time import get_today

UNLOGGED_DOSES_TEXT = "This leaves out any dose that nobody logged."
UNNAMED_DOSES_TEXT = "This leaves out any dose that wasn’t logged by name."


def is_covered_by_schedule(topic: Topic, period: Period, reader: Reader) -> bool:
    """The schedule starts yesterday, even for a question that was queued offline for longer."""
    is_recent = period.start.date() >= get_today(reader.time_zone) - timedelta(days=1)
    return topic.is_about_doses and not topic.search_words and is_recent


def describe_caveats(topic: Topic) -> list[Line]:
    """Return what an answer from the recorded doses alone, without the schedule, cannot show."""
    if not topic.is_about_doses:
        return []
    if topic.search_words:
        return [describe_unlisted_drug(topic)]
    return [Line(UNNAMED_DOSES_TEXT if topic.medication_names else UNLOGGED_DOSES_TEXT)]


def describe_unlisted_drug(topic: Topic) -> Line:
    return Line(f"I don’t see “{' '.join(topic.search_words)}” on the current medication list.")


def describe_dose_status(
    schedule: DoseSchedule, topic: Topic, period: Period, reader: Reader
) -> Paragraph:
    slots = _list_unrecorded_slots(schedule, topic, period, reader)
    past_slots = [slot for slot in slots if slot.scheduled_at <= schedule.generated_at]
    doses = _select_topic_doses(schedule, topic)
    period_doses = [dose for dose in doses if _is_in_period(dose, period, reader)]

    lines = _list_slots("Not recorded", past_slots, reader)
    if not past_slots and not period_doses and period.start.date() <= reader.today:
        lines.append(Line(f"{topic.label}: none recorded {period.label}."))
    lines += _list_slots("Due later", slots[len(past_slots) :], reader)
    lines += _list_doses("Recorded", period_doses, reader)
    if not topic.medication_names:
        return lines

    # A dose such as "gave her pills" can include the medication. Omitting it invites a repeat.
    unlisted_doses = [
        dose
        for dose in schedule.doses
        if dose.medication_id is None and _is_in_period(dose, period, reader)
    ]
    lines += _list_doses("Logged without a name from the list", unlisted_doses, reader)
    given_doses = [dose for dose in doses if dose.outcome == DoseOutcome.GIVEN]
    if given_doses and given_doses[0] not in period_doses:
        lines.append(_link_dose(given_doses[0], reader, "Last recorded"))
    return lines


def _list_unrecorded_slots(
    schedule: DoseSchedule, topic: Topic, period: Period, reader: Reader
) -> list[DoseSlot]:
    recorded_slots = {(dose.medication_id, dose.scheduled_at) for dose in schedule.doses}
    return [
        slot
        for day in schedule.days
        for slot in day.slots
        if period.contains(slot.scheduled_at, reader.time_zone)
        and (not topic.medication_names or slot.medication.name in topic.medication_names)
        and (slot.medication.id, slot.scheduled_at) not in recorded_slots
    ]


def _select_topic_doses(schedule: DoseSchedule, topic: Topic) -> list[RecordedDose]:
    if not topic.medication_names:
        return schedule.doses
    medication_ids = {
        medication.id
        for day in schedule.days
        for medication in [*day.as_needed_medications, *[slot.medication for slot in day.slots]]
        if medication.name in topic.medication_names
    }
    return [dose for dose in schedule.doses if dose.medication_id in medication_ids]


def _is_in_period(dose: RecordedDose, period: Period, reader: Reader) -> bool:
    times = [dose.observed_at, dose.scheduled_at]
    return any(period.contains(time, reader.time_zone) for time in times if time)


def _list_slots(heading: str, slots: Sequence[DoseSlot], reader: Reader) -> list[Line]:
    lines = []
    for scheduled_at, group in groupby(slots, lambda slot: slot.scheduled_at):
        names = ", ".join(slot.medication.name for slot in group)
        lines.append(Line(f"• {names}, due {format_time(scheduled_at, reader)}"))
    return [Line(f"{heading}:"), *lines] if lines else []


def _list_doses(heading: str, doses: Sequence[RecordedDose], reader: Reader) -> list[Line]:
    return [Line(f"{heading}:"), *[_link_dose(dose, reader) for dose in doses]] if doses else []


def _link_dose(dose: RecordedDose, reader: Reader, heading: str | None = None) -> Line:
    name = dose.description or "Medication (not named)"
    author = format_author(dose.author_id, dose.author_name, reader)
    label = f"{name} {dose.outcome} {format_time(dose.observed_at, reader)}, logged by {author}"
    return build_link(label, [dose.observation_id], heading)
