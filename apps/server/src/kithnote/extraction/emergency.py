"""Deterministic detection of messages that call for emergency services."""

from enum import StrEnum

from pydantic import BaseModel, Field

from kithnote.extraction.rule_based.lexicon import VOCABULARY_DIRECTORY, load_file
from kithnote.extraction.rule_based.signs import Threshold, find_signs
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


class EmergencyRule(BaseModel, extra="forbid"):
    kind: EmergencyKind
    main_signs: frozenset[str] = Field(alias="any")
    supporting_signs: frozenset[str] = Field(default=frozenset(), alias="with")
    excluding_signs: frozenset[str] = Field(default=frozenset(), alias="unless")

    def applies_to(self, signs: set[str]) -> bool:
        is_supported = not self.supporting_signs or signs & self.supporting_signs
        return bool(signs & self.main_signs and is_supported and not signs & self.excluding_signs)


class EmergencyTable(BaseModel):
    thresholds: dict[str, Threshold]
    rules: list[EmergencyRule]


EMERGENCY_TABLE = load_file(VOCABULARY_DIRECTORY / "emergencies.yaml", EmergencyTable)


def detect_emergency(extraction_input: ExtractionInput) -> EmergencyKind | None:
    signs = find_signs(extraction_input, EMERGENCY_TABLE.thresholds)
    return next((rule.kind for rule in EMERGENCY_TABLE.rules if rule.applies_to(signs)), None)
