import pytest

from tests.factories.concerns import open_concern
from tests.factories.notes import create_note
from tests.factories.observations import format_time_ago, save_observation


async def get_note_texts_by_rule(member):
    groups = (await member.get_json("dashboard"))["concernGroups"]
    return {group["concern"]["rule"]: (group["latestNote"] or {}).get("text") for group in groups}


@pytest.mark.parametrize(
    ("target_name", "concern_field"), [("concernId", "id"), ("observationId", "observationId")]
)
async def test_card_has_the_newest_note(owner, viewer, target_name, concern_field):
    concern = await open_concern(owner)
    await create_note(viewer, concernId=concern["id"], text="Any pain?")
    await create_note(viewer, **{target_name: concern[concern_field]}, text="Get an X-ray")

    assert await get_note_texts_by_rule(owner) == {concern["rule"]: "Get an X-ray"}


async def test_deleted_note_is_not_on_the_card(owner):
    concern = await open_concern(owner)
    note = await create_note(owner, concernId=concern["id"])

    await owner.delete(f"notes/{note['id']}")

    assert await get_note_texts_by_rule(owner) == {concern["rule"]: None}


async def test_note_on_a_hidden_concern_of_a_visible_entry_changes_nothing(owner, viewer):
    await save_observation(owner, "fall", sensitive=True, observedAt=format_time_ago(days=1))
    await save_observation(owner, "fall")
    expected_dashboard = await viewer.get_json("dashboard")
    concerns_by_rule = {concern["rule"]: concern for concern in await owner.list_items("concerns")}

    await create_note(owner, concernId=concerns_by_rule["repeated_falls"]["id"])

    assert await viewer.get_json("dashboard") == expected_dashboard
