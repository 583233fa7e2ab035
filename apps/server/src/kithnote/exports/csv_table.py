"""The entries as a CSV table with one header row."""

import csv
import re
from decimal import Decimal
from io import StringIO

from kithnote.catalog.units import convert_from_canonical, get_preferred_unit
from kithnote.circles.access import CircleAccess
from kithnote.exports.record import CareRecord, Entry

_HEADERS = [
    "Date",
    "Time",
    "Time zone",
    "Category",
    "Entry",
    "Value",
    "Unit",
    "Help needed",
    "Severity",
    "Medication",
    "Details",
    "Logged by",
    "Converted value",
    "Converted unit",
    "Item code",
]

_FORMULA_PREFIXES = tuple("=+-@＝＋－＠")
_MONTH = r"(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]{0,6}"
# Text that Excel would turn into a number, date, time or boolean: 007, 1/2, May 5, 8 pm, true.
_CONVERTIBLE_TEXT = re.compile(rf"true|false|(?=.*\d)(?:[\W\d]|{_MONTH}|[ap]m?|e)++", re.IGNORECASE)


def render_csv(record: CareRecord) -> bytes:
    output = StringIO()
    writer = csv.writer(output)
    # In a header cell, the notice survives sorting and filtering and adds no row to the table.
    writer.writerow([*_HEADERS, f"Sensitive ({record.scope.sensitive_notice})"])
    writer.writerows(_build_row(entry, record.scope.access) for entry in record.entries)
    # Excel reads a file without a byte order mark in the system's legacy encoding.
    return output.getvalue().encode("utf-8-sig")


def _build_row(entry: Entry, access: CircleAccess) -> list[object]:
    local_time = entry.observed_at.astimezone(access.circle.zone_info)
    return [
        entry.local_date,
        f"{local_time:%H:%M}",
        f"UTC{local_time:%z}",
        entry.category.capitalize(),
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
