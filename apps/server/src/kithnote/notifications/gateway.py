from collections.abc import Sequence
from typing import Protocol
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from kithnote.auth.tokens import AccessClaims
from kithnote.events import Event, EventName, publish_event
from kithnote.notifications.models import DevicePlatform, DeviceToken


class PushGateway(Protocol):
    async def register_token(
        self, session: AsyncSession, claims: AccessClaims, token: str, platform: DevicePlatform
    ) -> None:
        """Make `token` the only token of the auth session in `claims`, and of no other."""

    async def send(
        self, session: AsyncSession, user_ids: Sequence[UUID], title: str, body: str
    ) -> None:
        """Attempt one delivery. Any exception makes the worker retry it."""


class SocketPushGateway:
    """Delivers over the user's open sockets, so it cannot wake a closed app."""

    async def register_token(
        self, session: AsyncSession, claims: AccessClaims, token: str, platform: DevicePlatform
    ) -> None:
        values = {
            "auth_session_id": claims.auth_session_id,
            "user_id": claims.user_id,
            "platform": platform,
        }
        await session.execute(
            delete(DeviceToken).where(DeviceToken.auth_session_id == claims.auth_session_id)
        )
        await session.execute(
            insert(DeviceToken)
            .values(token=token, **values)
            .on_conflict_do_update(index_elements=[DeviceToken.token], set_=values)
        )

    async def send(
        self, session: AsyncSession, user_ids: Sequence[UUID], title: str, body: str
    ) -> None:
        """Events carry no text: the phone fetches `title` and `body` from `GET /notifications`."""
        for user_id in user_ids:
            await publish_event(session, Event(name=EventName.NOTIFICATION_NEW, user_id=user_id))
