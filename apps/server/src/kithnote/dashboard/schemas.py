from datetime import date, datetime
from enum import IntEnum
from uuid import UUID

from pydantic import Field

from kithnote.catalog.enums import Category
from kithnote.concerns.schemas import ConcernResponse
from kithnote.notes.schemas import NoteResponse
from kithnote.observations.schemas import ObservationResponse
from kithnote.schemas import ApiModel, Timestamp
from kithnote.trends.schemas import Trend


class TrendRangeDays(IntEnum):
    WEEK = 7
    MONTH = 30
    QUARTER = 90


class DashboardQuery(ApiModel):
    range_days: TrendRangeDays = TrendRangeDays.MONTH


class CategoryCount(ApiModel):
    category: Category
    entry_count: int = Field(description="A blood-pressure pair is one entry.")


class TodaySummary(ApiModel):
    date: date
    ends_at: datetime = Field(description="From this time, a cached copy describes a past day.")
    category_counts: list[CategoryCount] = Field(description="All five, in display order.")
    unlogged_topics: list[str] = Field(
        description="What the person's conditions call for and nobody has logged today.",
        examples=[["breathing", "swelling"]],
    )


class ConcernGroup(ApiModel):
    """The unresolved concerns of one rule and item, shown on one card."""

    concern: ConcernResponse = Field(description="The most severe of the group, then the newest.")
    concern_ids: list[UUID] = Field(description="All of them, to acknowledge or resolve together.")
    open_count: int = Field(description="How many of them nobody has acknowledged.")
    latest_note: NoteResponse | None = Field(description="On any of them or their observations.")


class ActivitySummary(ApiModel):
    """What other members did in the last 30 days that the reader has not marked seen."""

    entry_count: int
    author_names: list[str] = Field(description="Who logged those entries, the most active first.")
    concern_count: int = Field(description="Concerns that opened or changed.")
    note_count: int
    latest_at: datetime | None = Field(
        description="Send it unchanged as seenUntil to mark all of this seen. Null if none."
    )


class DashboardResponse(ApiModel):
    has_entries: bool = Field(description="Whether the reader may see any entry, of any date.")
    today: TodaySummary
    concern_groups: list[ConcernGroup] = Field(description="The most severe first.")
    activity_summary: ActivitySummary
    range_days: TrendRangeDays
    trends: list[Trend] = Field(description="In display order, without charts that have no data.")


class ActivityNote(NoteResponse):
    item_code: str = Field(description="Of the concern or observation that the note is on.")


class ActivityResponse(ApiModel):
    summary: ActivitySummary
    observations: list[ObservationResponse] = Field(description="Newest first.")
    has_more_observations: bool = Field(description="Whether older ones are left to Records.")
    concerns: list[ConcernResponse] = Field(description="The most recently changed first.")
    notes: list[ActivityNote] = Field(description="Newest first.")


class ActivitySeen(ApiModel):
    seen_until: Timestamp
