from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from kithnote.database import Base, get_current_time


class Sender(StrEnum):
    USER = "user"
    ASSISTANT = "assistant"


class InputMode(StrEnum):
    TEXT = "text"
    VOICE = "voice"


class SyncState(StrEnum):
    QUEUED = "queued"
    SENT = "sent"
    FAILED = "failed"


class ReviewStatus(StrEnum):
    OPEN = "open"
    SAVED = "saved"
    DISCARDED = "discarded"


class ChatMessage(Base):
    __tablename__ = "chat_messages"
    __table_args__ = (Index(None, "circle_id", "sent_at", "id"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    circle_id: Mapped[UUID] = mapped_column(ForeignKey("circles.id", ondelete="CASCADE"))
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    """For an assistant reply, the user whom it answers."""
    sender: Mapped[Sender]
    text: Mapped[str]
    input_mode: Mapped[InputMode] = mapped_column(default=InputMode.TEXT)
    sync_state: Mapped[SyncState]
    review_status: Mapped[ReviewStatus] = mapped_column(default=ReviewStatus.OPEN)
    draft_ids: Mapped[list[UUID]] = mapped_column(default=list)
    """The ids of the extracted drafts, kept after the drafts expire."""
    is_shared: Mapped[bool] = mapped_column(default=False)
    sent_at: Mapped[datetime]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
