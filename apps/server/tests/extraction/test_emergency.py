import pytest

from kithnote.extraction.emergency import detect_emergency
from kithnote.extraction.types import HistoryMessage
from tests.factories.extraction import build_input


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("her face is drooping", "stroke"),
        ("speech was slurred for ten minutes, fine now", "stroke"),
        ("he suddenly can't see out of his left eye", "stroke"),
        ("pressure in his chest, should I call someone?", "heart_attack"),
        ("I'm having chest pain", "heart_attack"),
        ("no chest pain but hes gasping", "breathing"),
        ("mom is choking", "breathing"),
        ("o2 is 78", "breathing"),
        ("i cant wake her shes not respnding", "consciousness"),
        ("she is suddenly very confused", "consciousness"),
        ("he's having a fit", "seizure"),
        ("hit her head, she's on Eliquis", "head_strike"),
        ("the cut won't stop bleeding", "bleeding"),
        ("she's vomiting blood", "bleeding"),
        ("her tongue is swelling", "anaphylaxis"),
        ("he took the whole bottle of Tylenol", "overdose"),
        ("he drank bleach", "overdose"),
        ("he says he's going to kill himself", "suicide"),
        ("I want to kill myself", "suicide"),
        ("sometimes I think we'd both be better off dead", "suicide"),
        ("he took the fast acting instead of the long acting insulin", "overdose"),
        ("BG 52, sweaty", "severe_hypoglycemia"),
        ("meter says LO and he's confused", "severe_hypoglycemia"),
        ("can't find mom anywhere", "missing_person"),
        ("she fell and can't get up", "other"),
        ("he fell down the cellar steps", "other"),
        ("the chip pan is on fire", "other"),
    ],
)
def test_emergency_is_detected(text, expected):
    assert detect_emergency(build_input(text)) == expected


@pytest.mark.parametrize(
    "text",
    [
        "no chest pain",
        "what do I do if she has a seizure?",
        "my neighbor had chest pain",
        "he had a seizure last month",
        "she fainted on Monday",
        "speech is slurred as usual",
        "nearly had a heart attack at the bill",
        "a little short of breath on the stairs",
        "she bumped her head",
        "wandered off but we found her",
        "o2 was 80, now 95",
        "pulse 720",
    ],
)
def test_message_is_not_an_emergency(text):
    assert detect_emergency(build_input(text)) is None


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("his left hand has gone clumsy", "stroke"),
        ("the grip is gone, on the right", "stroke"),
        ("her breathing has gone all noisy", "breathing"),
        ("a vein has popped and it's spraying", "bleeding"),
        ("he's on the balcony saying he'll jump", "suicide"),
    ],
)
def test_sign_is_composed_from_its_parts(text, expected):
    assert detect_emergency(build_input(text)) == expected


@pytest.mark.parametrize(
    ("first_text", "second_text", "expected"),
    [
        ("Temp 38.6.", "She had chemo on Monday.", "other"),
        ("He looks gray.", "He is sweating.", "other"),
        ("She is confused.", "Pulse 135 and RR 26.", "other"),
        ("He hit his head on Tuesday.", "He is drowsy.", "head_strike"),
        ("He is gagging on a sandwich.", "He can't make a sound.", "breathing"),
        ("She wants to die.", "She has been saving her pills.", "suicide"),
    ],
)
def test_moderate_signs_are_an_emergency_only_together(first_text, second_text, expected):
    texts = [first_text, second_text, f"{first_text} {second_text}"]

    assert [detect_emergency(build_input(text)) for text in texts] == [None, None, expected]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("he took 25 Tylenol", "overdose"),
        ("he took 2 Tylenol", None),
        ("GCS 9", "consciousness"),
        ("GCS 15", None),
        ("I counted 40 breaths a minute", "breathing"),
        ("I counted 16 breaths a minute", None),
        ("nosebleed for 45 minutes", "bleeding"),
        ("nosebleed for 5 minutes", None),
    ],
)
def test_number_in_a_sign_is_compared_with_its_bounds(text, expected):
    assert detect_emergency(build_input(text)) == expected


def test_listed_blood_thinner_makes_a_head_strike_an_emergency():
    extraction_input = build_input("she bumped her head", medication_names=["Warfarin 5 mg"])

    assert detect_emergency(extraction_input) == "head_strike"


def test_bare_reading_is_judged_as_the_earlier_vital():
    extraction_input = build_input("now it's 74", history=[HistoryMessage("user", "his o2 is 88")])

    assert detect_emergency(extraction_input) == "breathing"
