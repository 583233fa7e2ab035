from datetime import timedelta

import pytest
from sqlalchemy import func, select

from kithnote.assistant.attempts import MAX_ATTEMPT_COUNT
from kithnote.extraction.types import ExtractionError
from kithnote.observations.models import Observation
from kithnote.worker import build_periodic_jobs
from tests.factories.messages import build_message, post_message, send_text

MODEL_ERROR = ExtractionError("The model server returned status 500.")
EMERGENCY_TEXT = "She is unresponsive"


@pytest.fixture
def run_worker_after(settings, gateways, session_factory, time_machine):
    async def run_worker_after(**delay):
        time_machine.shift(timedelta(**delay))
        await build_periodic_jobs(settings, gateways)["retry_due_extractions"].run(session_factory)

    return run_worker_after


async def get_exchange(author, message):
    return await author.get_json(f"messages/{message['id']}")


async def test_failure_keeps_the_message_as_failed(owner, failed_message):
    message = (await get_exchange(owner, failed_message))["message"]

    assert (message["text"], message["syncState"]) == (failed_message["text"], "failed")


async def test_unexpected_error_marks_the_message_failed(owner, extractor):
    extractor.error = ValueError()

    assert (await send_text(owner))["message"]["syncState"] == "failed"


async def test_emergency_advice_leads_the_reply_when_extraction_fails(owner, extractor):
    extractor.error = MODEL_ERROR

    reply = (await send_text(owner, EMERGENCY_TEXT))["reply"]

    assert reply["text"].startswith("Call your local emergency services now.")


async def test_emergency_advice_is_readable_before_extraction_ends(owner, extractor):
    message = build_message(EMERGENCY_TEXT)
    request = await extractor.start_blocked(post_message(owner, message))

    exchange = await get_exchange(owner, message)

    await extractor.finish_blocked(request)
    assert exchange["isEmergency"]


async def test_extraction_holds_no_database_connection(owner, extractor, session_factory):
    request = await extractor.start_blocked(send_text(owner))

    connection_count = session_factory.kw["bind"].pool.checkedout()

    await extractor.finish_blocked(request)
    assert connection_count == 0


async def test_retry_replaces_the_failure_reply(owner, failed_message):
    await post_message(owner, failed_message)

    [reply, _message] = await owner.list_items("messages")
    assert reply["text"].startswith("Thanks.")


async def test_worker_extracts_a_failed_message(owner, failed_message, run_worker_after):
    await run_worker_after(seconds=10)

    [draft] = (await get_exchange(owner, failed_message))["observations"]
    assert draft["valueNumber"] == 71.4


async def test_worker_tells_the_author_that_drafts_are_ready(
    owner, failed_message, sockets, run_worker_after
):
    socket = await sockets.connect_member(owner)
    await socket.drain_events()

    await run_worker_after(seconds=10)

    expected_payload = {"circleId": str(owner.circle_id), "ids": [failed_message["id"]]}
    assert await socket.drain_events() == [("extraction:ready", expected_payload)]


@pytest.mark.usefixtures("failed_message")
@pytest.mark.parametrize(("delay_seconds", "expected_attempt_count"), [(10, 2), (20, 3)])
async def test_delay_doubles_after_the_second_failure(
    extractor, run_worker_after, delay_seconds, expected_attempt_count
):
    extractor.error = MODEL_ERROR
    await run_worker_after(seconds=10)

    await run_worker_after(seconds=delay_seconds)

    assert len(extractor.inputs) == expected_attempt_count


@pytest.mark.usefixtures("failed_message")
async def test_worker_stops_at_the_attempt_limit(extractor, run_worker_after):
    extractor.error = MODEL_ERROR

    for _ in range(MAX_ATTEMPT_COUNT + 1):
        await run_worker_after(hours=1)

    assert len(extractor.inputs) == MAX_ATTEMPT_COUNT


async def test_worker_skips_a_discarded_message(owner, extractor, failed_message, run_worker_after):
    await owner.post(f"messages/{failed_message['id']}/discard")

    await run_worker_after(hours=1)

    assert len(extractor.inputs) == 1


async def test_worker_finishes_an_interrupted_request(owner, extractor, run_worker_after):
    message = build_message()
    request = await extractor.start_blocked(post_message(owner, message))
    request.cancel()
    await extractor.finish_blocked()

    await run_worker_after(seconds=60)

    assert len((await get_exchange(owner, message))["observations"]) == 1


async def test_concurrent_retries_give_one_set_of_drafts(
    owner, extractor, failed_message, run_worker_after, session_factory
):
    attempts = [
        await extractor.start_blocked(post_message(owner, failed_message)),
        await extractor.start_blocked(post_message(owner, failed_message)),
        await extractor.start_blocked(run_worker_after(seconds=10)),
    ]

    first_exchange, second_exchange, _ = await extractor.finish_blocked(*attempts)

    assert first_exchange["observations"] == second_exchange["observations"]
    async with session_factory() as session:
        assert await session.scalar(select(func.count(Observation.id))) == 1
