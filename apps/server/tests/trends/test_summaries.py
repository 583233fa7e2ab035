import pytest

from tests.factories.dashboard import get_trend, save_daily_values
from tests.factories.observations import build_row, format_time_ago, save_observation, save_rows


@pytest.mark.parametrize(
    ("weights", "expected_summary"),
    [
        ([70.2, 70, 71.4, 72.5], "Up 2.5 kg since Wednesday"),
        ([71, 69.5], "Down 1.5 kg since yesterday"),
        ([73, *[None] * 18, 70.2, 70], "Down 3.0 kg since Jun 27"),
        ([76, *[None] * 18, 70, 72], "Up 2.0 kg since yesterday"),
        ([70, None, 70.4], "Steady over the 2 days logged"),
        ([70], "Logged on 1 day, too few to show a change"),
    ],
)
async def test_weight_summary_prefers_a_recent_change(owner, weights, expected_summary):
    await save_daily_values(owner, "weight", weights)
    assert (await get_trend(owner, "weight", 30))["summary"] == expected_summary


@pytest.mark.parametrize(
    ("heart_rates", "expected_summary"),
    [
        ([50, None, 100], "Every reading within the limits"),
        ([112, 78], "Above the upper limit on 1 day"),
        ([45, 48], "Below the lower limit on 2 days"),
        ([45, 112, 120], "Outside the limits: low on 1 day and high on 2 days"),
    ],
)
async def test_vital_summary_counts_days_outside_the_range(owner, heart_rates, expected_summary):
    await save_daily_values(owner, "heart_rate", heart_rates)
    assert (await get_trend(owner, "heart_rate"))["summary"] == expected_summary


async def test_weight_that_rose_within_a_day_is_not_called_steady(owner):
    await save_observation(owner, "weight", 70, observedAt=format_time_ago(days=1, hours=6))
    await save_daily_values(owner, "weight", [72.5, 72.4])
    assert (await get_trend(owner, "weight"))["summary"] == "Between 70.0 kg and 72.5 kg"


async def test_steady_weight_outside_the_personal_range_is_not_called_steady(owner):
    vital_range = {"itemCode": "weight", "unit": "kg", "min": 66, "max": 69}
    await owner.put("vital-ranges", json={"vitalRanges": [vital_range]})
    await save_daily_values(owner, "weight", [70, 70.2])
    assert (await get_trend(owner, "weight"))["summary"] == "Above Ruth’s usual range on 2 days"


async def test_fluid_average_excludes_unlogged_days_and_today(owner):
    await save_daily_values(owner, "fluid_intake", [1000, None, None, 1400, 200])
    trend = await get_trend(owner, "fluid_intake")
    assert trend["summary"] == "About 1.2 liters a day on the 2 days logged before today"


async def test_fluid_average_is_rounded_once_in_the_readers_unit(owner):
    await owner.patch("/me", json={"unitSystem": "us"})
    await save_daily_values(owner, "fluid_intake", [16.4, None], unit="fl oz")
    assert (await get_trend(owner, "fluid_intake"))["summary"].startswith("About 16 fl oz")


async def test_meal_average_counts_every_meal_equally(owner):
    await save_daily_values(owner, "lunch", [100, 10])
    await save_observation(owner, "breakfast", 10)
    assert (await get_trend(owner, "meals"))["summary"].startswith("About 40%")


async def test_meal_average_excludes_unlogged_days(owner):
    await save_daily_values(owner, "lunch", [100, None, 50])
    assert (await get_trend(owner, "meals"))["summary"] == "About 75% eaten on the 2 days logged"


async def test_help_summary_uses_words_for_the_score(owner):
    await save_observation(owner, "bathing", adlLevel="extensive")
    trend = await get_trend(owner, "adl")
    assert trend["summary"] == "A lot of help on average over the 1 day logged"


async def test_symptom_summary_names_the_symptom_of_the_most_days(owner):
    await save_rows(
        owner,
        *[build_row("cough") for _ in range(3)],
        *[build_row("confusion", observedAt=format_time_ago(days=days)) for days in (1, 2)],
    )
    assert (await get_trend(owner, "symptoms"))["summary"] == "Confusion was noted most, on 2 days"


@pytest.mark.parametrize(
    ("item_codes", "expected_summary"),
    [
        (["headache"], "Headache was noted on 1 day"),
        (["headache", "cough", "nausea"], "Cough and 2 others were each noted on 1 day"),
    ],
)
async def test_lone_or_tied_symptom_is_not_called_most_noted(owner, item_codes, expected_summary):
    await save_rows(owner, *map(build_row, item_codes))
    assert (await get_trend(owner, "symptoms"))["summary"] == expected_summary
