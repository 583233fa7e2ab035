"""The news that the person has died."""

import re

from kithnote.assistant.questions.detection import build_person_pattern
from kithnote.extraction.emergency import EmergencyKind

CONDOLENCE_TEXTS = (
    "I’m so sorry for your loss. There’s nothing you need to do here, and the record will stay "
    "for as long as you want it.",
    "If this has only just happened and nobody has been called, call the hospice or care team. "
    "If it wasn’t expected, call your local emergency services.",
)

_DEATH = (
    r"(?:'s| has| just| sadly| finally)* "
    r"(?:died|passed (?:away|peacefully|today|yesterday|this morning|last night|in \w+ sleep)|"
    r"passed(?=\W*$)|is dead(?! \w+))"
)
_EXPECTED_DEATH = re.compile(r"\b(?:hospice|peacefully|funeral)\b", re.IGNORECASE)
# These place the death in the past, or make it a figure of speech.
_NOT_NEWS = re.compile(r"\b(?:(?:years?|months?) ago|last year|in (?:19|20)\d\d|laughing|when)\b")


def needs_condolence(text: str, person_name: str, emergency_kind: EmergencyKind | None) -> bool:
    """A message that also has an emergency sign stays an emergency, unless death was expected."""
    may_need_rescue = emergency_kind is not None and not _EXPECTED_DEATH.search(text)
    return not may_need_rescue and _reports_death(text, person_name)


def _reports_death(text: str, person_name: str) -> bool:
    """The person must be the subject of a sentence: "she thinks Dad died" reports no death."""
    subject = rf"(?:^|[.!,\n] ?|\b(?:say|know) (?:that )?)(?:{build_person_pattern(person_name)})"
    match = re.search(rf"{subject}{_DEATH}\b[^.!\n]*", text.lower().replace("’", "'"))
    return match is not None and not _NOT_NEWS.search(match[0])
