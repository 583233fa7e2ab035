"""Comparison of one case's extracted rows with its labels."""

from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal

from evaluation.cases import Case, ExpectedRow
from kithnote.catalog.enums import ItemKind, Severity
from kithnote.catalog.service import ITEMS_BY_CODE
from kithnote.catalog.units import convert_to_canonical, find_unit
from kithnote.extraction.types import ExtractedObservation
from kithnote.local_time import get_local_date

VITAL_TOLERANCE = Decimal("0.005")
AMOUNT_TOLERANCE = Decimal("0.15")


@dataclass(frozen=True)
class RowScore:
    """A row that matches an optional or absent label counts neither way."""

    found: Sequence[ExpectedRow]
    missed: Sequence[ExpectedRow]
    unexpected: Sequence[ExtractedObservation]


def score_rows(case: Case, rows: Sequence[ExtractedObservation]) -> RowScore:
    unexpected = list(rows)
    found, missed = [], []
    # A label with fewer acceptable codes chooses first, so that a looser one cannot take its row.
    labels = sorted(case.expected, key=lambda label: (not label.is_required, len(label.item_codes)))
    for expected in labels:
        row = next((row for row in unexpected if _matches_label(case, row, expected)), None)
        if row:
            unexpected.remove(row)
        if row and expected.is_required:
            found.append(expected)
        elif expected.is_required:
            missed.append(expected)
    return RowScore(found, missed, unexpected)


def is_vital(item_code: str) -> bool:
    return ITEMS_BY_CODE[item_code].kind == ItemKind.VITAL


def _matches_label(case: Case, row: ExtractedObservation, expected: ExpectedRow) -> bool:
    row_date = get_local_date(row.observed_at, case.time_zone)
    day_offset = (row_date - get_local_date(case.sent_at, case.time_zone)).days
    is_symptom = ITEMS_BY_CODE[row.item_code].kind == ItemKind.SYMPTOM
    return (
        row.item_code in expected.item_codes
        and day_offset in expected.day_offsets
        and expected.absent == (is_symptom and row.severity == Severity.NONE)
        and expected.severe in (None, row.severity == Severity.SEVERE)
        and expected.adl_level in (None, row.adl_level)
        and (expected.value_number is None or _matches_value(row, expected.value_number))
    )


def _matches_value(row: ExtractedObservation, expected_value: Decimal) -> bool:
    unit = find_unit(ITEMS_BY_CODE[row.item_code], row.unit or "")
    if row.value_number is None or unit is None:
        return False
    tolerance = VITAL_TOLERANCE if is_vital(row.item_code) else AMOUNT_TOLERANCE
    error = abs(convert_to_canonical(row.value_number, unit) - expected_value)
    return error <= tolerance * expected_value
