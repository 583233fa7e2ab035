"""Detection of authors who say that they themselves are exhausted."""

from kithnote.extraction.rule_based.parsing.parser import parse_message


def detect_caregiver_strain(text: str) -> bool:
    return any(clause.get_cues("strain") for clause in parse_message(text).clauses)
