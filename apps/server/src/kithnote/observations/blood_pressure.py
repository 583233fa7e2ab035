"""A blood pressure is two rows. Within one save, only `observed_at` links them."""

from collections.abc import Iterable, Sequence
from datetime import timedelta
from typing import TypeVar

from kithnote.catalog.service import DIASTOLIC_CODE, SYSTOLIC_CODE
from kithnote.observations.models import Observation
from kithnote.observations.schemas import ObservationFields

RowT = TypeVar("RowT", bound=ObservationFields)

BLOOD_PRESSURE_CODES = (SYSTOLIC_CODE, DIASTOLIC_CODE)


def is_blood_pressure_pair(systolic: ObservationFields, diastolic: ObservationFields) -> bool:
    return (
        systolic.item_code == SYSTOLIC_CODE
        and diastolic.item_code == DIASTOLIC_CODE
        and systolic.observed_at == diastolic.observed_at
    )


def separate_blood_pressure_pairs(
    rows: Sequence[RowT], stored_observations: Iterable[Observation] = ()
) -> list[RowT]:
    """Move each blood pressure to the first second that no earlier or stored one occupies."""
    used_keys = {(stored.item_code, stored.observed_at) for stored in stored_observations}
    separated_rows = []
    for reading in _group_readings(rows):
        codes = [row.item_code for row in reading if row.item_code in BLOOD_PRESSURE_CODES]
        observed_at = reading[0].observed_at
        while any((code, observed_at) in used_keys for code in codes):
            observed_at += timedelta(seconds=1)
        used_keys.update((code, observed_at) for code in codes)
        separated_rows += [row.model_copy(update={"observed_at": observed_at}) for row in reading]
    return separated_rows


def _group_readings(rows: Sequence[RowT]) -> list[list[RowT]]:
    """Group each diastolic row with the systolic row directly before it."""
    readings: list[list[RowT]] = []
    for row in rows:
        if readings and is_blood_pressure_pair(readings[-1][-1], row):
            readings[-1].append(row)
        else:
            readings.append([row])
    return readings
