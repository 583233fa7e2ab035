"""Where the name of a vital can stand relative to its reading."""

from collections.abc import Sequence
from itertools import pairwise

from kithnote.extraction.rule_based.findings import is_vital
from kithnote.extraction.rule_based.lexicon import WORD_CLASSES
from kithnote.extraction.rule_based.parsing.overlaps import is_list_separator
from kithnote.extraction.rule_based.parsing.types import NUMBER_WORD, Match, Message
from kithnote.extraction.rule_based.values.readings import Reading, is_standalone, is_unnamed


def find_first_listed_label(
    message: Message, labels: Sequence[Match], reading: Reading
) -> Match | None:
    """Return "pulse" for the 72 of "pulse and oxygen 72 and 96". `labels` are nearest first."""
    if NUMBER_WORD not in message.words[reading.cue.end : reading.cue.end + 2]:
        return None
    first_label = None
    for later, earlier in pairwise(labels):
        if not is_list_separator(message.words[earlier.end : later.start]):
            break
        first_label = earlier
    return first_label


def is_trailing_label(message: Message, label: Match, reading: Reading) -> bool:
    """This holds for "150 on the scale", but not for "2 sugars" or "then 72 weight 150"."""
    words_between = message.words[reading.cue.end : label.start]
    has_own_reading = message.get_word(label.end) in WORD_CLASSES["starts_own_reading"]
    # The decimal tells "98.9 temp 76 pulse" from the time in "530 sugar 140".
    opens_list = reading.value % 1 > 0 and reading.cue.start == message.get_clause(label).start
    return (
        reading.cue.end <= label.start
        and reading.value not in range(10)
        and WORD_CLASSES["before_trailing_label"].issuperset(words_between)
        and (not has_own_reading or opens_list or _has_readings_first(message, label))
    )


def _has_readings_first(message: Message, label: Match) -> bool:
    """A clause such as "96 oxygen 72 pulse" starts with a reading and ends with a label."""
    clause = message.get_clause(label)
    last_mention = clause.mentions[-1]
    return (
        message.words[clause.start] == NUMBER_WORD
        and is_vital(last_mention.label)
        and NUMBER_WORD not in message.words[last_mention.start : clause.end]
    )


def can_label_reading(message: Message, label: Match, reading: Reading) -> bool:
    if message.get_clause(label) is message.get_clause(reading.cue):
        words_between = message.words[label.end : reading.cue.start]
        is_linked = WORD_CLASSES["reading_link"].issuperset(words_between) and "to" in words_between
        return is_linked or is_standalone(message, reading)
    return is_unnamed(message, reading)
