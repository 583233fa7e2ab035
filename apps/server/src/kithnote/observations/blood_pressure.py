"""A blood pressure is two rows. Within one save, only `observed_at` links them."""

from collections.abc import Iterable, Iterator, Sequence
from datetime import datetime, timedelta
from typing import TypeVar

from kithnote.catalog.service import DIASTOLIC_CODE, SYSTOLIC_CODE
from kithnote.observations.schemas import MAX_ROW_COUNT, ObservationCreate, ObservationFields

RowT = TypeVar("RowT", bound=ObservationFields)

BLOOD_PRESSURE_CODES = (SYSTOLIC_CODE, DIASTOLIC_CODE)
SEPARATION_STEP = timedelta(seconds=1)
MAX_SEPARATION_OFFSET = MAX_ROW_COUNT * SEPARATION_STEP


def is_blood_pressure_pair(systolic: ObservationFields, diastolic: ObservationFields) -> bool:
    return (
        systolic.item_code == SYSTOLIC_CODE
        and diastolic.item_code == DIASTOLIC_CODE
        and systolic.observed_at == diastolic.observed_at
    )


def separate_blood_pressure_pairs(
    rows: Sequence[RowT], reserved_times: Iterable[datetime] = ()
) -> list[RowT]:
    """Give each blood pressure a time of its own, by moving a repeated one seconds later."""
    used_times = set(reserved_times)
    times_by_id = {}
    for halves in _group_halves(rows):
        observed_at = halves[0].observed_at
        while observed_at in used_times:
            observed_at += SEPARATION_STEP
        used_times.add(observed_at)
        times_by_id.update({half.id: observed_at for half in halves})
    return [
        row.model_copy(update={"observed_at": times_by_id.get(row.id, row.observed_at)})
        for row in rows
    ]


def _group_halves(rows: Sequence[RowT]) -> Iterator[list[RowT]]:
    """Yield the one or two rows of each blood pressure."""
    halves = [row for row in rows if row.item_code in BLOOD_PRESSURE_CODES]
    halves.sort(key=lambda half: half.observed_at)
    while halves:
        half_count = 2 if _starts_with_pair(*halves[:3]) else 1
        yield halves[:half_count]
        del halves[:half_count]


def _starts_with_pair(first: RowT, second: RowT | None = None, third: RowT | None = None) -> bool:
    if second is None:
        return False
    # In "diastolic 100, then 140/90", the second row belongs to the third.
    if third and is_blood_pressure_pair(second, third) and _get_quote(second) == _get_quote(third):
        return False
    return is_blood_pressure_pair(first, second) or is_blood_pressure_pair(second, first)


def _get_quote(row: ObservationFields) -> str | None:
    return row.source_text if isinstance(row, ObservationCreate) else None
