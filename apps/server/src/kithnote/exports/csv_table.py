"""The entries as a CSV table with one header row."""

import csv
import re
from codecs import BOM_UTF8
from collections.abc import AsyncIterable, AsyncIterator, Iterable
from decimal import Decimal
from io import StringIO

from kithnote.catalog.enums import Category
from kithnote.catalog.units import convert_from_canonical, get_preferred_unit
from kithnote.circles.access import CircleAccess
from kithnote.exports.record import Entry, ExportScope

_HEADERS = [
    "Date",
    "Time",
    "Time zone",
    "Category",
    "Entry",
    "Value",
    "Unit",
    "Help needed",
    "Severity as logged",
    "Medication",
    "Details",
    "Logged by",
    "Converted value",
    "Converted unit",
    "Item code",
    "Sensitive",
]
_CATEGORY_LABELS = {
    Category.PHYSICAL: "Physical",
    Category.NUTRITION: "Meals",
    Category.ACTIVITY: "Activity",
    Category.MOOD: "Mood",
    Category.INCIDENT: "Incidents",
}

_FORMULA_PREFIXES = tuple("=+-@＝＋－＠")
_MONTH = r"(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]{0,6}"
# Text that Excel would turn into a number, date, time or boolean: 007, 1/2, May 5, 8 pm, true.
_CONVERTIBLE_TEXT = re.compile(rf"true|false|(?=.*\d)(?:[\W\d]|{_MONTH}|[ap]m?|e)++", re.IGNORECASE)


async def render_csv(
    scope: ExportScope, entry_batches: AsyncIterable[list[Entry]]
) -> AsyncIterator[bytes]:
    # Excel reads a file without a byte order mark in the system's legacy encoding.
    yield BOM_UTF8
    # As the header of an empty column, the notice survives sorting and filtering and adds no row.
    yield _encode_rows([[*_HEADERS, scope.sensitive_notice]])
    async for entries in entry_batches:
        yield _encode_rows(_build_row(entry, scope.access) for entry in entries)


def _encode_rows(rows: Iterable[Iterable[object]]) -> bytes:
    output = StringIO()
    csv.writer(output).writerows(rows)
    return output.getvalue().encode()


def _build_row(entry: Entry, access: CircleAccess) -> list[object]:
    local_time = entry.observed_at.astimezone(access.circle.zone_info)
    return [
        entry.local_date,
        f"{local_time:%H:%M}",
        f"UTC{local_time:%z}",
        _CATEGORY_LABELS[entry.category],
        entry.item.label,
        _format_number(entry.value_number),
        entry.unit,
        entry.adl_level and entry.adl_level.label,
        entry.severity_label,
        _escape_text(entry.medication_name),
        _escape_text(entry.value_text),
        _escape_text(entry.author_name),
        *_convert_to_reader_unit(entry, access),
        entry.item_code,
        "Yes" if entry.sensitive else "No",
        None,
    ]


def _convert_to_reader_unit(entry: Entry, access: CircleAccess) -> tuple[str | None, str | None]:
    """Authors mix units, and a spreadsheet can chart a column only if it has one."""
    if entry.canonical_value is None:
        return None, None
    unit = get_preferred_unit(entry.item, access.user.unit_preferences)
    if unit.symbol == entry.unit:
        return _format_number(entry.value_number), unit.symbol
    return _format_number(convert_from_canonical(entry.canonical_value, unit)), unit.symbol


def _format_number(number: Decimal | None) -> str | None:
    return None if number is None else f"{number.normalize():f}"


def _escape_text(text: str | None) -> str | None:
    if text and (text.startswith(_FORMULA_PREFIXES) or _CONVERTIBLE_TEXT.fullmatch(text)):
        return f"'{text}"
    return text
