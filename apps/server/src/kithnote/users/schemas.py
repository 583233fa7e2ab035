from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr

from kithnote.catalog.enums import GlucoseUnit, UnitSystem
from kithnote.schemas import ApiModel, Name

Email = Annotated[EmailStr, AfterValidator(str.lower)]


class UserResponse(ApiModel):
    id: UUID
    email: str
    display_name: str
    unit_system: UnitSystem
    glucose_unit: GlucoseUnit
    notify_concerns: bool
    notify_entries: bool
    created_at: datetime


class UserUpdate(ApiModel):
    display_name: Name | None = None
    unit_system: UnitSystem | None = None
    glucose_unit: GlucoseUnit | None = None
    notify_concerns: bool | None = None
    notify_entries: bool | None = None
