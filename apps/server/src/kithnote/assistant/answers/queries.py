"""The readings that a question selects, among those that the asker may see."""

from collections.abc import Iterator

from sqlalchemy import ColumnElement, and_, exists, or_
from sqlalchemy.ext.asyncio import AsyncSession

from kithnote.assistant.findings import collect_vital_findings
from kithnote.assistant.questions.periods import Period
from kithnote.assistant.questions.types import FEVER_CODE, Threshold, Topic
from kithnote.assistant.readings import Reading, load_readings
from kithnote.catalog.enums import ItemKind, Severity
from kithnote.circles.access import BoundMembership, CircleAccess
from kithnote.circles.models import Circle
from kithnote.medications.models import Medication
from kithnote.messages.models import ChatMessage
from kithnote.messages.service import is_message_readable_by
from kithnote.observations.models import Observation

MAX_READING_COUNT = 1000
TOO_MANY_ENTRIES_TEXT = "That covers too many entries to sum up here. Try a shorter period."


async def load_period_readings(
    session: AsyncSession, access: CircleAccess, topic: Topic | None, period: Period | None
) -> list[Reading] | None:
    """Return None if there are over `MAX_READING_COUNT`, since a part would give a wrong figure."""
    time_zone = access.circle.zone_info
    filters = list(_build_topic_filters(topic)) if topic else []
    if period:
        filters.append(Observation.observed_at >= period.start.replace(tzinfo=time_zone))
        filters.append(Observation.observed_at < period.end.replace(tzinfo=time_zone))
    readings = await load_readings(session, access, *filters, limit=MAX_READING_COUNT + 1)
    if len(readings) > MAX_READING_COUNT:
        return None
    if period is None:
        return readings
    return [reading for reading in readings if period.contains(reading.observed_at, time_zone)]


async def load_latest_readings(
    session: AsyncSession, access: CircleAccess, topic: Topic, limit: int = 1
) -> list[Reading]:
    """A symptom that was checked and not present is not its latest occurrence."""
    symptom_codes = [item.code for item in topic.items if item.kind == ItemKind.SYMPTOM]
    is_present = or_(
        Observation.severity != Severity.NONE, Observation.item_code.not_in(symptom_codes)
    )
    filters = _build_topic_filters(topic)
    return await load_readings(session, access, *filters, is_present, limit=limit)


def select_beyond_threshold(
    readings: list[Reading], threshold: Threshold, circle: Circle
) -> list[Reading]:
    if threshold.canonical_value is None:
        deviations_by_id = {
            finding.trigger.id: finding.evidence.deviation
            for finding in collect_vital_findings(circle, readings)
        }
    else:
        deviations_by_id = {
            reading.id: reading.sort_value - threshold.canonical_value
            for reading in readings
            if reading.sort_value is not None
        }
    sign = 1 if threshold.is_upper else -1
    return [
        reading
        for reading in readings
        if sign * deviations_by_id.get(reading.id, 0) > 0
        or (threshold.is_upper and reading.item_code == FEVER_CODE)
    ]


def _build_topic_filters(topic: Topic) -> Iterator[ColumnElement[bool]]:
    if topic.item_codes:
        yield Observation.item_code.in_(topic.item_codes)
    if topic.medication_names:
        yield exists().where(
            Medication.id == Observation.medication_id, Medication.name.in_(topic.medication_names)
        )
    if topic.search_words:
        mentions_all_words = and_(*map(_mentions_word, topic.search_words))
        yield or_(mentions_all_words, Observation.item_code.in_(topic.related_item_codes))


def _mentions_word(word: str) -> ColumnElement[bool]:
    """`word` is alphanumeric apart from the punctuation inside a number or a contraction."""
    pattern = rf"(?i)\m{word}s?\M"
    is_source_readable = exists().where(
        ChatMessage.id == Observation.source_message_id, is_message_readable_by(BoundMembership)
    )
    return or_(
        Observation.value_text.regexp_match(pattern),
        Observation.medication_name.regexp_match(pattern),
        and_(Observation.source_text.regexp_match(pattern), is_source_readable),
    )
