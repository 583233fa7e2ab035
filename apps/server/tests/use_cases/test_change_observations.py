from tests.factories.observations import (
    build_blood_pressure_rows,
    edit_observation,
    save_observation,
    save_rows,
)


async def test_last_edit_wins(owner):
    observation = await save_observation(owner, "weight", 70)
    await edit_observation(owner, observation, valueNumber=71)

    await edit_observation(owner, observation, valueNumber=72)

    assert (await owner.list_items("observations"))[0]["valueNumber"] == 72


async def test_edit_records_its_time(owner):
    observation = await save_observation(owner, "weight", 70)

    response = await edit_observation(owner, observation, valueNumber=71)

    assert response.json()["observations"][0]["editedAt"] > observation["createdAt"]


async def test_edit_is_validated(owner):
    observation = await save_observation(owner, "heart_rate", 70)

    assert (await edit_observation(owner, observation, valueNumber=400)).status_code == 422


async def test_owner_cannot_edit_another_authors_observation(owner, contributor):
    observation = await save_observation(contributor, "weight", 70)

    assert (await edit_observation(owner, observation, valueNumber=71)).status_code == 403


async def test_owner_deletes_another_authors_observation(owner, contributor):
    observation = await save_observation(contributor, "cough")

    await owner.delete(f"observations/{observation['id']}")

    assert await contributor.list_items("observations") == []


async def test_contributor_cannot_delete_another_authors_observation(owner, contributor):
    observation = await save_observation(owner, "cough")

    assert (await contributor.delete(f"observations/{observation['id']}")).status_code == 403


async def test_deleting_a_blood_pressure_deletes_both_halves(contributor):
    rows = build_blood_pressure_rows(130, 80)
    await save_rows(contributor, *rows)

    await contributor.delete(f"observations/{rows[0]['id']}")

    assert await contributor.list_items("observations") == []
