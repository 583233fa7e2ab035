"""Conversion of submitted rows to stored values, identical for chat and manual entry."""

from decimal import Decimal
from typing import Any

from kithnote.catalog.enums import Category, ItemKind, Severity
from kithnote.catalog.schemas import CatalogItem, Unit
from kithnote.catalog.service import ITEMS_BY_CODE
from kithnote.catalog.units import STORED_DECIMALS, convert_to_canonical, find_unit, round_number
from kithnote.observations.schemas import ObservationFields

# Drafts are not validated, and rounding a larger number can exceed the precision of Decimal.
_MAX_STORED_NUMBER = Decimal(10) ** 15


def find_entered_unit(row: ObservationFields, item: CatalogItem) -> Unit | None:
    return find_unit(item, row.unit or item.unit or "")


def build_column_values(row: ObservationFields) -> dict[str, Any]:
    """Return the `Observation` column values of `row`, with defaults and derived values."""
    item = ITEMS_BY_CODE[row.item_code]
    values = row.model_dump() | {
        "severity": row.severity or _get_default_severity(row, item),
        "value_text": _normalize_value_text(row, item),
        "scheduled_at": row.scheduled_at if row.medication_id else None,
        "unit": None,
        "canonical_value": None,
    }
    if row.value_number is not None:
        number = max(-_MAX_STORED_NUMBER, min(row.value_number, _MAX_STORED_NUMBER))
        values["value_number"] = round_number(number, STORED_DECIMALS)
        if unit := find_entered_unit(row, item):
            values["unit"] = unit.symbol
            values["canonical_value"] = convert_to_canonical(number, unit)
    return values


def _get_default_severity(row: ObservationFields, item: CatalogItem) -> Severity:
    # A symptom's only number is a pain score, where 0 means no pain.
    is_present_symptom = item.kind == ItemKind.SYMPTOM and row.value_number != 0
    is_incident = row.category == Category.INCIDENT
    return Severity.MILD if is_present_symptom or is_incident else Severity.NONE


def _normalize_value_text(row: ObservationFields, item: CatalogItem) -> str | None:
    if row.value_text and row.value_text.upper() in item.text_readings:
        return row.value_text.upper()
    return row.value_text or None
