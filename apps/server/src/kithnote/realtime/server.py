"""The Socket.IO server of one API process.

A client connects with `auth: {token}`; a refusal's message is an error code. It then emits
`circle:join` with `{circleId}`, acknowledged with `{ok: true}` or `{ok: false, code}`. It receives
each `EventName` with `{circleId, ids}`, and `resync` when it may have missed events.
"""

from collections.abc import Iterator, Sequence
from contextlib import contextmanager

import socketio  # type: ignore[import-untyped]
from pydantic import SecretStr, ValidationError
from sqlalchemy.exc import SQLAlchemyError

from kithnote.auth.sessions import get_authenticated_user
from kithnote.auth.tokens import AccessClaims, decode_access_token
from kithnote.circles.access import authenticate_member
from kithnote.database import SessionFactory
from kithnote.errors import AppError
from kithnote.events import Event, EventName
from kithnote.realtime.audience import Delivery, filter_permitted_deliveries, select_active_sessions
from kithnote.realtime.schemas import EventPayload, Handshake, JoinRequest

SOCKET_PATH = "/socket.io"
MAX_CLIENT_PACKET_BYTES = 4096


class RealtimeServer:
    def __init__(self, session_factory: SessionFactory, secret_key: SecretStr) -> None:
        self._session_factory = session_factory
        self._secret_key = secret_key
        self._claims_by_socket_id: dict[str, AccessClaims] = {}
        self._server = socketio.AsyncServer(
            async_mode="asgi",
            # Long polling would need sticky sessions between API processes.
            transports=["websocket"],
            # Sockets authenticate with a token, never a cookie, so an origin grants nothing.
            cors_allowed_origins="*",
            max_http_buffer_size=MAX_CLIENT_PACKET_BYTES,
        )
        self._server.on("connect", self._handle_connect)
        self._server.on("disconnect", self._handle_disconnect)
        self._server.on("circle:join", self._handle_join)
        self.asgi_app = socketio.ASGIApp(self._server, socketio_path=None)

    async def dispatch_events(self, events: Sequence[Event]) -> None:
        """Emit `events`, in order, to those of this process's sockets that may receive them."""
        deliveries: list[Delivery] = []
        for event in events:
            room = f"user:{event.user_id}" if event.user_id else f"circle:{event.circle_id}"
            sockets = self._get_room_sockets(room)
            if event.name != EventName.SESSION_REVOKED:
                for socket_id, claims in sockets.items():
                    deliveries.append(Delivery(event, socket_id, claims.auth_session_id))
            elif sockets:
                await self._close_revoked_sockets(sockets)
        if deliveries:
            await self._emit_permitted_deliveries(deliveries)

    async def resync_sockets(self) -> None:
        """Make up for missed events: apply revocations, and tell every other phone to refetch."""
        if self._claims_by_socket_id:
            await self._close_revoked_sockets(dict(self._claims_by_socket_id))
            await self._server.emit("resync")

    async def shut_down(self) -> None:
        await self._server.shutdown()

    async def _handle_connect(self, socket_id: str, _environ: object, auth: object) -> None:
        try:
            with _convert_to_app_error():
                claims = decode_access_token(Handshake.model_validate(auth).token, self._secret_key)
                async with self._session_factory() as session:
                    await get_authenticated_user(session, claims)
        except AppError as error:
            raise socketio.exceptions.ConnectionRefusedError(error.code) from None
        self._claims_by_socket_id[socket_id] = claims
        await self._server.enter_room(socket_id, f"user:{claims.user_id}")

    async def _handle_disconnect(self, socket_id: str, _reason: str) -> None:
        self._claims_by_socket_id.pop(socket_id, None)

    async def _handle_join(self, socket_id: str, request: object = None) -> dict[str, object]:
        claims = self._claims_by_socket_id[socket_id]
        try:
            with _convert_to_app_error():
                circle_id = JoinRequest.model_validate(request).circle_id
                async with self._session_factory() as session:
                    await authenticate_member(session, claims, circle_id)
        except AppError as error:
            return {"ok": False, "code": error.code}
        # The socket may have closed during the queries.
        if socket_id in self._claims_by_socket_id:
            await self._server.enter_room(socket_id, f"circle:{circle_id}")
        return {"ok": True}

    def _get_room_sockets(self, room: str) -> dict[str, AccessClaims]:
        return {
            socket_id: self._claims_by_socket_id[socket_id]
            for socket_id, _ in self._server.manager.get_participants("/", room)
        }

    async def _emit_permitted_deliveries(self, deliveries: Sequence[Delivery]) -> None:
        async with self._session_factory() as session:
            permitted_deliveries = await filter_permitted_deliveries(session, deliveries)
        for event, socket_id, _ in permitted_deliveries:
            payload = EventPayload.model_validate(event).model_dump(mode="json", by_alias=True)
            await self._server.emit(event.name, payload, to=socket_id)

    async def _close_revoked_sockets(self, sockets: dict[str, AccessClaims]) -> None:
        auth_session_ids = {claims.auth_session_id for claims in sockets.values()}
        async with self._session_factory() as session:
            active_ids = set(await session.scalars(select_active_sessions(auth_session_ids)))
        for socket_id, claims in sockets.items():
            if claims.auth_session_id not in active_ids:
                await self._server.disconnect(socket_id)


@contextmanager
def _convert_to_app_error() -> Iterator[None]:
    """Give validation and database failures the codes that the HTTP API uses."""
    try:
        yield
    except ValidationError:
        raise AppError("invalid_request", "The payload has invalid fields.") from None
    except SQLAlchemyError as error:
        raise AppError("database_unavailable", "The database is unavailable.") from error
