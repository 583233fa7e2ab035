"""What each question in a message asks for."""

import re
from dataclasses import dataclass, replace
from datetime import datetime

from kithnote.assistant.questions.detection import find_question_texts
from kithnote.assistant.questions.kinds import QuestionKind, find_fixed_kind
from kithnote.assistant.questions.periods import (
    LAST_NIGHT_LABEL,
    Period,
    build_day,
    build_recent_days,
    find_period,
)
from kithnote.assistant.questions.topics import DOSES, FLUIDS, SLEEP, Topic, find_topics
from kithnote.catalog.enums import Category, ItemKind
from kithnote.extraction.types import ExtractionInput

DEFAULT_TREND_DAY_COUNT = 30
MAX_PARSED_QUESTION_COUNT = 10


@dataclass(frozen=True)
class Question:
    kind: QuestionKind
    topic: Topic | None = None
    period: Period | None = None


_LATEST = re.compile(
    r"\b(?:when|whens|last|latest|most recent|current|now|what time|who|since|ago|ever|before)\b"
)
_TREND = re.compile(
    r"\b(?:been|often|many|average|highest|lowest|usual\w*|trend\w*|chang\w+|gain\w*|los[te]|"
    r"losing|better|worse|up|down|how is|how'?s)\b"
)
_OVERVIEW = re.compile(
    r"\b(?:how(?:'?s| is| was| has| did| are| were)(?! (?:the|her|his) (?!day))|"
    r"what happened|what did (?:i miss|\w+ do)|"
    r"catch me up|summary|summari[sz]e|updates?|anything|log(?:ged)?|recorded)\b"
)
_REFERENCE_TO_REPORT = re.compile(r"\b(?:that|this|it) happen")
_ILLNESS_QUESTION = re.compile(r"\b(?:does \w+ have|has \w+ got)\b")
_FOLLOW_UP = re.compile(r"^(?:and|(?:what|how) about)\b")


def parse_questions(extraction_input: ExtractionInput, person_name: str) -> list[Question]:
    """Return the distinct questions of the message, in order."""
    texts = find_question_texts(extraction_input.text, person_name)[:MAX_PARSED_QUESTION_COUNT]
    previous = None
    if texts and _FOLLOW_UP.match(texts[0]):
        previous = _find_previous_question(extraction_input, person_name)
    questions = [
        question for text in texts for question in _parse_text(text, extraction_input, previous)
    ]
    understood = [question for question in questions if question.kind != QuestionKind.UNSUPPORTED]
    return list(dict.fromkeys(understood or questions))


def _find_previous_question(extraction_input: ExtractionInput, person_name: str) -> Question | None:
    history = [message for message in extraction_input.history if message.sender == "user"]
    if not history:
        return None
    previous_input = replace(extraction_input, text=history[-1].text, history=history[:-1])
    return next(reversed(parse_questions(previous_input, person_name)), None)


def _parse_text(
    text: str, extraction_input: ExtractionInput, previous: Question | None
) -> list[Question]:
    if kind := find_fixed_kind(text):
        return [Question(kind)]

    now = extraction_input.sent_at.astimezone(extraction_input.time_zone).replace(tzinfo=None)
    try:
        period, text = find_period(text, now)
    except ValueError:
        return [Question(QuestionKind.UNSUPPORTED)]

    topic_text = extraction_input.text.lower() if _REFERENCE_TO_REPORT.search(text) else text
    if topics := find_topics(topic_text, extraction_input.medication_names):
        period = period or (previous.period if previous else None)
        return [_build_question(text, topic, period, now) for topic in topics]
    if previous and previous.topic and period:
        return [replace(previous, kind=QuestionKind.SUMMARY, period=period)]
    if _OVERVIEW.search(text) or (period and _FOLLOW_UP.match(text)):
        return [Question(QuestionKind.SUMMARY, period=period or build_day(now.date(), now))]
    if _ILLNESS_QUESTION.search(text):
        return [Question(QuestionKind.MEDICAL_ADVICE)]
    return [Question(QuestionKind.UNSUPPORTED)]


def _build_question(text: str, topic: Topic, period: Period | None, now: datetime) -> Question:
    if period:
        if topic == SLEEP and period.label == LAST_NIGHT_LABEL:
            # A night's sleep is usually logged in the morning.
            period = replace(period, end=period.end.replace(hour=12))
        return Question(QuestionKind.SUMMARY, topic, period)
    if _LATEST.search(text):
        return Question(QuestionKind.LATEST, topic)

    is_daily_count = topic in (DOSES, FLUIDS) and "how many" in text
    asks_for_trend = bool(_TREND.search(text)) and not is_daily_count
    if asks_for_trend or topic.main_item.category == Category.INCIDENT:
        period = build_recent_days(DEFAULT_TREND_DAY_COUNT, now)
        return Question(QuestionKind.SUMMARY, topic, period)
    if topic.main_item.kind == ItemKind.VITAL:
        return Question(QuestionKind.LATEST, topic)
    return Question(QuestionKind.SUMMARY, topic, build_day(now.date(), now))
