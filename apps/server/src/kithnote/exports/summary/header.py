"""The lines under the person's name."""

from collections import Counter

from kithnote.catalog.service import get_condition_label
from kithnote.circles.models import Circle
from kithnote.exports.summary.types import Period
from kithnote.exports.wording import format_full_date
from kithnote.medications.models import Allergy
from kithnote.trends.wording import format_day_count


def describe_person(circle: Circle, current_year: int) -> str:
    conditions = ", ".join(map(get_condition_label, circle.conditions)) or "No conditions listed"
    if circle.birth_year is None:
        return conditions
    # Only the year is known, so the birthday may be still to come.
    return f"Born {circle.birth_year} (about {current_year - circle.birth_year}) · {conditions}"


def describe_allergies(allergies: list[Allergy]) -> str:
    names = [
        f"{allergy.name} ({allergy.reaction})" if allergy.reaction else allergy.name
        for allergy in allergies
    ]
    return f"Allergies: {', '.join(names) or 'none listed'}"


def describe_coverage(period: Period) -> str:
    dates = " – ".join(
        map(format_full_date, sorted({period.date_range.first_date, period.date_range.last_date}))
    )
    if not period.entries:
        return f"{dates} · Nothing was logged"
    authors = Counter(entry.author_name for entry in period.entries).most_common()
    days = f"{period.logged_day_count} of {format_day_count(period.day_count)}"
    return f"{dates} · Logged on {days} by {', '.join(name for name, _ in authors)}"
