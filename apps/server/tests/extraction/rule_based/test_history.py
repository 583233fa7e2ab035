import pytest

from kithnote.extraction.types import HistoryMessage
from tests.factories.extraction import METRIC_UNITS, extract_severities, extract_values


@pytest.mark.parametrize(
    ("earlier_text", "text", "expected"),
    [
        ("her sugar is 250", "It's 140 now", ["blood_glucose 140 mg/dL"]),
        ("headache 7/10, gave Tylenol", "it's a 3 now", ["headache 3 /10"]),
        ("just served lunch", "she ate half of it", ["lunch 50 %"]),
        ("she won't take her pills", "she finally took them", ["medication_taken"]),
        ("her sugar is 250", "the bill was 140", []),
        ("sugar 55", "update: 82 👍", ["blood_glucose 82 mg/dL"]),
        ("weight 150", "*105", ["weight 105 lb"]),
        ("pulse 110 temp 101", "now 99.5", ["temperature 99.5 °F"]),
        ("nice weather", "It's 140 now", []),
        ("BG 310", "sorry that should be 130 not 310", ["blood_glucose 130 mg/dL"]),
    ],
)
async def test_reference_resolves_from_an_earlier_message(earlier_text, text, expected):
    assert await extract_values(text, history=[HistoryMessage("user", earlier_text)]) == expected


async def test_symptom_that_is_gone_is_recorded_as_absent():
    history = [HistoryMessage("user", "she is dizzy")]

    assert await extract_severities("it's gone now", history=history) == {"dizziness": "none"}


@pytest.mark.parametrize(
    ("asked_item_code", "text", "expected"),
    [
        ("weight", "71.4", ["weight 71.4 kg"]),
        ("weight", "it was 71,4 this morning", ["weight 71.4 kg"]),
        ("weight", "no, but her pulse is 72", ["heart_rate 72 bpm"]),
        ("weight", "yes", []),
        ("head_injury", "yes", ["head_injury"]),
        ("head_injury", "no", []),
        ("head_injury", "she didn't", []),
        ("head_injury", "definitely not", []),
    ],
)
async def test_bare_answer_refers_to_the_assistants_question(asked_item_code, text, expected):
    history = [HistoryMessage("assistant", "A question?", asked_item_code)]

    assert await extract_values(text, history=history, units=METRIC_UNITS) == expected


async def test_question_for_a_reading_stays_open_past_another_reply():
    history = [
        HistoryMessage("assistant", "Do you have a pulse reading?", "heart_rate"),
        HistoryMessage("user", "sure, one moment"),
        HistoryMessage("assistant", "Okay."),
    ]

    assert await extract_values("84", history=history) == ["heart_rate 84 bpm"]
