"""Answers that quote the circle's own lists. Quoting a prescribed dose is not dosing advice."""

import calendar
from collections.abc import Sequence

from kithnote.assistant.answers.doses import describe_unlisted_drug
from kithnote.assistant.lines import Line, Paragraph
from kithnote.assistant.questions.types import Topic
from kithnote.assistant.wording import format_clock_time
from kithnote.catalog.service import get_condition_label
from kithnote.circles.care_plan import CareContact
from kithnote.circles.models import Circle
from kithnote.medications.models import ALL_WEEKDAYS, Allergy, Medication


def describe_medications(medications: Sequence[Medication], topic: Topic | None) -> Paragraph:
    names = topic.medication_names if topic else ()
    texts = [
        _describe_medication(medication)
        for medication in medications
        if not names or medication.name in names
    ]
    lines = [describe_unlisted_drug(topic)] if topic and topic.search_words else []
    return lines + _build_list("On the medication list", texts)


def describe_allergies(allergies: Sequence[Allergy]) -> Paragraph:
    texts = [_append_detail(allergy.name, allergy.reaction) for allergy in allergies]
    return _build_list("Allergies", texts)


def describe_contacts(circle: Circle) -> Paragraph:
    texts = [
        f"{_append_detail(contact.name, contact.relationship)}: {contact.phone}"
        for contact in map(CareContact.model_validate, circle.care_contacts)
    ]
    return _build_list("Care contacts", texts)


def describe_person(circle: Circle) -> Paragraph:
    conditions = ", ".join(map(get_condition_label, circle.conditions))
    return [
        Line(f"Year of birth: {circle.birth_year or 'not recorded'}."),
        Line(f"Conditions: {conditions or 'none recorded'}."),
    ]


def _describe_medication(medication: Medication) -> str:
    text = _append_detail(medication.name, medication.dose)
    if medication.is_as_needed:
        return f"{text} as needed"
    text += f" at {' and '.join(map(format_clock_time, medication.daily_times))}"
    if tuple(medication.weekdays) == ALL_WEEKDAYS:
        return text
    return f"{text}, only on {', '.join(calendar.day_name[day - 1] for day in medication.weekdays)}"


def _append_detail(text: str, detail: str | None) -> str:
    return f"{text} ({detail})" if detail else text


def _build_list(heading: str, texts: Sequence[str]) -> Paragraph:
    if not texts:
        return [Line(f"{heading}: none recorded.")]
    return [Line(f"{heading}:"), *[Line(f"• {text}") for text in texts]]
