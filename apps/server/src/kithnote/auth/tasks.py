from sqlalchemy import delete

from kithnote.auth.models import AuthSession, VerificationCode
from kithnote.database import SessionFactory, get_current_time


async def purge_expired_credentials(session_factory: SessionFactory) -> None:
    now = get_current_time()
    async with session_factory.begin() as session:
        await session.execute(delete(AuthSession).where(AuthSession.expires_at <= now))
        await session.execute(delete(VerificationCode).where(VerificationCode.expires_at <= now))
