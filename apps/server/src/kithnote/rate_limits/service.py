from dataclasses import dataclass
from datetime import timedelta
from math import ceil

from pydantic import SecretStr
from sqlalchemy import bindparam, case
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncEngine

from kithnote.database import get_current_time
from kithnote.errors import RateLimitError
from kithnote.hashing import compute_keyed_hash
from kithnote.rate_limits.models import RateLimitCounter

_IS_EXPIRED = RateLimitCounter.expires_at <= bindparam("now")
_COUNT_REQUEST = (
    insert(RateLimitCounter)
    .values(request_count=1, expires_at=bindparam("window_end"))
    .on_conflict_do_update(
        index_elements=[RateLimitCounter.key_hash],
        set_={
            "request_count": case((_IS_EXPIRED, 1), else_=RateLimitCounter.request_count + 1),
            "expires_at": case(
                (_IS_EXPIRED, bindparam("window_end")), else_=RateLimitCounter.expires_at
            ),
        },
    )
    .returning(RateLimitCounter.request_count, RateLimitCounter.expires_at)
)


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_request_count: int
    window: timedelta


class RateLimiter:
    """Counts requests in windows that start at a subject's first request.

    `engine` must not be the request engine: a count has to survive the rollback of a failed
    request, and taking a second connection from one pool can deadlock it.
    """

    def __init__(self, engine: AsyncEngine, multiplier: int, secret_key: SecretStr) -> None:
        self._engine = engine
        self._multiplier = multiplier
        self._secret_key = secret_key

    async def enforce_limit(self, limit: RateLimit, subject: object) -> None:
        """Count one request by `subject`, and raise `RateLimitError` if it exceeds `limit`."""
        now = get_current_time()
        parameters = {
            # Without a key, a hashed email or IP address could be recovered by enumeration.
            "key_hash": compute_keyed_hash(limit.name, str(subject), self._secret_key),
            "now": now,
            "window_end": now + limit.window,
        }
        async with self._engine.begin() as connection:
            result = await connection.execute(_COUNT_REQUEST, parameters)
        request_count, expires_at = result.one()
        if request_count > limit.max_request_count * self._multiplier:
            raise RateLimitError(ceil((expires_at - now).total_seconds()))
