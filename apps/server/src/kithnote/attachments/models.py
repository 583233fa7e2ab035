from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from kithnote.database import Base, get_current_time


class Attachment(Base):
    """A photo. Deletion leaves this row without a `StoredImage`, so a replay revives nothing."""

    __tablename__ = "attachments"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    observation_id: Mapped[UUID] = mapped_column(
        ForeignKey("observations.id", ondelete="CASCADE"), index=True
    )
    width: Mapped[int]
    height: Mapped[int]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class StoredImage(Base):
    """The files of one photo. The row is committed before they exist and deleted after them."""

    __tablename__ = "stored_images"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    attachment_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("attachments.id", ondelete="SET NULL"), unique=True
    )
    """NULL marks an orphan: its upload failed, or its photo, observation or circle was deleted."""
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
