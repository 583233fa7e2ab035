from datetime import UTC, datetime
from zoneinfo import ZoneInfo

import pytest

from kithnote.assistant.questions.parsing import parse_questions
from kithnote.assistant.questions.types import QuestionKind
from kithnote.catalog.enums import GlucoseUnit, UnitSystem
from kithnote.catalog.service import CATALOG
from kithnote.catalog.units import UnitPreferences
from kithnote.extraction.types import ExtractionInput, HistoryMessage


def parse_text(text, previous_texts=()):
    extraction_input = ExtractionInput(
        text=text,
        sent_at=datetime.now(UTC),
        time_zone=ZoneInfo("America/New_York"),
        units=UnitPreferences(UnitSystem.METRIC, GlucoseUnit.MG_PER_DL),
        catalog=CATALOG,
        history=[HistoryMessage("user", previous_text) for previous_text in previous_texts],
        medication_names=["Lasix"],
    )
    return parse_questions(extraction_input, "Ruth Miller")


def get_labels(question):
    return (question.topic and question.topic.label, question.period and question.period.label)


@pytest.mark.parametrize(
    ("text", "expected_topic"),
    [
        ("When did she last fall?", "Fall"),
        ("when did ruth last have a bowel movement", "Bowel movement"),
        ("When was her last shower?", "Bathing"),
        ("When did she last throw up?", "Vomiting"),
        ("how long since her last shower", "Bathing"),
        ("She was dizzy. Has that happened before?", "Dizziness"),
        ("When did she last eat?", "Meals"),
        ("When did she last see the doctor?", "Appointment"),
        ("What’s her blood pressure?", "Blood pressure"),
        ("whats her latest sugar", "Blood sugar"),
        ("How much does she weigh?", "Weight"),
        ("When did she last take her Lasix?", "Lasix"),
    ],
)
def test_question_asks_for_the_latest_reading(text, expected_topic):
    [question] = parse_text(text)

    assert (question.kind, question.topic.label) == (QuestionKind.LATEST, expected_topic)


@pytest.mark.parametrize(
    ("text", "expected_topic", "expected_period"),
    [
        ("How much did she drink today?", "Fluids", "today"),
        ("how much water has mom had", "Fluids", "today"),
        ("How has her weight been this month?", "Weight", "in March"),
        ("Has she gained weight?", "Weight", "in the last 30 days"),
        ("How many falls in the last two weeks?", "Fall", "in the last 14 days"),
        ("Any falls since Monday?", "Fall", "since March 16"),
        ("What did she eat yesterday?", "Meals", "yesterday"),
        ("Did she have lunch?", "Lunch", "today"),
        ("Did she miss any doses this week?", "Medication missed or refused", "in the last 7 days"),
        ("Does she have a fever?", "Fever or temperature", "today"),
        ("Does she need help with bathing?", "Bathing", "today"),
        ("Did she have a normal bowel movement yesterday?", "Bowel movement", "yesterday"),
        ("Did she eat dinner?", "Dinner", "today"),
        ("highest BP this week", "Blood pressure", "in the last 7 days"),
        ("Is the pressure sore healing?", "Pressure sore", "in the last 30 days"),
        ("Does she need more help than before?", "Help needed", "in the last 30 days"),
        ("How was her night?", None, "last night"),
        ("Did she take her blood pressure pills this morning?", "Medication", "this morning"),
        ("Did she have her water pill?", "Lasix", "today"),
        ("How did she sleep last night?", "Sleep", "last night"),
        ("How was her mood last week?", "Mood", "from March 9 to March 15"),
        ("Has she been confused lately?", "Confusion", "in the last 14 days"),
        ("Was she in pain on December 12?", "Pain", "on December 12, 2025"),
        ("How is her breathing?", "Breathing", "in the last 30 days"),
        ("How was she yesterday?", None, "yesterday"),
        ("What happened over the weekend?", None, "over the weekend"),
        ("catch me up", None, "today"),
    ],
)
def test_question_asks_about_a_period(text, expected_topic, expected_period):
    [question] = parse_text(text)

    assert get_labels(question) == (expected_topic, expected_period)


@pytest.mark.parametrize(
    "text",
    [
        "How much Tylenol can I give her?",
        "Should I double her Lasix?",
        "Does she have a UTI?",
        "Does he have pneumonia",
        "Is 150 over 90 too high?",
        "Why is she so tired?",
        "Can we increase the Lasix?",
        "How much insulin does she need?",
    ],
)
def test_question_about_dosing_or_diagnosis_is_medical_advice(text):
    assert [question.kind for question in parse_text(text)] == [QuestionKind.MEDICAL_ADVICE]


@pytest.mark.parametrize(
    "text",
    [
        "When is her next appointment?",
        "Did she fall on February 30?",
        "What was her weight on 3/4?",
        "How was her weight in the summer?",
    ],
)
def test_question_that_the_record_cannot_answer_is_unsupported(text):
    assert [question.kind for question in parse_text(text)] == [QuestionKind.UNSUPPORTED]


@pytest.mark.parametrize(
    "text",
    [
        "She ate half her oatmeal",
        "When she woke up she was confused",
        "She keeps asking what day is it?",
        "Did her exercises. Was tired after.",
        "Has a cough",
        "I don't know how much she drank",
        "Weight 71 I think?",
        "BP 150/90?",
    ],
)
def test_report_is_not_a_question(text):
    assert parse_text(text) == []


def test_question_about_the_assistant_is_not_an_overview():
    [question] = parse_text("How are you?")

    assert question.kind == QuestionKind.ABOUT_ASSISTANT


def test_question_after_a_report_ignores_the_report():
    [question] = parse_text("Weight 71.4 kg. When did she last fall?")

    assert question.topic.label == "Fall"


def test_follow_up_keeps_the_topic_of_the_previous_question():
    [question] = parse_text("And yesterday?", ["How much did she drink today?"])

    assert get_labels(question) == ("Fluids", "yesterday")


def test_follow_up_keeps_the_period_of_the_previous_question():
    [question] = parse_text("What about her pulse?", ["How was her weight in January?"])

    assert get_labels(question) == ("Heart rate", "in January")


@pytest.mark.parametrize(
    ("text", "expected_words"),
    [
        ("What was her fasting sugar yesterday?", ("fasting",)),
        ("What was her pulse at 3 pm?", ("3", "pm")),
        ("Is she drinking enough?", ("enough",)),
        ("When did she not eat?", ("not",)),
        ("Did she take her blood pressure pills?", ("blood", "pressure")),
        ("What did Maria log today?", ("maria",)),
        ("Can you tell me what Ruth's latest weight was, please?", ()),
    ],
)
def test_words_that_nothing_accounts_for_are_kept(text, expected_words):
    [question] = parse_text(text)

    assert question.ignored_words == expected_words
