import pytest

from kithnote.assistant.replies.bereavement import CONDOLENCE_TEXTS, needs_condolence
from kithnote.assistant.replies.small_talk import (
    HOW_TO_CORRECT_TEXT,
    NOTHING_FOUND_TEXT,
    answer_small_talk,
)
from tests.factories.messages import get_reply_text, send_text


@pytest.mark.parametrize(
    "text",
    [
        "Mom passed away this morning",
        "Ruth died last night.",
        "Just to let you know she has passed",
        "She died at 3. She stopped breathing and the hospice nurse came",
    ],
)
async def test_death_gets_only_a_condolence(owner, text):
    assert await get_reply_text(owner, text) == "\n\n".join(CONDOLENCE_TEXTS)


async def test_unexpected_death_with_an_emergency_sign_stays_an_emergency(owner):
    assert (await send_text(owner, "She is dead! She is not breathing"))["isEmergency"]


@pytest.mark.parametrize(
    "text",
    [
        "She passed out",
        "She passed gas",
        "She is dead tired",
        "My phone died",
        "She keeps saying Dad died",
        "Dad died ten years ago",
    ],
)
def test_other_use_of_the_words_gets_no_condolence(text):
    assert not needs_condolence(text, "Ruth", None)


@pytest.mark.parametrize(
    ("text", "expected_start"),
    [
        ("ok thank you so much 🙏", "You’re welcome."),
        ("goodnight", "Take care."),
        ("Nothing new today, she’s fine", "Good to hear."),
        ("Same as yesterday", "Thanks for checking in."),
        ("I don't know", "That’s okay."),
        ("my brother is useless", "That sounds hard"),
        ("help!", "If this is an emergency"),
        ("scratch that", HOW_TO_CORRECT_TEXT),
        ("actually it was breakfast", HOW_TO_CORRECT_TEXT),
        ("The mail has arrived", NOTHING_FOUND_TEXT),
    ],
)
def test_remark_gets_a_fitting_reply(text, expected_start):
    assert answer_small_talk(text).startswith(expected_start)
