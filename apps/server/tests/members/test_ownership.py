import asyncio

import pytest
from sqlalchemy import text

from kithnote.circles.service import lock_circle

BLOCKED_QUERY_COUNT = text(
    "SELECT count(*) FROM pg_stat_activity"
    " WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


async def transfer_ownership(owner, new_owner):
    return await owner.put("owner", json={"userId": str(new_owner.user_id)})


async def wait_for_blocked_queries(session_factory, expected_count):
    async with asyncio.timeout(20), session_factory() as session:
        while await session.scalar(BLOCKED_QUERY_COUNT) < expected_count:
            # pg_stat_activity does not change within a transaction.
            await session.rollback()


@pytest.fixture
def run_concurrently(session_factory, owner):
    """Let all requests read their membership, then run them in order and return their statuses."""

    async def run_requests(*requests):
        tasks = []
        async with session_factory.begin() as session:
            await lock_circle(session, owner.circle_id)
            for request in requests:
                tasks.append(asyncio.create_task(request))
                await wait_for_blocked_queries(session_factory, len(tasks))
        return [response.status_code for response in await asyncio.gather(*tasks)]

    return run_requests


async def test_transfer_makes_an_owner_with_sensitive_access(owner, viewer):
    await transfer_ownership(owner, viewer)

    circle = await viewer.get_json()
    assert circle["ownerId"] == str(viewer.user_id)
    assert (circle["role"], circle["sensitiveAccess"]) == ("owner", True)


async def test_previous_owner_becomes_a_contributor(owner, viewer):
    response = await transfer_ownership(owner, viewer)

    assert response.json()["role"] == "contributor"


async def test_transfer_to_the_owner_changes_nothing(owner):
    response = await transfer_ownership(owner, owner)

    assert response.json()["role"] == "owner"


async def test_transfer_to_a_non_member_is_refused(owner, non_member):
    response = await transfer_ownership(owner, non_member)

    assert response.json()["code"] == "member_not_found"


async def test_contributor_cannot_take_ownership(contributor):
    response = await transfer_ownership(contributor, contributor)

    assert response.status_code == 403


async def test_owner_cannot_leave(owner):
    response = await owner.delete("membership")

    assert response.json()["code"] == "ownership_transfer_required"


async def test_owner_cannot_demote_themselves(owner):
    response = await owner.patch(f"members/{owner.user_id}", json={"role": "viewer"})

    assert response.json()["code"] == "ownership_transfer_required"


async def test_second_concurrent_transfer_is_refused(run_concurrently, owner, contributor, viewer):
    statuses = await run_concurrently(
        transfer_ownership(owner, contributor), transfer_ownership(owner, viewer)
    )

    assert statuses == [200, 403]


async def test_member_who_just_became_owner_cannot_leave(run_concurrently, owner, viewer):
    statuses = await run_concurrently(
        transfer_ownership(owner, viewer), viewer.delete("membership")
    )

    assert statuses == [200, 409]


async def test_member_who_just_became_owner_cannot_delete_their_account(
    run_concurrently, owner, viewer
):
    statuses = await run_concurrently(transfer_ownership(owner, viewer), viewer.delete("/me"))

    assert statuses == [200, 409]


async def test_member_who_just_left_cannot_become_owner(run_concurrently, owner, viewer):
    statuses = await run_concurrently(
        viewer.delete("membership"), transfer_ownership(owner, viewer)
    )

    assert statuses == [204, 404]


async def test_owner_who_just_transferred_cannot_delete_the_circle(run_concurrently, owner, viewer):
    statuses = await run_concurrently(transfer_ownership(owner, viewer), owner.delete())

    assert statuses == [200, 403]


async def test_owner_who_just_transferred_cannot_remove_a_member(
    run_concurrently, owner, contributor, viewer
):
    statuses = await run_concurrently(
        transfer_ownership(owner, viewer), owner.delete(f"members/{contributor.user_id}")
    )

    assert statuses == [200, 403]
