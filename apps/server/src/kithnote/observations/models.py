from datetime import datetime, timedelta
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from kithnote.catalog.enums import AdlLevel, Category, Severity
from kithnote.database import Base, get_current_time
from kithnote.medications.models import Medication

DRAFT_LIFETIME = timedelta(hours=24)
DELETED_RETENTION = timedelta(days=30)


class ObservationStatus(StrEnum):
    DRAFT = "draft"
    SAVED = "saved"
    DELETED = "deleted"


class Observation(Base):
    __tablename__ = "observations"
    __table_args__ = (
        Index(None, "circle_id", "observed_at", "id"),
        Index(None, "circle_id", "item_code", "observed_at"),
        Index(None, "circle_id", "category", "observed_at", "id"),
        Index(
            None,
            "medication_id",
            "item_code",
            "observed_at",
            postgresql_where=text("medication_id IS NOT NULL"),
        ),
        Index(None, "status", "updated_at", postgresql_where=text("status <> 'saved'")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    circle_id: Mapped[UUID] = mapped_column(ForeignKey("circles.id", ondelete="CASCADE"))
    author_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    source_message_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("chat_messages.id", ondelete="SET NULL"), index=True
    )
    source_text: Mapped[str | None]
    """A quote from the source message, and as private as that message."""
    category: Mapped[Category]
    item_code: Mapped[str]
    value_number: Mapped[Decimal | None]
    unit: Mapped[str | None]
    canonical_value: Mapped[Decimal | None]
    """`value_number` in the item's canonical unit, for rules and trends."""
    value_text: Mapped[str | None]
    adl_level: Mapped[AdlLevel | None]
    severity: Mapped[Severity]
    medication_id: Mapped[UUID | None] = mapped_column(ForeignKey(Medication.id))
    medication_name: Mapped[str | None]
    """Copied when the dose is recorded, so that renaming a medication rewrites no history."""
    scheduled_at: Mapped[datetime | None]
    """The slot of the medication's schedule that a dose answers."""
    observed_at: Mapped[datetime]
    sensitive: Mapped[bool]
    status: Mapped[ObservationStatus]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    """Equal for all rows of one save."""
    updated_at: Mapped[datetime] = mapped_column(default=get_current_time)
    edited_at: Mapped[datetime | None]
