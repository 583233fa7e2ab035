"""Sample saves, described relative to the last day of the record."""

from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from typing import Any
from zoneinfo import ZoneInfo

from dev.seed.logins import Login
from kithnote.catalog.service import ITEMS_BY_CODE

# The fields of an `ObservationCreate`, without `id` and `observed_at`.
SampleRow = dict[str, Any]


@dataclass(frozen=True)
class Timeline:
    last_date: date
    time_zone: ZoneInfo

    def get_instant(self, days_ago: int, local_time: time) -> datetime:
        day = self.last_date - timedelta(days=days_ago)
        return datetime.combine(day, local_time, self.time_zone).astimezone(UTC)


@dataclass(frozen=True)
class SampleSave:
    days_ago: int
    local_time: time
    author: Login
    rows: list[SampleRow]
    is_acknowledged: bool = False
    """Whether the author acknowledges the concerns that the save opens."""
    resolution_note: str | None = None
    """If set, the owner resolves those concerns a day later."""


def build_row(item_code: str, value_number: float | None = None, **fields: object) -> SampleRow:
    category = ITEMS_BY_CODE[item_code].category
    return {"item_code": item_code, "category": category, "value_number": value_number, **fields}
