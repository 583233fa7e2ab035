"""Calendar days in a circle's time zone. A day lasts 23, 24 or 25 hours."""

from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo


def get_local_date(instant: datetime, time_zone: ZoneInfo) -> date:
    return instant.astimezone(time_zone).date()


def get_today(time_zone: ZoneInfo) -> date:
    return datetime.now(time_zone).date()


def get_day_start(day: date, time_zone: ZoneInfo) -> datetime:
    return datetime.combine(day, time.min, time_zone).astimezone(UTC)


def get_day_end(day: date, time_zone: ZoneInfo) -> datetime:
    """Return the exclusive end of `day`."""
    return get_day_start(day + timedelta(days=1), time_zone)


@dataclass(frozen=True)
class DateRange:
    """Whole local days from `first_date` to `last_date`, both included."""

    first_date: date
    last_date: date
    time_zone: ZoneInfo

    @property
    def start(self) -> datetime:
        return get_day_start(self.first_date, self.time_zone)

    @property
    def end(self) -> datetime:
        return get_day_end(self.last_date, self.time_zone)


def get_range_ending_today(day_count: int, time_zone: ZoneInfo) -> DateRange:
    today = get_today(time_zone)
    return DateRange(today - timedelta(days=day_count - 1), today, time_zone)
