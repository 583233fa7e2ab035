from tests.factories.observations import build_row, post_rows, save_observation


async def test_every_member_can_list_the_members(contributor, viewer):
    listed_members = await viewer.list_items("members")

    assert [(member["displayName"], member["role"]) for member in listed_members] == [
        ("Anna", "owner"),
        ("Maria", "contributor"),
        ("Dr. Patel", "viewer"),
    ]


async def test_member_list_has_no_email_addresses(viewer):
    response = await viewer.get("members")

    assert "@" not in response.raise_for_status().text


async def test_demoted_member_cannot_save(owner, contributor):
    await owner.patch(f"members/{contributor.user_id}", json={"role": "viewer"})

    response = await post_rows(contributor, build_row("heart_rate", 72))

    assert response.status_code == 403


async def test_update_changes_only_the_given_field(owner, viewer):
    response = await owner.patch(f"members/{viewer.user_id}", json={"sensitiveAccess": True})

    assert (response.json()["role"], response.json()["sensitiveAccess"]) == ("viewer", True)


async def test_granted_access_reveals_sensitive_entries(owner, viewer):
    observation = await save_observation(owner, "heart_rate", 72, sensitive=True)

    await owner.patch(f"members/{viewer.user_id}", json={"sensitiveAccess": True})

    assert [item["id"] for item in await viewer.list_items("observations")] == [observation["id"]]


async def test_contributor_cannot_grant_themselves_access(contributor):
    path = f"members/{contributor.user_id}"

    response = await contributor.patch(path, json={"sensitiveAccess": True})

    assert response.status_code == 403


async def test_owner_cannot_update_a_non_member(owner, non_member):
    response = await owner.patch(f"members/{non_member.user_id}", json={"role": "viewer"})

    assert response.json()["code"] == "member_not_found"


async def test_removed_member_loses_access(owner, viewer):
    await owner.delete(f"members/{viewer.user_id}")

    assert (await viewer.get("observations")).status_code == 404


async def test_removed_members_entries_keep_their_author(owner, contributor):
    await save_observation(contributor, "heart_rate", 72)

    await owner.delete(f"members/{contributor.user_id}")

    assert [item["authorName"] for item in await owner.list_items("observations")] == ["Maria"]


async def test_contributor_cannot_remove_a_member(contributor, viewer):
    response = await contributor.delete(f"members/{viewer.user_id}")

    assert response.status_code == 403


async def test_member_can_leave(viewer):
    await viewer.delete("membership")

    assert await viewer.list_items("/circles") == []


async def test_muting_applies_only_to_the_requesting_member(owner, viewer):
    await viewer.patch("membership", json={"isMuted": True})

    assert (await viewer.get_json())["isMuted"] is True
    assert (await owner.get_json())["isMuted"] is False
