"""The period of time that a question is about. Times are local and have no zone."""

from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from kithnote.assistant.wording import format_date, format_day

ALL_HOURS = range(24)
DEFAULT_DAY_COUNT = 30


@dataclass(frozen=True)
class Period:
    start: datetime
    end: datetime
    """Exclusive."""
    label: str
    """Every answer repeats it, so that a misreading shows."""
    hours: range = ALL_HOURS

    @property
    def is_within_one_day(self) -> bool:
        return self.end - self.start <= timedelta(days=1)

    def contains(self, instant: datetime, time_zone: ZoneInfo) -> bool:
        local_time = instant.astimezone(time_zone).replace(tzinfo=None)
        return self.start <= local_time < self.end and local_time.hour in self.hours


def build_day(day: date, now: datetime) -> Period:
    return build_days(day, day, format_day(day, now.date()))


def build_recent_days(day_count: int, now: datetime) -> Period:
    first_date = now.date() - timedelta(days=day_count - 1)
    return build_days(first_date, now.date(), f"in the last {day_count} days")


def build_days_since(first_date: date, now: datetime) -> Period:
    if first_date >= now.date():
        return build_day(now.date(), now)
    return build_days(first_date, now.date(), f"since {format_date(first_date, now.date())}")


def build_date_range(first_date: date, last_date: date, now: datetime) -> Period:
    label = f"from {format_date(first_date, now.date())} to {format_date(last_date, now.date())}"
    return build_days(first_date, last_date, label)


def build_days(first_date: date, last_date: date, label: str) -> Period:
    return Period(build_datetime(first_date, 0), build_datetime(last_date, 24), label)


def build_datetime(day: date, hour: int) -> datetime:
    return datetime.combine(day, time.min) + timedelta(hours=hour)
