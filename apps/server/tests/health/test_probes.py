import pytest


async def test_server_with_a_database_is_ready(client):
    assert (await client.get("/ready")).status_code == 204


class TestUnreachableDatabase:
    @pytest.fixture
    def database_url(self, unused_tcp_port):
        return f"postgresql://127.0.0.1:{unused_tcp_port}/kithnote"

    async def test_server_is_alive(self, client):
        assert (await client.get("/health")).status_code == 204

    async def test_server_is_not_ready(self, client):
        assert (await client.get("/ready")).status_code == 503

    async def test_request_gets_a_retryable_problem(self, client):
        response = await client.post("/auth/refresh", json={"refreshToken": "token"})

        assert (response.status_code, response.json()["code"]) == (503, "database_unavailable")
