from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field, computed_field

from kithnote.medications.schemas import LocalTime
from kithnote.schemas import ApiModel


class DoseOutcome(StrEnum):
    GIVEN = "given"
    MISSED = "missed"
    REFUSED = "refused"


class RecordedDose(ApiModel):
    observation_id: UUID
    medication_id: UUID
    outcome: DoseOutcome
    author_id: UUID | None
    author_name: str
    observed_at: datetime
    local_date: date = Field(description="The day of observedAt in the circle's time zone.")
    local_time: LocalTime
    scheduled_at: datetime | None = Field(description="Null if it was recorded without a slot.")


class DoseSlot(ApiModel):
    """A scheduled dose. To record it, save an observation with its medicationId and scheduledAt."""

    medication_id: UUID
    medication_name: str
    medication_dose: str
    scheduled_at: datetime
    window_starts_at: datetime = Field(
        description="A dose without scheduledAt answers its medication's last slot "
        "whose windowStartsAt is before its observedAt."
    )
    local_date: date
    local_time: LocalTime
    doses: list[RecordedDose] = Field(default=[], description="Newest first.")

    @computed_field  # type: ignore[prop-decorator]
    @property
    def outcome(self) -> DoseOutcome | None:
        """Given if any dose was given, otherwise the newest outcome. Null if none is recorded."""
        outcomes = [dose.outcome for dose in self.doses]
        if DoseOutcome.GIVEN in outcomes:
            return DoseOutcome.GIVEN
        return outcomes[0] if outcomes else None


class AsNeededMedication(ApiModel):
    medication_id: UUID
    medication_name: str
    medication_dose: str
    doses: list[RecordedDose] = Field(description="Of this day and the day before, newest first.")


class DoseDay(ApiModel):
    date: date
    starts_at: datetime
    ends_at: datetime = Field(description="Exclusive.")
    slots: list[DoseSlot] = Field(description="By time, then by medication name.")
    as_needed: list[AsNeededMedication]


class DoseSchedule(ApiModel):
    generated_at: datetime = Field(description="Doses saved after this time are not included.")
    today: date = Field(description="The day of generatedAt in the circle's time zone.")
    days: list[DoseDay] = Field(
        description="Yesterday, today and the next six days. "
        "The current day is the first whose endsAt is in the future, also offline."
    )
    last_given_doses: dict[UUID, RecordedDose] = Field(
        description="By medicationId, however long ago. Absent if it was never given."
    )
