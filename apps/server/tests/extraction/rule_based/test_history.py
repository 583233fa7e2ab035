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
