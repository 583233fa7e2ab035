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
        ("meter says LO and he's confused", "severe_hypoglycemia"),
        ("can't find mom anywhere", "missing_person"),
        ("she fell and can't get up", "other"),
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


def test_listed_blood_thinner_makes_a_head_strike_an_emergency():
    extraction_input = build_input("she bumped her head", medication_names=["Warfarin 5 mg"])

    assert detect_emergency(extraction_input) == "head_strike"


def test_bare_reading_is_judged_as_the_earlier_vital():
    extraction_input = build_input("now it's 74", history=[HistoryMessage("user", "his o2 is 88")])

    assert detect_emergency(extraction_input) == "breathing"
