from datetime import date, datetime
from uuid import UUID

from pydantic import Field, computed_field

from kithnote.catalog.enums import AdlLevel, Category, Severity
from kithnote.catalog.service import ITEMS_BY_CODE
from kithnote.messages.service import MAX_MESSAGE_LENGTH
from kithnote.observations.models import ObservationStatus
from kithnote.pagination import PageQuery
from kithnote.schemas import ApiModel, CalendarDate, Number, Text, Timestamp

MAX_ROW_COUNT = 100


class ObservationFields(ApiModel):
    id: UUID
    category: Category
    item_code: str = Field(max_length=100)
    observed_at: Timestamp
    value_number: Number | None = None
    unit: Text | None = Field(
        default=None, max_length=20, description="Defaults to the item's canonical unit."
    )
    value_text: Text | None = Field(default=None, max_length=MAX_MESSAGE_LENGTH)
    adl_level: AdlLevel | None = None
    severity: Severity | None = Field(
        default=None,
        description="Defaults to mild for incidents and symptoms not rated 0, otherwise none.",
    )
    sensitive: bool = False
    medication_id: UUID | None = Field(
        default=None, description="The listed medication of a given, missed or refused dose."
    )
    scheduled_at: Timestamp | None = Field(
        default=None,
        description="The slot that a dose answers. Ignored without medicationId.",
    )


class ObservationCreate(ObservationFields):
    source_text: Text | None = Field(default=None, max_length=MAX_MESSAGE_LENGTH)


class ObservationResponse(ApiModel):
    id: UUID
    circle_id: UUID
    author_id: UUID | None
    author_name: str
    source_message_id: UUID | None = Field(description="Null unless the reader may read it.")
    source_text: str | None
    category: Category
    item_code: str
    value_number: float | None
    unit: str | None
    canonical_value: float | None
    value_text: str | None
    adl_level: AdlLevel | None
    severity: Severity
    medication_id: UUID | None
    medication_name: str | None = Field(description="Its name when the dose was recorded.")
    scheduled_at: datetime | None
    observed_at: datetime
    local_date: date = Field(description="The day of observedAt in the circle's time zone.")
    sensitive: bool
    status: ObservationStatus
    created_at: datetime
    updated_at: datetime
    edited_at: datetime | None = Field(description="When the author, the only editor, last edited.")

    @computed_field  # type: ignore[prop-decorator]
    @property
    def item_label(self) -> str:
        return ITEMS_BY_CODE[self.item_code].label


class ObservationDetail(ApiModel):
    observations: list[ObservationResponse] = Field(
        description="The requested observation, and its other half if it is a blood pressure."
    )
    source_message_text: str | None


class ObservationQuery(PageQuery):
    category: Category | None = None
    author_id: UUID | None = None
    first_date: CalendarDate | None = None
    last_date: CalendarDate | None = Field(default=None, description="Includes the whole day.")
    search: Text = Field(default="", max_length=100)


class SyncRequest(ApiModel):
    checksums: dict[CalendarDate, str] = Field(
        max_length=400, fail_fast=True, description="The checksum of each day that the phone holds."
    )


class SyncDay(ApiModel):
    date: date
    checksum: str
    observations: list[ObservationResponse] | None = Field(description="Null if unchanged.")


class SyncResponse(ApiModel):
    first_date: date
    days: list[SyncDay] = Field(
        description="Every day since firstDate that has observations. The phone drops all others."
    )
