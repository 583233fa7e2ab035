"""The patterns of vocabulary/signs. They have their own matcher, so they never change a row.

They add one operator: "breathing & noisy" matches nearby parts of a sentence in any order.
"""

from decimal import Decimal
from typing import Annotated, NamedTuple

from pydantic import BaseModel, BeforeValidator

from kithnote.extraction.rule_based.lexicon import (
    VOCABULARY_DIRECTORY,
    WORD_CLASSES,
    load_file,
    load_patterns,
)
from kithnote.extraction.rule_based.parsing.patterns import ADVERB_GAP, PatternMatcher, expand_term

CONJUNCTION = " & "
PART = "part"

SignNames = Annotated[frozenset[str], BeforeValidator(lambda names: names.split(", "))]


class Conjunction(NamedTuple):
    group: str
    label: str
    parts: list[str]


class Bounds(BaseModel, extra="forbid"):
    min: Decimal = Decimal("-Infinity")
    max: Decimal = Decimal("Infinity")

    def __contains__(self, value: Decimal) -> bool:
        return self.min <= value <= self.max


class Threshold(Bounds):
    item_code: str


class SignLimits(BaseModel, extra="forbid"):
    thresholds: dict[str, Threshold]
    cue_bounds: dict[str, Bounds]
    baseline_signs: SignNames


def _load_word_classes() -> dict[str, frozenset[str]]:
    word_classes = dict(WORD_CLASSES)
    for name, terms in load_file(VOCABULARY_DIRECTORY / "sign_words.yaml", dict[str, str]).items():
        word_classes[name] = expand_term(terms.replace(", ", "|"), word_classes)
    return word_classes


def _build_matcher() -> PatternMatcher:
    """A part of a conjunction is matched alone, with its source as its label."""
    matcher = PatternMatcher(SIGN_WORD_CLASSES, ADVERB_GAP)
    for group, label, source in _PATTERNS:
        if CONJUNCTION not in source:
            matcher.add_pattern(group, label, source)
    for source in sorted({part for conjunction in CONJUNCTIONS for part in conjunction.parts}):
        matcher.add_pattern(PART, source, source)
    return matcher


_PATTERNS = list(load_patterns("signs"))

CONJUNCTIONS = [
    Conjunction(group, label, source.split(CONJUNCTION))
    for group, label, source in _PATTERNS
    if CONJUNCTION in source
]
SIGN_LIMITS = load_file(VOCABULARY_DIRECTORY / "sign_limits.yaml", SignLimits)
SIGN_WORD_CLASSES = _load_word_classes()
SIGN_MATCHER = _build_matcher()
