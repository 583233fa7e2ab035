from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from kithnote.catalog.service import DOSE_GIVEN_CODE, DOSE_MISSED_CODE, DOSE_REFUSED_CODE
from kithnote.schemas import ApiModel


class DoseOutcome(StrEnum):
    GIVEN = "given"
    MISSED = "missed"
    REFUSED = "refused"


OUTCOMES_BY_ITEM_CODE = {
    DOSE_GIVEN_CODE: DoseOutcome.GIVEN,
    DOSE_MISSED_CODE: DoseOutcome.MISSED,
    DOSE_REFUSED_CODE: DoseOutcome.REFUSED,
}


class RecordedDose(ApiModel):
    observation_id: UUID
    medication_id: UUID | None = Field(description="Null if it names no listed medication.")
    description: str | None = Field(description="The medication's name, or else valueText.")
    outcome: DoseOutcome
    author_id: UUID | None
    author_name: str
    observed_at: datetime
    scheduled_at: datetime | None = Field(description="Of the slot that it answers, if any.")


class MedicationSummary(ApiModel):
    id: UUID
    name: str
    dose: str


class DoseSlot(ApiModel):
    """A scheduled dose. To record it, save an observation with medicationId and scheduledAt."""

    medication: MedicationSummary
    scheduled_at: datetime
    window_starts_at: datetime = Field(
        description="A dose saved without scheduledAt answers its medication's last slot "
        "whose windowStartsAt is before its observedAt."
    )


class DoseDay(ApiModel):
    date: date
    slots: list[DoseSlot] = Field(description="By time, then by medication name.")
    as_needed_medications: list[MedicationSummary]


class DoseSchedule(ApiModel):
    generated_at: datetime = Field(description="Doses saved after this time are not included.")
    days: list[DoseDay] = Field(description="Yesterday, today and six more days for offline use.")
    doses: list[RecordedDose] = Field(
        description="Those since yesterday, and each medication's last given one. Newest first."
    )
