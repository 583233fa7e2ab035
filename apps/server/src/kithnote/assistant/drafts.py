"""Conversion of extracted observations to the rows that Review shows."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID, uuid4

from kithnote.assistant.dose_groups import expand_dose_groups
from kithnote.catalog.service import DIASTOLIC_CODE, DOSE_CODES
from kithnote.extraction.types import ExtractedObservation, ExtractionInput
from kithnote.medications.models import Medication
from kithnote.observations.blood_pressure import BLOOD_PRESSURE_CODES, separate_blood_pressure_pairs
from kithnote.observations.schemas import MAX_ROW_COUNT, ObservationCreate


@dataclass(frozen=True)
class DraftRows:
    rows: Sequence[ObservationCreate]
    omitted_rows: Sequence[ObservationCreate]
    """The rows beyond what one save accepts."""

    @property
    def reading_count(self) -> int:
        """The number of `rows`, with the two halves of a blood pressure counted once."""
        pair_times = {row.observed_at for row in self.rows if row.item_code in BLOOD_PRESSURE_CODES}
        single_rows = [row for row in self.rows if row.item_code not in BLOOD_PRESSURE_CODES]
        return len(pair_times) + len(single_rows)


def build_draft_rows(
    observations: Sequence[ExtractedObservation],
    medications: Sequence[Medication],
    extraction_input: ExtractionInput,
) -> DraftRows:
    observations = expand_dose_groups(observations, medications, extraction_input)
    # The id breaks ties in every sort order, so a recheck at the same time stays the later one.
    row_ids = sorted(uuid4() for _ in observations)
    rows = separate_blood_pressure_pairs(
        [
            _build_row(row_id, observation, medications)
            for row_id, observation in zip(row_ids, observations, strict=True)
        ]
    )
    splits_pair = len(rows) > MAX_ROW_COUNT and rows[MAX_ROW_COUNT].item_code == DIASTOLIC_CODE
    row_count = MAX_ROW_COUNT - 1 if splits_pair else MAX_ROW_COUNT
    return DraftRows(rows[:row_count], rows[row_count:])


def _build_row(
    row_id: UUID, observation: ExtractedObservation, medications: Sequence[Medication]
) -> ObservationCreate:
    return ObservationCreate(
        id=row_id,
        category=observation.category,
        item_code=observation.item_code,
        observed_at=observation.observed_at,
        value_number=observation.value_number,
        unit=observation.unit,
        value_text=observation.value_text,
        adl_level=observation.adl_level,
        severity=observation.severity,
        medication_id=_find_medication_id(observation, medications),
        source_text=observation.source_text,
    )


def _find_medication_id(
    observation: ExtractedObservation, medications: Sequence[Medication]
) -> UUID | None:
    """A name that two medications share is left for the author to choose in Review."""
    matching_ids = [
        medication.id
        for medication in medications
        if medication.name == observation.medication_name
    ]
    is_dose = observation.item_code in DOSE_CODES
    return matching_ids[0] if is_dose and len(matching_ids) == 1 else None
