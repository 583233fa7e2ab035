"""What each question in a message asks for.

Each step removes the words that it understands. The rest become `Question.ignored_words`.
"""

import re
from dataclasses import dataclass, replace
from datetime import datetime

from kithnote.assistant.questions import qualifiers
from kithnote.assistant.questions.defaults import apply_default_period, apply_period
from kithnote.assistant.questions.detection import find_question_texts
from kithnote.assistant.questions.kinds import find_fixed_kind
from kithnote.assistant.questions.period_parsing import find_periods
from kithnote.assistant.questions.periods import Period
from kithnote.assistant.questions.topics import build_search_topic, find_topics
from kithnote.assistant.questions.types import Question, QuestionKind, Topic
from kithnote.extraction.types import ExtractionInput

MAX_PARSED_QUESTION_COUNT = 10
MAX_QUESTION_LENGTH = 300

_UNSUPPORTED = Question(QuestionKind.UNSUPPORTED)

_FUTURE = re.compile(r"\b(?:next|will|tomorrow|due)\b")
_HABIT = re.compile(
    r"\b(?:does \w+ (?:still )?(?:take|get)|is \w+ (?:still )?(?:on|taking(?! her| his)))\b"
)
_OVERVIEW = re.compile(
    r"\b(?:how(?:'?s| is| was| has| did| are| were)|what happened|what did \w+ do|what'?s new|"
    r"catch me up|summary|summari[sz]e|updates?|anything|log(?:ged)?|recorded|okay|ok|"
    r"(?:good|bad) (?:day|night))\b"
)
_CATCH_UP = re.compile(
    r"\bwhat (?:did|have) (?:i|we) miss(?:ed)?\b|\bwhat(?= did \w+ (?:log|record))"
)
_REFERENCE_TO_REPORT = re.compile(r"\b(?:that|this|it) happen")
_ILLNESS_QUESTION = re.compile(r"\b(?:does \w+ have|has \w+ got)\b")
_FOLLOW_UP = re.compile(r"^(?:and|(?:what|how) about)\b")


@dataclass(frozen=True)
class _Context:
    extraction_input: ExtractionInput
    person_name: str
    now: datetime


def parse_questions(extraction_input: ExtractionInput, person_name: str) -> list[Question]:
    """Return the distinct questions of the message, in order."""
    texts = find_question_texts(extraction_input.text, person_name)[:MAX_PARSED_QUESTION_COUNT]
    now = extraction_input.sent_at.astimezone(extraction_input.time_zone).replace(tzinfo=None)
    context = _Context(extraction_input, person_name, now)
    questions: list[Question] = []
    for text in texts:
        previous = _UNSUPPORTED
        if _FOLLOW_UP.match(text):
            previous = questions[-1] if questions else _find_previous_question(context)
        questions += _parse_text(text, previous, context)
    return list(dict.fromkeys(questions)) or ([_UNSUPPORTED] if texts else [])


def _find_previous_question(context: _Context) -> Question:
    history = [message for message in context.extraction_input.history if message.sender == "user"]
    if not history:
        return _UNSUPPORTED
    previous_input = replace(context.extraction_input, text=history[-1].text, history=history[:-1])
    return next(reversed(parse_questions(previous_input, context.person_name)), _UNSUPPORTED)


def _parse_text(text: str, previous: Question, context: _Context) -> list[Question]:
    """Return one question for each topic and period. `previous` supplies what `text` omits."""
    kind = find_fixed_kind(text) if len(text) <= MAX_QUESTION_LENGTH else QuestionKind.UNSUPPORTED
    if kind and kind != QuestionKind.MEDICATION_LIST:
        return [Question(kind)]
    try:
        periods, remaining_text = find_periods(text, context.now)
    except ValueError:
        return [_UNSUPPORTED]

    medication_names = context.extraction_input.medication_names
    topics, remaining_text = find_topics(remaining_text, medication_names)
    if not topics and _REFERENCE_TO_REPORT.search(text):
        topics, _ = find_topics(context.extraction_input.text.lower(), medication_names)
    is_about_doses = any(topic.is_about_doses for topic in topics)
    if kind or (is_about_doses and not periods and _HABIT.search(text)):
        questions = [Question(QuestionKind.MEDICATION_LIST, topic) for topic in topics]
        return questions or [Question(QuestionKind.MEDICATION_LIST)]
    if _FUTURE.search(text) and not is_about_doses:
        return [_UNSUPPORTED]

    if not topics:
        return _parse_without_topic(text, remaining_text, periods, previous, context)
    questions = [_read_qualifiers(remaining_text, topic, context) for topic in topics]
    periods = periods or ([previous.period] if previous.period else [])
    return _assign_periods(text, questions, periods, context)


def _parse_without_topic(
    text: str, remaining_text: str, periods: list[Period], previous: Question, context: _Context
) -> list[Question]:
    words = qualifiers.list_content_words(_CATCH_UP.sub("", remaining_text), context.person_name)
    if periods and previous.topic and not words:
        return _assign_periods(text, [previous], periods, context)
    is_overview = _OVERVIEW.search(text) or (periods and _FOLLOW_UP.match(text))
    if _CATCH_UP.search(text) or (is_overview and not words):
        question = Question(QuestionKind.SUMMARY, ignored_words=words)
    elif _ILLNESS_QUESTION.search(text):
        return [Question(QuestionKind.MEDICAL_ADVICE)]
    elif words:
        question = Question(QuestionKind.SUMMARY, build_search_topic(words))
    else:
        return []
    return _assign_periods(text, [question], periods, context)


def _read_qualifiers(text: str, topic: Topic, context: _Context) -> Question:
    reading_count, text = qualifiers.find_reading_count(text)
    kind, text = qualifiers.find_statistic(text, topic)
    threshold, text = qualifiers.find_threshold(text, topic, context.extraction_input.units)
    return Question(
        kind or QuestionKind.SUMMARY,
        topic,
        threshold=threshold,
        reading_count=reading_count,
        ignored_words=qualifiers.list_content_words(text, context.person_name),
    )


def _assign_periods(
    text: str, questions: list[Question], periods: list[Period], context: _Context
) -> list[Question]:
    if not periods:
        return [apply_default_period(question, text, context.now) for question in questions]
    return [apply_period(question, period) for question in questions for period in periods]
