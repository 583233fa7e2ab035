"""Deterministic detection of messages that call for emergency services."""

from enum import StrEnum

from kithnote.extraction.types import ExtractionInput


class EmergencyKind(StrEnum):
    STROKE = "stroke"
    HEART_ATTACK = "heart_attack"
    BREATHING = "breathing"
    CONSCIOUSNESS = "consciousness"
    SEIZURE = "seizure"
    HEAD_STRIKE = "head_strike"
    BLEEDING = "bleeding"
    ANAPHYLAXIS = "anaphylaxis"
    OVERDOSE = "overdose"
    SUICIDE = "suicide"
    SEVERE_HYPOGLYCEMIA = "severe_hypoglycemia"
    MISSING_PERSON = "missing_person"
    OTHER = "other"


_KINDS_BY_PHRASE = {
    "drooping": EmergencyKind.STROKE,
    "chest pain": EmergencyKind.HEART_ATTACK,
    "can't breathe": EmergencyKind.BREATHING,
    "unresponsive": EmergencyKind.CONSCIOUSNESS,
    "kill myself": EmergencyKind.SUICIDE,
}


def detect_emergency(extraction_input: ExtractionInput) -> EmergencyKind | None:
    text = extraction_input.text.lower()
    return next((kind for phrase, kind in _KINDS_BY_PHRASE.items() if phrase in text), None)
