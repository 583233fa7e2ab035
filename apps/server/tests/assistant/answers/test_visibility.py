import pytest

from kithnote.assistant.answers.service import UNSUPPORTED_TEXT
from kithnote.assistant.reads import WITHDRAWN_REPLY_TEXT
from tests.factories.messages import get_reply_text, insert_message, send_text
from tests.factories.observations import build_row, edit_observation, save_observation, save_rows

FALL_QUESTION = "When did she last fall?"


@pytest.mark.parametrize(
    "question",
    [
        FALL_QUESTION,
        "How much did she drink today?",
        "How has her weight been this month?",
        "How was she today?",
        "Any open concerns?",
        "Has she had any lows?",
        "When did she first fall?",
        "Has she had her pills?",
        "Any news on the catheter?",
    ],
)
async def test_hidden_observations_change_no_answer(owner, contributor, question):
    expected_answer = await get_reply_text(contributor, question)
    await save_rows(
        owner,
        build_row("fall", sensitive=True),
        build_row("fluid_intake", 240, sensitive=True),
        build_row("weight", 70, sensitive=True),
        build_row("blood_glucose", 58, sensitive=True),
        build_row("medication_taken", sensitive=True),
        build_row("other", valueText="catheter changed", sensitive=True),
    )

    assert await get_reply_text(contributor, question) == expected_answer


async def test_member_with_access_is_answered_from_sensitive_observations(owner, contributor):
    await save_observation(contributor, "fall", valueText="bathroom", sensitive=True)

    assert "bathroom" in await get_reply_text(owner, FALL_QUESTION)


async def test_other_circles_change_no_answer(owner, members):
    await save_observation(await members.create_owner("Sam"), "fall")

    assert await get_reply_text(owner, FALL_QUESTION) == "Fall: none recorded."


async def test_search_skips_the_quotes_of_a_private_message(owner, contributor, session_factory):
    message_id = await insert_message(session_factory, owner, "fell in the casino")
    row = build_row("fall", sourceText="fell in the casino")
    await save_rows(owner, row, sourceMessageId=message_id, shareMessage=False)

    assert "Fall" in await get_reply_text(owner, "Any news on the casino?")
    assert await get_reply_text(contributor, "Any news on the casino?") == UNSUPPORTED_TEXT


@pytest.mark.parametrize("question", [FALL_QUESTION, "Any open concerns?"])
async def test_answer_is_withdrawn_when_its_observation_becomes_hidden(
    owner, contributor, question
):
    fall = await save_observation(owner, "fall", valueText="bathroom")
    await send_text(contributor, question)

    await edit_observation(owner, fall, sensitive=True)

    [reply, _question] = await contributor.list_items("messages")
    assert reply["text"].startswith(WITHDRAWN_REPLY_TEXT)
    assert reply["links"] == []


async def test_answer_is_withdrawn_when_its_observation_is_deleted(owner):
    fall = await save_observation(owner, "fall", valueText="bathroom")
    await send_text(owner, FALL_QUESTION)

    await owner.delete(f"observations/{fall['id']}")

    [reply, _question] = await owner.list_items("messages")
    assert reply["text"].startswith(WITHDRAWN_REPLY_TEXT)
