"""Replacement of tokens whose meaning depends on their neighbors."""

import re
from collections.abc import Sequence
from dataclasses import replace

from kithnote.extraction.rule_based.lexicon import AMBIGUITY_MATCHER, WORD_CLASSES
from kithnote.extraction.rule_based.parsing.types import CLOCK_WORD, NUMBER_WORD, Token

HOURS_PER_DAY = 24
MAX_SIGN_DISTANCE = 8

_MILITARY_TIME = re.compile(r"(1[0-9]|2[0-3])[0-5][0-9]")


def resolve_ambiguities(tokens: Sequence[Token]) -> list[Token]:
    """`tokens` end with a full stop, which index -1 also makes the first token's neighbor."""
    words = [token.word for token in tokens]
    resolved_tokens = list(tokens)
    for match in AMBIGUITY_MATCHER.find_matches(words, gap_limits={}):
        for index in match.indexes:
            if words[index] == match.group:
                resolved_tokens[index] = _replace_word(tokens[index], match.label)
    for index, token in enumerate(tokens):
        if _is_hour_abbreviation(tokens, index):
            resolved_tokens[index] = replace(token, word="hour")
        elif _is_denying_zero(tokens, index) or _is_minus_sign(tokens, index):
            resolved_tokens[index] = replace(token, word="no")
        elif _is_military_time(tokens, index):
            resolved_tokens[index] = replace(token, word=CLOCK_WORD)
        elif _is_correction_mark(tokens, index):
            resolved_tokens[index] = replace(token, word="correction")
    return resolved_tokens


def _replace_word(token: Token, word: str) -> Token:
    """The colon goes because dictation writes the number "one forty" as the time "1:40"."""
    return replace(token, word=word, text=token.text.replace(":", ""))


def _is_hour_abbreviation(tokens: Sequence[Token], index: int) -> bool:
    """The abbreviation is an hour in "napped 1 hr", and a heart rate in "RR 22 HR 80"."""
    if tokens[index].word != "hr" or tokens[index - 1].word != NUMBER_WORD:
        return False
    next_words = [token.word for token in tokens[index + 1 : index + 3]]
    has_value = NUMBER_WORD in next_words and next_words[0] in WORD_CLASSES["starts_own_reading"]
    return not has_value and tokens[index - 1].number <= HOURS_PER_DAY


def _is_denying_zero(tokens: Sequence[Token], index: int) -> bool:
    """The zero is a denial in "0 falls" and "emesis x0", but an amount in "0%" and "down to 0"."""
    return (
        tokens[index].text == "0"
        and tokens[index - 1].word not in WORD_CLASSES["before_amount"]
        and tokens[index + 1].word not in WORD_CLASSES["after_amount"]
    )


def _is_military_time(tokens: Sequence[Token], index: int) -> bool:
    """The number is a time in "1130 pt dizzy", but an amount in "1130 ml"."""
    return (
        _MILITARY_TIME.fullmatch(tokens[index].text) is not None
        and tokens[index - 1].word in WORD_CLASSES["before_military_time"]
        and tokens[index + 1].word not in WORD_CLASSES["after_count"]
    )


def _is_correction_mark(tokens: Sequence[Token], index: int) -> bool:
    """One asterisk corrects in "pulse 78 *87". Several are bullets or emphasis."""
    if tokens[index].word != "*" or tokens[index + 1].word != NUMBER_WORD:
        return False
    nearby_tokens = tokens[max(index - MAX_SIGN_DISTANCE, 0) : index + MAX_SIGN_DISTANCE]
    follows_space = tokens[index - 1].end_offset != tokens[index].start_offset
    return follows_space and sum(token.word == "*" for token in nearby_tokens) == 1


def _is_minus_sign(tokens: Sequence[Token], index: int) -> bool:
    """Only a nearby plus tells the sign in "+cough -fever" from a dash or a bullet."""
    nearby_indexes = range(max(index - MAX_SIGN_DISTANCE, 0), index + MAX_SIGN_DISTANCE)
    return _is_prefix(tokens, index, "-") and any(
        _is_prefix(tokens, other, "+") for other in nearby_indexes if other < len(tokens)
    )


def _is_prefix(tokens: Sequence[Token], index: int, symbol: str) -> bool:
    token = tokens[index]
    return (
        token.word == symbol
        and tokens[index - 1].end_offset != token.start_offset
        and tokens[index + 1].start_offset == token.end_offset
        and tokens[index + 1].word.isalpha()
    )
