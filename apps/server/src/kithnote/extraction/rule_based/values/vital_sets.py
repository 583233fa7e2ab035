"""Vital signs that are charted without names: "VS 132/80, 72, 18, 97.9, 96%"."""

from decimal import Decimal

from kithnote.extraction.rule_based.lexicon import WORD_CLASSES
from kithnote.extraction.rule_based.parsing.types import NUMBER_WORD, Message
from kithnote.extraction.rule_based.values.readings import Reading

MAX_SET_LENGTH = 16
TYPICAL_PULSES = range(40, 181)
TYPICAL_RESPIRATORY_RATES = range(8, 35)


def infer_code_in_set(message: Message, reading: Reading) -> str | None:
    """By convention, the pulse stands directly before the respiratory rate."""
    start, end = reading.cue.start, reading.cue.end
    if WORD_CLASSES["vital_set"].isdisjoint(message.words[max(start - MAX_SET_LENGTH, 0) : start]):
        return None
    if reading.unit_word == "%":
        return "oxygen_saturation"
    if reading.value % 1:
        return "temperature"
    if _are_pulse_and_respiratory_rate(reading.value, _get_neighbor(message, end, step=1)):
        return "heart_rate"
    if _are_pulse_and_respiratory_rate(_get_neighbor(message, start - 1, step=-1), reading.value):
        return "respiratory_rate"
    return None


def _get_neighbor(message: Message, index: int, step: int) -> Decimal | None:
    if message.get_word(index) in (",", "-"):
        index += step
    return message.tokens[index].number if message.get_word(index) == NUMBER_WORD else None


def _are_pulse_and_respiratory_rate(first: Decimal | None, second: Decimal | None) -> bool:
    return first in TYPICAL_PULSES and second in TYPICAL_RESPIRATORY_RATES
