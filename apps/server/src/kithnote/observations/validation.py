"""The rules that an observation must satisfy before it is saved."""

from collections.abc import Iterator, Sequence
from dataclasses import replace
from datetime import datetime, timedelta

from kithnote.catalog.enums import ItemKind
from kithnote.catalog.schemas import CatalogItem
from kithnote.catalog.service import (
    DIASTOLIC_CODE,
    DOSE_CODES,
    ITEMS_BY_CODE,
    OTHER_CODE,
    SYSTOLIC_CODE,
)
from kithnote.errors import FieldError, InvalidInputError
from kithnote.observations.blood_pressure import is_blood_pressure_pair
from kithnote.observations.normalization import find_entered_unit
from kithnote.observations.schemas import ObservationFields

MAX_FUTURE_OFFSET = timedelta(hours=1)


def validate_rows(rows: Sequence[ObservationFields], now: datetime) -> None:
    """Raise one `InvalidInputError` that lists every invalid field of `rows`."""
    field_errors = [
        replace(field_error, row=row_index)
        for row_index, row in enumerate(rows)
        for field_error in [*_check_row(row, now), *_check_against_other_rows(row, rows)]
    ]
    raise_for_field_errors(field_errors)


def raise_for_field_errors(field_errors: Sequence[FieldError]) -> None:
    if field_errors:
        raise InvalidInputError(
            "invalid_observations", "No observation was saved; see errors.", field_errors
        )


def _check_row(row: ObservationFields, now: datetime) -> Iterator[FieldError]:
    item = ITEMS_BY_CODE.get(row.item_code)
    if item is None:
        yield FieldError("itemCode", "unknown_item", "itemCode is not in the catalog.")
        return
    if item.code != OTHER_CODE and row.category != item.category:
        yield FieldError("category", "wrong_category", f"{item.code} is in {item.category}.")
    if item.code == OTHER_CODE and not row.value_text:
        yield FieldError("valueText", "required", f"{item.code} requires valueText.")
    if item.kind == ItemKind.ADL and row.adl_level is None:
        yield FieldError("adlLevel", "required", f"{item.code} requires adlLevel.")
    if item.kind != ItemKind.ADL and row.adl_level is not None:
        yield FieldError("adlLevel", "not_applicable", f"{item.code} takes no adlLevel.")
    if row.observed_at > now + MAX_FUTURE_OFFSET:
        yield FieldError("observedAt", "in_future", "observedAt is over 1 hour in the future.")
    if number_error := _check_number(row, item):
        yield number_error
    if row.medication_id:
        yield from _check_dose(row)


def _check_dose(row: ObservationFields) -> Iterator[FieldError]:
    if row.item_code not in DOSE_CODES:
        yield FieldError("medicationId", "not_applicable", f"{row.item_code} is not a dose.")
    elif row.sensitive:
        # A member who cannot see a dose would give it again.
        yield FieldError(
            "sensitive", "not_applicable", "A dose with medicationId cannot be sensitive."
        )


def _check_number(row: ObservationFields, item: CatalogItem) -> FieldError | None:
    if row.value_number is None:
        if item.kind == ItemKind.VITAL and (row.value_text or "").upper() not in item.text_readings:
            return FieldError("valueNumber", "required", f"{item.code} requires valueNumber.")
        return None
    if not item.units:
        return FieldError("valueNumber", "not_applicable", f"{item.code} takes no valueNumber.")
    unit = find_entered_unit(row, item)
    if unit is None:
        symbols = " or ".join(known_unit.symbol for known_unit in item.units)
        return FieldError("unit", "unknown_unit", f"unit of {item.code} must be {symbols}.")
    if not unit.min <= row.value_number <= unit.max:
        return FieldError(
            "valueNumber",
            "out_of_range",
            f"valueNumber of {item.code} must be from {unit.min} to {unit.max} {unit.symbol}.",
        )
    return None


def _check_against_other_rows(
    row: ObservationFields, rows: Sequence[ObservationFields]
) -> Iterator[FieldError]:
    other_rows = [other_row for other_row in rows if other_row is not row]
    if any(other_row.id == row.id for other_row in other_rows):
        yield FieldError("id", "duplicate_id", "id appears in more than one row.")
    if any(_is_inverted_pair(systolic=other_row, diastolic=row) for other_row in other_rows):
        yield FieldError(
            "valueNumber", "not_below_systolic", f"{DIASTOLIC_CODE} must be below {SYSTOLIC_CODE}."
        )


def _is_inverted_pair(systolic: ObservationFields, diastolic: ObservationFields) -> bool:
    return (
        is_blood_pressure_pair(systolic, diastolic)
        and systolic.value_number is not None
        and diastolic.value_number is not None
        and diastolic.value_number >= systolic.value_number
    )
