import pytest

from kithnote.database import Base
from tests.factories.observations import save_observation

ACCOUNT_TABLES = {
    "auth_sessions",
    "device_tokens",
    "outgoing_mails",
    "rate_limit_counters",
    "users",
    "verification_codes",
}


@pytest.mark.usefixtures("used_circle")
async def test_used_circle_has_a_row_in_every_table(find_tables):
    assert await find_tables("") == set(Base.metadata.tables)


@pytest.mark.usefixtures("used_circle")
async def test_only_accounts_and_images_awaiting_the_purge_remain(owner, find_tables):
    await owner.delete()

    assert await find_tables("") == ACCOUNT_TABLES | {"stored_images"}


@pytest.mark.usefixtures("used_circle")
async def test_no_table_mentions_the_circle_or_the_person(owner, find_tables):
    await owner.delete()

    assert await find_tables(owner.circle_id, "Ruth", "kithnote://invite") == set()


async def test_other_circles_are_kept(owner, members):
    other_owner = await members.create_owner("Sam")
    observation = await save_observation(other_owner, "heart_rate", 72)

    await owner.delete()

    assert await other_owner.list_items("observations") == [observation]
