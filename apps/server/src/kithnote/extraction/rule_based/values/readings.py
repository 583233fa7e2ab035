"""The numbers in a message that can be vital signs, and their value for a given vital."""

from collections.abc import Iterator
from dataclasses import dataclass, replace
from decimal import Decimal

from kithnote.catalog.schemas import CatalogItem, Unit
from kithnote.catalog.service import DIASTOLIC_CODE, ITEMS_BY_CODE, SYSTOLIC_CODE
from kithnote.catalog.units import UnitPreferences, find_unit, infer_unit
from kithnote.extraction.rule_based.context.clock import list_clock_cues
from kithnote.extraction.rule_based.context.days import list_day_cues
from kithnote.extraction.rule_based.findings import MAX_PAIN_SCORE, PAIN_SCORE_UNIT, is_vital
from kithnote.extraction.rule_based.lexicon import WORD_CLASSES
from kithnote.extraction.rule_based.parsing.types import NUMBER_WORD, Clause, Match, Message
from kithnote.extraction.rule_based.proximity import find_topic_clause

POUNDS_PER_STONE = 14
# A lighter weight without the word "weight" is a change or an object, not an adult.
MIN_ADULT_WEIGHT_KG = 28
# The noun is counted in "temp 2 days", but starts a new phrase in "pulse 72 feet swollen".
MAX_TYPICAL_COUNT = 30
TYPICAL_AGES = range(55, 106)
WHOLE_NUMBER_CODES = frozenset({"heart_rate", "oxygen_saturation", "respiratory_rate"})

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
    time_cues = [*list_clock_cues(message, clause), *clause.get_cues("time", "date")]
    changes = [mention for mention in clause.mentions if _is_weight_change(message, mention)]
    used_indexes = {index for match in [*time_cues, *changes] for index in match.indexes}
    for cue in clause.get_cues("quantity", "reading", "percent", "pair", "stone", "score", "count"):
        words, numbers = message.get_words(cue), message.get_numbers(cue)
        if cue.indexes[words.index(NUMBER_WORD)] in used_indexes or "/10" in words:
            continue
        if _is_undated_earlier_value(message, clause, cue):
            continue
        if cue.label == "pair":
            yield Reading(cue, numbers[0], diastolic_value=numbers[1])
        elif cue.label == "stone":
            yield Reading(cue, numbers[0] * POUNDS_PER_STONE + sum(numbers[1:]), "lb")
        elif cue.label == "count":
            if numbers[0] > MAX_TYPICAL_COUNT:
                yield Reading(replace(cue, indexes=cue.indexes[:1]), numbers[0])
        else:
            yield Reading(cue, numbers[0], words[-1] if words[-1] in _CODES_BY_UNIT_WORD else None)


def _is_weight_change(message: Message, mention: Match) -> bool:
    """The number is a change in "3 lb up", but the weight itself in "190 lb up 3"."""
    first_token = message.tokens[mention.start]
    starts_with_weight = first_token.word == NUMBER_WORD and first_token.number > MAX_TYPICAL_COUNT
    return mention.label.startswith("weight_") and not starts_with_weight


def _is_undated_earlier_value(message: Message, clause: Clause, cue: Match) -> bool:
    """The 185 of "up from 185" is from an unknown day, unlike that of "up from 185 yesterday"."""
    is_dated = any(time_cue.start == cue.end for time_cue in clause.get_cues("time"))
    return _is_earlier_value(message, cue) and not is_dated


def _is_earlier_value(message: Message, cue: Match) -> bool:
    direction, preposition = message.get_word(cue.start - 2), message.get_word(cue.start - 1)
    return direction in ("up", "down") and preposition == "from"


def is_standalone(message: Message, reading: Reading) -> bool:
    """A number that is followed by a noun counts something else: "92 birthday cards"."""
    next_word = message.get_word(reading.cue.end)
    if reading.implied_code or next_word in WORD_CLASSES["after_reading"]:
        return True
    # Without punctuation, an item, a past verb or an emoji follows: "down to 140 called the nurse".
    mentions = message.get_clause(reading.cue).mentions
    is_mention = any(mention.start == reading.cue.end for mention in mentions)
    starts_phrase = is_mention or next_word.endswith("ed") or not next_word.isascii()
    return starts_phrase and reading.value not in range(MAX_TYPICAL_COUNT)


def is_unnamed(message: Message, reading: Reading) -> bool:
    """An earlier vital can continue in "it was 180", but not in "cholesterol was 180"."""
    if _is_earlier_value(message, reading.cue):
        return message.get_word(reading.cue.start - 3) in WORD_CLASSES["before_comparison"]
    clause = message.get_clause(reading.cue)
    day_indexes = {index for cue in list_day_cues(clause) for index in cue.indexes}
    preceding_words = [
        message.words[index]
        for index in reversed(range(clause.start, reading.cue.start))
        if index not in day_indexes
    ]
    word = next((word for word in preceding_words if word not in WORD_CLASSES["reading_link"]), ".")
    return word in WORD_CLASSES["before_reading"] and is_standalone(message, reading)


def is_worded_as_reading(message: Message, reading: Reading) -> bool:
    """This holds for "he was 198", "142 at bedtime" and "188.4 today", but not "90 today!"."""
    clause = message.get_clause(reading.cue)
    if message.get_word(reading.cue.start - 1) == "was" or clause.get_cues("day_part"):
        return True
    return reading.value not in TYPICAL_AGES and any(
        min(cue.start, reading.cue.start) == clause.start
        and not message.get_words_between(cue, reading.cue)
        for cue in list_day_cues(clause)
    )


def has_vital_context(message: Message, reading: Reading) -> bool:
    """A unit alone makes no vital sign: "they won 112/98", "it hit 98 degrees"."""
    clause = message.get_clause(reading.cue)
    preceding_words = message.words[clause.start : reading.cue.start]
    if reading.implied_code == "temperature" and reading.value % 1 == 0 and "it" in preceding_words:
        return False
    if not WORD_CLASSES["vital_set"].isdisjoint(preceding_words):
        return True
    has_health_context = bool(clause.mentions or clause.get_cues("subject", "pronoun"))
    return has_health_context or bool(clause.get_cues("time")) or is_unnamed(message, reading)


def is_age(message: Message, reading: Reading) -> bool:
    """After a pulse, "now she is 88" is another pulse, but "she is 88" is an age."""
    start = reading.cue.start
    return (
        reading.value in TYPICAL_AGES
        and not reading.unit_word
        and message.get_word(start - 2) in WORD_CLASSES["person_reference"]
        and message.get_word(start - 1) == "is"
        and not message.get_clause(reading.cue).get_cues("time")
    )


def is_portion_or_score(message: Message, reading: Reading) -> bool:
    """After "ate lunch," 75% is not an oxygen level, and after "headache," 6 is not a glucose."""
    if not reading.unit_word and reading.value > MAX_PAIN_SCORE:
        return False
    unit = reading.unit_word or PAIN_SCORE_UNIT
    mentions = find_topic_clause(message, message.get_clause(reading.cue)).mentions
    codes = [mention.label for mention in mentions if not is_vital(mention.label)]
    return any(ITEMS_BY_CODE[code].unit == unit for code in codes)


def select_unit(reading: Reading, item: CatalogItem, preferences: UnitPreferences) -> Unit:
    """Return the stated unit, or the author's unless only another fits: 37.2 is never °F."""
    if stated_unit := find_unit(item, reading.unit_word or ""):
        return stated_unit
    return infer_unit(item, reading.value, preferences)


def is_plausible(reading: Reading, code: str, preferences: UnitPreferences) -> bool:
    if reading.implied_code not in (None, code):
        return False
    if reading.value % 1 and code in WHOLE_NUMBER_CODES:
        return False
    unit = select_unit(reading, ITEMS_BY_CODE[code], preferences)
    if code == "weight" and reading.value * unit.factor < MIN_ADULT_WEIGHT_KG:
        return False
    if code == SYSTOLIC_CODE:
        min_diastolic_value = ITEMS_BY_CODE[DIASTOLIC_CODE].units[0].min
        if not min_diastolic_value <= (reading.diastolic_value or 0) < reading.value:
            return False
    return unit.min <= reading.value <= unit.max
