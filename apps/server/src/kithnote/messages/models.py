from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, sql
from sqlalchemy.dialects.postgresql import JSONB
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
    __table_args__ = (
        Index(None, "circle_id", "sent_at", "id"),
        # With circle_id added, the planner prefers this index to the primary key.
        Index(None, "author_id"),
        Index(None, "next_attempt_at", postgresql_where=sql.text("next_attempt_at IS NOT NULL")),
        Index(
            "ix_chat_messages_awaiting_review",
            "circle_id",
            "author_id",
            postgresql_where=sql.text(
                "review_status = 'open' AND (draft_ids <> '{}' OR sync_state = 'failed')"
            ),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    circle_id: Mapped[UUID] = mapped_column(ForeignKey("circles.id", ondelete="CASCADE"))
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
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

    captured_count: Mapped[int] = mapped_column(default=0)
    """The number of drafts, with the two halves of a blood pressure counted once."""
    is_fully_captured: Mapped[bool] = mapped_column(default=False)
    """Whether every sentence gave a draft, so that sharing reveals nothing else."""
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime | None]
    """When the worker next attempts extraction. NULL if no attempt is planned."""

    reply_to_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("chat_messages.id", ondelete="CASCADE"), unique=True
    )
    """Set on assistant replies only, like the columns below."""
    emergency_kind: Mapped[str | None]
    asked_item_code: Mapped[str | None]
    cited_observation_ids: Mapped[list[UUID]] = mapped_column(default=list)
    """Every saved observation that `text` is derived from."""
    links: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, default=list)
    """Serialized `EntryLink` objects."""
