from datetime import date, datetime, time
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, SmallInteger, Time
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from kithnote.database import Base, get_current_time

ALL_WEEKDAYS = (1, 2, 3, 4, 5, 6, 7)


class Medication(Base):
    __tablename__ = "medications"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    circle_id: Mapped[UUID] = mapped_column(
        ForeignKey("circles.id", ondelete="CASCADE"), index=True
    )
    name: Mapped[str]
    dose: Mapped[str]
    """Free text as prescribed. It is never parsed or computed with."""
    daily_times: Mapped[list[time]] = mapped_column(ARRAY(Time))
    """Ascending times in the circle's time zone. Empty if taken as needed."""
    weekdays: Mapped[list[int]] = mapped_column(ARRAY(SmallInteger), default=list(ALL_WEEKDAYS))
    """The ascending ISO weekdays (1 is Monday) on which `daily_times` apply."""
    start_date: Mapped[date | None]
    stop_date: Mapped[date | None]
    """The last day on which the medication is taken."""
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    removed_at: Mapped[datetime | None]
    """The row outlives its removal, because recorded and queued doses refer to it."""

    @property
    def is_as_needed(self) -> bool:
        return not self.daily_times

    def is_active_on(self, day: date) -> bool:
        return (self.start_date or day) <= day <= (self.stop_date or day)

    def list_times_on(self, day: date) -> list[time]:
        is_scheduled = self.is_active_on(day) and day.isoweekday() in self.weekdays
        return self.daily_times if is_scheduled else []


class Allergy(Base):
    __tablename__ = "allergies"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    circle_id: Mapped[UUID] = mapped_column(
        ForeignKey("circles.id", ondelete="CASCADE"), index=True
    )
    name: Mapped[str]
    reaction: Mapped[str] = mapped_column(default="")
