from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from kithnote.catalog.enums import Category, Severity
from kithnote.concerns.enums import ConcernRule, ConcernStatus, ResolutionReason
from kithnote.concerns.rules.types import Audience
from kithnote.database import Base, get_current_time


class Concern(Base):
    __tablename__ = "concerns"
    __table_args__ = (
        Index(None, "circle_id", "observed_at", "id"),
        Index(None, "circle_id", "updated_at"),
        Index(None, "circle_id", "status"),
        # With fastupdate, every lookup also scans a list of recent inserts.
        Index(
            None, "observation_ids", postgresql_using="gin", postgresql_with={"fastupdate": "off"}
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    circle_id: Mapped[UUID] = mapped_column(ForeignKey("circles.id", ondelete="CASCADE"))
    observation_id: Mapped[UUID] = mapped_column(
        ForeignKey("observations.id", ondelete="CASCADE"), index=True
    )
    """The observation that triggered the rule. Purging it purges the concern."""
    observation_ids: Mapped[list[UUID]]
    """`observation_id`, then the other observations that the rule used."""
    rule: Mapped[ConcernRule]
    category: Mapped[Category]
    item_code: Mapped[str]
    severity: Mapped[Severity]
    evidence: Mapped[dict[str, Any]] = mapped_column(JSONB)
    """A serialized `Evidence` object."""
    observed_at: Mapped[datetime]
    sensitive: Mapped[bool]
    author_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    """Set only on a sensitive concern that uses no other author's sensitive observation."""
    status: Mapped[ConcernStatus]
    acknowledged_by_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    acknowledged_at: Mapped[datetime | None]
    resolved_by_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    resolved_at: Mapped[datetime | None]
    resolution_note: Mapped[str | None]
    resolution_reason: Mapped[ResolutionReason | None]
    """Set once the evidence is gone, also if a member resolved the concern before that."""
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    updated_at: Mapped[datetime] = mapped_column(
        default=get_current_time, onupdate=get_current_time
    )
    updated_by_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    """The member whose write or action last changed the concern."""

    @property
    def audience(self) -> Audience:
        return Audience(self.sensitive, self.author_id)
