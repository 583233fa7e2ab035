import pytest

from kithnote.assistant.replies.composition import POSSIBLE_CORRECTION_TEXT, REPLACEMENT_TEXT
from tests.factories.messages import get_reply_text, save_drafts, send_text
from tests.factories.observations import format_time_ago

CORRECTION = "sorry I meant 120"


async def get_first_review_status(member):
    return (await member.list_items("messages"))[-1]["review"]["status"]


@pytest.mark.parametrize(
    ("text", "correction"), [("sugar was 210", CORRECTION), ("BP 150/90", "oops typo, 140/90")]
)
async def test_corrected_number_discards_the_previous_message(owner, text, correction):
    await send_text(owner, text)

    reply_text = await get_reply_text(owner, correction)

    assert reply_text.startswith(REPLACEMENT_TEXT)
    assert await get_first_review_status(owner) == "discarded"


@pytest.mark.parametrize(
    ("text", "correction"),
    [
        ("she fell, sugar was 210", "I meant sugar 120"),
        ("sugar was 210 at 8am", CORRECTION),
        ("sugar was 210", "sorry, it's 120 now"),
        ("sugar was 210", "I meant to add that her sugar was 120 later"),
    ],
)
async def test_previous_message_stays_open_if_anything_could_be_lost(owner, text, correction):
    await send_text(owner, text)

    await send_text(owner, correction)

    assert await get_first_review_status(owner) == "open"


async def test_correction_long_after_a_message_leaves_it_open(owner):
    await send_text(owner, "sugar was 210", sentAt=format_time_ago(hours=3))

    await send_text(owner, CORRECTION)

    assert await get_first_review_status(owner) == "open"


async def test_correction_leaves_the_message_of_another_member_open(owner, contributor):
    await send_text(contributor, "sugar was 210")

    await send_text(owner, "I meant sugar 120")

    assert await get_first_review_status(contributor) == "open"


async def test_correction_of_a_saved_message_says_how_to_fix_it(owner):
    await save_drafts(owner, await send_text(owner, "sugar was 210"))

    assert (await get_reply_text(owner, CORRECTION)).startswith(POSSIBLE_CORRECTION_TEXT)
