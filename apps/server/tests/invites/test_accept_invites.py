import asyncio
from datetime import UTC, datetime, timedelta

import pytest

from kithnote.invites import service
from kithnote.invites.codes import normalize_code
from kithnote.invites.router import INVITE_ATTEMPTS_PER_USER
from tests.factories.invites import accept_invite, create_invite
from tests.factories.observations import build_row, post_rows


@pytest.fixture
async def invite(owner):
    return await create_invite(owner, role="viewer")


def assert_invite_invalid(response):
    assert (response.status_code, response.json()["code"]) == (404, "invite_invalid")


@pytest.mark.parametrize(("role", "sensitive_access"), [("viewer", False), ("contributor", True)])
async def test_code_grants_the_invited_access(owner, non_member, role, sensitive_access):
    invite = await create_invite(owner, role=role, sensitiveAccess=sensitive_access)

    circle = (await accept_invite(non_member, invite["code"])).json()

    assert (circle["role"], circle["sensitiveAccess"]) == (role, sensitive_access)
    assert await non_member.get_json() == circle


async def test_invited_viewer_cannot_create_entries(invite, non_member):
    await accept_invite(non_member, invite["code"])

    response = await post_rows(non_member, build_row("heart_rate", 72))

    assert response.status_code == 403


@pytest.mark.parametrize(
    "entered_code",
    [
        "k7qm4xtd",
        " K7QM 4XTD\n",
        "k7qm-4xtd",
        "K7QM–4XTD.",
        "K7QM\u00a04XTD\u200b",
        "Ｋ７ＱＭ４ＸＴＤ",
        " kithnote://invite/K7QM4XTD",
        "Type K7QM 4XTD, or open this link: kithnote://invite/K7QM4XTD. See you there!",
    ],
)
def test_code_is_normalized(entered_code):
    assert normalize_code(entered_code) == "K7QM4XTD"


async def test_code_is_accepted_as_typed(invite, non_member):
    response = await accept_invite(non_member, " - ".join(invite["code"].lower()))

    assert response.status_code == 200


@pytest.mark.parametrize("code", ["K7QM4XTD", "", "\x00"])
async def test_unknown_code_is_invalid(non_member, code):
    assert_invite_invalid(await accept_invite(non_member, code))


async def test_eight_day_old_code_is_invalid(invite, non_member, time_machine):
    time_machine.move_to(datetime.now(UTC) + timedelta(days=8))

    assert_invite_invalid(await accept_invite(non_member, invite["code"]))


async def test_revoked_code_is_invalid(invite, owner, non_member):
    await owner.delete(f"invites/{invite['id']}")

    assert_invite_invalid(await accept_invite(non_member, invite["code"]))


async def test_used_code_is_invalid(invite, members, non_member):
    await accept_invite(await members.create_user(), invite["code"])

    assert_invite_invalid(await accept_invite(non_member, invite["code"]))


async def test_removed_member_cannot_reuse_their_code(invite, owner, non_member):
    await accept_invite(non_member, invite["code"])
    await owner.delete(f"members/{non_member.user_id}")

    assert_invite_invalid(await accept_invite(non_member, invite["code"]))


async def test_removed_former_owner_cannot_use_a_code_they_created(invite, owner, contributor):
    await owner.put("owner", json={"userId": str(contributor.user_id)})
    await contributor.delete(f"members/{owner.user_id}")

    assert_invite_invalid(await accept_invite(owner, invite["code"]))


async def test_retry_after_a_lost_response_returns_the_circle(invite, non_member):
    first_response = await accept_invite(non_member, invite["code"])

    response = await accept_invite(non_member, invite["code"])

    assert (response.status_code, response.json()) == (200, first_response.json())


async def test_existing_member_keeps_their_role(invite, contributor):
    response = await accept_invite(contributor, invite["code"])

    assert response.json()["role"] == "contributor"


async def test_existing_member_does_not_consume_the_code(invite, owner):
    await accept_invite(owner, invite["code"])

    assert await owner.list_items("invites") == [invite]


async def test_one_of_several_concurrent_users_joins(invite, members):
    users = [await members.create_user() for _ in range(5)]

    responses = await asyncio.gather(*(accept_invite(user, invite["code"]) for user in users))

    assert sorted(response.status_code for response in responses) == [200, 404, 404, 404, 404]


async def test_concurrent_requests_of_one_user_all_succeed(invite, non_member):
    responses = await asyncio.gather(*(accept_invite(non_member, invite["code"]) for _ in range(3)))

    assert [response.status_code for response in responses] == [200, 200, 200]


async def test_full_circle_refuses_without_consuming_the_code(
    invite, owner, non_member, monkeypatch
):
    monkeypatch.setattr(service, "MAX_MEMBER_COUNT", 1)

    response = await accept_invite(non_member, invite["code"])

    assert response.json()["code"] == "circle_full"
    assert await owner.list_items("invites") == [invite]


async def test_code_attempts_are_rate_limited(invite, non_member):
    for _ in range(INVITE_ATTEMPTS_PER_USER.max_request_count):
        await accept_invite(non_member, "K7QM4XTD")

    response = await accept_invite(non_member, invite["code"])

    assert response.status_code == 429
