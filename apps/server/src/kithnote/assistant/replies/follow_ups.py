"""The one question that a reply may ask."""

import re
from collections.abc import Collection, Sequence
from dataclasses import dataclass

from kithnote.catalog.enums import Severity
from kithnote.catalog.service import CONDITIONS_BY_CODE, SYSTOLIC_CODE
from kithnote.extraction.types import ExtractionInput
from kithnote.observations.schemas import ObservationCreate


@dataclass(frozen=True)
class FollowUp:
    question: str
    asked_item_code: str | None = None
    """The item that a bare answer gives a row for."""
    advice_if_confirmed: str | None = None


_HEAD_KNOCK = FollowUp(
    "Was there any knock to the head?",
    "head_injury",
    "Please get medical advice about it now. If they take a blood thinner, or are drowsy or "
    "vomiting, call your local emergency services.",
)
_WORSE_CONFUSION = FollowUp(
    "Is the confusion worse than usual?",
    advice_if_confirmed="Please tell the care team today. If it came on suddenly, call your local "
    "emergency services.",
)
_QUESTIONS_BY_VITAL_CODE = {
    "weight": "Do you have today’s weight?",
    "temperature": "Do you have a temperature reading?",
    "oxygen_saturation": "Do you have an oxygen reading?",
    "blood_glucose": "Do you have a blood sugar reading?",
    SYSTOLIC_CODE: "Do you have a blood pressure reading?",
    "heart_rate": "Do you have a pulse reading?",
}
_VITAL_CODES_BY_SYMPTOM_CODE = {
    "fever": "temperature",
    "chills": "temperature",
    "painful_urination": "temperature",
    "shortness_of_breath": "oxygen_saturation",
    "wheezing": "oxygen_saturation",
    "leg_swelling": "weight",
    "dizziness": SYSTOLIC_CODE,
    "palpitations": "heart_rate",
}
_CONFIRMATION = re.compile(r"(?:yes|yeah|yep|definitely|(?:much |a bit )?worse)\b", re.IGNORECASE)


def find_safety_follow_up(
    rows: Sequence[ObservationCreate], extraction_input: ExtractionInput
) -> FollowUp | None:
    """Return the question after a fall or confusion, unless the message answers it already."""
    present_codes = _list_present_codes(rows)
    text = extraction_input.text.lower()
    if "fall" in present_codes and not re.search(r"\b(?:fore)?head\b", text):
        return _HEAD_KNOCK
    was_asked = any(_WORSE_CONFUSION.question in entry.text for entry in extraction_input.history)
    if "confusion" in present_codes and "usual" not in text and not was_asked:
        return _WORSE_CONFUSION
    return None


def list_useful_vital_codes(
    rows: Sequence[ObservationCreate], extraction_input: ExtractionInput
) -> list[str]:
    """Return the vitals that go with the symptoms or conditions, unless given or asked for."""
    symptom_codes = [_VITAL_CODES_BY_SYMPTOM_CODE.get(code) for code in _list_present_codes(rows)]
    daily_codes = [
        code
        for condition in extraction_input.conditions
        if condition in CONDITIONS_BY_CODE
        for code in CONDITIONS_BY_CODE[condition].daily_item_codes
    ]
    excluded_codes = {entry.asked_item_code for entry in extraction_input.history}
    excluded_codes |= {row.item_code for row in rows}
    return [
        code
        for code in [*symptom_codes, *daily_codes]
        if code in _QUESTIONS_BY_VITAL_CODE and code not in excluded_codes
    ]


def find_vital_follow_up(
    vital_codes: Sequence[str], recorded_codes: Collection[str]
) -> FollowUp | None:
    for code in vital_codes:
        if code not in recorded_codes:
            return FollowUp(_QUESTIONS_BY_VITAL_CODE[code], code)
    return None


def find_confirmation_advice(extraction_input: ExtractionInput) -> str | None:
    """Return the next step if the message says yes to the previous reply's safety question."""
    if not extraction_input.history or not _CONFIRMATION.match(extraction_input.text):
        return None
    for follow_up in (_HEAD_KNOCK, _WORSE_CONFUSION):
        if follow_up.question in extraction_input.history[-1].text:
            return follow_up.advice_if_confirmed
    return None


def _list_present_codes(rows: Sequence[ObservationCreate]) -> list[str]:
    return [row.item_code for row in rows if row.severity != Severity.NONE]
