import pytest


async def test_profile_update_changes_only_the_given_fields(owner):
    await owner.patch("/me", json={"unitSystem": "us"})

    profile = await owner.get_json("/me")
    assert (profile["displayName"], profile["unitSystem"]) == ("Anna", "us")


@pytest.mark.parametrize("display_name", ["", "   ", "Anna\r\nBcc: a@example.com", "A\x00"])
async def test_invalid_display_name_is_rejected(owner, display_name):
    response = await owner.patch("/me", json={"displayName": display_name})

    assert response.json()["errors"][0]["field"] == "displayName"
