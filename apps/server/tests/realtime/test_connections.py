from dataclasses import replace

import pytest
from sqlalchemy import delete, text

from kithnote.auth.models import AuthSession
from kithnote.auth.sessions import start_auth_session
from kithnote.auth.tokens import decode_access_token
from kithnote.realtime.listener import APPLICATION_NAME
from kithnote.users.models import User


async def sign_in_second_phone(session_factory, member):
    secret_key = member.settings.secret_key
    async with session_factory.begin() as session:
        user = await session.get_one(User, member.user_id)
        tokens = await start_auth_session(session, user, secret_key)
    return replace(member, claims=decode_access_token(tokens.access_token, secret_key))


async def terminate_listener(session_factory):
    statement = text(
        "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
        " WHERE datname = current_database() AND application_name = :name"
    )
    async with session_factory() as session:
        await session.execute(statement, {"name": APPLICATION_NAME})


@pytest.mark.parametrize(
    ("auth", "expected_code"),
    [
        (None, "invalid_request"),
        ({"token": 1}, "invalid_request"),
        ({"token": "malformed"}, "invalid_access_token"),
    ],
)
async def test_handshake_without_a_valid_token_is_refused(sockets, auth, expected_code):
    socket = await sockets.send_handshake(auth)

    assert await socket.receive_event() == ("connect_error", {"message": expected_code})


async def test_handshake_after_sign_out_is_refused(sockets, owner):
    await owner.delete("/auth/session")

    socket = await sockets.send_handshake({"token": owner.access_token})

    assert await socket.receive_event() == ("connect_error", {"message": "session_revoked"})


async def test_non_member_cannot_join_a_room(sockets, non_member):
    socket = await sockets.connect_user(non_member)

    acknowledgement = await socket.join_circle(non_member.circle_id)

    assert acknowledgement == {"ok": False, "code": "circle_not_found"}


async def test_join_with_a_malformed_id_is_refused(sockets, owner):
    socket = await sockets.connect_user(owner)

    assert await socket.join_circle("ruth") == {"ok": False, "code": "invalid_request"}


async def test_sign_out_closes_the_socket(sockets, owner):
    socket = await sockets.connect_member(owner)

    await owner.delete("/auth/session")

    assert await socket.receive_event() == ("disconnect", None)


async def test_sign_out_keeps_another_phone_connected(sockets, session_factory, owner):
    socket = await sockets.connect_member(await sign_in_second_phone(session_factory, owner))

    await owner.delete("/auth/session")

    assert await socket.drain_events() == []


async def test_lost_listen_connection_is_followed_by_resync(sockets, session_factory, owner):
    socket = await sockets.connect_member(owner)

    await terminate_listener(session_factory)

    assert await socket.receive_event() == ("resync", None)
    assert await socket.drain_events() == []


async def test_missed_revocation_is_applied_on_resync(sockets, session_factory, owner):
    socket = await sockets.connect_member(owner)
    async with session_factory.begin() as session:
        await session.execute(delete(AuthSession))

    await terminate_listener(session_factory)

    assert await socket.receive_event() == ("disconnect", None)
