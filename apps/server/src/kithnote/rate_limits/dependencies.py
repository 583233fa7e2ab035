from typing import Annotated, cast

from fastapi import Depends, Request

from kithnote.rate_limits.service import RateLimiter


async def get_rate_limiter(request: Request) -> RateLimiter:
    return cast(RateLimiter, request.app.state.rate_limiter)


async def get_client_address(request: Request) -> str | None:
    return request.client.host if request.client else None


AppRateLimiter = Annotated[RateLimiter, Depends(get_rate_limiter)]
ClientAddress = Annotated[str | None, Depends(get_client_address)]
