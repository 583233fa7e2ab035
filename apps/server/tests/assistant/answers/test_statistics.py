import pytest

from tests.factories.messages import get_reply_text, send_text
from tests.factories.observations import (
    build_blood_pressure_rows,
    build_row,
    format_time_ago,
    save_observation,
    save_rows,
)

FLUID_QUESTION = "How much did she drink today?"


async def save_daily_values(member, item_code, *values):
    """Save one of `values` for each day, ending today."""
    rows = [
        build_row(item_code, value, observedAt=format_time_ago(days=day_count))
        for day_count, value in enumerate(reversed(values))
    ]
    await save_rows(member, *rows)


async def get_first_line(member, question):
    return (await get_reply_text(member, question)).splitlines()[0]


async def test_fluid_total_covers_the_local_day_in_any_unit(owner):
    await save_observation(owner, "fluid_intake", 500, observedAt="2026-03-17T23:59-04:00")
    await save_observation(owner, "fluid_intake", 240, observedAt="2026-03-18T00:00-04:00")
    await save_observation(owner, "fluid_intake", 8, unit="fl oz")

    reply_text = await get_reply_text(owner, FLUID_QUESTION)

    assert reply_text.startswith("Fluids: 477 ml recorded today, in 2 entries.")


async def test_total_mentions_entries_without_an_amount(owner):
    await save_observation(owner, "fluid_intake", 240)
    await save_observation(owner, "fluid_intake")

    assert "leaves out 1 entry with no amount" in await get_reply_text(owner, FLUID_QUESTION)


async def test_daily_fluid_average_omits_the_unfinished_day(owner):
    await save_daily_values(owner, "fluid_intake", 1000, 1200, 100)

    assert "about 1100 ml a day on the 2 days logged before today" in await get_first_line(
        owner, "How much has she been drinking?"
    )


async def test_total_ignores_related_items_without_a_number(owner):
    await save_daily_values(owner, "walking_exercise", 15, 10)
    await save_observation(owner, "ambulation", adlLevel="supervision")

    first_line = await get_first_line(owner, "How long did she walk this week?")

    assert first_line.startswith("Walking: 25 min recorded in the last 7 days")


async def test_weight_summary_gives_range_and_change(owner):
    await save_daily_values(owner, "weight", 70, 72.5, 71.4)

    assert await get_first_line(owner, "How has her weight been this month?") == (
        "Weight: 3 readings in March, between 70.0 kg and 72.5 kg. "
        "The latest is 1.4 kg more than on March 16."
    )


async def test_summary_leads_with_a_concern_that_spans_readings(members):
    owner = await members.create_owner(conditions=["heart_failure"])
    await save_daily_values(owner, "weight", 70, 72.5)

    first_line = await get_first_line(owner, "How has her weight been this month?")

    assert first_line.startswith("Needs attention: Weight up 2.5 kg today")


async def test_many_readings_are_summarized(owner):
    await save_daily_values(owner, "heart_rate", *range(70, 77))

    assert await get_first_line(owner, "How has her pulse been this week?") == (
        "Heart rate: 7 readings in the last 7 days, between 70 bpm and 76 bpm. "
        "The average was 73 bpm."
    )


@pytest.mark.parametrize(
    ("question", "expected_values"),
    [
        ("What was her highest sugar?", [322]),
        ("lowest blood sugar?", [58]),
        ("How many times was her sugar over 200?", [240, 322]),
        ("Any sugars under 4 mmol?", [58]),
        ("Has she had any lows?", [58]),
        ("Has her sugar been high?", [322]),
        ("tell me her last two blood sugars", [200, 58]),
        ("show me her sugars", [200, 58, 240, 322]),
        ("What was her highest and lowest sugar?", [200, 58, 240, 322]),
    ],
)
async def test_answer_links_exactly_the_readings_asked_for(owner, question, expected_values):
    await save_daily_values(owner, "blood_glucose", 322, 240, 58, 200)

    links = (await send_text(owner, question))["reply"]["links"]

    subjects = [link["label"].partition(")")[0] for link in links]
    assert subjects == [f"Blood sugar ({value} mg/dL" for value in expected_values]


async def test_meter_reading_of_hi_is_the_highest(owner):
    await save_daily_values(owner, "blood_glucose", 400)
    await save_observation(owner, "blood_glucose", valueText="HI")

    assert "Blood sugar (HI)" in await get_reply_text(owner, "What was her highest sugar?")


async def test_average_mentions_readings_beyond_the_scale_of_the_meter(owner):
    await save_daily_values(owner, "blood_glucose", 100, 140)
    await save_observation(owner, "blood_glucose", valueText="HI")

    assert await get_reply_text(owner, "What is her average sugar?") == (
        "Blood sugar: the average in the last 30 days is 120 mg/dL, from 2 entries. "
        "The numbers leave out 1 where the meter read HI or LO."
    )


async def test_average_blood_pressure_has_both_halves(owner):
    await save_rows(owner, *build_blood_pressure_rows(130, 70))
    await save_rows(owner, *build_blood_pressure_rows(140, 90))

    assert "135/80 mmHg" in await get_reply_text(owner, "What is her average BP?")


async def test_normal_temperature_is_not_the_last_fever(owner):
    await save_daily_values(owner, "temperature", 38.5, 36.8)

    [link] = (await send_text(owner, "When did she last have a fever?"))["reply"]["links"]

    assert "38.5 °C" in link["label"]


async def test_lowest_diastolic_is_not_chosen_by_the_systolic_half(owner):
    await save_rows(owner, *build_blood_pressure_rows(130, 80))
    await save_rows(owner, *build_blood_pressure_rows(140, 70))

    assert "70 mmHg" in await get_reply_text(owner, "What was her lowest diastolic?")
