from decimal import Decimal

import pytest

from kithnote.circles.care_plan import NormalRange, get_normal_ranges
from kithnote.circles.models import Circle

OXYGEN_RANGE = {"itemCode": "oxygen_saturation", "unit": "%", "min": 88, "max": 92}


async def test_members_read_the_saved_vital_ranges(owner, viewer):
    await owner.put("vital-ranges", json={"vitalRanges": [OXYGEN_RANGE]})

    assert (await viewer.get_json())["vitalRanges"] == [OXYGEN_RANGE]


@pytest.mark.parametrize(
    "changes", [{"min": 95}, {"max": 101}, {"unit": "kg"}, {"itemCode": "lunch"}]
)
async def test_invalid_vital_range_is_rejected(owner, changes):
    response = await owner.put("vital-ranges", json={"vitalRanges": [OXYGEN_RANGE | changes]})

    assert response.status_code == 422


def test_personal_range_replaces_the_catalog_range_in_canonical_units():
    circle = Circle(
        vital_ranges=[{"item_code": "temperature", "unit": "°F", "min": 95, "max": 104}]
    )

    assert get_normal_ranges(circle)["temperature"] == NormalRange(Decimal(35), Decimal(40))


@pytest.mark.parametrize(
    ("phone", "expected_status"),
    [("(312) 555-0142", 200), ("+44 20 7946 0000", 200), ("111", 200), ("call me", 422)],
)
async def test_care_contact_needs_a_dialable_number(owner, phone, expected_status):
    body = {"careContacts": [{"name": "Nurse line", "phone": phone}]}

    assert (await owner.put("care-contacts", json=body)).status_code == expected_status
