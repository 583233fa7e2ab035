from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from sqlalchemy import (
    CheckConstraint,
    Computed,
    ForeignKey,
    ForeignKeyConstraint,
    Index,
    UniqueConstraint,
    text,
)
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from kithnote.database import Base, get_current_time


class Role(StrEnum):
    OWNER = "owner"
    CONTRIBUTOR = "contributor"
    VIEWER = "viewer"


class Circle(Base):
    __tablename__ = "circles"
    __table_args__ = (
        # This requires at least one owner, and uq_memberships_owner allows at most one. The check
        # runs at commit, because creation and transfer each take several statements.
        ForeignKeyConstraint(
            ["id", "owner_id", "owner_role"],
            ["memberships.circle_id", "memberships.user_id", "memberships.role"],
            name="fk_circles_owner_membership",
            deferrable=True,
            initially="DEFERRED",
            use_alter=True,
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    owner_role: Mapped[Role] = mapped_column(Computed("'owner'", persisted=True))
    """A constant, because a foreign key can match only columns."""
    person_name: Mapped[str]
    birth_year: Mapped[int | None]
    conditions: Mapped[list[str]]
    """Catalog condition codes and free text."""
    baseline_notes: Mapped[str]
    time_zone: Mapped[str]
    vital_ranges: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, default=list)
    """Serialized `VitalRange` objects."""
    care_contacts: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, default=list)
    """Serialized `CareContact` objects."""
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    @property
    def zone_info(self) -> ZoneInfo:
        return ZoneInfo(self.time_zone)


class Membership(Base):
    __tablename__ = "memberships"
    __table_args__ = (
        Index(
            "uq_memberships_owner",
            "circle_id",
            unique=True,
            postgresql_where=text("role = 'owner'"),
        ),
        UniqueConstraint("circle_id", "user_id", "role"),
        CheckConstraint("role <> 'owner' OR sensitive_access", name="owner_has_sensitive_access"),
    )

    circle_id: Mapped[UUID] = mapped_column(
        ForeignKey("circles.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    role: Mapped[Role]
    sensitive_access: Mapped[bool]
    is_muted: Mapped[bool] = mapped_column(default=False)
    joined_at: Mapped[datetime] = mapped_column(default=get_current_time)
