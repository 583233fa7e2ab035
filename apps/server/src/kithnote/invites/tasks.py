from kithnote.database import SessionFactory, get_current_time
from kithnote.invites.models import Invite, InviteStatus
from kithnote.invites.service import close_invites


async def expire_invites(session_factory: SessionFactory) -> None:
    async with session_factory.begin() as session:
        await close_invites(session, InviteStatus.EXPIRED, Invite.expires_at <= get_current_time())
