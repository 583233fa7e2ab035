import pytest

from tests.factories.messages import send_text


@pytest.fixture
def settings(settings, model_server):
    return settings.model_copy(
        update={"model_base_url": model_server.base_url, "model_name": "stand-in"}
    )


async def test_configured_model_extracts_the_drafts(owner):
    exchange = await send_text(owner, "Her nails look brittle")

    [draft] = exchange["observations"]
    assert (draft["itemCode"], draft["sourceText"]) == ("other", "nails look brittle")


async def test_model_failure_marks_the_message_failed(owner):
    exchange = await send_text(owner, "simulate server error")

    assert exchange["message"]["syncState"] == "failed"
