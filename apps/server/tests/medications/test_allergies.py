from uuid import uuid4

import pytest


def build_allergy():
    return {"id": str(uuid4()), "name": "Penicillin", "reaction": "Hives"}


@pytest.fixture
async def allergy(owner):
    return (await owner.post("allergies", json=build_allergy())).raise_for_status().json()


async def test_viewer_reads_the_allergy_that_a_contributor_added(contributor, viewer):
    fields = build_allergy()

    await contributor.post("allergies", json=fields)

    assert await viewer.list_items("allergies") == [fields]


async def test_replayed_allergy_is_listed_once(owner, allergy):
    (await owner.post("allergies", json=allergy)).raise_for_status()

    assert await owner.list_items("allergies") == [allergy]


async def test_contributor_deletes_an_allergy(contributor, allergy):
    await contributor.delete(f"allergies/{allergy['id']}")

    assert await contributor.list_items("allergies") == []


async def test_viewer_cannot_add_an_allergy(viewer):
    assert (await viewer.post("allergies", json=build_allergy())).status_code == 403


async def test_viewer_cannot_delete_an_allergy(viewer, allergy):
    assert (await viewer.delete(f"allergies/{allergy['id']}")).status_code == 403


async def test_allergy_of_another_circle_is_not_found(members, allergy):
    other_owner = await members.create_owner()

    assert (await other_owner.delete(f"allergies/{allergy['id']}")).status_code == 404
