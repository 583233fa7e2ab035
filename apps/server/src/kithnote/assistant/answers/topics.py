"""The answer to a question about one topic."""

from sqlalchemy.ext.asyncio import AsyncSession

from kithnote.assistant.answers import doses, queries, statistics
from kithnote.assistant.answers.concerns import link_concern
from kithnote.assistant.answers.summaries import describe_onset, describe_readings
from kithnote.assistant.lines import Line, Paragraph, link_reading, list_readings
from kithnote.assistant.questions.topics import VITAL_SIGNS
from kithnote.assistant.questions.types import Question, QuestionKind, Topic
from kithnote.assistant.readings import Reading, select_first_per_item
from kithnote.assistant.wording import Reader
from kithnote.circles.access import CircleAccess
from kithnote.concerns.reads import list_unresolved_concerns
from kithnote.concerns.rules.windows import WINDOW_RULES
from kithnote.doses.service import get_dose_schedule

# The latest dose can be a refused one, or of another medication than the asker has in mind.
LATEST_DOSE_COUNT = 3
LATEST_VITAL_COUNT = 100


async def answer_topic(
    session: AsyncSession, access: CircleAccess, question: Question, topic: Topic, reader: Reader
) -> Paragraph:
    period = question.period
    if period and doses.is_covered_by_schedule(topic, period, reader):
        schedule = await get_dose_schedule(session, access)
        return doses.describe_dose_status(schedule, topic, period, reader)

    readings = await _load_selection(session, access, question, topic)
    if readings is None:
        return [Line(queries.TOO_MANY_ENTRIES_TEXT)]
    if not readings and not topic.item_codes:
        return []  # The words that were searched for may not be about health at all.

    present_readings = [reading for reading in readings if not reading.is_absent]
    if present_readings:
        lines = await _describe_trend_concerns(session, access, present_readings, reader)
        lines += _describe_selection(question, topic, present_readings, reader)
    else:
        lines = await _describe_empty_selection(session, access, question, topic, reader)
    if readings and readings[0].is_absent:
        lines.append(link_reading(readings[0], reader, "Last checked"))
    return lines + doses.describe_caveats(topic)


async def _load_latest(
    session: AsyncSession, access: CircleAccess, question: Question, topic: Topic
) -> list[Reading]:
    if topic == VITAL_SIGNS:
        readings = await queries.load_latest_readings(session, access, topic, LATEST_VITAL_COUNT)
        return select_first_per_item(readings)
    limit = question.reading_count or (LATEST_DOSE_COUNT if topic.is_about_doses else 1)
    return await queries.load_latest_readings(session, access, topic, limit)


async def _load_selection(
    session: AsyncSession, access: CircleAccess, question: Question, topic: Topic
) -> list[Reading] | None:
    if question.kind == QuestionKind.LATEST:
        return await _load_latest(session, access, question, topic)
    readings = await queries.load_period_readings(session, access, topic, question.period)
    if readings and question.threshold:
        readings = queries.select_beyond_threshold(readings, question.threshold, access.circle)
    return readings and readings[: question.reading_count]


async def _describe_trend_concerns(
    session: AsyncSession, access: CircleAccess, readings: list[Reading], reader: Reader
) -> list[Line]:
    """Return the first open concern that no single reading shows, such as a fast weight gain."""
    concerns = await list_unresolved_concerns(session, access, [reading.id for reading in readings])
    trend_concerns = [concern for concern in concerns if concern.rule in WINDOW_RULES]
    return [link_concern(concern, reader, "Needs attention") for concern in trend_concerns[:1]]


def _describe_selection(
    question: Question, topic: Topic, readings: list[Reading], reader: Reader
) -> list[Line]:
    subject = _format_subject(question, topic)
    period_label = question.period.label if question.period else "so far"
    if question.reading_count:
        period_label = f"of the last {len(readings)} {period_label}"
    has_numbers = any(reading.canonical_value is not None for reading in readings)
    match question.kind:
        case QuestionKind.LATEST:
            return _describe_latest(readings, reader)
        case QuestionKind.SUMMARY if question.reading_count:
            return _describe_latest(readings, reader)
        case QuestionKind.FIRST:
            return describe_onset(question.period, readings, reader)
        case QuestionKind.HIGHEST | QuestionKind.LOWEST if has_numbers:
            return statistics.describe_extreme(question.kind, period_label, readings, reader)
        case QuestionKind.AVERAGE if has_numbers and not topic.is_cumulative:
            return statistics.describe_average(subject, period_label, readings, reader)
    return describe_readings(subject, period_label, topic, readings, reader)


def _describe_latest(readings: list[Reading], reader: Reader) -> list[Line]:
    if len(readings) == 1:
        return [link_reading(readings[0], reader, "Last recorded")]
    return [Line("Last recorded:"), *list_readings(readings, reader)]


async def _describe_empty_selection(
    session: AsyncSession, access: CircleAccess, question: Question, topic: Topic, reader: Reader
) -> list[Line]:
    subject = _format_subject(question, topic)
    if question.period is None:
        return [Line(f"{subject}: none recorded.")]
    latest_readings = await queries.load_latest_readings(session, access, topic)
    return [
        Line(f"{subject}: none recorded {question.period.label}."),
        *[link_reading(reading, reader, "Last recorded") for reading in latest_readings],
    ]


def _format_subject(question: Question, topic: Topic) -> str:
    return f"{topic.label} {question.threshold.label}" if question.threshold else topic.label
