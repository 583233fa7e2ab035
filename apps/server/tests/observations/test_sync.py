from kithnote.observations import sync
from tests.factories.observations import edit_observation, format_time_ago, save_observation


async def sync_days(member, cached_days=()):
    checksums = {day["date"]: day["checksum"] for day in cached_days}
    response = await member.post("observations/sync", json={"checksums": checksums})
    return response.raise_for_status().json()["days"]


async def test_first_sync_downloads_the_last_ninety_days(owner):
    recent = await save_observation(owner, "cough", observedAt=format_time_ago(days=88))
    await save_observation(owner, "cough", observedAt=format_time_ago(days=91))

    assert [day["observations"] for day in await sync_days(owner)] == [[recent]]


async def test_only_the_changed_day_is_downloaded_again(owner):
    await save_observation(owner, "cough", observedAt=format_time_ago(days=2))
    weight = await save_observation(owner, "weight", 70)
    cached_days = await sync_days(owner)
    await edit_observation(owner, weight, valueNumber=71)

    changed_day, unchanged_day = await sync_days(owner, cached_days)

    assert changed_day["observations"][0]["valueNumber"] == 71
    assert unchanged_day["observations"] is None


async def test_deleted_observation_leaves_the_cache(owner, viewer):
    observation = await save_observation(owner, "cough")
    cached_days = await sync_days(viewer)

    await owner.delete(f"observations/{observation['id']}")

    assert await sync_days(viewer, cached_days) == []


async def test_newly_hidden_observation_leaves_the_cache(owner, viewer):
    observation = await save_observation(owner, "cough")
    cached_days = await sync_days(viewer)

    await edit_observation(owner, observation, sensitive=True)

    assert await sync_days(viewer, cached_days) == []


async def test_observation_saved_during_a_sync_can_leave_the_cache(owner, monkeypatch):
    load_days = sync._load_days

    async def save_and_load_days(*arguments):
        await save_observation(owner, "nausea")
        return await load_days(*arguments)

    cough = await save_observation(owner, "cough")
    with monkeypatch.context() as patch:
        patch.setattr(sync, "_load_days", save_and_load_days)
        cached_days = await sync_days(owner)
    await owner.delete(f"observations/{cached_days[0]['observations'][0]['id']}")

    assert [day["observations"] for day in await sync_days(owner, cached_days)] == [[cough]]
