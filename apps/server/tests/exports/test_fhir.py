import pytest

from kithnote.catalog.service import CATALOG
from kithnote.exports.fhir.observations import UCUM_BY_UNIT
from tests.factories.exports import download_export, get_resources
from tests.factories.medications import create_medication
from tests.factories.observations import build_blood_pressure_rows, save_observation, save_rows


def list_loinc_codes(element):
    codings = element["code"]["coding"]
    return [coding["code"] for coding in codings if coding["system"] == "http://loinc.org"]


def test_every_catalog_unit_has_a_ucum_code():
    assert {unit.symbol for item in CATALOG.items for unit in item.units} == set(UCUM_BY_UNIT)


@pytest.mark.parametrize(
    ("item_code", "value", "unit", "loinc_codes", "ucum_code"),
    [
        ("heart_rate", 72, "bpm", ["8867-4"], "/min"),
        ("temperature", 98.6, "°F", ["8310-5"], "[degF]"),
        ("oxygen_saturation", 95, "%", ["2708-6", "59408-5"], "%"),
        ("respiratory_rate", 18, "breaths/min", ["9279-1"], "/min"),
        ("weight", 154, "lb", ["29463-7"], "[lb_av]"),
        ("blood_glucose", 110, "mg/dL", ["41653-7"], "mg/dL"),
        ("blood_glucose", 5.5, "mmol/L", ["14743-9"], "mmol/L"),
        ("back_pain", 4, "/10", ["72514-3"], "{score}"),
    ],
)
async def test_reading_has_loinc_and_ucum_codes(
    owner, item_code, value, unit, loinc_codes, ucum_code
):
    await save_observation(owner, item_code, value, unit=unit)

    [observation] = await get_resources(owner, "Observation")

    quantity = observation["valueQuantity"]
    assert list_loinc_codes(observation) == loinc_codes
    assert (quantity["value"], quantity["code"]) == (value, ucum_code)


async def test_blood_pressure_pair_is_one_panel(owner):
    await save_rows(owner, *build_blood_pressure_rows(132, 78))

    [panel] = await get_resources(owner, "Observation")

    assert list_loinc_codes(panel) == ["85354-9"]
    assert [
        (list_loinc_codes(component), component["valueQuantity"]["value"])
        for component in panel["component"]
    ] == [(["8480-6"], 132), (["8462-4"], 78)]


async def test_missing_diastolic_has_a_data_absent_reason(owner):
    await save_observation(owner, "blood_pressure_systolic", 132)

    [panel] = await get_resources(owner, "Observation")

    assert panel["component"][1]["dataAbsentReason"]["coding"][0]["code"] == "unknown"


async def test_meter_display_is_a_string_value(owner):
    await save_observation(owner, "blood_glucose", valueText="LO")

    [observation] = await get_resources(owner, "Observation")

    assert observation["valueString"] == "LO"


async def test_absent_symptom_has_the_value_not_present(owner):
    await save_observation(owner, "chest_pain", severity="none")

    [observation] = await get_resources(owner, "Observation")

    assert observation["valueCodeableConcept"] == {"text": "Not present"}


async def test_time_has_the_circles_utc_offset(owner):
    await save_observation(owner, "weight", 70, observedAt="2026-07-17T12:00:00Z")

    [observation] = await get_resources(owner, "Observation")

    assert observation["effectiveDateTime"] == "2026-07-17T08:00:00-04:00"


async def test_subject_resolves_to_the_patient_in_the_bundle(owner):
    await save_observation(owner, "weight", 70)

    patient, *_, observation = (await download_export(owner, "fhir")).json()["entry"]

    assert observation["resource"]["subject"]["reference"] == patient["fullUrl"]


async def test_stopped_medication_is_completed(owner):
    await create_medication(owner, stopDate="2026-07-01")

    [statement] = await get_resources(owner, "MedicationStatement")

    assert statement["status"] == "completed"
