"""The queries behind answers. Each sees only what the asker may see."""

from collections.abc import Sequence

from sqlalchemy import ColumnElement, and_, exists, or_
from sqlalchemy.ext.asyncio import AsyncSession

from kithnote.assistant.questions import answers
from kithnote.assistant.questions.kinds import QuestionKind
from kithnote.assistant.questions.parsing import Question
from kithnote.assistant.questions.periods import Period
from kithnote.assistant.questions.topics import DOSES, Topic
from kithnote.assistant.readings import Reading, load_readings
from kithnote.assistant.wording import Paragraph, Reader
from kithnote.catalog.enums import ItemKind, Severity
from kithnote.catalog.service import ITEMS_BY_CODE
from kithnote.circles.access import CircleAccess
from kithnote.medications.models import Medication
from kithnote.medications.service import list_active_medications, list_allergies
from kithnote.observations.models import Observation

MAX_ANSWER_COUNT = 3
MAX_SUMMARIZED_READING_COUNT = 1000
# The latest dose can be of another medication than the one that the asker has in mind.
LATEST_DOSE_COUNT = 3

MEDICAL_ADVICE_TEXT = (
    "I can’t give medical advice, suggest doses or say what is causing something. Please ask the "
    "care team or a pharmacist. If it seems urgent, don’t wait."
)
ABOUT_ASSISTANT_TEXT = (
    "I’m here to keep the record with you. Tell me about the day and I’ll turn it into entries "
    "for you to check, or ask me what has been logged."
)
UNSUPPORTED_TEXT = (
    "I can’t answer that from the record. You can ask things like “When was the last fall?” or "
    "“How has weight been this month?”"
)
TOO_MANY_ENTRIES_TEXT = "That covers too many entries to sum up here. Try a shorter period."
TOO_MANY_QUESTIONS_TEXT = "That’s as much as I can answer at once. Please ask the rest again."


async def answer_questions(
    session: AsyncSession, access: CircleAccess, questions: Sequence[Question], reader: Reader
) -> list[Paragraph]:
    results = [
        await _answer_question(session, access, question, reader)
        for question in questions[:MAX_ANSWER_COUNT]
    ]
    if len(questions) > MAX_ANSWER_COUNT:
        results.append(Paragraph(TOO_MANY_QUESTIONS_TEXT))
    return results


async def _answer_question(
    session: AsyncSession, access: CircleAccess, question: Question, reader: Reader
) -> Paragraph:
    match question:
        case Question(QuestionKind.LATEST, Topic() as topic):
            return answers.describe_latest(
                topic, await _load_latest(session, access, topic), reader
            )
        case Question(QuestionKind.SUMMARY, topic, Period() as period):
            return await _summarize_period(session, access, topic, period, reader)
        case Question(QuestionKind.MEDICATION_LIST):
            medications = await list_active_medications(session, access.circle)
            return answers.describe_medications(medications)
        case Question(QuestionKind.ALLERGY_LIST):
            return answers.describe_allergies(await list_allergies(session, access.circle))
        case Question(QuestionKind.MEDICAL_ADVICE):
            return Paragraph(MEDICAL_ADVICE_TEXT)
        case Question(QuestionKind.ABOUT_ASSISTANT):
            return Paragraph(ABOUT_ASSISTANT_TEXT)
    return Paragraph(UNSUPPORTED_TEXT)


async def _summarize_period(
    session: AsyncSession, access: CircleAccess, topic: Topic | None, period: Period, reader: Reader
) -> Paragraph:
    readings = await load_readings(
        session,
        access,
        Observation.observed_at >= period.start.replace(tzinfo=reader.time_zone),
        Observation.observed_at < period.end.replace(tzinfo=reader.time_zone),
        *([_is_about(topic)] if topic else []),
        limit=MAX_SUMMARIZED_READING_COUNT + 1,
    )
    if len(readings) > MAX_SUMMARIZED_READING_COUNT:
        return Paragraph(TOO_MANY_ENTRIES_TEXT)
    if topic is None:
        return answers.describe_overview(period, readings, reader)
    if not readings:
        latest_readings = await _load_latest(session, access, topic)
        return answers.describe_empty_period(topic, period, latest_readings[:1], reader)
    return answers.describe_period(topic, period, readings, reader)


async def _load_latest(session: AsyncSession, access: CircleAccess, topic: Topic) -> list[Reading]:
    symptom_codes = [
        code for code in topic.item_codes if ITEMS_BY_CODE[code].kind == ItemKind.SYMPTOM
    ]
    is_present = or_(
        Observation.severity != Severity.NONE, Observation.item_code.not_in(symptom_codes)
    )
    limit = LATEST_DOSE_COUNT if topic.item_codes == DOSES.item_codes else 1
    return await load_readings(session, access, _is_about(topic), is_present, limit=limit)


def _is_about(topic: Topic) -> ColumnElement[bool]:
    is_topic_item = Observation.item_code.in_(topic.item_codes)
    if topic.medication_name is None:
        return is_topic_item
    is_named_dose = exists().where(
        Medication.id == Observation.medication_id, Medication.name == topic.medication_name
    )
    # An unnamed dose, such as "morning pills", can include the medication.
    return and_(is_topic_item, or_(is_named_dose, Observation.medication_id.is_(None)))
