from collections import defaultdict
from dataclasses import dataclass

from kithnote.catalog.enums import ItemKind, Severity
from kithnote.exports.record import Entry
from kithnote.local_time import DateRange
from kithnote.trends.schemas import Trend
from kithnote.trends.series import ChartData


@dataclass(frozen=True)
class Period:
    date_range: DateRange
    entries: list[Entry]
    """Oldest first."""
    measurements: list[ChartData]
    """Vitals, fluids and meals."""

    @property
    def day_count(self) -> int:
        return (self.date_range.last_date - self.date_range.first_date).days + 1

    @property
    def logged_day_count(self) -> int:
        return count_days(self.entries)

    def group_entries(self, kind: ItemKind) -> dict[str, list[Entry]]:
        """Return entries by item label, oldest first, without symptoms that were not present."""
        entries_by_label = defaultdict(list)
        for entry in self.entries:
            is_absent = kind == ItemKind.SYMPTOM and entry.severity == Severity.NONE
            if entry.item.kind == kind and not is_absent:
                entries_by_label[entry.item.label].append(entry)
        return dict(entries_by_label)


def count_days(entries: list[Entry]) -> int:
    return len({entry.local_date for entry in entries})


@dataclass(frozen=True)
class TableRow:
    label: str
    values: list[str]
    is_severe: bool = False


@dataclass(frozen=True)
class TableSection:
    title: str
    headers: list[str]
    rows: list[TableRow]
    """Severe rows, then by importance, because the layout drops the last rows that do not fit."""
    empty_text: str = ""
    """Shown if there are no rows. Without it, the section is left out."""


@dataclass(frozen=True)
class CaptionedChart:
    trend: Trend
    headline: str
    captions: list[str]


@dataclass(frozen=True)
class VisitSummary:
    person_name: str
    profile: str
    allergies: str
    coverage: str
    questions: list[str]
    changes: TableSection
    concerns: TableSection
    charts: list[CaptionedChart]
    symptoms: TableSection
    adl_levels: TableSection
    medications: TableSection
    baseline_notes: str
    disclaimer: str
