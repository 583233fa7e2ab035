from uuid import uuid4

import pytest

from tests.factories.members import build_circle


async def test_creator_is_owner_with_sensitive_access(owner):
    circle = await owner.get_json()

    assert (circle["role"], circle["sensitiveAccess"]) == ("owner", True)


async def test_replayed_creation_creates_one_circle(non_member):
    body = build_circle(id=str(uuid4()))
    await non_member.post("/circles", json=body)

    await non_member.post("/circles", json=body)

    assert len(await non_member.list_items("/circles")) == 1


async def test_creation_with_id_of_another_circle_grants_no_access(non_member):
    response = await non_member.post("/circles", json=build_circle(id=str(non_member.circle_id)))

    assert response.status_code == 404


async def test_typed_condition_names_become_codes(owner):
    response = await owner.put(json=build_circle(conditions=["CHF", "heart_failure", "Gout"]))

    assert response.json()["conditions"] == ["heart_failure", "Gout"]


async def test_update_clears_birth_year(members):
    owner = await members.create_owner(birthYear=1943)

    await owner.put(json=build_circle(birthYear=None))

    assert (await owner.get_json())["birthYear"] is None


@pytest.mark.parametrize(
    ("field", "value"), [("timeZone", "Mars/Olympus"), ("birthYear", 2999), ("personName", " ")]
)
async def test_invalid_field_is_named(owner, field, value):
    response = await owner.put(json=build_circle(**{field: value}))

    assert [error["field"] for error in response.json()["errors"]] == [field]
