from sqlalchemy import func, select

from kithnote.observations.models import Observation
from tests.factories.messages import build_message, post_message, save_drafts, send_text
from tests.factories.observations import build_row, save_rows


async def get_review(author, message):
    return (await author.get_json(f"messages/{message['id']}"))["message"]["review"]


async def test_discard_deletes_the_drafts(owner, session_factory):
    message = (await send_text(owner))["message"]

    await owner.post(f"messages/{message['id']}/discard")

    async with session_factory() as session:
        assert await session.scalar(select(func.count(Observation.id))) == 0


async def test_discarded_message_gets_no_new_drafts(owner):
    message = build_message()
    await post_message(owner, message)
    await owner.post(f"messages/{message['id']}/discard")

    review = (await post_message(owner, message))["message"]["review"]

    assert (review["status"], review["drafts"]) == ("discarded", [])


async def test_saved_message_gets_no_new_drafts(owner):
    message = build_message()
    await save_drafts(owner, await post_message(owner, message))

    review = (await post_message(owner, message))["message"]["review"]

    assert (review["status"], review["drafts"]) == ("saved", [])


async def test_discard_does_not_undo_a_save(owner):
    exchange = await send_text(owner)
    await save_drafts(owner, exchange)

    await owner.post(f"messages/{exchange['message']['id']}/discard")

    assert (await get_review(owner, exchange["message"]))["status"] == "saved"


async def test_only_the_author_discards_a_message(owner, contributor):
    message = (await send_text(contributor))["message"]

    assert (await owner.post(f"messages/{message['id']}/discard")).status_code == 404


async def test_manual_entry_during_a_retry_prevents_its_drafts(owner, extractor, failed_message):
    retry = await extractor.start_blocked(post_message(owner, failed_message))
    await save_rows(owner, build_row("weight", 71.4), sourceMessageId=failed_message["id"])

    await extractor.finish_blocked(retry)

    review = await get_review(owner, failed_message)
    assert (review["status"], review["capturedCount"]) == ("saved", 0)


async def test_author_removed_during_extraction_gets_no_reply(owner, contributor, extractor):
    request = await extractor.start_blocked(contributor.post("extract", json=build_message()))
    (await owner.delete(f"members/{contributor.user_id}")).raise_for_status()

    [response] = await extractor.finish_blocked(request)

    assert response.status_code == 404
