"""Conversion of extracted observations to the rows that Review shows."""

from collections.abc import Sequence
from decimal import Decimal
from uuid import uuid4

from kithnote.catalog.service import DIASTOLIC_CODE
from kithnote.extraction.types import ExtractedObservation
from kithnote.observations.normalization import separate_blood_pressure_pairs
from kithnote.observations.schemas import MAX_ROW_COUNT, ObservationCreate

# Far above every plausibility bound, and far below the precision of Decimal and JSON numbers.
MAX_STORABLE_NUMBER = Decimal(10**9)


def build_draft_rows(observations: Sequence[ExtractedObservation]) -> list[ObservationCreate]:
    return separate_blood_pressure_pairs([_build_row(observation) for observation in observations])


def split_at_row_limit(
    rows: Sequence[ObservationCreate],
) -> tuple[Sequence[ObservationCreate], Sequence[ObservationCreate]]:
    """Return the rows that fit in one save and the rest, keeping a blood pressure together."""
    splits_pair = len(rows) > MAX_ROW_COUNT and rows[MAX_ROW_COUNT].item_code == DIASTOLIC_CODE
    row_count = MAX_ROW_COUNT - 1 if splits_pair else MAX_ROW_COUNT
    return rows[:row_count], rows[row_count:]


def _build_row(observation: ExtractedObservation) -> ObservationCreate:
    """A number that is too large to store stays visible as text, for the author to correct."""
    is_storable = abs(observation.value_number or 0) < MAX_STORABLE_NUMBER
    return ObservationCreate(
        id=uuid4(),
        category=observation.category,
        item_code=observation.item_code,
        observed_at=observation.observed_at,
        value_number=observation.value_number if is_storable else None,
        unit=observation.unit,
        value_text=observation.value_text if is_storable else observation.source_text,
        adl_level=observation.adl_level,
        severity=observation.severity,
        source_text=observation.source_text,
    )
