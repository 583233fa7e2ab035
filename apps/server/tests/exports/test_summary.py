from uuid import uuid4

from tests.factories.dashboard import save_daily_values
from tests.factories.exports import get_summary_text
from tests.factories.observations import (
    build_blood_pressure_rows,
    build_row,
    edit_observation,
    format_time_ago,
    save_observation,
    save_rows,
)


async def test_header_names_the_person_and_conditions(members):
    owner = await members.create_owner(birthYear=1943, conditions=["heart_failure", "Gout"])

    assert "Ruth Born 1943 (about 83) · Heart failure, Gout" in await get_summary_text(owner)


async def test_header_states_the_period_and_who_logged_it(owner, contributor):
    await save_daily_values(contributor, "weight", [70, 70])
    await save_observation(owner, "cough")

    text = await get_summary_text(owner)

    assert "Jul 11, 2026 – Jul 17, 2026 · Logged on 2 of 7 days by Maria, Anna" in text


async def test_header_lists_allergies(owner):
    await owner.post("allergies", json={"id": str(uuid4()), "name": "Sulfa", "reaction": "rash"})

    assert "Allergies: Sulfa (rash)" in await get_summary_text(owner)


async def test_questions_are_numbered_without_blank_ones(owner):
    text = await get_summary_text(owner, questions=["Less salt?", " ", "Can she fly?"])

    assert "Questions for this visit 1. Less salt? 2. Can she fly?" in text


async def test_fourth_question_is_rejected(owner):
    response = await owner.post("visit-summary", json={"rangeDays": 7, "questions": ["Why?"] * 4})

    assert response.status_code == 422


async def test_each_fall_has_its_time_and_details(owner):
    await save_observation(owner, "fall", valueText="stairs", observedAt=format_time_ago(days=20))
    await save_observation(owner, "fall", valueText="bathroom")

    text = await get_summary_text(owner, rangeDays=30)

    assert "Fall Jul 17, 3 PM: bathroom · Jun 27, 3 PM: stairs" in text


async def test_resolved_concern_about_a_corrected_reading_is_left_out(owner):
    heart_rate = await save_observation(owner, "heart_rate", 178)
    [concern] = await owner.list_items("concerns")
    (await owner.post("concerns/resolve", json={"concernIds": [concern["id"]]})).raise_for_status()

    await edit_observation(owner, heart_rate, valueNumber=78)

    assert "178" not in await get_summary_text(owner)


async def test_vital_shows_latest_count_range_average_and_days_out_of_range(owner):
    await save_daily_values(owner, "heart_rate", [68, 112, 74, None])

    text = await get_summary_text(owner)

    assert (
        "Heart rate · 74 bpm Latest Jul 16 · 3 readings · 68–112 Average 85 · High on 1 day" in text
    )


async def test_blood_pressure_pair_counts_as_one_reading(owner):
    await save_rows(owner, *build_blood_pressure_rows(132, 78))

    assert "132/78 mmHg Latest Jul 17 · 1 reading" in await get_summary_text(owner)


async def test_meter_display_extends_the_range(owner):
    await save_observation(owner, "blood_glucose", valueText="LO")
    await save_observation(owner, "blood_glucose", 120)

    assert "2 readings · LO–120" in await get_summary_text(owner)


async def test_average_says_that_it_omits_a_meter_display(owner):
    await save_observation(owner, "blood_glucose", valueText="LO")
    await save_daily_values(owner, "blood_glucose", [100, 120])

    assert "Average 110 without LO" in await get_summary_text(owner)


async def test_average_counts_every_reading_equally(owner):
    await save_daily_values(owner, "blood_glucose", [250, 100])
    await save_observation(owner, "blood_glucose", 100)

    assert "Average 150" in await get_summary_text(owner)


async def test_single_reading_is_not_repeated_as_a_range_or_average(owner):
    await save_observation(owner, "oxygen_saturation", 96)

    assert "96% Latest Jul 17 · 1 reading Within the limits" in await get_summary_text(owner)


async def test_weight_shows_its_first_value_and_the_dashboards_change(owner):
    await save_daily_values(owner, "weight", [70.2, 70, 71.4, 72.5])

    assert "70.2 on Jul 14 · Up 2.5 kg since Jul 15" in await get_summary_text(owner)


async def test_weight_change_is_in_the_readers_unit(owner):
    await owner.patch("/me", json={"unitSystem": "us"})
    await save_daily_values(owner, "weight", [70, None, 72])

    assert "Up 4.4 lb since Jul 15" in await get_summary_text(owner)


async def test_fluid_average_skips_unlogged_days_and_today(owner):
    await save_daily_values(owner, "fluid_intake", [1000, None, 1400, 200])

    assert "Average 1200 ml a day On the 2 days logged before Jul 17" in await get_summary_text(
        owner
    )


async def test_absent_symptom_is_not_listed(owner):
    await save_observation(owner, "chest_pain", severity="none")

    assert "Chest pain" not in await get_summary_text(owner)


async def test_help_shows_the_usual_and_the_latest_level(owner):
    levels = ["total", "limited", "limited"]
    rows = [
        build_row("bathing", adlLevel=level, observedAt=format_time_ago(days=days_ago))
        for days_ago, level in enumerate(levels)
    ]
    await save_rows(owner, *rows)

    assert "Bathing A little help Full help, Jul 17" in await get_summary_text(owner)
