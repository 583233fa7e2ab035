from datetime import UTC, datetime, timedelta

import pytest
from pydantic import SecretStr

from kithnote.auth.router import CODES_PER_EMAIL
from kithnote.rate_limits.models import RateLimitCounter
from kithnote.rate_limits.service import RateLimiter
from tests.factories.database import count_rows


async def request_code(client, email="anna@example.com"):
    return await client.post("/auth/verification-codes", json={"email": email})


@pytest.fixture
async def exhausted_limit(client):
    for _ in range(5):
        (await request_code(client)).raise_for_status()


async def test_request_over_the_limit_says_when_to_retry(exhausted_limit, client):
    response = await request_code(client)

    assert response.status_code == 429
    assert 3500 < int(response.headers["Retry-After"]) <= 3600


async def test_limit_applies_per_subject(exhausted_limit, client):
    assert (await request_code(client, "maria@example.com")).status_code == 204


async def test_limit_resets_after_its_window(exhausted_limit, client, time_machine):
    time_machine.move_to(datetime.now(UTC) + timedelta(minutes=61))

    assert (await request_code(client)).status_code == 204


async def test_stored_key_depends_on_the_secret_key(session_factory):
    for secret_key in ["first key", "second key"]:
        rate_limiter = RateLimiter(session_factory.kw["bind"], 1, SecretStr(secret_key))
        await rate_limiter.enforce_limit(CODES_PER_EMAIL, "anna@example.com")

    assert await count_rows(session_factory, RateLimitCounter) == 2
