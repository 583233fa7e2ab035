"""Entries as Observation resources. Vital signs follow the vital-signs profile."""

from collections import defaultdict
from collections.abc import Hashable, Iterator, Sequence

from kithnote.catalog.enums import Category, ItemKind
from kithnote.catalog.service import DIASTOLIC_CODE, GLUCOSE_CODE, ITEMS_BY_CODE, SYSTOLIC_CODE
from kithnote.circles.models import Circle
from kithnote.exports.fhir.elements import (
    Element,
    build_hl7_concept,
    build_reference,
    build_text_element,
    clean_string,
    omit_empty,
)
from kithnote.exports.record import Entry
from kithnote.observations.blood_pressure import BLOOD_PRESSURE_CODES

_CATALOG_SYSTEM = "urn:kithnote:catalog"
_BLOOD_PRESSURE_PANEL_LOINC = "85354-9"
_LOINC_BY_ITEM = {
    "heart_rate": ["8867-4"],
    SYSTOLIC_CODE: ["8480-6"],
    DIASTOLIC_CODE: ["8462-4"],
    "temperature": ["8310-5"],
    "oxygen_saturation": ["2708-6", "59408-5"],
    "respiratory_rate": ["9279-1"],
    GLUCOSE_CODE: ["41653-7"],
    "weight": ["29463-7"],
}
# LOINC codes molar glucose apart from glucose by mass, and has one code for any 0-10 pain score.
_LOINC_BY_UNIT = {"mmol/L": ["14743-9"], "/10": ["72514-3"]}
UCUM_BY_UNIT = {
    "%": "%",
    "/10": "{score}",
    "°C": "Cel",
    "°F": "[degF]",
    "bpm": "/min",
    "breaths/min": "/min",
    "fl oz": "[foz_us]",
    "h": "h",
    "kg": "kg",
    "lb": "[lb_av]",
    "mg/dL": "mg/dL",
    "min": "min",
    "ml": "mL",
    "mmHg": "mm[Hg]",
    "mmol/L": "mmol/L",
}


def build_observations(entries: Sequence[Entry], circle: Circle) -> Iterator[Element]:
    """Yield one resource per entry, or per pair of entries for a blood pressure."""
    readings: defaultdict[Hashable, list[Entry]] = defaultdict(list)
    for entry in entries:
        pair_key = (entry.author_id, entry.observed_at, entry.created_at)
        readings[pair_key if entry.item_code in BLOOD_PRESSURE_CODES else entry.id].append(entry)
    for reading in readings.values():
        is_pair = reading[0].item_code in BLOOD_PRESSURE_CODES
        result = _build_blood_pressure(reading) if is_pair else _build_single_result(reading[0])
        yield omit_empty(_build_context(reading, circle) | result)


def _build_context(reading: Sequence[Entry], circle: Circle) -> Element:
    entry = reading[0]
    restricted = {"security": build_hl7_concept("v3-Confidentiality", "R")["coding"]}
    notes = dict.fromkeys(note for half in reading for note in _list_notes(half))
    return {
        "resourceType": "Observation",
        "id": str(entry.id),
        "meta": restricted if any(half.sensitive for half in reading) else None,
        "status": "final",
        "category": [build_hl7_concept("observation-category", _get_category_code(entry))],
        "subject": build_reference(circle.id),
        "effectiveDateTime": entry.observed_at.astimezone(circle.zone_info).isoformat(
            timespec="seconds"
        ),
        "performer": entry.author_name and [{"display": clean_string(entry.author_name)}],
        "note": [build_text_element(note) for note in notes],
    }


def _list_notes(entry: Entry) -> list[str]:
    """An Observation has one value, so a severity beside another value becomes a note."""
    has_other_value = entry.value_number is not None or entry.adl_level or entry.medication_name
    severity = entry.severity_label if has_other_value else None
    return [note for note in (severity, entry.value_text) if note]


def _get_category_code(entry: Entry) -> str:
    if entry.item.kind == ItemKind.VITAL:
        return "laboratory" if entry.item_code == GLUCOSE_CODE else "vital-signs"
    return "activity" if entry.category == Category.ACTIVITY else "survey"


def _build_single_result(entry: Entry) -> Element:
    loinc_codes = _LOINC_BY_UNIT.get(entry.unit or "") or _LOINC_BY_ITEM.get(entry.item_code, [])
    code = _build_loinc_concept(loinc_codes, entry.item.label)
    code["coding"].append({"system": _CATALOG_SYSTEM, "code": entry.item_code})
    return {"code": code, **_build_value(entry)}


def _build_blood_pressure(pair: Sequence[Entry]) -> Element:
    values_by_code = {half.item_code: _build_value(half) for half in pair}
    absent_value = {"dataAbsentReason": build_hl7_concept("data-absent-reason", "unknown")}
    return {
        "code": _build_loinc_concept([_BLOOD_PRESSURE_PANEL_LOINC], "Blood pressure"),
        "component": [
            {
                "code": _build_loinc_concept(_LOINC_BY_ITEM[code], ITEMS_BY_CODE[code].label),
                **values_by_code.get(code, absent_value),
            }
            for code in BLOOD_PRESSURE_CODES
        ],
    }


def _build_loinc_concept(loinc_codes: Sequence[str], label: str) -> Element:
    return {
        "coding": [{"system": "http://loinc.org", "code": code} for code in loinc_codes],
        "text": label,
    }


def _build_value(entry: Entry) -> Element:
    if entry.value_number is not None and entry.unit:
        quantity = {
            "value": float(entry.value_number),
            "unit": entry.unit,
            "system": "http://unitsofmeasure.org",
            "code": UCUM_BY_UNIT[entry.unit],
        }
        return {"valueQuantity": quantity}
    if entry.value_text in entry.item.text_readings:
        return {"valueString": entry.value_text}
    label = entry.adl_level.label if entry.adl_level else entry.medication_name
    label = label or entry.severity_label
    return {"valueCodeableConcept": build_text_element(label)} if label else {}
