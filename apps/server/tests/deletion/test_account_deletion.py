import pytest
from sqlalchemy import delete

from kithnote.circles.models import Role
from kithnote.observations.models import Observation
from tests.factories.members import build_circle
from tests.factories.messages import send_text
from tests.factories.observations import save_observation
from tests.factories.records import post_json


@pytest.mark.usefixtures("used_circle")
async def test_used_circle_repeats_a_name_in_replies_and_mails(find_tables):
    assert await find_tables("Maria") == {"users", "chat_messages", "outgoing_mails"}


@pytest.mark.usefixtures("used_circle")
async def test_no_table_mentions_a_deleted_contributor(contributor, find_tables):
    await contributor.delete("/me")

    assert await find_tables(contributor.user_id, contributor.email, "Maria", "veranda") == set()


@pytest.mark.usefixtures("used_circle")
async def test_no_table_mentions_a_user_who_left_before_deletion(contributor, find_tables):
    await contributor.delete("membership")

    await contributor.delete("/me")

    assert await find_tables(contributor.user_id, contributor.email, "Maria", "veranda") == set()


@pytest.mark.usefixtures("used_circle")
async def test_no_table_mentions_a_deleted_former_owner(owner, contributor, find_tables):
    await owner.put("owner", json={"userId": str(contributor.user_id)})

    await owner.delete("/me")

    assert await find_tables(owner.user_id, owner.email, "Anna", "conservatory") == set()


@pytest.mark.usefixtures("used_circle")
async def test_no_table_keeps_an_earlier_name(contributor, find_tables):
    await contributor.patch("/me", json={"displayName": "M. Lopez"})

    await contributor.delete("/me")

    assert await find_tables("Maria") == set()


async def test_no_answer_keeps_the_author_of_a_purged_entry(
    session_factory, owner, contributor, find_tables
):
    await save_observation(contributor, "fall")
    await send_text(owner, "When did she last fall?")
    async with session_factory.begin() as session:
        await session.execute(delete(Observation))

    await contributor.delete("/me")

    assert await find_tables("Maria") == set()


async def test_answers_about_entries_of_other_members_are_kept(owner, contributor):
    await save_observation(owner, "fall")
    exchange = await send_text(owner, "When did she last fall?")

    await contributor.delete("/me")

    assert await owner.get_json(f"messages/{exchange['message']['id']}") == exchange


async def test_observations_stay_under_former_member(owner, contributor):
    await save_observation(contributor, "heart_rate", 72)

    await contributor.delete("/me")

    [observation] = await owner.list_items("observations")
    assert (observation["valueNumber"], observation["authorName"]) == (72, "Former member")


async def test_concerns_stay_open(owner, contributor):
    await save_observation(contributor, "heart_rate", 150)

    await contributor.delete("/me")

    assert [concern["status"] for concern in await owner.list_items("concerns")] == ["open"]


async def test_sensitive_observations_stay_hidden(viewer, contributor):
    await save_observation(contributor, "heart_rate", 72, sensitive=True)

    await contributor.delete("/me")

    assert await viewer.list_items("observations") == []


async def test_circle_owned_alone_is_deleted(owner, find_tables):
    await save_observation(owner, "heart_rate", 150)

    await owner.delete("/me")

    assert await find_tables("") == set()


@pytest.mark.usefixtures("viewer")
async def test_owner_of_a_shared_circle_must_transfer_it_first(owner):
    response = await owner.delete("/me")

    assert response.json()["code"] == "ownership_transfer_required"


async def test_refused_deletion_keeps_a_circle_owned_alone(members, owner):
    shared_circle = await post_json(owner, "/circles", **build_circle())
    await members.add_member(shared_circle["id"], Role.VIEWER)

    await owner.delete("/me")

    assert [circle["memberCount"] for circle in await owner.list_items("/circles")] == [1, 2]


async def test_deleted_user_cannot_refresh_their_session(client, viewer):
    await viewer.delete("/me")

    response = await client.post("/auth/refresh", json={"refreshToken": viewer.refresh_token})

    assert response.status_code == 401
