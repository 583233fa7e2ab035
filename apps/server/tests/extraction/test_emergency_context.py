import pytest

from kithnote.extraction.emergency import detect_emergency
from tests.factories.extraction import build_input


def is_emergency(text):
    return detect_emergency(build_input(text)) is not None


@pytest.mark.parametrize(
    "text",
    [
        "is it normal that her lips are blue?",
        "Should I worry if he won't wake up for his pills?",
        "Is an oxygen level of 79 ok?",
        "what do i do hes not breathing",
        "please he is choking",
        "why won't he respond to me",
    ],
)
def test_question_or_request_reports_its_sign(text):
    assert is_emergency(text)


@pytest.mark.parametrize(
    "text",
    [
        "Any chest pain?",
        "Has he had a stroke?",
        "Has Joan had a stroke?",
        "Did she have chest pain yesterday?",
        "How many seizures has she had?",
        "Has anyone recorded slurred speech?",
        "any fainting, seizures or chest pain?",
        "Any chest pain? Any seizures?",
        "Show me his seizures",
    ],
)
def test_question_about_the_record_is_no_emergency(text):
    assert not is_emergency(text)


@pytest.mark.parametrize(
    "text",
    [
        "Is he having a stroke?",
        "Did she just have a stroke?",
        "Has he stopped breathing?",
        "Has he had a stroke? His face is drooping",
        "has he had a stroke face drooping speech slurred",
        "Any idea why her lips are blue?",
        "Does he need an ambulance for chest pain?",
        "Has just had a stroke",
        "Has Chest Pain and sweating?",
    ],
)
def test_report_that_opens_like_a_record_question_is_an_emergency(text):
    assert is_emergency(text)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("call if she gets chest pain or she can't breathe", False),
        ("How would I know if she was having a stroke?", False),
        ("we watched a show where he had a seizure", False),
        ("went to make sure and found her unconscious", True),
        ("we were watching a film and he collapsed", True),
    ],
)
def test_hypothetical_or_fictional_sign_does_not_count(text, expected):
    assert is_emergency(text) is expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("she has never had a seizure", False),
        ("her breathing is not noisy", False),
        ("inhaler not working lips blue", True),
    ],
)
def test_negation_denies_only_its_own_sign(text, expected):
    assert is_emergency(text) is expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("in November he was ill and he couldn't breathe", False),
        ("she had a stroke two years ago and now her face has dropped", True),
        ("the paramedics checked him after he fainted", False),
        ("he can't breathe, the paramedics came this morning", True),
    ],
)
def test_old_or_attended_sign_does_not_count(text, expected):
    assert is_emergency(text) is expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("her speech is slurred, same as usual", False),
        ("can't lift her left arm because of the arthritis", False),
        ("her speech is slurred, worse than usual", True),
        ("he has chronic heart failure and can't breathe", True),
        ("took her usual pills and collapsed", True),
    ],
)
def test_unchanged_baseline_does_not_count(text, expected):
    assert is_emergency(text) is expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("she was gasping but is fine now", False),
        ("fine this morning but now gasping", True),
        ("lips are blue, she was fine an hour ago", True),
        ("he is gasping but says he is fine", True),
    ],
)
def test_only_a_later_observed_recovery_cancels_a_sign(text, expected):
    assert is_emergency(text) is expected


@pytest.mark.parametrize(
    "text",
    [
        "the carer arrived and she's unconscious",
        "coffee ground emesis x2",
        "my sister took an overdose",
        "the neighbor is doing CPR",
    ],
)
def test_other_subject_does_not_hide_a_sign(text):
    assert is_emergency(text)


@pytest.mark.parametrize(
    "text", ["she was gasping for a cuppa", "she has a faint rash", "I did a CPR course"]
)
def test_idiom_is_not_a_sign(text):
    assert not is_emergency(text)


@pytest.mark.parametrize(
    "text",
    [
        "her leg is pouring with blood",
        "took his pills and vomited blood",
        "shaking her did not wake her",
        "she's not breathing normally",
    ],
)
def test_sign_that_resembles_an_idiom_counts(text):
    assert is_emergency(text)
