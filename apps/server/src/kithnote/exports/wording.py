from calendar import day_abbr
from datetime import date, datetime, time

from kithnote.medications.models import ALL_WEEKDAYS, Medication
from kithnote.trends.wording import format_short_date


def describe_dosage(medication: Medication) -> str:
    times = ", ".join(_format_time(daily_time) for daily_time in medication.daily_times)
    is_daily = tuple(medication.weekdays) == ALL_WEEKDAYS
    days = "daily" if is_daily else ", ".join(day_abbr[day - 1] for day in medication.weekdays)
    schedule = "as needed" if medication.is_as_needed else f"{days} at {times}"
    return f"{medication.dose}, {schedule}" if medication.dose else schedule


def format_full_date(day: date) -> str:
    return f"{format_short_date(day)}, {day.year}"


def format_date_and_time(local_time: datetime) -> str:
    return f"{format_short_date(local_time)}, {_format_time(local_time.time())}"


def _format_time(value: time) -> str:
    return f"{value:%I:%M %p}".lstrip("0").replace(":00", "")
