from dataclasses import replace

import pytest
from sqlalchemy import select

from kithnote.notifications.gateway import SocketPushGateway
from kithnote.notifications.models import DeviceToken
from tests.factories.concerns import open_concern
from tests.factories.sockets import serve_sockets


@pytest.fixture
def gateways(gateways):
    return replace(gateways, push=SocketPushGateway())


async def register_token(member, token):
    response = await member.put("/me/device-token", json={"token": token, "platform": "ios"})
    response.raise_for_status()


async def list_tokens(session_factory):
    async with session_factory() as session:
        return (await session.execute(select(DeviceToken.token, DeviceToken.user_id))).all()


async def test_notification_reaches_a_socket_that_joined_no_circle(app, owner, viewer):
    async with serve_sockets(app) as sockets:
        socket = await sockets.connect_user(viewer)

        await open_concern(owner)

        assert [name for name, _ in await socket.drain_events()] == ["notification:new"]


async def test_new_token_replaces_the_token_of_its_auth_session(owner, session_factory):
    await register_token(owner, "first")

    await register_token(owner, "second")

    assert await list_tokens(session_factory) == [("second", owner.user_id)]


async def test_token_moves_to_the_latest_user_of_a_phone(owner, viewer, session_factory):
    await register_token(owner, "shared")

    await register_token(viewer, "shared")

    assert await list_tokens(session_factory) == [("shared", viewer.user_id)]


async def test_sign_out_removes_the_token(owner, session_factory):
    await register_token(owner, "first")

    await owner.delete("/auth/session")

    assert await list_tokens(session_factory) == []
