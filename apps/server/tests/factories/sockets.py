import asyncio
import os
import socket
import sys
from contextlib import AsyncExitStack, asynccontextmanager
from uuid import uuid4

import aiohttp
import socketio
import uvicorn

from kithnote.events import Event, EventName, publish_event

TIMEOUT_SECONDS = 20


async def commit_event(session_factory, name, **fields):
    async with session_factory.begin() as session:
        await publish_event(session, Event(name=name, **fields))


class SocketClient:
    """One phone's socket. Events are `(name, payload)` pairs, `disconnect` included."""

    def __init__(self, client, session_factory, user_id):
        self._client = client
        self._session_factory = session_factory
        self._user_id = user_id
        self._events = asyncio.Queue()
        client.on("*", self._record_event)
        client.on("disconnect", lambda _reason: self._record_event("disconnect"))
        client.on("connect_error", lambda error: self._record_event("connect_error", error))
        client.on("connect", lambda: self._record_event("connect"))

    def _record_event(self, name, payload=None):
        self._events.put_nowait((name, payload))

    async def join_circle(self, circle_id):
        request = {"circleId": str(circle_id)}
        return await self._client.call("circle:join", request, timeout=TIMEOUT_SECONDS)

    async def receive_event(self):
        return await asyncio.wait_for(self._events.get(), TIMEOUT_SECONDS)

    async def drain_events(self):
        """Return the events of all commits so far, by waiting for a sentinel that follows them."""
        sentinel_id = uuid4()
        name = EventName.NOTIFICATION_NEW
        await commit_event(self._session_factory, name, user_id=self._user_id, ids=[sentinel_id])
        sentinel = (name, {"circleId": None, "ids": [str(sentinel_id)]})
        events = []
        while (event := await self.receive_event()) != sentinel:
            events.append(event)
        return events


class SocketFactory:
    def __init__(self, url, session_factory, exit_stack):
        self._url = url
        self._session_factory = session_factory
        self._exit_stack = exit_stack

    async def send_handshake(self, auth, user_id=None):
        """Return a socket whose first event is `connect` or `connect_error`."""
        http_session = await self._exit_stack.enter_async_context(aiohttp.ClientSession())
        client = socketio.AsyncClient(
            reconnection=False, handle_sigint=False, http_session=http_session
        )
        socket_client = SocketClient(client, self._session_factory, user_id)
        await client.connect(self._url, auth=auth, transports=["websocket"], wait=False)
        self._exit_stack.push_async_callback(client.disconnect)
        return socket_client

    async def connect_user(self, user):
        socket_client = await self.send_handshake({"token": user.access_token}, user.user_id)
        assert await socket_client.receive_event() == ("connect", None)
        return socket_client

    async def connect_member(self, member):
        """Return a socket that has joined the room of `member.circle_id`."""
        socket_client = await self.connect_user(member)
        assert await socket_client.join_circle(member.circle_id) == {"ok": True}
        return socket_client


@asynccontextmanager
async def serve_sockets(app):
    """Serve `app`, whose lifespan is running, on a free port and yield its `SocketFactory`."""
    server = uvicorn.Server(uvicorn.Config(app, lifespan="off", log_config=None))
    with socket.create_server(("127.0.0.1", 0)) as server_socket:
        url = get_server_url(server_socket)
        server_task = asyncio.create_task(server.serve([server_socket]))
        try:
            async with AsyncExitStack() as exit_stack:
                yield SocketFactory(url, app.state.session_factory, exit_stack)
        finally:
            server.should_exit = True
            await server_task


@asynccontextmanager
async def serve_sockets_in_subprocess(settings, session_factory):
    """Run the production entry point in a process of its own and yield its `SocketFactory`."""
    values = settings.model_dump(exclude_none=True)
    values["secret_key"] = settings.secret_key.get_secret_value()
    environment = os.environ | {name.upper(): str(value) for name, value in values.items()}
    # The socket listens before the process starts, so a client waits instead of being refused.
    with socket.create_server(("127.0.0.1", 0)) as server_socket:
        descriptor = server_socket.fileno()
        process = await asyncio.create_subprocess_exec(
            *[sys.executable, "-m", "uvicorn", "kithnote.asgi:app", f"--fd={descriptor}"],
            env=environment,
            pass_fds=[descriptor],
        )
        url = get_server_url(server_socket)
    try:
        async with AsyncExitStack() as exit_stack:
            yield SocketFactory(url, session_factory, exit_stack)
    finally:
        process.terminate()
        await process.wait()


def get_server_url(server_socket):
    return f"http://127.0.0.1:{server_socket.getsockname()[1]}"
