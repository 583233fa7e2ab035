from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr

from kithnote.catalog.enums import GlucoseUnit, UnitSystem
from kithnote.schemas import ApiModel, Name


def normalize_email(email: str) -> str:
    # Mail software decodes "=?…?=" in a header, and would deliver to a different address.
    if "=?" in email:
        raise ValueError('email must not contain "=?"')
    return email.lower()


Email = Annotated[EmailStr, AfterValidator(normalize_email)]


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
