from kithnote.assistant.questions.service import MEDICAL_ADVICE_TEXT, TOO_MANY_QUESTIONS_TEXT
from tests.factories.medications import create_medication, save_dose
from tests.factories.messages import get_reply_text, send_text
from tests.factories.observations import build_blood_pressure_rows, save_observation, save_rows

FALL_QUESTION = "When did she last fall?"
FLUID_QUESTION = "How much did she drink today?"
THIS_MORNING = "2026-03-18T08:00-04:00"
YESTERDAY = "2026-03-17T08:00-04:00"


async def test_latest_answer_says_when_where_and_who(owner, contributor):
    await save_observation(contributor, "fall", observedAt="2026-01-05T09:00-05:00")
    await save_observation(
        contributor, "fall", valueText="in the bathroom", observedAt="2026-02-12T15:00-05:00"
    )

    assert await get_reply_text(owner, FALL_QUESTION) == (
        "Last recorded: Fall (in the bathroom) on February 12 at 3:00 PM, logged by Maria."
    )


async def test_answer_links_to_the_observation(owner):
    fall = await save_observation(owner, "fall", observedAt=THIS_MORNING)

    reply = (await send_text(owner, FALL_QUESTION))["reply"]

    expected_label = "Fall today at 8:00 AM, logged by you"
    assert reply["links"] == [{"observationId": fall["id"], "label": expected_label}]


async def test_question_gives_no_draft(owner):
    assert (await send_text(owner, FALL_QUESTION))["observations"] == []


async def test_absent_symptom_is_not_its_latest_occurrence(owner):
    await save_observation(owner, "cough", severity="none")

    assert await get_reply_text(owner, "When did she last cough?") == "Cough: none recorded."


async def test_general_word_covers_its_specific_items(owner):
    await save_observation(owner, "back_pain", 6)

    assert "Back pain (mild, 6/10)" in await get_reply_text(owner, "Was she in pain today?")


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


async def test_empty_period_is_none_recorded_with_the_latest_reading(owner):
    await save_observation(owner, "fluid_intake", 240, observedAt=YESTERDAY)

    assert await get_reply_text(owner, FLUID_QUESTION) == (
        "Fluids: none recorded today.\n"
        "Last recorded: Fluids (240 ml) yesterday at 8:00 AM, logged by you."
    )


async def test_weight_summary_gives_range_latest_and_change(owner):
    await save_observation(owner, "weight", 70, observedAt="2026-03-01T08:00-05:00")
    await save_observation(owner, "weight", 72.5, observedAt=YESTERDAY)
    await save_observation(owner, "weight", 71.4, observedAt=THIS_MORNING)

    assert await get_reply_text(owner, "How has her weight been this month?") == (
        "Weight: 3 readings in March, between 70.0 kg and 72.5 kg. "
        "The latest is 1.4 kg more than on March 1. Last entry:\n"
        "• Weight (71.4 kg) today at 8:00 AM, logged by you"
    )


async def test_summary_mentions_readings_beyond_the_scale_of_the_meter(owner):
    await save_observation(owner, "blood_glucose", valueText="HI", observedAt=YESTERDAY)
    await save_observation(owner, "blood_glucose", 100)
    await save_observation(owner, "blood_glucose", 140)

    reply_text = await get_reply_text(owner, "How has her blood sugar been this week?")

    assert "average was 120 mg/dL. The numbers leave out 1 where the meter read HI" in reply_text


async def test_blood_pressure_is_answered_as_a_pair(owner):
    await save_rows(owner, *build_blood_pressure_rows(132, 78))

    assert "(132/78 mmHg)" in await get_reply_text(owner, "What was her last BP?")


async def test_answer_about_doses_tells_missed_from_given(owner):
    medication = await create_medication(owner, name="Lasix")
    await save_dose(owner, medication, "medication_missed")

    assert "Missed medication (Lasix)" in await get_reply_text(owner, "Did she take her Lasix?")


async def test_overview_lists_incidents_first(owner):
    await save_observation(owner, "fall", observedAt=THIS_MORNING)
    await save_observation(owner, "lunch", 50, observedAt="2026-03-18T12:00-04:00")

    assert await get_reply_text(owner, "How was she today?") == (
        "2 entries recorded today.\n"
        "• Fall today at 8:00 AM, logged by you\n"
        "• Lunch (50%) today at 12:00 PM, logged by you"
    )


async def test_medication_list_gives_names_without_doses(owner):
    await create_medication(owner, name="Lasix", dose="40 mg")

    reply_text = await get_reply_text(owner, "What medications is she on?")

    assert reply_text.startswith("On the medication list: Lasix.")


async def test_allergy_question_without_allergies_is_none_recorded(owner):
    assert await get_reply_text(owner, "Does she have any allergies?") == (
        "Allergies: none recorded."
    )


async def test_dosing_question_gets_no_dose(owner):
    await create_medication(owner, name="Lasix", dose="40 mg")

    assert await get_reply_text(owner, "How much Lasix should I give?") == MEDICAL_ADVICE_TEXT


async def test_reply_says_when_it_leaves_questions_unanswered(owner):
    reply_text = await get_reply_text(owner, "Any falls? Any pain? Any cough? Any rash?")

    assert reply_text.endswith(TOO_MANY_QUESTIONS_TEXT)
