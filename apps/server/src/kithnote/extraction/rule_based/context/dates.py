"""Calendar dates: "December 28th", "on the 3rd", "on 1/3"."""

import re
from datetime import date, timedelta

from kithnote.extraction.rule_based.lexicon import WORD_CLASSES
from kithnote.extraction.rule_based.parsing.types import Match, Message

MAX_DAY_COUNT = 31

_MONTH_PREFIXES = "jan feb mar apr may jun jul aug sep oct nov dec"
_MONTHS_BY_PREFIX = {prefix: month for month, prefix in enumerate(_MONTH_PREFIXES.split(), 1)}
_NUMERIC_DATE = re.compile(r"([0-9]{1,2}) ?/ ?([0-9]{1,2})(?:/([0-9]{2,4}))?")


def count_days_since(message: Message, cue: Match, today: date) -> int:
    """Return the age of the latest day that `cue` can name, or at most `MAX_DAY_COUNT`."""
    for day_count in range(MAX_DAY_COUNT):
        if _names_date(message, cue, today - timedelta(days=day_count)):
            return day_count
    return MAX_DAY_COUNT


def _names_date(message: Message, cue: Match, candidate: date) -> bool:
    # The original text is read because tokenization has turned "1/3" into a fraction.
    if parts := _NUMERIC_DATE.search(message.get_text(cue.start, cue.end)):
        # Day and month can be in either order, and only one order gives a recent day.
        has_day_and_month = {int(parts[1]), int(parts[2])} == {candidate.day, candidate.month}
        return has_day_and_month and int(parts[3] or candidate.year) % 100 == candidate.year % 100
    month_words = WORD_CLASSES["month"].intersection(message.get_words(cue))
    has_month = all(_MONTHS_BY_PREFIX[word[:3]] == candidate.month for word in month_words)
    return has_month and message.get_numbers(cue) == [candidate.day]
