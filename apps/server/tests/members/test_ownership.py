async def transfer_ownership(owner, new_owner):
    return await owner.put("owner", json={"userId": str(new_owner.user_id)})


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
