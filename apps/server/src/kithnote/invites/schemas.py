from datetime import datetime
from uuid import UUID, uuid4

from pydantic import Field

from kithnote.circles.schemas import AssignableRole
from kithnote.schemas import ApiModel
from kithnote.users.schemas import Email


class InviteCreate(ApiModel):
    id: UUID = Field(default_factory=uuid4, description="Repeating an id creates nothing new.")
    role: AssignableRole
    sensitive_access: bool = False
    email: Email | None = Field(
        default=None, description="Also mail the code here. Any account can use the code."
    )


class InviteAccept(ApiModel):
    code: str = Field(
        max_length=2000,
        description="The code, in any case and with any spaces or dashes, or a text with its link.",
    )


class InviteResponse(ApiModel):
    id: UUID
    code: str
    link: str = Field(description="A deep link that opens the app with the code entered.")
    role: AssignableRole
    sensitive_access: bool
    email: str | None
    expires_at: datetime
