"""A write that waited for the circle's lock obeys the write before it."""

from tests.factories.concerns import acknowledge_concerns, build_vital_range, open_concern
from tests.factories.notes import post_note
from tests.factories.observations import build_row, post_rows, save_observation


async def test_member_who_was_just_removed_cannot_save(run_concurrently, owner, contributor):
    statuses = await run_concurrently(
        owner.delete(f"members/{contributor.user_id}"), post_rows(contributor, build_row("cough"))
    )

    assert statuses == [204, 404]


async def test_member_who_just_became_a_viewer_cannot_acknowledge(
    run_concurrently, owner, contributor
):
    concern = await open_concern(owner)

    statuses = await run_concurrently(
        owner.patch(f"members/{contributor.user_id}", json={"role": "viewer"}),
        acknowledge_concerns(contributor, concern),
    )

    assert statuses == [200, 403]


async def test_member_who_just_lost_sensitive_access_cannot_add_a_note(
    run_concurrently, owner, viewer
):
    observation = await save_observation(owner, "rash", sensitive=True)
    await owner.patch(f"members/{viewer.user_id}", json={"sensitiveAccess": True})

    statuses = await run_concurrently(
        owner.patch(f"members/{viewer.user_id}", json={"sensitiveAccess": False}),
        post_note(viewer, observationId=observation["id"]),
    )

    assert statuses == [200, 404]


async def test_save_uses_a_vital_range_that_was_just_set(run_concurrently, owner, contributor):
    body = {"vitalRanges": [build_vital_range("heart_rate", "bpm", 50, 80)]}

    await run_concurrently(
        owner.put("vital-ranges", json=body), post_rows(contributor, build_row("heart_rate", 90))
    )

    assert len(await owner.list_items("concerns")) == 1
