from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKeyConstraint
from sqlalchemy.orm import Mapped, mapped_column

from kithnote.circles.models import Membership
from kithnote.database import Base


class ActivityCursor(Base):
    """The time up to which a member has seen the activity of a circle."""

    __tablename__ = "activity_cursors"
    __table_args__ = (
        ForeignKeyConstraint(
            ["circle_id", "user_id"], [Membership.circle_id, Membership.user_id], ondelete="CASCADE"
        ),
    )

    circle_id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(primary_key=True)
    seen_until: Mapped[datetime]
