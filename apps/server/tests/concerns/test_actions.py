import pytest

from tests.factories.concerns import (
    acknowledge_concerns,
    build_dated_row,
    open_concern,
    reload_concern,
    resolve_concerns,
)
from tests.factories.observations import build_row, edit_observation, save_rows


@pytest.fixture
async def concern(owner):
    return await open_concern(owner)


async def test_every_member_sees_who_acknowledged(contributor, viewer, concern):
    await acknowledge_concerns(contributor, concern)

    reloaded = await reload_concern(viewer, concern)
    assert (reloaded["status"], reloaded["acknowledgedByName"]) == ("acknowledged", "Maria")


async def test_first_member_to_acknowledge_keeps_the_concern(owner, contributor, concern):
    await acknowledge_concerns(contributor, concern)

    response = await acknowledge_concerns(owner, concern)

    assert response.json()["items"][0]["acknowledgedByName"] == "Maria"


async def test_concern_reopens_when_its_acknowledger_leaves(owner, contributor, concern):
    await acknowledge_concerns(contributor, concern)

    await contributor.delete("membership")

    assert (await reload_concern(owner, concern))["status"] == "open"


async def test_concern_reopens_when_its_acknowledger_becomes_a_viewer(owner, contributor, concern):
    await acknowledge_concerns(contributor, concern)

    body = {"role": "viewer", "sensitiveAccess": False}
    await owner.patch(f"members/{contributor.user_id}", json=body)

    assert (await reload_concern(owner, concern))["status"] == "open"


async def test_concern_reopens_when_its_acknowledger_loses_sensitive_access(owner, contributor):
    concern = await open_concern(owner, build_row("fall", sensitive=True))
    await owner.patch(f"members/{contributor.user_id}", json={"sensitiveAccess": True})
    (await acknowledge_concerns(contributor, concern)).raise_for_status()

    await owner.patch(f"members/{contributor.user_id}", json={"sensitiveAccess": False})

    assert (await reload_concern(owner, concern))["status"] == "open"


async def test_concern_reopens_when_an_edit_hides_it_from_its_acknowledger(owner, contributor):
    row = build_row("fall")
    concern = await open_concern(owner, row)
    await acknowledge_concerns(contributor, concern)

    await edit_observation(owner, row, sensitive=True)

    assert (await reload_concern(owner, concern))["status"] == "open"


async def test_acknowledger_who_can_still_act_keeps_the_concern(owner, contributor, concern):
    await acknowledge_concerns(contributor, concern)

    await owner.patch(f"members/{contributor.user_id}", json={"sensitiveAccess": False})

    assert (await reload_concern(owner, concern))["status"] == "acknowledged"


async def test_acknowledging_does_not_reopen_a_resolved_concern(owner, concern):
    await resolve_concerns(owner, concern)

    await acknowledge_concerns(owner, concern)

    assert (await reload_concern(owner, concern))["status"] == "resolved"


@pytest.mark.parametrize(("note", "expected"), [(" Nurse called ", "Nurse called"), ("  ", None)])
async def test_resolution_records_its_member_and_note(contributor, viewer, concern, note, expected):
    await resolve_concerns(contributor, concern, note=note)

    reloaded = await reload_concern(viewer, concern)
    assert (reloaded["resolvedByName"], reloaded["resolutionNote"]) == ("Maria", expected)


async def test_second_resolution_keeps_the_first_note(owner, contributor, concern):
    await resolve_concerns(contributor, concern, note="Nurse called")

    await resolve_concerns(owner, concern)

    assert (await reload_concern(owner, concern))["resolutionNote"] == "Nurse called"


async def test_group_is_resolved_in_one_request(owner, concern):
    await resolve_concerns(owner, concern, await open_concern(owner))

    assert len(await owner.list_items("concerns", status="resolved")) == 2


@pytest.mark.parametrize("send_action", [acknowledge_concerns, resolve_concerns])
async def test_viewer_cannot_change_a_concern(viewer, concern, send_action):
    assert (await send_action(viewer, concern)).status_code == 403


async def test_concern_of_another_circle_rolls_back_the_request(owner, members, concern):
    foreign_concern = await open_concern(await members.create_owner("Sam"))

    response = await resolve_concerns(owner, concern, foreign_concern)

    assert response.status_code == 404
    assert (await reload_concern(owner, concern))["status"] == "open"


async def test_list_filters_by_any_cited_observation(owner, concern):
    baseline = build_dated_row("weight", 70, days_ago=2)
    await save_rows(owner, baseline, build_dated_row("weight", 73))

    concerns = await owner.list_items("concerns", observationId=baseline["id"])

    assert [listed["rule"] for listed in concerns] == ["weight_gain"]


async def test_detail_includes_the_cited_observations(viewer, concern):
    detail = await reload_concern(viewer, concern)

    assert [observation["valueNumber"] for observation in detail["observations"]] == [110]


async def test_next_page_holds_the_older_concern(owner, concern):
    await open_concern(owner)
    first_page = await owner.get_json("concerns", limit=1)

    assert await owner.list_items("concerns", cursor=first_page["nextCursor"]) == [concern]
