"""The period of a question, and the one that it implies if it names none."""

import re
from dataclasses import replace
from datetime import datetime, timedelta

from kithnote.assistant.questions.period_parsing import NIGHT_END_HOUR
from kithnote.assistant.questions.period_phrases import LAST_NIGHT_LABEL
from kithnote.assistant.questions.periods import (
    DEFAULT_DAY_COUNT,
    Period,
    build_day,
    build_days,
    build_recent_days,
)
from kithnote.assistant.questions.topics import SLEEP
from kithnote.assistant.questions.types import Question, QuestionKind, Topic
from kithnote.catalog.enums import Category, ItemKind

# A threshold is applied to loaded readings, so "her last low" cannot cover the whole record.
THRESHOLD_SEARCH_DAY_COUNT = 90

_DAY = timedelta(days=1)
_UPCOMING = re.compile(r"\b(?:next|will)\b")
_DUE = re.compile(r"\b(?:due|now|time for|need)\b")
_LATEST = re.compile(
    r"\b(?:whens?|where|who|last|latest|most recent|current|now|what time|since|ago|ever|"
    r"(?<!than )before)\b"
)
_TREND = re.compile(
    r"\b(?:been|often|many times|many days|trend\w*|chang\w+|gain\w*|los[te]|losing|better|worse|"
    r"improving|healing|stable|up|down|how is|how'?s|more|less|show me|list|readings|highest)\b"
)


def apply_period(question: Question, period: Period) -> Question:
    if question.topic == SLEEP and period.label == LAST_NIGHT_LABEL:
        # A night's sleep is usually logged in the morning.
        period = replace(period, end=period.end.replace(hour=12))
    kind = QuestionKind.SUMMARY if question.kind == QuestionKind.LATEST else question.kind
    return replace(question, kind=kind, period=period)


def apply_default_period(question: Question, text: str, now: datetime) -> Question:
    """A question that is left without a period covers the whole record."""
    topic = question.topic
    if topic is None:
        return replace(question, period=build_day(now.date(), now))
    if topic.is_about_doses and _UPCOMING.search(text):
        period = build_days(now.date(), now.date() + _DAY, "today or tomorrow")
        return replace(question, period=period)
    if topic.is_about_doses and _DUE.search(text):
        return replace(question, period=_build_current_day(now))
    if question.kind == QuestionKind.SUMMARY and _asks_for_latest(question, topic, text):
        if question.threshold:
            return replace(question, period=build_recent_days(THRESHOLD_SEARCH_DAY_COUNT, now))
        return replace(question, kind=QuestionKind.LATEST)
    if question.kind == QuestionKind.FIRST or question.reading_count:
        return question
    if question.kind != QuestionKind.SUMMARY or _asks_for_trend(topic, text):
        return replace(question, period=build_recent_days(DEFAULT_DAY_COUNT, now))
    return replace(question, period=_build_current_day(now))


def _asks_for_latest(question: Question, topic: Topic, text: str) -> bool:
    if question.reading_count or _LATEST.search(text):
        return True
    return _is_about_vitals(topic) and not question.threshold and not _TREND.search(text)


def _asks_for_trend(topic: Topic, text: str) -> bool:
    """Incidents, mentions of a word and vitals beyond a threshold are too rare to look at today."""
    is_rare = all(item.category == Category.INCIDENT for item in topic.items)
    return is_rare or _is_about_vitals(topic) or bool(_TREND.search(text))


def _is_about_vitals(topic: Topic) -> bool:
    return {item.kind for item in topic.items} == {ItemKind.VITAL}


def _build_current_day(now: datetime) -> Period:
    if now.hour < NIGHT_END_HOUR:
        return build_days(now.date() - _DAY, now.date(), "since yesterday")
    return build_day(now.date(), now)
