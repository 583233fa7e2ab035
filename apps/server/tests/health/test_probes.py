import pytest
from sqlalchemy import func, select


async def test_server_with_a_database_is_ready(client):
    assert (await client.get("/ready")).status_code == 204


async def test_server_is_ready_after_losing_its_connection(client, session_factory, schema_engine):
    async with session_factory() as session:
        backend_pid = await session.scalar(select(func.pg_backend_pid()))
    with schema_engine.connect() as connection:
        connection.execute(select(func.pg_terminate_backend(backend_pid, 5000)))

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
