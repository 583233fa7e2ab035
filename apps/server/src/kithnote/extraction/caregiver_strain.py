"""Detection of authors who say that they themselves are exhausted."""

from kithnote.extraction.rule_based.parsing.parser import parse_message
from kithnote.extraction.rule_based.signs.cues import add_sign_cues


def detect_caregiver_strain(text: str) -> bool:
    return any(clause.get_cues("strain") for clause in add_sign_cues(parse_message(text)).clauses)
