"""The one LISTEN connection of an API process."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import structlog
from psycopg import AsyncConnection, sql
from sqlalchemy import make_url

from kithnote.events import EVENT_CHANNEL, Event
from kithnote.realtime.server import RealtimeServer

RECONNECT_DELAY_SECONDS = 1
APPLICATION_NAME = "kithnote_listener"

logger = structlog.get_logger()


@asynccontextmanager
async def run_listener(database_url: str, server: RealtimeServer) -> AsyncIterator[None]:
    """Pass published events to `server`, in commit order, while the context is open."""
    first_attempt_done = asyncio.Event()
    task = asyncio.create_task(_forward_events(database_url, server, first_attempt_done))
    try:
        await first_attempt_done.wait()
        yield
    finally:
        # On Python 3.11, `asyncio.wait_for` drops a cancellation that coincides with its result.
        while task.cancel():
            await asyncio.wait([task], timeout=RECONNECT_DELAY_SECONDS)


async def _forward_events(
    database_url: str, server: RealtimeServer, first_attempt_done: asyncio.Event
) -> None:
    while True:
        try:
            async with await _open_connection(database_url) as connection:
                await connection.execute(sql.SQL("LISTEN {}").format(sql.Identifier(EVENT_CHANNEL)))
                first_attempt_done.set()
                await server.resync_sockets()
                while True:
                    await server.dispatch_events(await _receive_events(connection))
        except Exception as error:
            # Any failure loses events, and the resync after reconnecting recovers from all of them.
            logger.warning("event_listener_failed", reason=repr(error))
            first_attempt_done.set()
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)


async def _receive_events(connection: AsyncConnection) -> list[Event]:
    """Wait for an event, and return it with all others that one read from the socket yields."""
    notifications = connection.notifies(stop_after=1)
    return [Event.model_validate_json(notification.payload) async for notification in notifications]


async def _open_connection(database_url: str) -> AsyncConnection:
    url = make_url(database_url).set(drivername="postgresql")
    return await AsyncConnection.connect(
        url.render_as_string(hide_password=False),
        autocommit=True,
        application_name=APPLICATION_NAME,
        connect_timeout=5,
        # The connection never writes, so only keepalives detect that its peer is gone.
        keepalives_idle=15,
        keepalives_interval=5,
        keepalives_count=3,
    )
