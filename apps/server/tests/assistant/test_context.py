from datetime import timedelta

import pytest

from kithnote.catalog.enums import ItemKind
from kithnote.catalog.service import CATALOG
from tests.factories.messages import post_message, save_drafts, send_text
from tests.factories.observations import build_row, edit_observation, save_observation, save_rows


@pytest.fixture
def get_next_input(extractor):
    async def get_next_input(author):
        await send_text(author, "Hello")
        return extractor.inputs[-1]

    return get_next_input


async def test_summary_has_baseline_notes_and_the_latest_reading(members, get_next_input):
    owner = await members.create_owner(baselineNotes="Uses a walker.")
    await save_observation(owner, "weight", 70, observedAt="2026-03-16T08:00-04:00")
    await save_observation(owner, "weight", 71, observedAt="2026-03-17T08:00-04:00")

    summary = (await get_next_input(owner)).context_summary

    assert summary == "Uses a walker.\nWeight (71.0 kg) yesterday at 8:00 AM"


async def test_summary_follows_an_edit(owner, get_next_input):
    await edit_observation(owner, await save_observation(owner, "weight", 70), valueNumber=72)

    assert "72.0 kg" in (await get_next_input(owner)).context_summary


async def test_summary_follows_a_deletion(owner, get_next_input):
    observation = await save_observation(owner, "weight", 70)
    await owner.delete(f"observations/{observation['id']}")

    assert (await get_next_input(owner)).context_summary == ""


async def test_summary_omits_sensitive_observations_even_for_their_author(owner, get_next_input):
    await save_observation(owner, "low_mood", sensitive=True)

    assert (await get_next_input(owner)).context_summary == ""


async def test_summary_omits_drafts(owner, get_next_input):
    await send_text(owner, "weight 71.4 kg")

    assert (await get_next_input(owner)).context_summary == ""


async def test_summary_has_at_most_2000_characters(owner, get_next_input):
    symptoms = [item for item in CATALOG.items if item.kind == ItemKind.SYMPTOM][:40]
    await save_rows(owner, *(build_row(item.code, valueText="detail " * 20) for item in symptoms))

    assert 1800 < len((await get_next_input(owner)).context_summary) <= 2000


async def test_history_is_the_conversation_of_the_author_in_order(owner, get_next_input):
    exchange = await send_text(owner)

    history = (await get_next_input(owner)).history

    assert [(message.sender, message.text) for message in history] == [
        ("user", exchange["message"]["text"]),
        ("assistant", exchange["reply"]["text"]),
    ]


async def test_history_omits_other_members(owner, contributor, get_next_input):
    await save_drafts(contributor, await send_text(contributor), shareMessage=True)

    assert (await get_next_input(owner)).history == []


async def test_history_omits_messages_older_than_a_day(owner, get_next_input, time_machine):
    await send_text(owner)
    time_machine.shift(timedelta(hours=25))

    assert (await get_next_input(owner)).history == []


async def test_history_of_a_retry_omits_later_messages(owner, extractor, failed_message):
    await send_text(owner, "Hello")

    await post_message(owner, failed_message)

    assert extractor.inputs[-1].history == []


async def test_pronoun_refers_to_the_vital_of_the_previous_message(owner):
    await send_text(owner, "Her blood sugar was 210")

    [draft] = (await send_text(owner, "It's 140 now"))["observations"]

    assert (draft["itemCode"], draft["valueNumber"]) == ("blood_glucose", 140)
