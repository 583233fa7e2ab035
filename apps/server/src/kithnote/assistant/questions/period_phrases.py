"""The phrases that name one period, such as "last week" and "on December 12"."""

import re
from collections.abc import Callable
from datetime import date, datetime, timedelta

from kithnote.assistant.questions.periods import (
    Period,
    build_date_range,
    build_datetime,
    build_day,
    build_days,
    build_recent_days,
)

LAST_NIGHT_LABEL = "last night"

_DAY = timedelta(days=1)
_WEEKDAYS = ["monday", "tuesday", "wednesday", "thursday", "friday", "saturday", "sunday"]
_MONTHS = [f"{date(2000, month, 1):%B}".lower() for month in range(1, 13)]
_MONTH_ABBREVIATIONS = [month[:3] for month in _MONTHS]
_COUNT_WORDS = ["one", "two", "three", "four", "five", "six", "seven", "eight", "nine", "ten"]
_COUNTS_BY_WORD = {word: count for count, word in enumerate(_COUNT_WORDS, start=1)} | {
    "a": 1,
    "couple of": 2,
    "couple": 2,
    "few": 3,
}
_DAY_COUNTS_BY_UNIT = {"day": 1, "night": 1, "week": 7, "fortnight": 14, "month": 30, "year": 365}

COUNT_PATTERN = rf"(?P<count>[1-9]\d{{0,2}}|{'|'.join(_COUNTS_BY_WORD)})"
_UNIT = rf"(?P<unit>{'|'.join(_DAY_COUNTS_BY_UNIT)})s?"
_MONTH = rf"(?P<month>{'|'.join(_MONTHS + _MONTH_ABBREVIATIONS)})"
_DAY_OF_MONTH = r"(?P<day>\d{1,2})(?:st|nd|rd|th)?"
_YEAR = r"(?:,? (?P<year>20\d\d))?"


def read_count(match: re.Match[str]) -> int:
    return _COUNTS_BY_WORD.get(match["count"]) or int(match["count"] or 1)


def _read_day_count(match: re.Match[str]) -> int:
    return read_count(match) * _DAY_COUNTS_BY_UNIT[match["unit"]]


def _read_date(match: re.Match[str], day_of_month: int, now: datetime) -> date:
    month = _MONTH_ABBREVIATIONS.index(match["month"][:3]) + 1
    year = int(match["year"] or _get_latest_year(month, day_of_month, now))
    return date(year, month, day_of_month)


def _get_latest_year(month: int, day_of_month: int, now: datetime) -> int:
    """A date without a year is the latest one that is not in the future."""
    return now.year if (month, day_of_month) <= (now.month, now.day) else now.year - 1


def _build_latest_date(month: int, day_of_month: int, now: datetime) -> Period:
    return build_day(date(_get_latest_year(month, day_of_month, now), month, day_of_month), now)


def _build_last_night(_match: re.Match[str], now: datetime) -> Period:
    return Period(
        build_datetime(now.date() - _DAY, 17), build_datetime(now.date(), 6), LAST_NIGHT_LABEL
    )


def _build_recent_hours(match: re.Match[str], now: datetime) -> Period:
    hour_count = read_count(match)
    label = "in the last hour" if hour_count == 1 else f"in the last {hour_count} hours"
    return Period(now - timedelta(hours=hour_count), build_datetime(now.date(), 24), label)


def _build_previous_week(_match: re.Match[str], now: datetime) -> Period:
    sunday = now.date() - now.isoweekday() * _DAY
    return build_date_range(sunday - 6 * _DAY, sunday, now)


def _build_weekend(_match: re.Match[str], now: datetime) -> Period:
    saturday = _find_latest_weekday("saturday", now.date())
    return build_days(saturday, saturday + _DAY, "over the weekend")


def _build_weekday(match: re.Match[str], now: datetime) -> Period:
    last_date = now.date() - _DAY if match["last"] else now.date()
    return build_day(_find_latest_weekday(match["weekday"], last_date), now)


def _find_latest_weekday(weekday: str, last_date: date) -> date:
    return last_date - (last_date.weekday() - _WEEKDAYS.index(weekday)) % 7 * _DAY


def _build_month(day: date) -> Period:
    first_date = day.replace(day=1)
    last_date = (first_date + 31 * _DAY).replace(day=1) - _DAY
    return build_days(first_date, last_date, f"in {day:%B}")


def _build_year(year: int) -> Period:
    return build_days(date(year, 1, 1), date(year, 12, 31), f"in {year}")


def _build_date(match: re.Match[str], now: datetime) -> Period:
    return build_day(_read_date(match, int(match["day"]), now), now)


# The first matching rule wins, so longer phrases come first.
PERIOD_RULES: list[tuple[str, Callable[[re.Match[str], datetime], Period]]] = [
    ("day before yesterday", lambda _, now: build_day(now.date() - 2 * _DAY, now)),
    (r"last night|overnight|(?:her|his|the|a good|a bad) night(?! \w)", _build_last_night),
    ("yesterday", lambda _, now: build_day(now.date() - _DAY, now)),
    ("tomorrow", lambda _, now: build_day(now.date() + _DAY, now)),
    ("today", lambda _, now: build_day(now.date(), now)),
    (f"(?:last|past) (?:{COUNT_PATTERN} )?hours?", _build_recent_hours),
    ("(?<!the )last week", _build_previous_week),
    ("(?<!the )last month", lambda _, now: _build_month(now.date().replace(day=1) - _DAY)),
    ("(?<!the )last year", lambda _, now: _build_year(now.year - 1)),
    (
        rf"(?:last|past|in(?= \d)) (?:{COUNT_PATTERN} )?{_UNIT}",
        lambda match, now: build_recent_days(max(2, _read_day_count(match)), now),
    ),
    (
        f"{COUNT_PATTERN} {_UNIT} ago",
        lambda match, now: build_day(now.date() - _read_day_count(match) * _DAY, now),
    ),
    ("(?:this |last )?weekend", _build_weekend),
    ("(?:this|the|her|his|all) week", lambda _, now: build_recent_days(7, now)),
    ("this month", lambda _, now: _build_month(now.date())),
    ("this year", lambda _, now: _build_year(now.year)),
    (f"{_MONTH} {_DAY_OF_MONTH}{_YEAR}", _build_date),
    (f"{_DAY_OF_MONTH} (?:of )?{_MONTH}{_YEAR}", _build_date),
    (
        f"(?:in |during |(?<=since )){_MONTH}{_YEAR}",
        lambda match, now: _build_month(_read_date(match, 1, now)),
    ),
    ("christmas(?: day)?(?! eve)", lambda _, now: _build_latest_date(12, 25, now)),
    ("new year'?s(?: day)?(?! eve)", lambda _, now: _build_latest_date(1, 1, now)),
    (r"in (?P<year>20\d\d)", lambda match, _: _build_year(int(match["year"]))),
    (f"(?P<last>last )?(?P<weekday>{'|'.join(_WEEKDAYS)})", _build_weekday),
    ("lately|recently|these days", lambda _, now: build_recent_days(14, now)),
]
