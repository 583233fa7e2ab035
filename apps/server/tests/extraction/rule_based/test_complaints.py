import pytest

from tests.factories.extraction import extract_codes


@pytest.mark.parametrize(
    "text",
    [
        "He couldn't get out of the chair",
        "She can't manage the stairs",
        "He can barely walk",
        "something is wrong with her eye",
        "He has a problem with his stoma",
        "she's deteriorating",
        "her patch fell off",
    ],
)
async def test_health_statement_without_an_item_is_other(text):
    assert await extract_codes(text) == ["other"]


@pytest.mark.parametrize(
    "text",
    ["we can't walk today, it's raining", "can't get up to see her", "she can't walk the dog"],
)
async def test_similar_wording_about_something_else_gives_no_row(text):
    assert await extract_codes(text) == []


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("she spat out her dinner", "poor_appetite"),
        ("she refused her drinks", "dehydration_signs"),
        ("He couldn't get out of bed on his own", "transferring"),
        ("he seemed flat", "low_mood"),
        ("She needed feeding tonight", "eating"),
        ("he almost went down in the shower", "near_fall"),
        ("He's dragging his left foot", "one_sided_weakness"),
    ],
)
async def test_everyday_wording_gives_only_its_item(text, expected):
    assert await extract_codes(text) == [expected]
