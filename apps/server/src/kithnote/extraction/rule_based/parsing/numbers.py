"""Merging of written and spoken numbers into single tokens."""

import re
from collections.abc import Sequence
from dataclasses import replace
from decimal import Decimal

from kithnote.extraction.rule_based.parsing.types import CLOCK_WORD, NUMBER_WORD, Token

MAX_NUMBER_WORD_COUNT = 12

_ONES = "zero one two three four five six seven eight nine"
_TEENS = "ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen"
_TENS = "twenty thirty forty fifty sixty seventy eighty ninety"
_DIGITS_BY_WORD = {word: value for value, word in enumerate(_ONES.split())}
_WORDS_BY_DIGIT = {str(value): word for word, value in _DIGITS_BY_WORD.items()}
_TEENS_BY_WORD = {word: value for value, word in enumerate(_TEENS.split(), 10)}
_TENS_BY_WORD = {word: 10 * value for value, word in enumerate(_TENS.split(), 2)}
_VALUES_BY_WORD = _DIGITS_BY_WORD | _TEENS_BY_WORD | _TENS_BY_WORD
_MULTIPLIERS_BY_WORD = {"hundred": 100, "thousand": 1000}
_WORDS_AFTER_FRACTION = {".", ",", "and", "this", "today", "c", "f", "degrees", "kg", "lb"}

_CLOCK_TIME = re.compile(r"[0-9]{1,2}:[0-5][0-9]|0[0-9][0-5][0-9]")
_GROUPED_THOUSANDS = re.compile(r"[1-9][0-9]?,[0-9]{3}")
_WRITTEN_NUMBER = re.compile(r"[0-9]{1,6}|[0-9]{0,6}[.,][0-9]{1,6}")


def merge_numbers(tokens: Sequence[Token]) -> list[Token]:
    words = [token.word for token in tokens]
    merged_tokens = []
    index = 0
    while index < len(tokens):
        token = tokens[index]
        value, length = _read_number(words[index : index + MAX_NUMBER_WORD_COUNT])
        if _CLOCK_TIME.fullmatch(token.word):
            token, length = replace(token, word=CLOCK_WORD), 1
        elif length:
            end_offset = tokens[index + length - 1].end_offset
            token = Token(NUMBER_WORD, str(value), token.start_offset, end_offset)
        merged_tokens.append(token)
        index += length or 1
    return merged_tokens


def _read_number(words: list[str]) -> tuple[Decimal, int]:
    """Return the number that `words` start with and its word count, which is 0 without one."""
    value, length = _read_whole_part(words)
    if not length:
        return value, 0
    fraction, fraction_length = _read_fraction(words[length:])
    return value + fraction, length + fraction_length


def _read_whole_part(words: list[str]) -> tuple[Decimal, int]:
    if _GROUPED_THOUSANDS.fullmatch(words[0]):
        return Decimal(words[0].replace(",", "")), 1
    # Dictation mixes digits with words: "2 hundred", "2 oh 5".
    if words[0] in _WORDS_BY_DIGIT and words[1:2] in (["hundred"], ["oh"]):
        words = [_WORDS_BY_DIGIT.get(word, word) for word in words]
    if _WRITTEN_NUMBER.fullmatch(words[0]):
        return Decimal(words[0].replace(",", ".")), 1
    value, length = _read_spoken_integer(words)
    return Decimal(value), length


def _read_fraction(words: list[str]) -> tuple[Decimal, int]:
    match words:
        case ["point" | "dot", digit, *_] if digit in _DIGITS_BY_WORD:
            return Decimal(f"0.{_DIGITS_BY_WORD[digit]}"), 2
        case ["point" | "dot", digits, *_] if re.fullmatch("[0-9]{1,2}", digits):
            return Decimal(f"0.{digits}"), 2
        # A keyboard adds a space after the point: "99. 8", but not "99. 8 hours of sleep".
        case [".", digit, end, *_] if digit in _WORDS_BY_DIGIT and end in _WORDS_AFTER_FRACTION:
            return Decimal(f"0.{digit}"), 2
        case [fraction, end, *_] if (
            re.fullmatch(r"\.[0-9]", fraction) and end in _WORDS_AFTER_FRACTION
        ):
            return Decimal(fraction), 1
        case ["and", "a", "half", *_]:
            return Decimal("0.5"), 3
        case ["½", *_]:
            return Decimal("0.5"), 1
    return Decimal(0), 0


def _read_spoken_integer(words: list[str]) -> tuple[int, int]:
    if words[:1] == ["hundred"]:
        value, length = _read_spoken_integer(["one", *words])
        return value, length - 1
    value, length = _read_below_hundred(words)
    match words[length:]:
        case [multiplier, *rest] if length and multiplier in _MULTIPLIERS_BY_WORD:
            remainder, remainder_length = _read_remainder(rest, _MULTIPLIERS_BY_WORD[multiplier])
            total = value * _MULTIPLIERS_BY_WORD[multiplier] + remainder
            return total, length + 1 + remainder_length
        # Readings are spoken without "hundred": "one oh two", "one two six", "one forty five".
        case ["oh" | "o", digit, *_] if 0 < value < 10 and digit in _DIGITS_BY_WORD:
            return value * 100 + _DIGITS_BY_WORD[digit], length + 2
        case [tens, ones, *_] if 0 < value < 10 and {tens, ones} <= _DIGITS_BY_WORD.keys():
            return value * 100 + _DIGITS_BY_WORD[tens] * 10 + _DIGITS_BY_WORD[ones], length + 2
        case rest if 0 < value <= 12 and (tail := _read_below_hundred(rest))[0] >= 10:
            return value * 100 + tail[0], length + tail[1]
    return value, length


def _read_remainder(words: list[str], multiplier: int) -> tuple[int, int]:
    conjunction_length = 1 if words[:1] == ["and"] else 0
    value, length = _read_spoken_integer(words[conjunction_length:])
    return (value, conjunction_length + length) if length and value < multiplier else (0, 0)


def _read_below_hundred(words: list[str]) -> tuple[int, int]:
    match words:
        case [tens, digit, *_] if tens in _TENS_BY_WORD and digit in _DIGITS_BY_WORD:
            return _TENS_BY_WORD[tens] + _DIGITS_BY_WORD[digit], 2
        case [word, *_] if word in _VALUES_BY_WORD:
            return _VALUES_BY_WORD[word], 1
    return 0, 0
