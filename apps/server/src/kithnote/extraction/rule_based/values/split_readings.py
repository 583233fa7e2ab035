"""One reading that is written as two numbers: "138 and 82", "98 6", "100 and 52 pounds"."""

from dataclasses import replace
from decimal import Decimal

from kithnote.catalog.service import SYSTOLIC_CODE
from kithnote.extraction.rule_based.findings import is_vital
from kithnote.extraction.rule_based.lexicon import WORD_CLASSES
from kithnote.extraction.rule_based.parsing.types import Message
from kithnote.extraction.rule_based.values.readings import MAX_TYPICAL_COUNT, Reading, is_standalone

GRAMS_PER_KILOGRAM = 1000

# From this value on, a number after "100 and" is a reading of its own: "sugars 100 and 95".
_MIN_SEPARATE_VALUES_BY_CODE = {
    "weight": 100,
    "blood_glucose": 70,
    "heart_rate": 60,
    "temperature": 10,
}
_MIN_DIASTOLIC_VALUE = 30
# A larger number after "180 over 100 and" is a pulse.
_MAX_DIASTOLIC_REMAINDER = 30


def join_readings(message: Message, first: Reading, second: Reading, code: str) -> Reading | None:
    """Return the one reading of `code` that two neighboring numbers make, if they make one."""
    words_between = message.words[first.cue.end : second.cue.start]
    if len(words_between) > 1 or not {first.implied_code, second.implied_code} <= {None, code}:
        return None
    separator = "".join(words_between)
    cue = replace(first.cue, indexes=(*first.cue.indexes, *second.cue.indexes))
    if code == SYSTOLIC_CODE:
        values = _join_pressures(first, second, separator)
        if values and (not first.diastolic_value or _ends_reading(message, second)):
            return Reading(cue, values[0], diastolic_value=values[1])
        return None
    value = _join_values(first, second, separator, code)
    if value and _ends_reading(message, second):
        return Reading(cue, value, second.unit_word or first.unit_word)
    # An oximeter also shows a pulse, so the 78 of "sats 94 and 78" may not be a saturation.
    is_last = message.get_word(cue.end) in (".", ",")
    if code == "oxygen_saturation" and _is_bare_pair(first, second, separator) and is_last:
        return Reading(cue, first.value)
    return None


def _join_pressures(
    first: Reading, second: Reading, separator: str
) -> tuple[Decimal, Decimal] | None:
    if _is_bare_pair(first, second, separator):
        is_diastolic = _MIN_DIASTOLIC_VALUE <= second.value < first.value
        return (first.value, second.value) if is_diastolic else None
    if second.diastolic_value and not first.diastolic_value:
        systolic_value = _add_hundreds(first.value, second.value, separator)
        return (systolic_value, second.diastolic_value) if systolic_value else None
    if first.diastolic_value == 100 and separator == "and" and not second.diastolic_value:
        is_remainder = second.value <= _MAX_DIASTOLIC_REMAINDER
        return (first.value, 100 + second.value) if is_remainder else None
    return None


def _join_values(first: Reading, second: Reading, separator: str, code: str) -> Decimal | None:
    if first.value % 1:
        return None
    if first.unit_word == "kg" and not separator and not second.unit_word and second.value >= 100:
        return first.value + second.value / GRAMS_PER_KILOGRAM
    if first.unit_word not in (None, "degrees"):
        return None
    if not separator and first.value in range(50, 100, 10) and second.value < 10:
        return first.value + second.value
    if not separator and second.value in range(10) and code in ("temperature", "weight"):
        return first.value + second.value / 10
    if first.value == 100 and second.value >= _MIN_SEPARATE_VALUES_BY_CODE.get(code, 0):
        return None
    # In mmol/L, "sugars 4 12" are two readings.
    if code == "blood_glucose" and first.value < 10 and second.value < 20:
        return None
    return _add_hundreds(first.value, second.value, separator)


def _add_hundreds(hundreds: Decimal, remainder: Decimal, separator: str) -> Decimal | None:
    """Dictation writes 152 as "100 and 52", "100 52" or "one 52"."""
    if remainder >= 100:
        return None
    if hundreds in range(100, 600, 100) and separator in ("", "and"):
        return hundreds + remainder
    if hundreds in range(1, 6) and not separator and remainder >= 10:
        return hundreds * 100 + remainder
    return None


def _ends_reading(message: Message, reading: Reading) -> bool:
    """The last number starts another phrase in "300 and 10 of insulin" and "180 2 eggs"."""
    end = reading.cue.end
    next_word = message.get_word(end)
    mentions = message.get_clause(reading.cue).mentions
    mention = next((mention for mention in mentions if mention.start == end), None)
    if mention is None or reading.unit_word:
        return is_standalone(message, reading) and next_word not in ("of", "over")
    if is_vital(mention.label):
        return message.get_word(mention.end) in WORD_CLASSES["starts_own_reading"]
    is_spoken = message.get_text(reading.cue.start, end).isalpha()
    return is_spoken or reading.value > MAX_TYPICAL_COUNT or next_word.endswith(("ing", "ed"))


def _is_bare_pair(first: Reading, second: Reading, separator: str) -> bool:
    has_unit = first.implied_code or second.implied_code
    return not has_unit and (not separator or separator in WORD_CLASSES["pair_separator"])
