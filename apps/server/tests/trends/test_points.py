from datetime import datetime

import pytest

from tests.factories.dashboard import (
    get_points,
    get_trend,
    get_trends,
    get_values_by_date,
    save_daily_values,
)
from tests.factories.observations import (
    build_blood_pressure_rows,
    build_row,
    format_time_ago,
    save_observation,
    save_rows,
)


@pytest.mark.parametrize("range_days", [7, 30, 90])
async def test_chart_has_one_point_for_each_day_of_the_range(owner, range_days):
    values = list(range(100, 195))
    await save_daily_values(owner, "blood_glucose", values)
    points = await get_points(owner, "blood_glucose", range_days)
    assert [point["value"] for point in points] == values[-range_days:]


async def test_day_without_entries_is_a_gap(owner):
    values = [None, 900, None, None, 0, 1200, None]
    await save_daily_values(owner, "fluid_intake", values)
    assert [point["value"] for point in await get_points(owner, "fluid_intake")] == values


async def test_normal_mean_does_not_hide_a_low_glucose(owner):
    await save_rows(owner, build_row("blood_glucose", 55), build_row("blood_glucose", 185))
    today = (await get_points(owner, "blood_glucose"))[-1]
    assert (today["value"], today["low"], today["high"]) == (120, 55, 185)
    assert today["isOutOfRange"]


async def test_meter_display_without_a_number_is_out_of_range(owner):
    await save_observation(owner, "blood_glucose", valueText="lo")
    today = (await get_points(owner, "blood_glucose"))[-1]
    assert (today["value"], today["textReadings"], today["isOutOfRange"]) == (None, ["LO"], True)


async def test_meter_display_is_the_latest_reading(owner):
    await save_observation(owner, "blood_glucose", 120, observedAt=format_time_ago(hours=2))
    await save_observation(owner, "blood_glucose", valueText="LO")
    assert (await get_trend(owner, "blood_glucose"))["latestText"] == "LO"


async def test_personal_range_replaces_the_catalog_range(owner):
    vital_range = {"itemCode": "oxygen_saturation", "unit": "%", "min": 88, "max": 92}
    await owner.put("vital-ranges", json={"vitalRanges": [vital_range]})
    await save_daily_values(owner, "oxygen_saturation", [87, 88, 92, 93])
    [series] = (await get_trend(owner, "oxygen_saturation"))["series"]
    assert series["normalRange"] == {"min": 88, "max": 92}
    assert [point["value"] for point in series["points"] if point["isOutOfRange"]] == [87, 93]


@pytest.mark.parametrize(
    ("first_minute", "last_minute", "next_day"),
    [
        ("2026-03-08T00:00-05:00", "2026-03-08T23:59-04:00", "2026-03-09T00:00-04:00"),
        ("2025-11-02T00:00-04:00", "2025-11-02T23:59-05:00", "2025-11-03T00:00-05:00"),
    ],
    ids=["23 hours", "25 hours"],
)
async def test_fluid_total_follows_a_clock_change(
    owner, time_machine, first_minute, last_minute, next_day
):
    time_machine.move_to(datetime.fromisoformat(next_day))
    await save_rows(
        owner,
        build_row("fluid_intake", 100, observedAt=first_minute),
        build_row("fluid_intake", 200, observedAt=last_minute),
        build_row("fluid_intake", 400, observedAt=next_day),
    )
    totals = await get_values_by_date(owner, "fluid_intake")
    assert totals == {first_minute[:10]: 300, next_day[:10]: 400}


async def test_entries_from_sydney_count_on_the_day_in_chicago(members):
    owner = await members.create_owner(timeZone="America/Chicago")
    await save_rows(
        owner,
        build_row("fluid_intake", 200, observedAt="2026-07-16T08:00-05:00"),
        build_row("fluid_intake", 300, observedAt="2026-07-17T14:30+10:00"),
    )
    assert await get_values_by_date(owner, "fluid_intake") == {"2026-07-16": 500}


@pytest.mark.parametrize(
    ("unit_system", "expected_unit", "expected_values"),
    [("metric", "kg", [69.9, 71, 72.1]), ("us", "lb", [154, 156.5, 159])],
)
async def test_mixed_weights_are_charted_in_the_readers_unit(
    owner, viewer, unit_system, expected_unit, expected_values
):
    await save_daily_values(owner, "weight", [154, None, 159], unit="lb")
    await save_daily_values(owner, "weight", [71, None], unit="kg")
    await viewer.patch("/me", json={"unitSystem": unit_system})
    trend = await get_trend(viewer, "weight")
    assert trend["unit"] == expected_unit
    assert [point["value"] for point in trend["series"][0]["points"][-3:]] == expected_values


async def test_band_is_in_the_readers_unit(owner):
    await save_observation(owner, "blood_glucose", 99)
    await owner.patch("/me", json={"glucoseUnit": "mmol/L"})
    trend = await get_trend(owner, "blood_glucose")
    assert trend["series"][0]["normalRange"] == {"min": 3.9, "max": 16.7}


async def test_chart_uses_more_readings_than_a_page_holds(owner):
    for _ in range(3):
        await save_rows(owner, *[build_row("fluid_intake", 5) for _ in range(100)])
    assert (await get_points(owner, "fluid_intake"))[-1]["value"] == 1500


async def test_deleted_entry_leaves_the_total(owner, viewer):
    await save_observation(owner, "fluid_intake", 200)
    mistake = await save_observation(owner, "fluid_intake", 2000)
    await owner.delete(f"observations/{mistake['id']}")
    assert (await get_points(viewer, "fluid_intake"))[-1]["value"] == 200


async def test_blood_pressure_is_one_chart_with_two_series(owner):
    await save_rows(owner, *build_blood_pressure_rows(132, 78))
    await save_rows(owner, *build_blood_pressure_rows(140, 90, observedAt=format_time_ago(hours=2)))
    trend = await get_trend(owner, "blood_pressure")
    assert [series["points"][-1]["value"] for series in trend["series"]] == [136, 84]


async def test_back_dated_blood_pressure_is_not_the_latest(owner):
    await save_rows(owner, *build_blood_pressure_rows(132, 78))
    await save_rows(owner, *build_blood_pressure_rows(140, 90, observedAt=format_time_ago(hours=2)))
    assert (await get_trend(owner, "blood_pressure"))["latestText"] == "132/78 mmHg"


async def test_systolic_alone_is_not_paired_with_an_older_diastolic(owner):
    await save_rows(owner, *build_blood_pressure_rows(140, 90, observedAt=format_time_ago(hours=2)))
    await save_observation(owner, "blood_pressure_systolic", 128)
    assert (await get_trend(owner, "blood_pressure"))["latestText"] == "128/– mmHg"


async def test_help_score_is_the_mean_of_the_days_levels(owner):
    await save_rows(
        owner,
        build_row("bathing", adlLevel="extensive"),
        build_row("eating", adlLevel="independent"),
    )
    assert (await get_points(owner, "adl"))[-1]["value"] == 1.5


async def test_symptom_that_was_checked_and_absent_counts_zero(owner):
    await save_observation(owner, "cough", severity="none")
    assert (await get_points(owner, "symptoms"))[-1]["value"] == 0


async def test_symptom_chart_opens_the_category_of_its_most_frequent_symptom(owner):
    await save_observation(owner, "confusion")
    assert (await get_trend(owner, "symptoms"))["category"] == "mood"


async def test_meals_and_drinks_without_amounts_make_no_chart(owner):
    await save_rows(owner, build_row("lunch"), build_row("fluid_intake"))
    assert await get_trends(owner) == {}


@pytest.mark.parametrize(
    ("condition", "expected_codes"),
    [
        ("heart_failure", ["weight", "heart_rate", "blood_glucose", "meals"]),
        ("diabetes", ["blood_glucose", "meals", "weight", "heart_rate"]),
    ],
)
async def test_conditions_decide_the_order_of_charts(members, condition, expected_codes):
    owner = await members.create_owner(conditions=["Glaucoma", condition])
    item_codes = ["lunch", "heart_rate", "blood_glucose", "weight"]
    await save_rows(owner, *[build_row(item_code, 75) for item_code in item_codes])
    assert list(await get_trends(owner)) == expected_codes
