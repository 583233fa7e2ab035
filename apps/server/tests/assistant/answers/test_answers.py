import pytest

from kithnote.assistant.answers.service import (
    MEDICAL_ADVICE_TEXT,
    TOO_MANY_QUESTIONS_TEXT,
    UNSUPPORTED_TEXT,
)
from tests.factories.medications import create_medication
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


async def test_empty_period_is_none_recorded_with_the_latest_reading(owner):
    await save_observation(owner, "fluid_intake", 240, observedAt=YESTERDAY)

    assert await get_reply_text(owner, FLUID_QUESTION) == (
        "Fluids: none recorded today.\n"
        "Last recorded: Fluids (240 ml) yesterday at 8:00 AM, logged by you."
    )


async def test_blood_pressure_is_answered_as_a_pair(owner):
    await save_rows(owner, *build_blood_pressure_rows(132, 78))

    assert "(132/78 mmHg)" in await get_reply_text(owner, "What was her last BP?")


async def test_overview_lists_symptoms_before_routine_entries(owner):
    await save_observation(owner, "cough", observedAt=THIS_MORNING)
    await save_observation(owner, "lunch", 50, observedAt="2026-03-18T12:00-04:00")

    assert await get_reply_text(owner, "How was she today?") == (
        "2 entries recorded today.\n"
        "• Cough (mild) today at 8:00 AM, logged by you\n"
        "• Lunch (50%) today at 12:00 PM, logged by you"
    )


async def test_overview_leads_with_every_concern_of_the_period(owner):
    await save_observation(owner, "blood_glucose", 322, observedAt=YESTERDAY)
    await save_observation(owner, "blood_glucose", 58, observedAt=THIS_MORNING)
    await save_observation(owner, "blood_glucose", 120)

    assert (await get_reply_text(owner, "Summarize the week")).startswith(
        "Needs attention:\n"
        "• Low blood sugar today · 58 mg/dL (lower limit 70)\n"
        "• High blood sugar yesterday · 322 mg/dL (upper limit 300)\n"
    )


async def test_symptom_that_was_checked_is_not_called_recorded(owner):
    await save_observation(owner, "dizziness", severity="none", observedAt=YESTERDAY)

    assert await get_reply_text(owner, "Has she been dizzy?") == (
        "Dizziness: none recorded in the last 30 days.\n"
        "Last checked: Dizziness (not present) yesterday at 8:00 AM, logged by you."
    )


async def test_onset_tells_the_current_episode_from_an_old_one(owner):
    for observed_at in ("2026-01-05T09:00-05:00", YESTERDAY, THIS_MORNING):
        await save_observation(owner, "cough", observedAt=observed_at)

    assert await get_reply_text(owner, "When did the cough start?") == (
        "First recorded: Cough (mild) on January 5 at 9:00 AM, logged by you.\n"
        "Again, after a gap of over a week: Cough (mild) yesterday at 8:00 AM, logged by you.\n"
        "Latest: Cough (mild) today at 8:00 AM, logged by you."
    )


async def test_answer_names_the_qualifier_that_it_ignores(owner):
    reply_text = await get_reply_text(owner, "What was her fasting sugar today?")

    assert reply_text.startswith("I can’t answer the “fasting” part.")


async def test_unknown_word_is_searched_for_in_the_text_of_entries(owner):
    await save_observation(owner, "other", valueText="Catheter changed")

    assert "Catheter changed" in await get_reply_text(owner, "Any news on the catheter?")


async def test_body_part_covers_the_items_that_can_be_there(owner):
    await save_observation(owner, "pressure_sore")

    assert "Pressure sore" in await get_reply_text(owner, "How is her heel?")


@pytest.mark.parametrize("question", ["How is the weather?", "When is her next appointment?"])
async def test_question_that_the_record_cannot_answer_says_so(owner, question):
    await save_observation(owner, "medical_appointment")

    assert await get_reply_text(owner, question) == UNSUPPORTED_TEXT


async def test_dosing_question_gets_no_dose(owner):
    await create_medication(owner, name="Lasix", dose="40 mg")

    assert await get_reply_text(owner, "How much Lasix should I give?") == MEDICAL_ADVICE_TEXT


async def test_reply_says_when_it_leaves_questions_unanswered(owner):
    reply_text = await get_reply_text(owner, "Any falls? Any pain? Any cough? Any rash?")

    assert reply_text.endswith(TOO_MANY_QUESTIONS_TEXT)
