from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from kithnote.auth.tokens import AccessClaims
from kithnote.notifications.models import DevicePlatform


@dataclass(frozen=True)
class SentPush:
    user_id: UUID
    title: str
    body: str


class FakePushGateway:
    """Records pushes in memory, or fails to send while `is_available` is false."""

    def __init__(self) -> None:
        self.pushes: list[SentPush] = []
        self.is_available = True

    async def register_token(
        self, session: AsyncSession, claims: AccessClaims, token: str, platform: DevicePlatform
    ) -> None:
        """Discard `token`, since `send` records pushes by user id."""

    async def send(
        self, session: AsyncSession, user_ids: Sequence[UUID], title: str, body: str
    ) -> None:
        if not self.is_available:
            raise ConnectionError("is_available is false")
        self.pushes += [SentPush(user_id, title, body) for user_id in user_ids]
