import pytest

from tests.factories.concerns import open_concern
from tests.factories.notes import create_note
from tests.factories.observations import (
    build_blood_pressure_rows,
    build_row,
    format_time_ago,
    save_observation,
    save_rows,
)


async def get_summary(member):
    return (await member.get_json("dashboard"))["activitySummary"]


async def mark_seen(member, seen_until):
    (await member.put("activity/seen", json={"seenUntil": seen_until})).raise_for_status()


async def mark_all_seen(member):
    await mark_seen(member, (await get_summary(member))["latestAt"])


async def test_summary_counts_only_what_others_logged(owner, contributor):
    await save_observation(owner, "fall")
    await save_rows(contributor, *build_blood_pressure_rows(132, 78), build_row("lunch"))
    summary = await get_summary(owner)
    assert (summary["entryCount"], summary["concernCount"]) == (2, 0)
    assert summary["authorNames"] == ["Maria"]


async def test_activity_lists_new_entries_and_concerns(owner, viewer):
    fall = await save_observation(owner, "fall")
    activity = await viewer.get_json("activity")
    assert activity["observations"] == [fall]
    assert [concern["observationId"] for concern in activity["concerns"]] == [fall["id"]]


async def test_activity_omits_hidden_entries_and_their_concerns(owner, viewer):
    await save_observation(owner, "fall", sensitive=True)
    activity = await viewer.get_json("activity")
    assert activity["observations"] == activity["concerns"] == []


async def test_reading_marks_nothing_seen(owner, viewer):
    await save_observation(owner, "lunch")
    await viewer.get_json("activity")
    assert (await get_summary(viewer))["entryCount"] == 1


async def test_marking_seen_clears_the_summary(owner, viewer):
    await save_observation(owner, "fall")
    await mark_all_seen(viewer)
    expected = {
        "entryCount": 0,
        "authorNames": [],
        "concernCount": 0,
        "noteCount": 0,
        "latestAt": None,
    }
    assert await get_summary(viewer) == expected


async def test_marking_seen_does_not_affect_other_members(owner, contributor, viewer):
    await save_observation(owner, "lunch")
    await mark_all_seen(viewer)
    assert (await get_summary(contributor))["entryCount"] == 1


async def test_back_dated_entry_saved_while_reading_stays_unseen(owner, viewer):
    await save_observation(owner, "lunch")
    summary = await get_summary(viewer)
    late_entry = await save_observation(owner, "dinner", observedAt=format_time_ago(days=1))
    await mark_seen(viewer, summary["latestAt"])
    assert (await viewer.get_json("activity"))["observations"] == [late_entry]


async def test_older_seen_time_revives_nothing(owner, viewer):
    await save_observation(owner, "lunch")
    await mark_all_seen(viewer)
    await mark_seen(viewer, format_time_ago(days=1))
    assert (await get_summary(viewer))["entryCount"] == 0


async def test_future_seen_time_hides_no_later_entry(owner, viewer):
    await mark_seen(viewer, format_time_ago(days=-1))
    await save_observation(owner, "lunch")
    assert (await get_summary(viewer))["entryCount"] == 1


async def test_acknowledgement_is_new_to_everyone_but_its_member(owner, contributor):
    [concern] = (await save_rows(owner, build_row("fall")))["concerns"]
    await contributor.post("concerns/acknowledge", json={"concernIds": [concern["id"]]})
    assert (await get_summary(owner))["concernCount"] == 1
    assert (await get_summary(contributor))["concernCount"] == 0


async def test_entries_from_before_a_member_joined_are_not_new(members, owner):
    await save_observation(owner, "lunch")
    new_member = await members.add_member(owner.circle_id, "viewer")
    assert (await get_summary(new_member))["entryCount"] == 0


async def test_note_is_new_to_everyone_but_its_author(owner, viewer):
    lunch = await save_observation(owner, "lunch")
    await create_note(viewer, observationId=lunch["id"])
    assert [(await get_summary(member))["noteCount"] for member in (owner, viewer)] == [1, 0]


@pytest.mark.parametrize(
    ("target_name", "concern_field"), [("concernId", "id"), ("observationId", "observationId")]
)
async def test_activity_lists_a_note_with_its_item(owner, viewer, target_name, concern_field):
    concern = await open_concern(owner)
    note = await create_note(viewer, **{target_name: concern[concern_field]})
    assert (await owner.get_json("activity"))["notes"] == [note | {"itemCode": concern["itemCode"]}]


async def test_marking_seen_clears_a_note(owner, viewer):
    lunch = await save_observation(owner, "lunch")
    await create_note(viewer, observationId=lunch["id"])
    await mark_all_seen(owner)
    assert (await owner.get_json("activity"))["notes"] == []


async def test_deleted_note_is_not_new(owner, viewer):
    lunch = await save_observation(owner, "lunch")
    note = await create_note(viewer, observationId=lunch["id"])
    await viewer.delete(f"notes/{note['id']}")
    assert (await get_summary(owner))["latestAt"] is None


async def test_note_on_a_hidden_entry_changes_nothing(owner, viewer):
    expected_activity = await viewer.get_json("activity")
    lunch = await save_observation(owner, "lunch", sensitive=True)
    await create_note(owner, observationId=lunch["id"])
    assert await viewer.get_json("activity") == expected_activity


async def test_note_in_another_circle_changes_nothing(members, owner):
    expected_activity = await owner.get_json("activity")
    other_owner = await members.create_owner("Sam")
    await create_note(other_owner, concernId=(await open_concern(other_owner))["id"])
    assert await owner.get_json("activity") == expected_activity


async def test_non_member_cannot_read_activity(non_member):
    assert (await non_member.get("activity")).status_code == 404
