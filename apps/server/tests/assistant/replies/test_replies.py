import pytest

from kithnote.assistant.replies.acknowledgment import REVIEW_REMINDER_TEXT
from kithnote.assistant.replies.composition import STRAIN_TEXT
from kithnote.assistant.replies.emergency_advice import CALL_ADVICE, get_emergency_advice
from kithnote.extraction.emergency import EmergencyKind
from tests.factories.messages import get_reply_text, save_drafts, send_text
from tests.factories.observations import save_observation

YESTERDAY = "2026-03-17T08:00-04:00"


async def test_reply_ends_with_the_footer(owner):
    reply = (await send_text(owner))["reply"]

    assert reply["text"].endswith("\n\nKithnote is not a diagnosis tool.")


async def test_reply_notes_one_change(owner):
    await save_observation(owner, "weight", 70, observedAt=YESTERDAY)
    await save_observation(owner, "heart_rate", 70, observedAt=YESTERDAY)

    reply_text = await get_reply_text(owner, "pulse 80, weight 71.4 kg")

    assert reply_text == f"Thanks. Weight is 1.4 kg more than yesterday. {REVIEW_REMINDER_TEXT}"


async def test_small_change_is_skipped_for_a_larger_one(owner):
    await save_observation(owner, "weight", 70, observedAt=YESTERDAY)
    await save_observation(owner, "heart_rate", 70, observedAt=YESTERDAY)

    reply_text = await get_reply_text(owner, "pulse 95, weight 70.1 kg")

    assert reply_text.startswith("Thanks. Heart rate is 25 bpm higher than yesterday.")


async def test_change_is_in_the_units_of_the_author(owner):
    await owner.patch("/me", json={"unitSystem": "us"})
    await save_observation(owner, "temperature", 37, unit="°C", observedAt=YESTERDAY)

    assert "1.0 °F higher than yesterday" in await get_reply_text(owner, "temperature 99.6 F")


async def test_back_dated_reading_is_compared_on_its_own_day(owner):
    await save_observation(owner, "heart_rate", 70, observedAt=YESTERDAY)

    reply_text = await get_reply_text(owner, "pulse was 90 yesterday at 5pm")

    assert "Heart rate yesterday was 20 bpm higher than earlier that day." in reply_text


async def test_blood_sugar_within_range_is_not_compared(owner):
    await save_observation(owner, "blood_glucose", 120, observedAt=YESTERDAY)

    assert await get_reply_text(owner, "sugar 190") == f"Thanks. {REVIEW_REMINDER_TEXT}"


async def test_recheck_in_one_message_is_the_latest_reading(owner):
    await save_drafts(owner, await send_text(owner, "pulse 90, recheck pulse 80, recheck pulse 70"))

    assert "70 bpm" in await get_reply_text(owner, "What was her last pulse?")


async def test_hidden_reading_is_not_compared(owner, contributor):
    await save_observation(owner, "weight", 70, observedAt=YESTERDAY, sensitive=True)

    assert await get_reply_text(contributor, "weight 71.4 kg") == f"Thanks. {REVIEW_REMINDER_TEXT}"


async def test_exhausted_caregiver_gets_a_kind_answer(owner):
    exchange = await send_text(owner, "I'm so exhausted")

    assert exchange["reply"]["text"].startswith(STRAIN_TEXT)


async def test_exhaustion_of_the_caregiver_gives_no_draft(owner):
    exchange = await send_text(owner, "I'm so exhausted")

    assert exchange["observations"] == []


async def test_reply_to_an_emergency_is_only_the_advice(owner):
    reply_text = await get_reply_text(owner, "She fell and is unresponsive")

    assert reply_text == get_emergency_advice(EmergencyKind.CONSCIOUSNESS)


@pytest.mark.parametrize("kind", EmergencyKind)
def test_advice_for_every_emergency_starts_with_the_call(kind):
    assert get_emergency_advice(kind).startswith(CALL_ADVICE)
