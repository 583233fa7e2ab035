"""Deterministic detection of messages that call for emergency services."""

from collections.abc import Mapping
from enum import StrEnum

from pydantic import BaseModel, Field

from kithnote.extraction.rule_based.lexicon import VOCABULARY_DIRECTORY, load_file
from kithnote.extraction.rule_based.signs.detection import find_signs
from kithnote.extraction.rule_based.signs.lexicon import SignNames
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
    main_signs: SignNames = Field(alias="any")
    supporting_signs: SignNames = Field(default=frozenset(), alias="with")
    min_supporting_count: int = Field(default=1, alias="at_least")
    excluding_signs: SignNames = Field(default=frozenset(), alias="unless")

    def applies_to(self, indexes_by_sign: Mapping[str, int]) -> bool:
        main_signs = self.main_signs.intersection(indexes_by_sign)
        supporting_count = len(self.supporting_signs.intersection(indexes_by_sign))
        is_supported = not self.supporting_signs or supporting_count >= self.min_supporting_count
        if not main_signs or not is_supported:
            return False
        # In "fine after lunch but now gasping", the recovery is over.
        last_index = max(indexes_by_sign[sign] for sign in main_signs)
        return all(indexes_by_sign.get(sign, -1) < last_index for sign in self.excluding_signs)


EMERGENCY_RULES = load_file(VOCABULARY_DIRECTORY / "emergencies.yaml", list[EmergencyRule])


def detect_emergency(extraction_input: ExtractionInput) -> EmergencyKind | None:
    signs = find_signs(extraction_input)
    return next((rule.kind for rule in EMERGENCY_RULES if rule.applies_to(signs)), None)
