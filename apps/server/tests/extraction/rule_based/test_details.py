import pytest

from tests.factories.extraction import extract_rows


async def extract_details(text):
    rows = await extract_rows(text, medication_names=["Humalog", "Lantus"])
    return [row.value_text for row in rows]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("L hip pain 4/10", "L hip"),
        ("bruise on his left hip", "left hip"),
        ("open area R heel", "R heel"),
        ("tingling both feet", "both feet"),
        ("I checked her right knee and it's swollen", "right knee"),
        ("she fell in the bathroom", "in the bathroom"),
        ("gave 6u Humalog", "6u"),
    ],
)
async def test_row_keeps_its_site_place_or_dose(text, expected):
    assert await extract_details(text) == [expected]


async def test_sites_of_one_symptom_share_a_row():
    details = await extract_details("Bruise on her left arm. Bruise on her right shin")

    assert details == ["left arm, right shin"]


async def test_unrelated_body_part_is_not_a_site():
    assert await extract_details("in pain and holding my hand") == [None]


async def test_amount_between_two_drugs_goes_to_neither():
    assert await extract_details("gave Lantus 6 units Humalog") == [None, None]
