"""The kinds of question, and the phrases that decide a kind whatever the topic is."""

import re
from enum import Enum, auto


class QuestionKind(Enum):
    LATEST = auto()
    SUMMARY = auto()
    """Of one topic in a period, or of the whole period if there is no topic."""
    MEDICATION_LIST = auto()
    ALLERGY_LIST = auto()
    MEDICAL_ADVICE = auto()
    ABOUT_ASSISTANT = auto()
    UNSUPPORTED = auto()


# The first matching kind wins.
_PATTERNS_BY_KIND = {
    QuestionKind.ABOUT_ASSISTANT: ["(?:how|who|what) are you|what can you do|how does this work"],
    QuestionKind.ALLERGY_LIST: ["allergic to|allergies"],
    QuestionKind.MEDICAL_ADVICE: [
        "should|shall|safe|side effects?|dosage|what dose",
        "(?:can|could|do) (?:i|we) (?:give|stop|skip|double|crush|mix|increase|reduce|do|need)",
        r"(?:can|could) \w+ (?:take|have)|(?<!help )does \w+ need(?! help)",
        r"why|cause[sd]?|causing|diagnos\w+|means?|wrong with|a sign of|do you think",
        "dangerous|serious|worry|(?<!a )normal|too (?:high|low|much|many)",
        "(?:could|might) (?:it|this|that|she|he)|is (?:it|this|that)",
    ],
    QuestionKind.MEDICATION_LIST: [
        r"(?:meds|medications?|medicines?|pills|tablets) (?:(?:is|does) \w+ (?:on|tak\w+)|list)",
        r"what are \w+ (?:meds|medications|medicines)|next dose|(?:meds|pills|dose) due",
    ],
    QuestionKind.UNSUPPORTED: [
        "next|tomorrow|due|will|how (?:do|can) i",
        # The latest reading would be a wrong answer to a question about one of these times.
        r"first|start|begin|\d+/\d+|the \d+(?:st|nd|rd|th)(?! of)",
        "spring|summer|autumn|winter|christmas|thanksgiving|easter|birthday",
    ],
}


def find_fixed_kind(text: str) -> QuestionKind | None:
    for kind, patterns in _PATTERNS_BY_KIND.items():
        if re.search(rf"\b(?:{'|'.join(patterns)})\b", text):
            return kind
    return None
