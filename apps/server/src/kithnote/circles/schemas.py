from datetime import datetime
from typing import Literal, Self
from uuid import UUID, uuid4
from zoneinfo import available_timezones

from pydantic import Field, field_validator

from kithnote.catalog.service import normalize_condition
from kithnote.circles.care_plan import CareContact, VitalRange
from kithnote.circles.models import Circle, Membership, Role
from kithnote.database import get_current_time
from kithnote.schemas import ApiModel, Name, Text

# Only a transfer makes an owner.
AssignableRole = Literal[Role.CONTRIBUTOR, Role.VIEWER]

_TIME_ZONES = available_timezones() - {"localtime", "Factory"}


class CircleFields(ApiModel):
    person_name: Name
    time_zone: str = Field(description="IANA name. Every day of the record is a day in this zone.")
    conditions: list[Name] = Field(max_length=30, description="Condition codes and free text.")
    birth_year: int | None = Field(default=None, ge=1900)
    baseline_notes: Text = Field(default="", max_length=2000)

    @field_validator("time_zone")
    @classmethod
    def validate_time_zone(cls, time_zone: str) -> str:
        if time_zone not in _TIME_ZONES:
            raise ValueError("timeZone must be an IANA name such as America/Chicago")
        return time_zone

    @field_validator("birth_year")
    @classmethod
    def validate_birth_year(cls, birth_year: int | None) -> int | None:
        if birth_year is not None and birth_year > get_current_time().year:
            raise ValueError("birthYear must not be in the future")
        return birth_year

    @field_validator("conditions")
    @classmethod
    def normalize_conditions(cls, conditions: list[str]) -> list[str]:
        return list(dict.fromkeys(normalize_condition(condition) for condition in conditions))


class CircleCreate(CircleFields):
    id: UUID = Field(default_factory=uuid4, description="Repeating an id creates nothing new.")


class CircleResponse(ApiModel):
    id: UUID
    owner_id: UUID
    person_name: str
    birth_year: int | None
    conditions: list[str]
    baseline_notes: str
    time_zone: str
    vital_ranges: list[VitalRange]
    care_contacts: list[CareContact]
    created_at: datetime
    role: Role
    sensitive_access: bool
    is_muted: bool

    @classmethod
    def from_membership(cls, circle: Circle, membership: Membership, **extra: object) -> Self:
        return cls.model_validate({**vars(circle), **vars(membership), **extra})
