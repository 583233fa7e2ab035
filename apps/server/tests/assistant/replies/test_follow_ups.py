import pytest

from tests.factories.messages import get_reply_text, send_text
from tests.factories.observations import save_observation

WEIGHT_QUESTION = "Do you have today’s weight?"


@pytest.fixture
async def owner(members):
    return await members.create_owner(conditions=["heart_failure"])


async def test_fall_prompts_a_question_about_the_head(owner):
    reply_text = await get_reply_text(owner, "She fell in the bathroom")

    assert reply_text == "I’m sorry to hear that. Was there any knock to the head?"


async def test_question_is_skipped_if_the_message_answers_it(owner):
    assert "knock" not in await get_reply_text(owner, "She fell but did not hit her head")


async def test_reply_asks_at_most_one_question(owner):
    reply_text = await get_reply_text(owner, "She fell, was a bit confused, and has chills")

    assert reply_text.count("?") == 1


async def test_confirmed_head_injury_gets_advice(owner):
    await send_text(owner, "She fell in the bathroom")

    assert "your local emergency services" in await get_reply_text(owner, "Yes")


async def test_denied_head_injury_gives_no_draft(owner):
    await send_text(owner, "She fell in the bathroom")

    assert (await send_text(owner, "No"))["observations"] == []


async def test_worse_confusion_gets_advice(owner):
    await send_text(owner, "She seemed confused")

    assert "tell the care team today" in await get_reply_text(owner, "yes, a lot")


async def test_condition_prompts_a_question_for_its_daily_vital(owner):
    assert WEIGHT_QUESTION in await get_reply_text(owner, "She ate her lunch")


async def test_symptom_prompts_a_question_for_its_vital(owner):
    assert "Do you have a temperature reading?" in await get_reply_text(owner, "She has chills")


async def test_vital_recorded_today_is_not_asked_for(owner):
    await save_observation(owner, "weight", 70)

    assert WEIGHT_QUESTION not in await get_reply_text(owner, "She ate her lunch")


async def test_vital_awaiting_review_is_not_asked_for(owner):
    await send_text(owner, "weight 71.4 kg")

    assert WEIGHT_QUESTION not in await get_reply_text(owner, "She ate her lunch")


async def test_vital_is_asked_for_only_once(owner):
    await send_text(owner, "She ate her breakfast")

    assert WEIGHT_QUESTION not in await get_reply_text(owner, "She ate her lunch")


async def test_bare_number_answers_the_question_for_weight(owner):
    await send_text(owner, "She ate her lunch")

    [draft] = (await send_text(owner, "71.4"))["observations"]

    assert (draft["itemCode"], draft["valueNumber"], draft["unit"]) == ("weight", 71.4, "kg")


async def test_number_still_answers_the_question_after_a_yes(owner):
    await send_text(owner, "She ate her lunch")
    await send_text(owner, "yes")

    [draft] = (await send_text(owner, "71.4"))["observations"]

    assert draft["itemCode"] == "weight"


@pytest.mark.parametrize("answer", ["I don't know, I wasn't there", "not sure", "Nobody saw it"])
async def test_unwitnessed_fall_gets_the_signs_to_watch_for(owner, answer):
    await send_text(owner, "She fell in the bathroom")

    assert "a knock to the head is possible" in await get_reply_text(owner, answer)


async def test_incident_gets_no_routine_question(owner):
    assert WEIGHT_QUESTION not in await get_reply_text(owner, "She fell but did not hit her head")
