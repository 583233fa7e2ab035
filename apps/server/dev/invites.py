"""A route through which the app's tests obtain an old invite."""

from datetime import timedelta
from uuid import UUID

from kithnote.http.dependencies import DatabaseSession
from kithnote.invites.models import Invite


async def backdate_invite(invite_id: UUID, days: int, session: DatabaseSession) -> None:
    invite = await session.get_one(Invite, invite_id)
    invite.expires_at -= timedelta(days=days)
