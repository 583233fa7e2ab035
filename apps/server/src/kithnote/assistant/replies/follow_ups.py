"""The question after a fall or confusion, and the advice that follows its answer."""

import re
from collections.abc import Sequence
from dataclasses import dataclass

from kithnote.catalog.enums import Severity
from kithnote.extraction.types import ExtractionInput
from kithnote.observations.schemas import ObservationCreate


@dataclass(frozen=True)
class FollowUp:
    question: str
    asked_item_code: str | None = None
    """The item that a bare answer gives a row for."""
    advice_if_confirmed: str | None = None
    advice_if_unknown: str | None = None


_HEAD_INJURY = FollowUp(
    "Was there any knock to the head?",
    "head_injury",
    "Please get medical advice about it now. If they take a blood thinner, or are drowsy or "
    "vomiting, call your local emergency services.",
    "That’s okay. Tell the care team now that a knock to the head is possible. If they take a "
    "blood thinner, or become drowsy, confused or weak, vomit or get a bad headache, call your "
    "local emergency services.",
)
_WORSE_CONFUSION = FollowUp(
    "Is the confusion worse than usual?",
    advice_if_confirmed="Please tell the care team today. If it came on suddenly, call your local "
    "emergency services.",
    advice_if_unknown="That’s okay. Ask someone who knows them well, or the care team, today. If "
    "it came on suddenly, call your local emergency services.",
)
_UNCERTAINTY = re.compile(
    r"\b(?:(?:do|did|ca|was)(?:n['’]?t| not) (?:know|see|tell|say|remember|there)|(?:not |un)sure|"
    r"no idea|dunno|maybe|possibly|might have|(?:nobody|no one) saw|unwitnessed)\b",
    re.IGNORECASE,
)
_CONFIRMATION = re.compile(
    r"(?:yes|yeah|yea|yep|yup|definitely(?! not)|(?:much |a bit )?worse)\b", re.IGNORECASE
)


def find_safety_follow_up(
    rows: Sequence[ObservationCreate], extraction_input: ExtractionInput
) -> FollowUp | None:
    """Return None if the message already answers the question."""
    present_codes = list_present_codes(rows)
    text = extraction_input.text.lower()
    if "fall" in present_codes and not re.search(r"\b(?:fore)?head\b", text):
        return _HEAD_INJURY
    was_asked = any(
        _WORSE_CONFUSION.question in message.text for message in extraction_input.history
    )
    if "confusion" in present_codes and "usual" not in text and not was_asked:
        return _WORSE_CONFUSION
    return None


def find_advice_for_answer(extraction_input: ExtractionInput) -> str | None:
    """Return the next step if the message answers a safety question with yes or "I don't know"."""
    previous_text = extraction_input.history[-1].text if extraction_input.history else ""
    for follow_up in (_HEAD_INJURY, _WORSE_CONFUSION):
        if follow_up.question not in previous_text:
            continue
        if is_confirmation(extraction_input.text):
            return follow_up.advice_if_confirmed
        if _UNCERTAINTY.search(extraction_input.text):
            return follow_up.advice_if_unknown
    return None


def is_confirmation(text: str) -> bool:
    return bool(_CONFIRMATION.match(text))


def list_present_codes(rows: Sequence[ObservationCreate]) -> list[str]:
    return [row.item_code for row in rows if row.severity != Severity.NONE]
