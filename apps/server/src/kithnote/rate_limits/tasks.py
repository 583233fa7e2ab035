from sqlalchemy import delete

from kithnote.database import SessionFactory, get_current_time
from kithnote.rate_limits.models import RateLimitCounter


async def purge_expired_counters(session_factory: SessionFactory) -> None:
    async with session_factory.begin() as session:
        await session.execute(
            delete(RateLimitCounter).where(RateLimitCounter.expires_at <= get_current_time())
        )
