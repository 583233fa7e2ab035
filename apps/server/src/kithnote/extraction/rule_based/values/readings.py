"""The numbers in a message that can be vital signs, and their value for a given vital."""

from collections.abc import Iterator
from dataclasses import dataclass
from decimal import Decimal

from kithnote.catalog.schemas import CatalogItem, Unit
from kithnote.catalog.service import DIASTOLIC_CODE, ITEMS_BY_CODE, SYSTOLIC_CODE
from kithnote.catalog.units import UnitPreferences, find_unit, get_preferred_unit
from kithnote.extraction.rule_based.context.clock import list_clock_cues
from kithnote.extraction.rule_based.lexicon import WORD_CLASSES
from kithnote.extraction.rule_based.parsing.types import NUMBER_WORD, Clause, Match, Message

POUNDS_PER_STONE = 14
# A lighter weight without the word "weight" is a change or an object, not an adult.
MIN_ADULT_WEIGHT_KG = 28

_CODES_BY_UNIT_WORD = {
    "kg": "weight",
    "lb": "weight",
    "bpm": "heart_rate",
    "mmhg": SYSTOLIC_CODE,
    "mmol": "blood_glucose",
    "mg/dl": "blood_glucose",
    "c": "temperature",
    "f": "temperature",
    "degrees": "temperature",
    "%": "oxygen_saturation",
}


@dataclass(frozen=True)
class Reading:
    cue: Match
    value: Decimal
    unit_word: str | None = None
    diastolic_value: Decimal | None = None

    @property
    def implied_code(self) -> str | None:
        """The only vital that is written this way."""
        if self.diastolic_value is not None:
            return SYSTOLIC_CODE
        return _CODES_BY_UNIT_WORD.get(self.unit_word or "")


def list_readings(message: Message, clause: Clause) -> Iterator[Reading]:
    clock_cues = list_clock_cues(message, clause)
    statements = [mention for mention in clause.mentions if mention.label.startswith("weight_")]
    used_indexes = {index for match in [*clock_cues, *statements] for index in match.indexes}
    for cue in clause.get_cues("quantity", "reading", "percent", "pair", "stone", "score"):
        words, numbers = message.get_words(cue), message.get_numbers(cue)
        if cue.indexes[words.index(NUMBER_WORD)] in used_indexes or "/10" in words:
            continue
        if cue.label == "pair":
            yield Reading(cue, numbers[0], diastolic_value=numbers[1])
        elif cue.label == "stone":
            yield Reading(cue, numbers[0] * POUNDS_PER_STONE + sum(numbers[1:]), "lb")
        else:
            yield Reading(cue, numbers[0], words[-1] if words[-1] in _CODES_BY_UNIT_WORD else None)


def is_standalone(message: Message, reading: Reading) -> bool:
    """A number that is followed by a noun counts something else: "92 birthday cards"."""
    next_word = message.get_word(reading.cue.end)
    return bool(reading.implied_code) or next_word in WORD_CLASSES["after_reading"]


def is_unnamed(message: Message, reading: Reading) -> bool:
    """ "It was 180" can continue an earlier vital, and "cholesterol was 180" cannot."""
    clause = message.get_clause(reading.cue)
    preceding_words = reversed(message.words[clause.start : reading.cue.start])
    word = next((word for word in preceding_words if word not in WORD_CLASSES["reading_link"]), ".")
    return word in WORD_CLASSES["before_reading"] and is_standalone(message, reading)


def select_unit(reading: Reading, item: CatalogItem, preferences: UnitPreferences) -> Unit:
    """Return the stated unit, or the author's unless only another fits: 37.2 is never °F."""
    if stated_unit := find_unit(item, reading.unit_word or ""):
        return stated_unit
    units = [get_preferred_unit(item, preferences), *item.units]
    return next((unit for unit in units if unit.min <= reading.value <= unit.max), units[0])


def is_plausible(reading: Reading, code: str, preferences: UnitPreferences) -> bool:
    if reading.implied_code not in (None, code):
        return False
    unit = select_unit(reading, ITEMS_BY_CODE[code], preferences)
    if code == "weight" and reading.value * unit.factor < MIN_ADULT_WEIGHT_KG:
        return False
    if code == SYSTOLIC_CODE:
        min_diastolic_value = ITEMS_BY_CODE[DIASTOLIC_CODE].units[0].min
        if not min_diastolic_value <= (reading.diastolic_value or 0) < reading.value:
            return False
    return unit.min <= reading.value <= unit.max


def join_readings(message: Message, first: Reading, second: Reading, code: str) -> Reading | None:
    """Return the one reading that two numbers make for `code`: "138 and 82", "ninety eight six"."""
    words_between = message.words[first.cue.end : second.cue.start]
    if first.implied_code or second.implied_code or len(words_between) > 1:
        return None
    cue = Match(first.cue.group, first.cue.label, (*first.cue.indexes, *second.cue.indexes))
    is_pair = WORD_CLASSES["pair_separator"].issuperset(words_between)
    if code == SYSTOLIC_CODE and is_pair and second.value < first.value:
        return Reading(cue, first.value, diastolic_value=second.value)
    is_tenths = not words_between and first.value % 1 == 0 and second.value in range(10)
    if code == "temperature" and is_tenths:
        return Reading(cue, first.value + second.value / 10)
    return None
