"""Each rate limit admits its maximum and refuses the next request."""

import httpx
import pytest
from sqlalchemy import update

from kithnote.main import create_app
from kithnote.rate_limits.models import RateLimitCounter
from tests.authorization.route_requests import create_records, send_request
from tests.authorization.routes import CIRCLE, OBSERVATION
from tests.contract.routes import build_route

NEW_EMAIL = {"email": "{new_id}@example.com"}
CODE_ATTEMPT = {"verificationCode": "wrong"}

LIMITS = {
    "sign-ins per email": (build_route("POST /auth/session"), 10),
    "sign-ins per address": (build_route("POST /auth/session", NEW_EMAIL), 100),
    "code attempts": (build_route("POST /auth/session", CODE_ATTEMPT), 10),
    "codes per email": (build_route("POST /auth/verification-codes"), 5),
    "codes per address": (build_route("POST /auth/verification-codes", NEW_EMAIL), 30),
    "invite attempts": (build_route("POST /invites/accept", {"code": "wrong"}), 10),
    "invite mails": (build_route(f"POST {CIRCLE}/invites", NEW_EMAIL), 20),
    "support requests": (build_route("POST /support"), 5),
    "messages": (build_route(f"POST {CIRCLE}/extract"), 60),
    "notes": (build_route(f"POST {CIRCLE}/notes"), 120),
    "uploads": (build_route(f"POST {OBSERVATION}/attachments"), 200),
    "exports": (build_route(f"GET {CIRCLE}/export"), 20),
    "visit summaries": (build_route(f"POST {CIRCLE}/visit-summary"), 20),
}


async def set_request_counts(session_factory, request_count):
    async with session_factory.begin() as session:
        await session.execute(update(RateLimitCounter).values(request_count=request_count))


@pytest.mark.parametrize(("route", "maximum"), LIMITS.values(), ids=LIMITS)
async def test_rate_is_limited_at_its_maximum(route, maximum, members, owner, session_factory):
    ids = await create_records(route, members, owner, owner)
    await send_request(owner, route, owner.circle_id, ids)
    await set_request_counts(session_factory, maximum - 1)

    responses = [await send_request(owner, route, owner.circle_id, ids) for _ in range(2)]

    assert [response.status_code == 429 for response in responses] == [False, True]


async def test_invite_attempts_are_limited_across_accounts(members, session_factory):
    async def try_code_as_new_user():
        user = await members.create_user()
        return (await user.post("/invites/accept", json={"code": "wrong"})).status_code

    await try_code_as_new_user()
    await set_request_counts(session_factory, 49)

    assert [await try_code_as_new_user() for _ in range(2)] == [404, 429]


async def test_limit_holds_across_app_instances(client, settings, gateways):
    body = {"email": "anna@example.com"}
    for _ in range(5):
        await client.post("/auth/verification-codes", json=body)
    other_app = create_app(settings, gateways)

    async with (
        other_app.router.lifespan_context(other_app),
        httpx.AsyncClient(
            transport=httpx.ASGITransport(other_app), base_url=client.base_url
        ) as other_client,
    ):
        response = await other_client.post("/auth/verification-codes", json=body)

    assert response.status_code == 429
