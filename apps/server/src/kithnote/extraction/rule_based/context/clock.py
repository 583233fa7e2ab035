"""Times of day: "3:30 pm", "at seven", "given 1415"."""

import re
from datetime import time

from kithnote.extraction.rule_based.parsing.types import CLOCK_WORD, NUMBER_WORD, Match, Message

_HOUR_AND_MINUTE = re.compile(r"([01]?[0-9]|2[0-3])(?:[:.]?([0-5][0-9]))?")


def read_clock_times(message: Message, cue: Match) -> list[time]:
    """Return what `cue` can mean, earliest first: two times for "at 3", none for "at 98"."""
    words = message.get_words(cue)
    index = next(i for i in cue.indexes if message.words[i] in (NUMBER_WORD, CLOCK_WORD))
    text = message.tokens[index].text
    parts = _HOUR_AND_MINUTE.fullmatch(text)
    if not parts or _has_unit(message, cue, index):
        return []
    hour, minute = int(parts[1]), int(parts[2] or (30 if "half" in words else 0))
    if hour > 12 or text.startswith("0"):
        return [time(hour, minute)] if parts[2] else []
    morning_time, afternoon_time = time(hour % 12, minute), time(hour % 12 + 12, minute)
    if "am" in words:
        return [morning_time]
    return [afternoon_time] if "pm" in words else [morning_time, afternoon_time]


def _has_unit(message: Message, cue: Match, index: int) -> bool:
    quantity_cues = message.get_clause(cue).get_cues("quantity")
    return any(index in quantity_cue.indexes[:-1] for quantity_cue in quantity_cues)
