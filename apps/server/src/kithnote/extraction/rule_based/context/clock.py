"""Times of day: "3:30 pm", "at seven", "given 1415"."""

import re
from datetime import time

from kithnote.catalog.service import SYSTOLIC_CODE
from kithnote.extraction.rule_based.findings import is_vital
from kithnote.extraction.rule_based.parsing.types import (
    CLOCK_WORD,
    NUMBER_WORD,
    Clause,
    Match,
    Message,
)
from kithnote.extraction.rule_based.proximity import find_topic_clause

_HOUR_AND_MINUTE = re.compile(r"([01]?[0-9]|2[0-3])(?:[:.]?([0-5][0-9]))?")


def list_clock_cues(message: Message, clause: Clause) -> list[Match]:
    return [cue for cue in clause.get_cues("time", "clock") if read_clock_times(message, cue)]


def read_clock_times(message: Message, cue: Match) -> list[time]:
    """Return what `cue` can mean, earliest first: two times for "at 3", none for "at 98"."""
    words = message.get_words(cue)
    index = _list_number_indexes(message, cue)[0]
    text = message.tokens[index].text
    parts = _HOUR_AND_MINUTE.fullmatch(text)
    if not parts or _has_unit(message, cue, index) or _is_vital_value(message, cue, index):
        return []
    hour, minute = int(parts[1]), int(parts[2] or (30 if "half" in words else 0))
    if hour > 12 or text.startswith("0"):
        return [time(hour, minute)] if parts[2] else []
    morning_time, afternoon_time = time(hour % 12, minute), time(hour % 12 + 12, minute)
    if "am" in words:
        return [morning_time]
    return [afternoon_time] if "pm" in words else [morning_time, afternoon_time]


def read_interval_minutes(message: Message, cue: Match) -> int | None:
    """Return the length of "from 10 to 6:30", which is taken to be at most 12 hours."""
    texts = [message.tokens[index].text for index in _list_number_indexes(message, cue)]
    start, end = map(_HOUR_AND_MINUTE.fullmatch, texts)
    if not start or not end:
        return None
    minutes = (int(end[1]) - int(start[1])) * 60 + int(end[2] or 0) - int(start[2] or 0)
    return (minutes - 1) % (12 * 60) + 1


def _list_number_indexes(message: Message, cue: Match) -> list[int]:
    return [index for index in cue.indexes if message.words[index] in (NUMBER_WORD, CLOCK_WORD)]


def _has_unit(message: Message, cue: Match, index: int) -> bool:
    quantity_cues = message.get_clause(cue).get_cues("quantity")
    return any(index in quantity_cue.indexes[:-1] for quantity_cue in quantity_cues)


def _is_vital_value(message: Message, cue: Match, index: int) -> bool:
    """The 130 is a time in "lunch at one thirty", but a value in "pulse racing at 130"."""
    clause, token = message.get_clause(cue), message.tokens[index]
    return (
        len(token.text) == len("130")
        and any(is_vital(mention.label) for mention in find_topic_clause(message, clause).mentions)
        and not _has_other_value(message, clause, index)
    )


def _has_other_value(message: Message, clause: Clause, index: int) -> bool:
    """Return whether the vital around `index` has a number that cannot be a time."""
    # A blood pressure has two numbers, so the 130 of "BP at 130 and pulse 80" is not its value.
    label_starts = [
        mention.start
        for mention in clause.mentions
        if is_vital(mention.label) and mention.label != SYSTOLIC_CODE
    ]
    start, end = clause.start, clause.end
    if label_starts and label_starts[0] < index:
        start = max(label_start for label_start in label_starts if label_start < index)
        end = min((label_start for label_start in label_starts if label_start > index), default=end)
    clock_indexes = {other for cue in clause.get_cues("time", "clock") for other in cue.indexes}
    other_indexes = set(range(start, end)) - clock_indexes
    return any(message.words[other] == NUMBER_WORD for other in other_indexes)
