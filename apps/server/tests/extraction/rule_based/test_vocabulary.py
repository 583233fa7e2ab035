import pytest

from kithnote.catalog.service import ITEMS_BY_CODE
from kithnote.extraction.rule_based.lexicon import load_patterns
from kithnote.extraction.rule_based.lookup import find_mentioned_item_codes
from tests.factories.extraction import extract_codes, extract_rows


def test_vocabulary_has_exactly_the_catalog_items():
    codes = {label for group, label, _ in load_patterns("items") if group != "ignored"}

    assert codes == set(ITEMS_BY_CODE)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("pain in her chest", ["chest_pain"]),
        ("she almost fell", ["near_fall"]),
        ("her knee is swollen and her back hurts", ["swelling", "back_pain"]),
        ("pain in her neck and left hip", ["neck_pain", "joint_pain"]),
        ("ankles are red and swollen", ["skin_redness", "leg_swelling"]),
        ("took her pain pill", ["medication_taken"]),
        ("tired, just exhausted", ["fatigue"]),
        ("had eggs for dinner", ["dinner"]),
        ("I gave him 80 units instead of 18", ["medication_error"]),
        ("I looked at her ankles and they're swollen", ["leg_swelling"]),
        ("in pain again, mostly his lower back", ["back_pain"]),
        ("she had a little accident", ["urinary_incontinence"]),
        ("alert and oriented times two", ["confusion"]),
        ("she's lost weight", ["weight_loss"]),
    ],
)
async def test_each_word_gets_its_most_specific_reading(text, expected):
    assert await extract_codes(text) == expected


@pytest.mark.parametrize(
    "text",
    [
        "she fell asleep",
        "we move her this fall",
        "he got choked up",
        "the insurance is a pain in the neck",
        "he's missing a sock",
        "after lunch",
        "no changes to her meds",
        "pedal pulses are weak",
        "full range of motion",
    ],
)
async def test_idiom_gives_no_row(text):
    assert await extract_codes(text) == []


async def test_health_statement_without_an_item_keeps_its_words():
    [row] = await extract_rows("Nice weather. She has a lump under her arm.")

    assert (row.item_code, row.value_text) == ("other", "She has a lump under her arm")


def test_lookup_finds_the_items_of_a_question():
    assert find_mentioned_item_codes("when did she last throw up") == ["vomiting"]


@pytest.mark.parametrize("text", ["her toenail came off", "she's having trouble holding a pen"])
async def test_complaint_without_a_pattern_is_other(text):
    assert await extract_codes(text) == ["other"]


@pytest.mark.parametrize("text", ["her legs look better", "her leg brace arrived"])
async def test_body_part_without_a_complaint_gives_no_row(text):
    assert await extract_codes(text) == []
