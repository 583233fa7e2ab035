from datetime import date, time
from enum import StrEnum
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, PlainSerializer, ValidationInfo, WithJsonSchema, field_validator

from kithnote.medications.models import ALL_WEEKDAYS, Medication
from kithnote.schemas import ApiModel, CalendarDate, Name, Text

LocalTime = Annotated[
    time,
    PlainSerializer(lambda value: value.isoformat("minutes"), when_used="json"),
    WithJsonSchema({"type": "string", "description": "HH:MM in the circle's time zone."}),
]
IsoWeekday = Annotated[int, Field(ge=1, le=7, description="1 is Monday.")]


class MedicationStatus(StrEnum):
    UPCOMING = "upcoming"
    ACTIVE = "active"
    STOPPED = "stopped"


class MedicationFields(ApiModel):
    name: Name
    dose: Text = Field(default="", max_length=200, description="Free text, as prescribed.")
    daily_times: list[LocalTime] = Field(max_length=24, description="Empty if taken as needed.")
    weekdays: list[IsoWeekday] = Field(default=list(ALL_WEEKDAYS), min_length=1, max_length=7)
    start_date: CalendarDate | None = None
    stop_date: CalendarDate | None = Field(default=None, description="The last day it is taken.")

    @field_validator("daily_times")
    @classmethod
    def normalize_daily_times(cls, daily_times: list[time]) -> list[time]:
        if any(value.tzinfo or value.second or value.microsecond for value in daily_times):
            raise ValueError("dailyTimes must be HH:MM, without seconds or a UTC offset")
        return sorted(set(daily_times))

    @field_validator("weekdays")
    @classmethod
    def normalize_weekdays(cls, weekdays: list[int]) -> list[int]:
        return sorted(set(weekdays))

    @field_validator("stop_date")
    @classmethod
    def validate_stop_date(cls, stop_date: date | None, info: ValidationInfo) -> date | None:
        start_date = info.data.get("start_date")
        if start_date and stop_date and stop_date < start_date:
            raise ValueError("stopDate must not be before startDate")
        return stop_date


class MedicationCreate(MedicationFields):
    id: UUID = Field(description="Repeating an id creates nothing new.")


class MedicationResponse(ApiModel):
    id: UUID
    name: str
    dose: str
    daily_times: list[LocalTime] = Field(description="Empty if taken as needed.")
    weekdays: list[IsoWeekday] = Field(description="The days on which dailyTimes apply.")
    start_date: date | None
    stop_date: date | None
    status: MedicationStatus = Field(description="As of today in the circle's time zone.")

    @classmethod
    def from_medication(cls, medication: Medication, today: date) -> Self:
        return cls.model_validate({**vars(medication), "status": _get_status(medication, today)})


class AllergyCreate(ApiModel):
    id: UUID = Field(description="Repeating an id creates nothing new.")
    name: Name
    reaction: Text = Field(default="", max_length=200)


class AllergyResponse(ApiModel):
    id: UUID
    name: str
    reaction: str


def _get_status(medication: Medication, today: date) -> MedicationStatus:
    if medication.is_active_on(today):
        return MedicationStatus.ACTIVE
    if medication.start_date and today < medication.start_date:
        return MedicationStatus.UPCOMING
    return MedicationStatus.STOPPED
