from uuid import uuid4

from tests.factories.dashboard import save_daily_values
from tests.factories.exports import get_summary_text
from tests.factories.medications import create_medication, save_dose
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


async def test_each_fall_has_its_date_and_details(owner):
    await save_observation(owner, "fall", valueText="stairs", observedAt=format_time_ago(days=20))
    await save_observation(owner, "fall", valueText="bathroom")

    assert "Fall Jul 17: bathroom · Jun 27: stairs" in await get_summary_text(owner, rangeDays=30)


async def test_resolved_concern_about_a_corrected_reading_is_left_out(owner):
    heart_rate = await save_observation(owner, "heart_rate", 178)
    [concern] = await owner.list_items("concerns")
    (await owner.post("concerns/resolve", json={"concernIds": [concern["id"]]})).raise_for_status()

    await edit_observation(owner, heart_rate, valueNumber=78)

    assert "178" not in await get_summary_text(owner)


async def test_vital_shows_latest_count_range_and_days_out_of_range(owner):
    await save_daily_values(owner, "heart_rate", [68, 112, 74, None])

    text = await get_summary_text(owner)

    assert "Heart rate · 74 bpm Latest Jul 16 · 3 readings · 68–112 High on 1 day" in text


async def test_blood_pressure_pair_counts_as_one_reading(owner):
    await save_rows(owner, *build_blood_pressure_rows(132, 78))

    assert "132/78 mmHg Latest Jul 17 · 1 reading" in await get_summary_text(owner)


async def test_meter_display_extends_the_range(owner):
    await save_observation(owner, "blood_glucose", valueText="LO")
    await save_observation(owner, "blood_glucose", 120)

    assert "2 readings · LO–120" in await get_summary_text(owner)


async def test_weight_change_is_in_the_readers_unit(owner):
    await owner.patch("/me", json={"unitSystem": "us"})
    await save_daily_values(owner, "weight", [70, None, 72])

    assert "Up 4.4 lb since Jul 15" in await get_summary_text(owner)


async def test_fluid_average_skips_unlogged_days_and_today(owner):
    await save_daily_values(owner, "fluid_intake", [1000, None, 1400, 200])

    assert "Average 1200 ml a day" in await get_summary_text(owner)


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


async def test_medication_shows_its_schedule_and_dose_counts(owner):
    lasix = await create_medication(owner)
    await save_dose(owner, lasix, observedAt=format_time_ago(days=1))
    await save_dose(owner, lasix, "medication_missed")

    assert "Lasix 40 mg, daily at 8 AM, 8 PM 1 given, 1 missed" in await get_summary_text(owner)


async def test_weekly_medication_names_its_days(owner):
    await create_medication(owner, dailyTimes=["08:30"], weekdays=[1, 7])

    assert "Lasix 40 mg, Mon, Sun at 8:30 AM" in await get_summary_text(owner)


async def test_medication_stopped_within_the_period_is_marked(owner):
    await create_medication(owner, dailyTimes=[], stopDate="2026-07-12")

    assert "Lasix 40 mg, as needed · stopped Jul 12" in await get_summary_text(owner)


async def test_medication_stopped_before_the_period_is_left_out(owner):
    await create_medication(owner, stopDate="2026-07-10")

    assert "Lasix" not in await get_summary_text(owner)
