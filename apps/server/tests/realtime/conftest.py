import pytest

from tests.factories.sockets import serve_sockets


@pytest.fixture
async def sockets(app):
    async with serve_sockets(app) as socket_factory:
        yield socket_factory
