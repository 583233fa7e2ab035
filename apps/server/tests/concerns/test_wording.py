import pytest

from kithnote.catalog.service import CATALOG
from tests.factories.concerns import build_dated_row, open_concern
from tests.factories.observations import build_blood_pressure_rows, build_row, save_rows


@pytest.mark.parametrize(
    ("rows", "expected_title", "expected_facts"),
    [
        (
            [build_dated_row("weight", 70, days_ago=2), build_dated_row("weight", 72.5)],
            "Weight up 2.5 kg",
            "70.0 to 72.5 kg in 2 days",
        ),
        (
            [build_dated_row("fall", days_ago=1), build_dated_row("fall")],
            "Repeated falls",
            "2 falls within a week",
        ),
        (
            [
                build_dated_row("bathing", adlLevel="independent", days_ago=1),
                build_dated_row("bathing", adlLevel="extensive"),
            ],
            "More help with bathing",
            "A lot of help, usually no help",
        ),
        (build_blood_pressure_rows(185, 95), "High blood pressure", "185/95 mmHg"),
        ([build_row("blood_glucose", 50)], "Low blood sugar", "50 mg/dL (lower limit 70)"),
        ([build_row("blood_glucose", valueText="HI")], "High blood sugar", "The meter showed HI"),
        ([build_row("temperature", 100.1, unit="°F")], "High temperature", "37.8 °C"),
        ([build_row("chest_pain")], "Chest pain", "Matters even when mild"),
        ([build_row("back_pain", 8)], "Back pain", "Rated 8/10"),
        ([build_row("fall", valueText="in the\nhall")], "Fall", "in the hall"),
        ([build_row("fall", valueText="転" * 200)], "Fall", "転" * 140 + "…"),
    ],
)
async def test_concern_states_the_facts(owner, rows, expected_title, expected_facts):
    concern = (await save_rows(owner, *rows))["concerns"][0]

    assert (concern["title"], concern["facts"]) == (expected_title, expected_facts)


@pytest.mark.parametrize(
    ("unit_system", "expected"),
    [("us", "154.0 to 159.0 lb in 2 days"), ("metric", "69.9 to 72.1 kg in 2 days")],
)
async def test_facts_use_the_readers_units(owner, viewer, unit_system, expected):
    await viewer.patch("/me", json={"unitSystem": unit_system})
    await save_rows(owner, build_dated_row("weight", 154, unit="lb", days_ago=2))
    await save_rows(owner, build_dated_row("weight", 159, unit="lb"))

    [concern] = await viewer.list_items("concerns")

    assert concern["facts"] == expected


@pytest.mark.parametrize(
    ("row", "expected_start"),
    [
        (build_row("chest_pain"), "Call emergency services now"),
        (build_row("blood_glucose", 60), "Follow Ruth’s plan for low blood sugar now"),
        (build_row("heart_rate", 105), "Measure again soon"),
        (build_row("heart_rate", 140), "Measure again and call Ruth’s care team now"),
        (build_row("suicidal_thoughts"), "Stay with Ruth and call a crisis line"),
    ],
)
async def test_next_step_fits_the_concern(owner, row, expected_start):
    assert (await open_concern(owner, row))["nextStep"].startswith(expected_start)


@pytest.mark.parametrize(
    ("item_code", "expected"), [("chest_pain", True), ("fall", True), ("medication_missed", False)]
)
async def test_emergency_advice_is_flagged(owner, item_code, expected):
    assert (await open_concern(owner, build_row(item_code)))["hasEmergencyAdvice"] is expected


async def test_incident_concern_is_titled_with_its_item_label(owner):
    items = [item for item in CATALOG.items if item.category == "incident"]

    body = await save_rows(owner, *[build_row(item.code) for item in items])

    assert {concern["title"] for concern in body["concerns"]} == {item.label for item in items}
