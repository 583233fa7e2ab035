import json
import socket
from decimal import Decimal

import pytest
from pydantic import SecretStr

from kithnote.catalog.service import CATALOG
from kithnote.extraction.model.extractor import ModelExtractor
from kithnote.extraction.types import ExtractionError, HistoryMessage


async def test_rows_of_the_model_become_observations(extractor, build_input):
    text = "She ate half her oatmeal, seemed confused after lunch, weight 71.4 kg"

    observations = await extractor.extract_observations(build_input(text))

    assert [(row.item_code, row.value_number, row.unit) for row in observations] == [
        ("breakfast", 50, "%"),
        ("confusion", None, None),
        ("weight", Decimal("71.4"), "kg"),
    ]


async def test_invented_code_becomes_other_with_the_quoted_words(extractor, build_input):
    [observation] = await extractor.extract_observations(build_input("Her nails look brittle"))

    assert (observation.item_code, observation.value_text) == ("other", "nails look brittle")


async def test_row_with_an_invented_quote_is_dropped(extractor, build_input):
    assert await extractor.extract_observations(build_input("She had a quiet day")) == []


async def test_request_carries_the_summary_and_history(extractor, build_input, model_server):
    history = [HistoryMessage("user", "Sugar was 210")]

    await extractor.extract_observations(
        build_input("It's 140 now", context_summary="Uses a walker", history=history)
    )

    request = json.loads(model_server.last_request_body["messages"][1]["content"])
    assert request["context_summary"] == "Uses a walker"
    assert request["history"] == [{"sender": "user", "text": "Sugar was 210"}]


async def test_instructions_list_every_catalog_code(extractor, build_input, model_server):
    await extractor.extract_observations(build_input("Hello"))

    instructions = model_server.last_request_body["messages"][0]["content"]
    assert [item.code for item in CATALOG.items if f"\n{item.code} |" not in instructions] == []


async def test_api_key_is_sent_as_a_bearer_token(build_input, model_server):
    extractor = ModelExtractor(model_server.base_url, "stand-in", SecretStr("test-key"))

    await extractor.extract_observations(build_input("Hello"))

    assert model_server.last_request_headers["Authorization"] == "Bearer test-key"


@pytest.mark.parametrize(
    ("text", "expected_reason"),
    [
        ("simulate rate limit", "status 429"),
        ("simulate server error", "status 500"),
        ("simulate refusal", "refused"),
        ("simulate prose", "JSON schema"),
        ("simulate truncated JSON", "JSON schema"),
        ("simulate token limit", "finish_reason length"),
        ("simulate oversized response", "exceeded 256000 bytes"),
    ],
)
async def test_unusable_response_is_an_error(extractor, build_input, text, expected_reason):
    with pytest.raises(ExtractionError, match=expected_reason):
        await extractor.extract_observations(build_input(text))


async def test_timeout_bounds_a_response_that_keeps_streaming(build_input, model_server):
    extractor = ModelExtractor(model_server.base_url, "stand-in", timeout_seconds=0.5)

    with pytest.raises(ExtractionError, match=r"exceeded 0\.5 s"):
        await extractor.extract_observations(build_input("simulate slow response"))


async def test_refused_connection_is_an_error(build_input):
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        extractor = ModelExtractor(f"http://127.0.0.1:{bound_socket.getsockname()[1]}", "stand-in")

        with pytest.raises(ExtractionError, match="ConnectError"):
            await extractor.extract_observations(build_input("Hello"))
