from collections.abc import Sequence

from sqlalchemy.ext.asyncio import AsyncSession

from kithnote.assistant.answers import lists
from kithnote.assistant.answers.concerns import describe_concerns
from kithnote.assistant.answers.overview import answer_overview
from kithnote.assistant.answers.topics import answer_topic
from kithnote.assistant.lines import Line, Paragraph
from kithnote.assistant.questions.periods import Period
from kithnote.assistant.questions.types import Question, QuestionKind, Topic
from kithnote.assistant.wording import Reader
from kithnote.circles.access import CircleAccess
from kithnote.concerns.reads import list_unresolved_concerns
from kithnote.medications.service import list_active_medications, list_allergies

MAX_ANSWER_COUNT = 3
MAX_IGNORED_WORD_COUNT = 3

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
TOO_MANY_QUESTIONS_TEXT = "That’s as much as I can answer at once. Please ask the rest again."

_FIXED_TEXTS_BY_KIND = {
    QuestionKind.MEDICAL_ADVICE: MEDICAL_ADVICE_TEXT,
    QuestionKind.ABOUT_ASSISTANT: ABOUT_ASSISTANT_TEXT,
}


async def answer_questions(
    session: AsyncSession, access: CircleAccess, questions: Sequence[Question], reader: Reader
) -> list[Paragraph]:
    answers = [
        _disclose_ignored_words(question, await _answer_question(session, access, question, reader))
        for question in questions[:MAX_ANSWER_COUNT]
    ]
    if len(questions) > MAX_ANSWER_COUNT:
        answers.append([Line(TOO_MANY_QUESTIONS_TEXT)])
    return answers


async def _answer_question(
    session: AsyncSession, access: CircleAccess, question: Question, reader: Reader
) -> Paragraph:
    """Return no lines if the record cannot answer `question`."""
    match question:
        case Question(QuestionKind.MEDICATION_LIST, topic):
            medications = await list_active_medications(session, access.circle)
            return lists.describe_medications(medications, topic)
        case Question(QuestionKind.ALLERGY_LIST):
            return lists.describe_allergies(await list_allergies(session, access.circle))
        case Question(QuestionKind.CONCERN_LIST):
            return describe_concerns(await list_unresolved_concerns(session, access), reader)
        case Question(QuestionKind.CONTACT_LIST):
            return lists.describe_contacts(access.circle)
        case Question(QuestionKind.ABOUT_PERSON):
            return lists.describe_person(access.circle)
        case Question(topic=Topic() as topic):
            return await answer_topic(session, access, question, topic, reader)
        case Question(period=Period() as period):
            return await answer_overview(session, access, period, reader)
    return [Line(_FIXED_TEXTS_BY_KIND.get(question.kind, UNSUPPORTED_TEXT))]


def _disclose_ignored_words(question: Question, answer: Paragraph) -> Paragraph:
    """An answer to a broader question must not pass for an answer to `question`."""
    if not answer or len(question.ignored_words) > MAX_IGNORED_WORD_COUNT:
        return [Line(UNSUPPORTED_TEXT)]
    if not question.ignored_words:
        return answer
    words = " ".join(question.ignored_words)
    return [Line(f"I can’t answer the “{words}” part. Leaving that aside:"), *answer]
