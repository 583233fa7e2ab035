import httpx
import pytest

EXPECTED_HEADERS = {
    "cache-control": "no-store",
    "strict-transport-security": "max-age=31536000; includeSubDomains",
    "x-content-type-options": "nosniff",
}


@pytest.mark.parametrize("path", ["/catalog", "/me", "/unknown"])
async def test_response_has_the_security_headers(client, path):
    response = await client.get(path)

    assert dict(response.headers).items() >= EXPECTED_HEADERS.items()


async def test_unexpected_error_has_the_security_headers(app):
    app.add_api_route("/failure", lambda: 1 / 0)
    transport = httpx.ASGITransport(app, raise_app_exceptions=False)

    async with httpx.AsyncClient(transport=transport) as client:
        response = await client.get("http://testserver/failure")

    assert response.status_code == 500
    assert dict(response.headers).items() >= EXPECTED_HEADERS.items()


async def test_large_response_is_compressed(client):
    response = await client.get("/catalog")

    assert response.headers["content-encoding"] == "gzip"
