from uuid import UUID

import pytest

from tests.factories.messages import insert_message
from tests.factories.observations import build_row, edit_observation, post_rows, save_rows

MESSAGE_TEXT = "Weight 71.4 kg and a rash"


@pytest.fixture
def weight_row():
    return build_row("weight", 71.4, sourceText="Weight 71.4 kg")


@pytest.fixture
def rash_row():
    return build_row("rash", sourceText="a rash")


@pytest.fixture
async def message_id(session_factory, contributor, weight_row, rash_row):
    draft_ids = [UUID(weight_row["id"]), UUID(rash_row["id"])]
    return await insert_message(session_factory, contributor, MESSAGE_TEXT, draft_ids=draft_ids)


@pytest.fixture
def save_and_share(contributor, message_id):
    return lambda *rows: save_rows(
        contributor, *rows, sourceMessageId=message_id, shareMessage=True
    )


async def read_source(member, row):
    detail = await member.get_json(f"observations/{row['id']}")
    return detail["sourceMessageText"], detail["observations"][0]["sourceText"]


async def test_circle_reads_a_shared_message(save_and_share, viewer, weight_row, rash_row):
    await save_and_share(weight_row, rash_row)

    assert await read_source(viewer, weight_row) == (MESSAGE_TEXT, "Weight 71.4 kg")


async def test_message_is_private_by_default(owner, contributor, message_id, weight_row, rash_row):
    await save_rows(contributor, weight_row, rash_row, sourceMessageId=message_id)

    assert await read_source(owner, weight_row) == (None, None)


async def test_author_reads_own_private_message(contributor, message_id, weight_row):
    await save_rows(contributor, weight_row, sourceMessageId=message_id)

    assert await read_source(contributor, weight_row) == (MESSAGE_TEXT, "Weight 71.4 kg")


async def test_search_ignores_quotes_of_private_message(owner, contributor, message_id, weight_row):
    await save_rows(contributor, weight_row, sourceMessageId=message_id)

    assert await owner.list_items("observations", search="71.4") == []


async def test_removed_draft_prevents_sharing(save_and_share, owner, weight_row):
    await save_and_share(weight_row)

    assert await read_source(owner, weight_row) == (None, None)


async def test_sensitive_row_prevents_sharing(save_and_share, owner, weight_row, rash_row):
    await save_and_share(weight_row, rash_row | {"sensitive": True})

    assert await read_source(owner, weight_row) == (None, None)


async def test_deleting_a_row_ends_sharing(save_and_share, owner, weight_row, rash_row):
    await save_and_share(weight_row, rash_row)

    await owner.delete(f"observations/{rash_row['id']}")

    assert await read_source(owner, weight_row) == (None, None)


async def test_row_that_was_once_sensitive_ends_sharing_permanently(
    save_and_share, owner, contributor, weight_row, rash_row
):
    await save_and_share(weight_row, rash_row)
    await edit_observation(contributor, rash_row, sensitive=True)
    await edit_observation(contributor, rash_row, sensitive=False)

    await save_and_share(weight_row, rash_row)

    assert await read_source(owner, weight_row) == (None, None)


async def test_another_authors_message_cannot_be_a_source(owner, message_id, weight_row):
    assert (await post_rows(owner, weight_row, sourceMessageId=message_id)).status_code == 404
