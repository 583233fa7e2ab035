"""The periods of a question: its phrases, the words that connect them, and a part of the day."""

import re
from dataclasses import replace
from datetime import datetime, timedelta

from kithnote.assistant.day_parts import DAY_PARTS, DayPart
from kithnote.assistant.questions.period_phrases import PERIOD_RULES
from kithnote.assistant.questions.periods import (
    DEFAULT_DAY_COUNT,
    Period,
    build_date_range,
    build_day,
    build_days_since,
)

# Until this hour, "tonight" and "her evening pills" refer to the evening that has just ended.
NIGHT_END_HOUR = 5

_CONNECTIVE = r"(?:(?P<connective>since|after|before|than|compared (?:to|with)|vs\.?|versus) )?"
_RANGE = re.compile(r"\b(?:between|from) +(?:and|to|until|through)\b")


def find_periods(text: str, now: datetime) -> tuple[list[Period], str]:
    """Return the periods in the lower-case `text`, latest first, and `text` without their words.

    Raise `ValueError` for a date that does not exist.
    """
    periods, text = _find_phrase(text, now)
    other_periods, text = _find_phrase(text, now)
    periods = _combine_periods(periods, other_periods)
    if len(periods) == 2 and _RANGE.search(text):
        last_date = (periods[0].end - timedelta.resolution).date()
        periods = [build_date_range(periods[1].start.date(), last_date, now)]
        text = _RANGE.sub("", text)

    for day_part in DAY_PARTS:
        # The lookbehind leaves "3 pm" alone.
        text, match_count = re.subn(rf"(?<!\d )\b(?:{day_part.pattern})\b", "", text)
        if match_count:
            periods = periods or [_build_default_day(day_part, now)]
            return [_narrow_period(period, day_part, now) for period in periods], text
    return periods, text


def _find_phrase(text: str, now: datetime) -> tuple[list[Period], str]:
    for pattern, build_period in PERIOD_RULES:
        if match := re.search(rf"\b{_CONNECTIVE}(?:{pattern})\b", text):
            periods = _apply_connective(match["connective"], build_period(match, now), now)
            return periods, text[: match.start()] + text[match.end() :]
    return [], text


def _apply_connective(connective: str | None, period: Period, now: datetime) -> list[Period]:
    match connective:
        case None:
            return [period]
        case "since":
            return [build_days_since(period.start.date(), now)]
        case "after":
            return [build_days_since(period.end.date(), now)]
        case "before":
            first_date = period.start.date() - timedelta(days=DEFAULT_DAY_COUNT)
            return [build_date_range(first_date, period.start.date() - timedelta(days=1), now)]
        case _:  # A comparison of the time since `period` with `period`.
            return [build_days_since(period.end.date(), now), period]


def _combine_periods(periods: list[Period], other_periods: list[Period]) -> list[Period]:
    """In "this week vs last week", the comparison already covers this week, without an overlap."""
    if len(periods) != len(other_periods):
        return max(periods, other_periods, key=len)
    return sorted([*periods, *other_periods], key=lambda period: period.start, reverse=True)


def _build_default_day(day_part: DayPart, now: datetime) -> Period:
    is_yesterday = now.hour < NIGHT_END_HOUR <= day_part.hours.start
    return build_day(now.date() - timedelta(days=1 if is_yesterday else 0), now)


def _narrow_period(period: Period, day_part: DayPart, now: datetime) -> Period:
    is_today = period == build_day(now.date(), now)
    label = day_part.label_for_today if is_today else f"{day_part.label} {period.label}"
    return replace(period, hours=day_part.hours, label=label)
