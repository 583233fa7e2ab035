import pytest

from kithnote.assistant.replies.acknowledgment import CRISIS_LINE_TEXT
from tests.factories.medications import create_medication, save_dose
from tests.factories.messages import get_reply_text
from tests.factories.observations import save_observation

THIS_MORNING = "2026-03-18T08:00-04:00"
YESTERDAY = "2026-03-17T08:00-04:00"


@pytest.mark.parametrize(
    ("text", "expected_start"),
    [
        ("BG 58, recheck BG 92", "Low blood sugar: 58 mg/dL (lower limit 70).\nFollow Ruth’s plan"),
        ("BP 190/100", "High blood pressure: 190/100 mmHg.\nMeasure again"),
        ("meter says HI", "High blood sugar: The meter showed HI.\nMeasure again"),
    ],
)
async def test_reply_leads_with_a_reading_outside_the_range(owner, text, expected_start):
    assert (await get_reply_text(owner, text)).startswith(expected_start)


async def test_reading_within_the_own_range_of_the_person_gets_no_warning(owner):
    vital_range = {"itemCode": "oxygen_saturation", "unit": "%", "min": 88, "max": 92}
    await owner.put("vital-ranges", json={"vitalRanges": [vital_range]})

    assert (await get_reply_text(owner, "oxygen 90%")).startswith("Thanks.")


async def test_old_reading_gets_no_advice_to_act_now(owner):
    assert (await get_reply_text(owner, "her sugar was 58 on Sunday")).startswith(
        "Low blood sugar: 58 mg/dL (lower limit 70), on March 15.\n"
        "Make sure Ruth’s care team knows."
    )


async def test_fast_weight_gain_with_heart_failure_gets_its_next_step(members):
    owner = await members.create_owner(conditions=["heart_failure"])
    await save_observation(owner, "weight", 70, observedAt=YESTERDAY)

    assert "Call Ruth’s care team today." in await get_reply_text(owner, "weight 72.5 kg")


@pytest.mark.parametrize("text", ["pulse 400", "weight 714 kg", "weight 47 kg", "BP 80/120"])
async def test_implausible_number_is_questioned_without_an_alarm(owner, text):
    await save_observation(owner, "weight", 74, observedAt=YESTERDAY)

    reply_text = await get_reply_text(owner, text)

    assert "Is that number right?" in reply_text
    assert "care team" not in reply_text


async def test_reply_leads_with_a_dose_that_someone_already_recorded(owner, contributor):
    medication = await create_medication(owner, dailyTimes=["08:00"])
    await save_dose(contributor, medication, observedAt=THIS_MORNING)

    reply_text = await get_reply_text(owner, "gave her Lasix")

    assert reply_text.startswith("Maria already recorded Lasix today at 8:00 AM.")


async def test_recent_as_needed_dose_is_pointed_out(owner):
    await save_dose(owner, await create_medication(owner, name="Tylenol", dailyTimes=[]))

    assert "already recorded Tylenol" in await get_reply_text(owner, "gave her Tylenol")


async def test_dose_of_the_next_slot_is_no_repeat(owner):
    await save_dose(owner, await create_medication(owner), observedAt=THIS_MORNING)

    assert "already" not in await get_reply_text(owner, "gave her Lasix")


async def test_dose_after_a_refusal_is_no_repeat(owner):
    await save_dose(owner, await create_medication(owner), "medication_refused")

    assert "already" not in await get_reply_text(owner, "gave her Lasix")


async def test_suicidal_thoughts_without_intent_get_a_crisis_line(owner):
    assert CRISIS_LINE_TEXT in await get_reply_text(owner, "she says she wishes she was dead")
