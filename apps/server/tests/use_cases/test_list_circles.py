from uuid import uuid4

from tests.factories.messages import insert_message
from tests.factories.observations import format_time_ago, save_observation


async def test_user_without_membership_has_no_circles(non_member):
    assert await non_member.list_items("/circles") == []


async def test_last_entry_is_the_latest_visible_one(owner, viewer):
    visible = await save_observation(owner, "cough", observedAt=format_time_ago(days=1))
    await save_observation(owner, "rash", sensitive=True)

    [circle] = await viewer.list_items("/circles")

    assert circle["lastEntryAt"] == visible["observedAt"]


async def test_only_own_unreviewed_messages_are_counted(session_factory, owner, contributor):
    await insert_message(session_factory, owner, draft_ids=[uuid4()])
    await insert_message(session_factory, owner, draft_ids=[])
    await insert_message(session_factory, contributor, draft_ids=[uuid4()])

    [circle] = await owner.list_items("/circles")

    assert circle["unreviewedMessageCount"] == 1
