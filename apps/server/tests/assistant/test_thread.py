import pytest

from tests.factories.messages import save_drafts, send_text


@pytest.fixture
async def shared_exchange(contributor):
    exchange = await send_text(contributor)
    await save_drafts(contributor, exchange, shareMessage=True)
    return exchange


async def test_thread_lists_each_reply_before_its_message(owner):
    older = await send_text(owner, "Hello")
    newer = await send_text(owner, "Thanks")

    messages = await owner.list_items("messages")

    assert messages == [newer["reply"], newer["message"], older["reply"], older["message"]]


async def test_messages_of_one_instant_are_paged_once_each(owner):
    exchanges = [await send_text(owner, "Hello", sentAt="2026-03-18T12:00:00Z") for _ in range(3)]

    first_page = await owner.get_json("messages", limit=2)
    second_page = await owner.get_json("messages", limit=2, cursor=first_page["nextCursor"])

    replies = (first_page["items"] + second_page["items"])[::2]
    expected_ids = sorted(exchange["message"]["id"] for exchange in exchanges)
    assert sorted(reply["replyToId"] for reply in replies) == expected_ids


async def test_unshared_message_is_not_in_the_thread_of_the_owner(owner, contributor):
    await save_drafts(contributor, await send_text(contributor))

    assert await owner.list_items("messages") == []


async def test_unshared_message_cannot_be_read_by_id(owner, contributor):
    message = (await send_text(contributor))["message"]

    assert (await owner.get(f"messages/{message['id']}")).status_code == 404


async def test_unshared_message_sends_no_event_to_other_members(owner, contributor, sockets):
    socket = await sockets.connect_member(owner)

    await send_text(contributor)

    assert await socket.drain_events() == []


@pytest.mark.usefixtures("shared_exchange")
async def test_circle_sees_a_shared_message_without_its_reply_or_review(viewer):
    [message] = await viewer.list_items("messages")

    assert (message["authorName"], message["sender"], message["review"]) == ("Maria", "user", None)


async def test_reply_to_a_shared_message_cannot_be_read_by_id(owner, shared_exchange):
    assert (await owner.get(f"messages/{shared_exchange['reply']['id']}")).status_code == 404


async def test_non_member_cannot_read_the_thread(non_member):
    assert (await non_member.get("messages")).status_code == 404


@pytest.mark.parametrize(
    ("text", "expected_default"),
    [("Weight 71.4 kg.", True), ("Weight 71.4 kg. My brother is useless.", False)],
)
async def test_sharing_is_the_default_only_if_every_sentence_gave_a_draft(
    owner, text, expected_default
):
    review = (await send_text(owner, text))["message"]["review"]

    assert review["isSharedByDefault"] is expected_default
