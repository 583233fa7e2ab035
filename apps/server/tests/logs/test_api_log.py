import asyncio
import socket
from unittest.mock import ANY

import httpx
import pytest
import uvicorn

from kithnote.logs.configuration import configure_logging


@pytest.fixture
def send_request(app, read_log):
    """Serve one request through uvicorn, whose own log lines are part of what is tested."""

    async def send_request(path, **options):
        server = uvicorn.Server(uvicorn.Config(app, lifespan="off"))
        configure_logging()
        with socket.create_server(("127.0.0.1", 0)) as listener:
            serving = asyncio.create_task(server.serve([listener]))
            url = f"http://127.0.0.1:{listener.getsockname()[1]}{path}"
            async with httpx.AsyncClient(trust_env=False) as client:
                response = await client.get(url, **options)
            server.should_exit = True
            await serving
        return response

    return send_request


@pytest.fixture
def failing_path(app):
    async def raise_error():
        raise ValueError("chest pain")

    app.add_api_route("/failure", raise_error)
    return "/failure"


async def test_request_is_logged_without_its_query_string_or_token(owner, send_request, read_log):
    response = await send_request(
        f"/circles/{owner.circle_id}/observations?search=incontinence",
        headers={"Authorization": f"Bearer {owner.access_token}"},
    )

    assert read_log() == [
        {
            "event": "request_finished",
            "level": "info",
            "method": "GET",
            "route": "/circles/{circle_id}/observations",
            "status": 200,
            "request_id": response.headers["x-request-id"],
            "duration_ms": ANY,
            "timestamp": ANY,
        }
    ]


async def test_unknown_path_is_not_logged(send_request, read_log):
    await send_request("/chest-pain")

    [line] = read_log()

    assert (line["route"], line["status"]) == (None, 404)


async def test_exception_is_logged_with_the_request_id(send_request, failing_path, read_log):
    response = await send_request(failing_path)

    _, line = read_log()

    assert line["request_id"] == response.headers["x-request-id"]
    assert line["exception"]["type"] == "builtins.ValueError"
    assert "raise_error" in line["exception"]["stack"][-1]


async def test_exception_message_is_not_logged(send_request, failing_path, capsys):
    await send_request(failing_path)

    assert "chest pain" not in "".join(capsys.readouterr())


async def test_token_in_an_invalid_response_is_not_logged(app, owner, send_request, capsys):
    async def return_invalid_response() -> int:
        return owner.refresh_token

    app.add_api_route("/invalid-response", return_invalid_response)

    await send_request("/invalid-response")

    output = "".join(capsys.readouterr())
    assert "ResponseValidationError" in output
    assert owner.refresh_token not in output
