from tests.factories.dashboard import save_daily_values
from tests.factories.exports import get_summary_text
from tests.factories.observations import (
    build_blood_pressure_rows,
    format_time_ago,
    save_observation,
    save_rows,
)


async def save_in_previous_period(member, item_code, value_number=None, **overrides):
    observed_at = format_time_ago(days=7)
    await save_observation(member, item_code, value_number, observedAt=observed_at, **overrides)


async def test_first_period_is_compared_with_nothing(owner):
    await save_observation(owner, "cough")

    assert "There are not enough entries to compare." in await get_summary_text(owner)


async def test_barely_logged_period_is_not_compared(owner):
    await save_in_previous_period(owner, "weight", 70)
    await save_daily_values(owner, "weight", [72] * 7)

    assert "There are not enough entries to compare." in await get_summary_text(owner)


async def test_small_difference_is_not_a_change(owner):
    await save_in_previous_period(owner, "weight", 70)
    await save_observation(owner, "weight", 70.9)

    assert "No clear change in what was logged." in await get_summary_text(owner)


async def test_weight_change_shows_both_values_with_their_dates(owner):
    await save_in_previous_period(owner, "weight", 70)
    await save_observation(owner, "weight", 72.5)

    assert "Weight, latest 70.0 kg on Jul 10 72.5 kg on Jul 17" in await get_summary_text(owner)


async def test_average_change_shows_the_difference(owner):
    await save_in_previous_period(owner, "heart_rate", 70)
    await save_observation(owner, "heart_rate", 85)

    assert "Heart rate, average 70 bpm 85 bpm (Up 15 bpm)" in await get_summary_text(owner)


async def test_blood_pressure_is_compared_as_a_pair(owner):
    await save_rows(owner, *build_blood_pressure_rows(130, 80, observedAt=format_time_ago(days=7)))
    await save_rows(owner, *build_blood_pressure_rows(150, 82))

    assert "Blood pressure, average 130/80 mmHg 150/82 mmHg" in await get_summary_text(owner)


async def test_new_symptom_shows_its_onset(owner):
    await save_in_previous_period(owner, "lunch")
    await save_observation(owner, "cough", observedAt=format_time_ago(days=2))

    text = await get_summary_text(owner)

    assert "Cough Not noted 1 of 1 day, mild at worst, first on Jul 15" in text


async def test_symptom_that_ended_is_a_change(owner):
    await save_in_previous_period(owner, "cough")
    await save_observation(owner, "lunch")

    assert "Cough 1 of 1 day, mild at worst Not noted" in await get_summary_text(owner)


async def test_help_level_change_shows_both_levels(owner):
    await save_in_previous_period(owner, "bathing", adlLevel="limited")
    await save_observation(owner, "bathing", adlLevel="extensive")

    assert "Bathing, usually A little help A lot of help" in await get_summary_text(owner)
