from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from kithnote.database import Base, get_current_time


class Note(Base):
    __tablename__ = "notes"
    __table_args__ = (Index(None, "circle_id", "created_at"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    circle_id: Mapped[UUID] = mapped_column(ForeignKey("circles.id", ondelete="CASCADE"))
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    observation_id: Mapped[UUID] = mapped_column(
        ForeignKey("observations.id", ondelete="CASCADE"), index=True
    )
    """For a note on a concern, the observation that triggered the concern."""
    concern_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("concerns.id", ondelete="CASCADE"), index=True
    )
    text: Mapped[str | None]
    """NULL once the note is deleted. The row stays so that a replayed request cannot revive it."""
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
