from datetime import datetime
from uuid import UUID

from kithnote.circles.models import Role
from kithnote.circles.schemas import AssignableRole
from kithnote.schemas import ApiModel


class MemberResponse(ApiModel):
    user_id: UUID
    display_name: str
    role: Role
    sensitive_access: bool
    joined_at: datetime


class MemberUpdate(ApiModel):
    role: AssignableRole | None = None
    sensitive_access: bool | None = None


class OwnershipTransfer(ApiModel):
    user_id: UUID


class MembershipUpdate(ApiModel):
    is_muted: bool
