import pytest

from tests.factories.extraction import (
    METRIC_UNITS,
    extract_rows,
    extract_severities,
    extract_values,
)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("ate 3/4 of dinner", ["dinner 75 %"]),
        ("cleaned her plate at lunch", ["lunch 100 %"]),
        ("didn't eat lunch", ["lunch 0 %"]),
        ("breakfast 100% lunch 50%", ["breakfast 100 %", "lunch 50 %"]),
        ("ate all breakfast half lunch", ["breakfast 100 %", "lunch 50 %"]),
        ("Lunch was soup and she ate half", ["lunch 50 %"]),
        ("fluids 1,200 ml", ["fluid_intake 1200 ml"]),
        ("two 8 oz glasses of water", ["fluid_intake 16 fl oz"]),
        ("napped an hour and a half", ["nap 90 min"]),
        ("a 10 min walk", ["walking_exercise 10 min"]),
        ("napped 30 min at noon and an hour at 4", ["nap 30 min", "nap 60 min"]),
        ("slept ok, 7 hours with one short interruption", ["sleep 7 h"]),
        ("slept from 10pm to 6:30", ["sleep 8.5 h"]),
        ("her back hurts, pain 7/10", ["back_pain 7 /10"]),
        ("headache is a six, down to 2 now", ["headache 6 /10", "headache 2 /10"]),
        ("pain 7 on a scale of 0 to 10", ["pain 7 /10"]),
        ("pain 8/10, gave Tylenol, now 3/10", ["pain 8 /10", "pain 3 /10", "medication_taken"]),
        ("intake 960 ml, output 400 ml", ["fluid_intake 960 ml"]),
        ("had no breakfast a little lunch", ["breakfast 0 %", "lunch"]),
    ],
)
async def test_amount_goes_to_the_item_that_it_describes(text, expected):
    assert await extract_values(text) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("ate lunch", "lunch"),
        ("didn't eat all her lunch", "lunch"),
        ("had some water", "fluid_intake"),
        ("slept well", "sleep"),
        ("back pain 3 days", "back_pain"),
        ("a few sips of her Ensure", "fluid_intake"),
        ("went for a walk an hour ago", "walking_exercise"),
        ("She had a nap. I was on hold for 45 minutes", "nap"),
        ("Ate lunch. Laundry is half done", "lunch"),
        ("ate less than half of breakfast", "breakfast"),
    ],
)
async def test_unstated_amount_stays_empty(text, expected):
    assert await extract_values(text) == [expected]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("confused", {"confusion": "mild"}),
        ("confusion is worse than usual", {"confusion": "moderate"}),
        ("tired very confused", {"fatigue": "mild", "confusion": "moderate"}),
        ("terrible headache and a cough", {"headache": "severe", "cough": "mild"}),
        ("the cough is not too bad", {"cough": "mild"}),
        ("pain 7/10", {"pain": "severe"}),
        ("pain 0/10", {"pain": "none"}),
        ("very happy", {"good_mood": "none"}),
    ],
)
async def test_severity_follows_the_words_or_the_score(text, expected):
    assert await extract_severities(text) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Shaved himself, no help needed", {"grooming": "independent"}),
        ("transfers mod I", {"transferring": "independent"}),
        ("transfers mod assist", {"transferring": "extensive"}),
        ("walked with me holding her up", {"ambulation": "extensive"}),
        ("dressed himself with reminders", {"dressing": "supervision"}),
        ("shower min assist x2", {"bathing": "limited"}),
        ("Hoyer transfer", {"transferring": "total"}),
        ("toileting SBA dressing CGA", {"toileting": "supervision", "dressing": "limited"}),
        ("max assist with bathing and dressing", {"bathing": "extensive", "dressing": "extensive"}),
        ("she had a shower", {"bathing": None}),
        ("ambulated x2 independently", {"ambulation": "independent"}),
        ("transfers with assist x2", {"transferring": "extensive"}),
    ],
)
async def test_help_level_goes_to_its_activity(text, expected):
    assert {row.item_code: row.adl_level for row in await extract_rows(text)} == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("half a glass of milk", ["fluid_intake 120 ml"]),
        ("drank a mug and a small glass", ["fluid_intake 300 ml", "fluid_intake 150 ml"]),
        ("a cup of tea and a cup of coffee", ["fluid_intake 240 ml", "fluid_intake 240 ml"]),
        ("gave her a glass of milk and she drank half", ["fluid_intake 120 ml"]),
        ("half a bottle of Ensure", ["fluid_intake 119 ml"]),
    ],
)
async def test_vessel_has_a_conventional_volume(text, expected):
    assert await extract_values(text, units=METRIC_UNITS) == expected


async def test_vessel_is_measured_in_the_authors_unit():
    assert await extract_values("drank 3 glasses of water") == ["fluid_intake 24 fl oz"]
