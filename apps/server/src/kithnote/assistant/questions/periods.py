"""The period of time that a question is about."""

import re
from collections.abc import Callable
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta

from kithnote.assistant.wording import format_date, format_day


@dataclass(frozen=True)
class Period:
    """Local times, with an exclusive end. An answer repeats `label`, so a misreading shows."""

    start: datetime
    end: datetime
    label: str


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
_HOURS_BY_DAY_PART = {"morning": (0, 12), "afternoon": (12, 18), "evening": (17, 24)}

_COUNT = rf"(?P<count>[1-9]\d{{0,2}}|{'|'.join(_COUNTS_BY_WORD)})"
_UNIT = rf"(?P<unit>{'|'.join(_DAY_COUNTS_BY_UNIT)})s?"
_MONTH = rf"(?P<month>{'|'.join(_MONTHS + _MONTH_ABBREVIATIONS)})"
_DAY_OF_MONTH = r"(?P<day>\d{1,2})(?:st|nd|rd|th)?"
_YEAR = r"(?:,? (?P<year>20\d\d))?"


def find_period(text: str, now: datetime) -> tuple[Period | None, str]:
    """Return the period in the lower-case `text`, and `text` without its words.

    `now` is a local time without a zone. Raise `ValueError` for a date that does not exist.
    """
    for pattern, build_period in _PERIOD_RULES:
        if match := re.search(
            rf"\b(?P<since>since |than |compared (?:to|with) )?(?:{pattern})\b", text
        ):
            period = build_period(match, now)
            if match["since"]:
                label = f"since {format_date(period.start.date(), now.date())}"
                period = _build_days(period.start.date(), now.date(), label)
            return period, text[: match.start()] + text[match.end() :]
    return None, text


def build_day(day: date, now: datetime) -> Period:
    return _build_days(day, day, format_day(day, now.date()))


def build_recent_days(day_count: int, now: datetime) -> Period:
    first_date = now.date() - (day_count - 1) * _DAY
    return _build_days(first_date, now.date(), f"in the last {day_count} days")


def _build_days(first_date: date, last_date: date, label: str) -> Period:
    return Period(_get_hour(first_date, 0), _get_hour(last_date, 24), label)


def _get_hour(day: date, hour: int) -> datetime:
    return datetime.combine(day, time.min) + timedelta(hours=hour)


def _read_count(match: re.Match[str]) -> int:
    return _COUNTS_BY_WORD.get(match["count"]) or int(match["count"] or 1)


def _read_day_count(match: re.Match[str]) -> int:
    return _read_count(match) * _DAY_COUNTS_BY_UNIT[match["unit"]]


def _read_date(match: re.Match[str], day_of_month: int, now: datetime) -> date:
    """A date without a year is the latest one that is not in the future."""
    month = _MONTH_ABBREVIATIONS.index(match["month"][:3]) + 1
    latest_year = now.year if (month, day_of_month) <= (now.month, now.day) else now.year - 1
    return date(int(match["year"] or latest_year), month, day_of_month)


def _build_day_part(match: re.Match[str], now: datetime) -> Period:
    day = now.date() - _DAY if match["day"] == "yesterday" else now.date()
    first_hour, last_hour = _HOURS_BY_DAY_PART[match["part"] or "evening"]
    return Period(_get_hour(day, first_hour), _get_hour(day, last_hour), match[0])


def _build_last_night(_match: re.Match[str], now: datetime) -> Period:
    return Period(_get_hour(now.date() - _DAY, 17), _get_hour(now.date(), 6), LAST_NIGHT_LABEL)


def _build_recent_hours(match: re.Match[str], now: datetime) -> Period:
    hour_count = _read_count(match)
    label = "in the last hour" if hour_count == 1 else f"in the last {hour_count} hours"
    return Period(now - timedelta(hours=hour_count), _get_hour(now.date(), 24), label)


def _build_previous_week(_match: re.Match[str], now: datetime) -> Period:
    today = now.date()
    sunday = today - today.isoweekday() * _DAY
    monday = sunday - 6 * _DAY
    label = f"from {format_date(monday, today)} to {format_date(sunday, today)}"
    return _build_days(monday, sunday, label)


def _build_weekend(_match: re.Match[str], now: datetime) -> Period:
    saturday = _find_latest_weekday("saturday", now.date())
    return _build_days(saturday, saturday + _DAY, "over the weekend")


def _build_weekday(match: re.Match[str], now: datetime) -> Period:
    last_date = now.date() - _DAY if match["last"] else now.date()
    return build_day(_find_latest_weekday(match["weekday"], last_date), now)


def _find_latest_weekday(weekday: str, last_date: date) -> date:
    return last_date - (last_date.weekday() - _WEEKDAYS.index(weekday)) % 7 * _DAY


def _build_month(day: date) -> Period:
    first_date = day.replace(day=1)
    last_date = (first_date + 31 * _DAY).replace(day=1) - _DAY
    return _build_days(first_date, last_date, f"in {day:%B}")


def _build_year(year: int) -> Period:
    return _build_days(date(year, 1, 1), date(year, 12, 31), f"in {year}")


def _build_date(match: re.Match[str], now: datetime) -> Period:
    return build_day(_read_date(match, int(match["day"]), now), now)


# The first matching rule wins, so longer phrases come first.
_PERIOD_RULES: list[tuple[str, Callable[[re.Match[str], datetime], Period]]] = [
    ("day before yesterday", lambda _, now: build_day(now.date() - 2 * _DAY, now)),
    ("(?P<day>this|yesterday) (?P<part>morning|afternoon|evening)|tonight", _build_day_part),
    ("last night|overnight", _build_last_night),
    ("yesterday", lambda _, now: build_day(now.date() - _DAY, now)),
    ("today", lambda _, now: build_day(now.date(), now)),
    (f"(?:last|past) (?:{_COUNT} )?hours?", _build_recent_hours),
    ("(?<!the )last week", _build_previous_week),
    ("(?<!the )last month", lambda _, now: _build_month(now.date().replace(day=1) - _DAY)),
    ("(?<!the )last year", lambda _, now: _build_year(now.year - 1)),
    (
        f"(?:last|past) (?:{_COUNT} )?{_UNIT}",
        lambda match, now: build_recent_days(max(2, _read_day_count(match)), now),
    ),
    (
        f"{_COUNT} {_UNIT} ago",
        lambda match, now: build_day(now.date() - _read_day_count(match) * _DAY, now),
    ),
    ("weekend", _build_weekend),
    ("(?:this|the|her|his) week", lambda _, now: build_recent_days(7, now)),
    ("this month", lambda _, now: _build_month(now.date())),
    ("this year", lambda _, now: _build_year(now.year)),
    (f"{_MONTH} {_DAY_OF_MONTH}{_YEAR}", _build_date),
    (f"{_DAY_OF_MONTH} (?:of )?{_MONTH}{_YEAR}", _build_date),
    (
        f"(?:in |during |(?<=since )){_MONTH}{_YEAR}",
        lambda match, now: _build_month(_read_date(match, 1, now)),
    ),
    (r"in (?P<year>20\d\d)", lambda match, _: _build_year(int(match["year"]))),
    (f"(?P<last>last )?(?P<weekday>{'|'.join(_WEEKDAYS)})", _build_weekday),
    ("lately|recently|these days", lambda _, now: build_recent_days(14, now)),
]
