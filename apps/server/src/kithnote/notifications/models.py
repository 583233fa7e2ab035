from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, ForeignKeyConstraint
from sqlalchemy.orm import Mapped, mapped_column

from kithnote.database import Base, get_current_time

NOTIFICATION_LIFETIME = timedelta(days=7)


class NotificationKind(StrEnum):
    CONCERN = "concern"
    OBSERVATION = "observation"
    NOTE = "note"


class DevicePlatform(StrEnum):
    ANDROID = "android"
    IOS = "ios"


class Notification(Base):
    """An undelivered notification. It is deleted once a phone acknowledges it or it expires."""

    __tablename__ = "notifications"
    __table_args__ = (
        ForeignKeyConstraint(
            ["circle_id", "user_id"],
            ["memberships.circle_id", "memberships.user_id"],
            ondelete="CASCADE",
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    circle_id: Mapped[UUID]
    user_id: Mapped[UUID] = mapped_column(index=True)
    actor_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    """The member whose write caused the notification."""
    kind: Mapped[NotificationKind]
    observation_ids: Mapped[list[UUID]]
    """A tap opens the first of these that the recipient can still see."""
    sensitive: Mapped[bool]
    author_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    """With `sensitive`, the topic's visibility: a concern can be sensitive on its own."""
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime | None] = mapped_column(default=get_current_time, index=True)
    """NULL once the gateway has accepted it. An offline phone fetches it when it connects."""
    created_at: Mapped[datetime] = mapped_column(default=get_current_time, index=True)


class DeviceToken(Base):
    """A phone's push address. It is deleted with its auth session, so sign-out removes it."""

    __tablename__ = "device_tokens"

    token: Mapped[str] = mapped_column(primary_key=True)
    auth_session_id: Mapped[UUID] = mapped_column(
        ForeignKey("auth_sessions.id", ondelete="CASCADE"), index=True
    )
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    platform: Mapped[DevicePlatform]
