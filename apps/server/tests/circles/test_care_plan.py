from decimal import Decimal

import pytest

from kithnote.circles.care_plan import NormalRange, get_normal_ranges
from kithnote.circles.models import Circle

OXYGEN_RANGE = {"itemCode": "oxygen_saturation", "unit": "%", "min": 88, "max": 92}


async def test_members_read_the_saved_vital_ranges(owner, viewer):
    await owner.put("vital-ranges", json={"vitalRanges": [OXYGEN_RANGE]})

    assert (await viewer.get_json())["vitalRanges"] == [OXYGEN_RANGE]


@pytest.mark.parametrize(
    "changes",
    [
        {"min": 95},
        {"max": "88.00000000000000000001"},
        {"max": 101},
        {"unit": "kg"},
        {"itemCode": "lunch"},
    ],
)
async def test_invalid_vital_range_is_rejected(owner, changes):
    response = await owner.put("vital-ranges", json={"vitalRanges": [OXYGEN_RANGE | changes]})

    assert response.status_code == 422


def test_personal_range_replaces_the_catalog_range_in_canonical_units():
    circle = Circle(
        vital_ranges=[{"item_code": "temperature", "unit": "°F", "min": 95, "max": 104}]
    )

    assert get_normal_ranges(circle)["temperature"] == NormalRange(Decimal(35), Decimal(40))


async def put_contact(owner, phone):
    body = {"careContacts": [{"name": "Nurse line", "phone": phone}]}
    return await owner.put("care-contacts", json=body)


@pytest.mark.parametrize(
    "phone",
    [
        "111",
        "(312) 555-0142",
        "(+44) 20 7946 0000",
        "555-0142 ext. 12",
        "555-0142, Ext 12",
        "555-0142 (x12)",
        "5550142#12",
        "5550142,12",
    ],
)
async def test_phone_number_is_kept_as_typed(owner, phone):
    response = await put_contact(owner, phone)

    assert response.json()["careContacts"][0]["phone"] == phone


@pytest.mark.parametrize("phone", ["call me", "ext. 123", "555-0142 ext."])
async def test_phone_number_must_be_dialable(owner, phone):
    assert (await put_contact(owner, phone)).status_code == 422
