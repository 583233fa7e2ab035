from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy.orm import Mapped, mapped_column

from kithnote.catalog.enums import GlucoseUnit, UnitSystem
from kithnote.catalog.units import UnitPreferences
from kithnote.database import Base, get_current_time


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    auth_subject: Mapped[str] = mapped_column(unique=True)
    """The verified email address, in lower case."""
    password_hash: Mapped[str]
    display_name: Mapped[str] = mapped_column(default="")
    """Empty until the user enters it after the first sign-in."""
    unit_system: Mapped[UnitSystem] = mapped_column(default=UnitSystem.METRIC)
    glucose_unit: Mapped[GlucoseUnit] = mapped_column(default=GlucoseUnit.MG_PER_DL)
    notify_concerns: Mapped[bool] = mapped_column(default=True)
    notify_entries: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    @property
    def email(self) -> str:
        return self.auth_subject

    @property
    def unit_preferences(self) -> UnitPreferences:
        return UnitPreferences(self.unit_system, self.glucose_unit)
