from base64 import urlsafe_b64encode
from uuid import uuid4

import pytest

from tests.contract.extreme_requests import generate_extreme_requests
from tests.contract.routes import list_routes_with_input
from tests.factories.sockets import serve_sockets

JSON_HEADERS = {"Content-Type": "application/json"}
READ_PATHS = [
    "/circles",
    "observations",
    "messages",
    "concerns",
    "dashboard",
    "doses",
    "export?format=csv",
    "export?format=fhir",
    "export?format=pdf",
]


@pytest.mark.parametrize("route", list_routes_with_input(), ids=str)
async def test_extreme_value_breaks_neither_its_request_nor_later_reads(route, path_values, owner):
    for url, body in generate_extreme_requests(route, path_values):
        response = await owner.request(route.method, url, JSON_HEADERS, content=body)
        assert not response.is_server_error, (url, body)

    for path in READ_PATHS:
        assert (await owner.get(path)).is_success, path


@pytest.mark.parametrize(
    "body",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b'{"displayName": "Le', id="truncated"),
        pytest.param(b'{"displayName": "\xff"}', id="invalid UTF-8"),
        pytest.param(b"[" * 100_000, id="nested beyond the parser's depth"),
        pytest.param(b'{"displayName": %s}' % (b"[" * 500 + b"]" * 500), id="deeply nested"),
        pytest.param(b'{"displayName": %s}' % (b"9" * 5000), id="5,000 digits"),
    ],
)
async def test_malformed_body_is_rejected(owner, body):
    assert (await owner.patch("/me", JSON_HEADERS, content=body)).is_client_error


async def test_lone_surrogate_in_a_key_is_rejected(owner):
    body = r'{"checksums": {"\ud800": ""}}'

    assert (await owner.post("observations/sync", JSON_HEADERS, content=body)).status_code == 422


async def test_validation_stops_at_the_first_invalid_key(owner):
    response = await owner.post("observations/sync", json={"checksums": {"a": "", "b": ""}})

    assert len(response.json()["errors"]) == 1


async def test_lone_surrogate_in_a_socket_token_is_rejected(app):
    async with serve_sockets(app) as sockets:
        socket = await sockets.send_handshake({"token": "\ud800"})

        assert await socket.receive_event() == ("connect_error", {"message": "invalid_request"})


@pytest.mark.parametrize("path", ["observations", "messages", "concerns", "/notifications"])
async def test_invalid_cursor_is_rejected(owner, path):
    sort_keys = ["[]", f'["0001-01-01T00:00:00+23:59", "{uuid4()}"]', f'[NaN, "{uuid4()}"]']
    cursors = ["a", "é", "\x00", *[urlsafe_b64encode(key.encode()).decode() for key in sort_keys]]

    responses = [await owner.get(path, params={"cursor": cursor}) for cursor in cursors]

    assert {response.json()["code"] for response in responses} == {"invalid_cursor"}
