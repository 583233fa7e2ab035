"""The phrases that decide the kind of a question, whatever its topic is."""

import re

from kithnote.assistant.questions.types import QuestionKind

_MEDICATIONS = "(?:meds|medications?|medicines?|pills|tablets|prescriptions)"
_CLINICIAN = r"(?:the|her|his|their) (?:doctor|gp|nurse|\w+ologist)|dr"

# The first matching kind wins.
_PATTERNS_BY_KIND = {
    QuestionKind.ABOUT_ASSISTANT: [
        "(?:how|who|what) are you|what can (?:you do|i ask)|how does this work"
    ],
    QuestionKind.CONCERN_LIST: [
        "concerns|alerts|red flags|needs? attention",
        r"anything (?:wrong|urgent|unusual|concerning|worrying)(?! with)",
        r"anything (?:\w+ ){1,3}(?:worry|worried|concerned|know)",
        f"(?:what|anything) .*(?:tell|ask|mention to|bring up with) (?:{_CLINICIAN})",
    ],
    QuestionKind.CONTACT_LIST: [
        r"phone number|contacts?|number for|(?:'s|line|pharmacy|hospice) number",
        f"who (?:do|should|can) (?:i|we) call|who(?:'?s| is) (?:{_CLINICIAN})",
    ],
    QuestionKind.ABOUT_PERSON: ["how old|born|(?:what|which) (?:medical )?conditions"],
    QuestionKind.ALLERGY_LIST: ["allergic to|allergies"],
    QuestionKind.MEDICAL_ADVICE: [
        "should|shall|safe|side effects?|max(?:imum)? dose",
        "(?:can|could|do) (?:i|we) (?:give|stop|skip|double|crush|mix|increase|reduce|do|need)",
        r"(?:can|could) \w+ (?:take|have)|(?<!help )does \w+ need(?! (?:more |less |any )?help)",
        r"why|cause[sd]?|causing|diagnos\w+|means?|wrong with|a sign of|do you think",
        "dangerous|serious|worry|dying|(?<!a )normal|too (?:high|low|much|many)",
        "(?:could|might) (?:it|this|that|she|he)|is (?:it|this|that)(?! time)",
    ],
    QuestionKind.MEDICATION_LIST: [
        rf"{_MEDICATIONS} (?:(?:is|does) \w+ (?:on|tak\w+)|list|schedule)|prescribed",
        rf"(?:what are|list|show me) [\w']+ {_MEDICATIONS}|what does \w+ take",
        r"(?:what(?:'?s| is)(?!.* (?:last|next) ).*|what|which) (?:dose|dosage|strength)",
    ],
    QuestionKind.UNSUPPORTED: [
        "how (?:do|can) i",
        # The latest reading would be a wrong answer to a question about one of these times.
        r"\d+/\d+|the \d+(?:st|nd|rd|th)(?! of)",
        "spring|summer|autumn|winter|eve|thanksgiving|easter|birthday",
    ],
}


def find_fixed_kind(text: str) -> QuestionKind | None:
    for kind, patterns in _PATTERNS_BY_KIND.items():
        if re.search(rf"\b(?:{'|'.join(patterns)})\b", text):
            return kind
    return None
