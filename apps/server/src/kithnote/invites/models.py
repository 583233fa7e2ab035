from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from kithnote.circles.models import Role
from kithnote.database import Base
from kithnote.invites.codes import LINK_PREFIX

INVITE_LIFETIME = timedelta(days=7)


class InviteStatus(StrEnum):
    PENDING = "pending"
    ACCEPTED = "accepted"
    REVOKED = "revoked"
    EXPIRED = "expired"


class Invite(Base):
    __tablename__ = "invites"
    __table_args__ = (
        Index(None, "expires_at", postgresql_where=text("status = 'pending'")),
        CheckConstraint("role <> 'owner'", name="role_is_not_owner"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    circle_id: Mapped[UUID] = mapped_column(
        ForeignKey("circles.id", ondelete="CASCADE"), index=True
    )
    code: Mapped[str] = mapped_column(unique=True)
    role: Mapped[Role]
    sensitive_access: Mapped[bool]
    email: Mapped[str | None]
    """Where the code was mailed, kept only while the invite is pending."""
    status: Mapped[InviteStatus] = mapped_column(default=InviteStatus.PENDING)
    created_by: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    accepted_by: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    expires_at: Mapped[datetime]

    @property
    def link(self) -> str:
        return f"{LINK_PREFIX}{self.code}"
