import pytest

from tests.factories.medications import create_medication, edit_medication, save_dose
from tests.factories.observations import (
    build_row,
    edit_observation,
    format_time_ago,
    list_field_errors,
    post_rows,
)


@pytest.fixture
async def lasix(owner):
    return await create_medication(owner, name="Lasix")


async def test_search_finds_a_dose_by_medication_name(owner, lasix):
    dose = await save_dose(owner, lasix)
    await save_dose(owner, await create_medication(owner, name="Donepezil"))

    assert await owner.list_items("observations", search="lasix") == [dose]


async def test_offline_cache_has_the_medication_name(owner, lasix):
    await save_dose(owner, lasix)

    response = await owner.post("observations/sync", json={"checksums": {}})

    assert response.json()["days"][0]["observations"][0]["medicationName"] == "Lasix"


async def test_renaming_a_medication_rewrites_no_dose(owner, lasix):
    dose = await save_dose(owner, lasix)

    (await edit_medication(owner, lasix, name="Bumex")).raise_for_status()

    assert await owner.list_items("observations") == [dose]


async def test_removing_a_medication_keeps_its_doses(owner, lasix):
    dose = await save_dose(owner, lasix)

    (await owner.delete(f"medications/{lasix['id']}")).raise_for_status()

    assert await owner.list_items("observations") == [dose]


async def test_dose_queued_for_a_removed_medication_is_saved(owner, lasix):
    (await owner.delete(f"medications/{lasix['id']}")).raise_for_status()

    assert (await save_dose(owner, lasix))["medicationName"] == "Lasix"


async def test_edit_after_a_rename_keeps_the_recorded_name(owner, lasix):
    dose = await save_dose(owner, lasix)
    await edit_medication(owner, lasix, name="Bumex")

    response = await edit_observation(owner, dose, valueText="With food")

    assert response.json()["observations"][0]["medicationName"] == "Lasix"


async def test_edit_to_another_medication_takes_its_name(owner, lasix):
    dose = await save_dose(owner, lasix)
    donepezil = await create_medication(owner, name="Donepezil")

    response = await edit_observation(owner, dose, medicationId=donepezil["id"])

    assert response.json()["observations"][0]["medicationName"] == "Donepezil"


async def test_unlinking_a_dose_clears_its_name_and_slot(owner, lasix):
    dose = await save_dose(owner, lasix, scheduledAt=format_time_ago())

    [edited] = (await edit_observation(owner, dose, medicationId=None)).json()["observations"]

    assert (edited["medicationName"], edited["scheduledAt"]) == (None, None)


async def test_save_rejects_a_medication_of_another_circle(members, lasix):
    rows = [build_row("cough"), build_row("medication_taken", medicationId=lasix["id"])]

    response = await post_rows(await members.create_owner(), *rows)

    assert list_field_errors(response) == [(1, "medicationId", "unknown_medication")]


async def test_edit_rejects_a_medication_of_another_circle(owner, members, lasix):
    dose = await save_dose(owner, lasix)
    other_medication = await create_medication(await members.create_owner())

    response = await edit_observation(owner, dose, medicationId=other_medication["id"])

    assert list_field_errors(response) == [(0, "medicationId", "unknown_medication")]


async def test_only_a_dose_carries_a_medication(owner, lasix):
    response = await post_rows(owner, build_row("cough", medicationId=lasix["id"]))

    assert list_field_errors(response) == [(0, "medicationId", "not_applicable")]


async def test_dose_of_a_listed_medication_cannot_be_sensitive(owner, lasix):
    row = build_row("medication_refused", medicationId=lasix["id"], sensitive=True)

    assert list_field_errors(await post_rows(owner, row)) == [(0, "sensitive", "not_applicable")]


async def test_dose_of_an_unlisted_medication_can_be_sensitive(owner):
    response = await post_rows(owner, build_row("medication_taken", sensitive=True))

    assert response.json()["observations"][0]["sensitive"] is True
