from uuid import uuid4

import pytest

from kithnote.circles.models import Role
from tests.factories.concerns import build_dated_row, open_concern
from tests.factories.notes import create_note, post_note
from tests.factories.observations import build_row, edit_observation, save_observation, save_rows
from tests.factories.sockets import serve_sockets


@pytest.fixture
async def observation(contributor):
    return await save_observation(contributor, "cough")


@pytest.fixture
async def note(viewer, observation):
    return await create_note(viewer, observationId=observation["id"])


async def test_viewer_adds_a_note_that_members_read(owner, viewer, observation):
    await create_note(viewer, observationId=observation["id"], text=" Any fever? ")

    [note] = await owner.list_items("notes", observationId=observation["id"])

    assert (note["authorName"], note["text"]) == ("Dr. Patel", "Any fever?")


async def test_observation_lists_the_notes_on_its_concerns(owner):
    concern = await open_concern(owner)

    note = await create_note(owner, concernId=concern["id"])

    assert await owner.list_items("notes", observationId=concern["observationId"]) == [note]


async def test_concern_lists_the_notes_on_its_observation(owner):
    concern = await open_concern(owner)

    note = await create_note(owner, observationId=concern["observationId"])

    assert await owner.list_items("notes", concernId=concern["id"]) == [note]


async def test_note_notifies_the_owner_and_the_author(
    owner, contributor, viewer, members, observation, gateways
):
    await members.add_member(owner.circle_id, Role.CONTRIBUTOR)

    await create_note(viewer, observationId=observation["id"])

    assert {(push.user_id, push.body) for push in gateways.push.pushes} == {
        (owner.user_id, "Dr. Patel added a note."),
        (contributor.user_id, "Dr. Patel added a note."),
    }


@pytest.mark.parametrize(("is_enabled", "expected"), [(True, ["New note about Ruth"]), (False, [])])
async def test_note_is_mailed_if_concerns_are(owner, viewer, gateways, is_enabled, expected):
    await owner.patch("/me", json={"notifyConcerns": is_enabled})
    observation = await save_observation(owner, "cough")

    await create_note(viewer, observationId=observation["id"])

    assert [mail.subject for mail in gateways.mail.mails] == expected


async def test_replayed_note_is_stored_and_notified_once(owner, viewer, observation, note):
    await create_note(viewer, id=note["id"], observationId=observation["id"])

    assert await owner.list_items("notes", observationId=observation["id"]) == [note]
    assert len(await owner.list_items("/notifications")) == 1


async def test_replay_does_not_revive_a_deleted_note(viewer, observation, note):
    await viewer.delete(f"notes/{note['id']}")

    await post_note(viewer, id=note["id"], observationId=observation["id"])

    assert await viewer.list_items("notes", observationId=observation["id"]) == []


async def test_id_of_another_members_note_is_a_conflict(owner, observation, note):
    response = await post_note(owner, id=note["id"], observationId=observation["id"])

    assert response.status_code == 409


@pytest.mark.parametrize(
    "fields",
    [
        pytest.param({"text": "  "}, id="blank"),
        pytest.param({"text": "a" * 2001}, id="too long"),
        pytest.param({"observationId": None}, id="no target"),
        pytest.param({"concernId": str(uuid4())}, id="two targets"),
    ],
)
async def test_invalid_note_is_rejected(owner, observation, fields):
    response = await post_note(owner, **{"observationId": observation["id"], **fields})

    assert response.status_code == 422


async def test_owner_deletes_another_members_note(owner, observation, note):
    await owner.delete(f"notes/{note['id']}")

    assert await owner.list_items("notes", observationId=observation["id"]) == []


async def test_contributor_cannot_delete_another_members_note(contributor, note):
    assert (await contributor.delete(f"notes/{note['id']}")).status_code == 403


async def test_observation_of_another_circle_takes_no_note(members, observation):
    other_owner = await members.create_owner("Sam")

    assert (await post_note(other_owner, observationId=observation["id"])).status_code == 404


async def test_notes_are_hidden_with_their_observation(contributor, viewer, observation, note):
    await edit_observation(contributor, observation, sensitive=True)

    response = await viewer.get("notes", params={"observationId": observation["id"]})

    assert response.status_code == 404


async def test_hidden_concern_takes_no_note(owner, viewer):
    concern = await open_concern(owner, build_row("fall", sensitive=True))

    assert (await post_note(viewer, concernId=concern["id"])).status_code == 404


async def test_public_observation_omits_the_notes_on_its_hidden_concern(owner, viewer):
    public_fall = build_dated_row("fall")
    body = await save_rows(owner, build_dated_row("fall", days_ago=1, sensitive=True), public_fall)
    [repeated_falls] = [row for row in body["concerns"] if row["rule"] == "repeated_falls"]

    await create_note(owner, concernId=repeated_falls["id"])

    assert await viewer.list_items("notes", observationId=public_fall["id"]) == []


@pytest.mark.parametrize(("sensitive", "expected"), [(False, ["note:changed"]), (True, [])])
async def test_note_event_follows_its_visibility(app, owner, viewer, sensitive, expected):
    observation = await save_observation(owner, "cough", sensitive=sensitive)
    async with serve_sockets(app) as sockets:
        socket = await sockets.connect_member(viewer)

        await create_note(owner, observationId=observation["id"])

        assert [name for name, _ in await socket.drain_events()] == expected
