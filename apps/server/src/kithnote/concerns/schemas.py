from datetime import date, datetime
from uuid import UUID

from pydantic import Field

from kithnote.catalog.enums import Category, Severity
from kithnote.concerns.enums import ConcernRule, ConcernStatus, ResolutionReason
from kithnote.observations.schemas import MAX_ROW_COUNT, ObservationResponse
from kithnote.pagination import PageQuery
from kithnote.schemas import ApiModel, Text

MAX_CONCERN_COUNT = 200


class ConcernResponse(ApiModel):
    id: UUID
    circle_id: UUID
    rule: ConcernRule
    category: Category
    item_code: str = Field(description="The systolic code for a blood-pressure pair.")
    severity: Severity
    status: ConcernStatus
    title: str = Field(examples=["Weight up 2.5 kg"])
    facts: str = Field(description="In the reader's units.", examples=["70.0 to 72.5 kg in 2 days"])
    next_step: str
    has_emergency_advice: bool = Field(description="Whether nextStep names emergency services.")
    observation_id: UUID = Field(
        description="The observation that a tap opens. It may be deleted if status is resolved."
    )
    observation_ids: list[UUID] = Field(description="observationId, then the other evidence.")
    observed_at: datetime
    local_date: date = Field(description="The day of observedAt in the circle's time zone.")
    sensitive: bool
    acknowledged_by_id: UUID | None
    acknowledged_by_name: str | None
    acknowledged_at: datetime | None
    resolved_by_id: UUID | None
    resolved_by_name: str | None = Field(description="Null unless a member resolved the concern.")
    resolved_at: datetime | None
    resolution_note: str | None
    resolution_reason: ResolutionReason | None
    created_at: datetime
    updated_at: datetime


class ConcernDetail(ConcernResponse):
    observations: list[ObservationResponse] = Field(
        description="Those of observationIds that are not deleted."
    )


class ConcernQuery(PageQuery):
    status: list[ConcernStatus] = Field(default=[], description="Matches any of these.")
    observation_id: list[UUID] = Field(
        default=[], max_length=MAX_ROW_COUNT, description="Matches concerns that cite any of these."
    )


class ConcernSelection(ApiModel):
    concern_ids: list[UUID] = Field(min_length=1, max_length=MAX_CONCERN_COUNT)


class ConcernResolution(ConcernSelection):
    note: Text | None = Field(default=None, max_length=2000)
