"""Assembly of a reply. It never says that anything is saved: only the author saves."""

import re
from collections.abc import Sequence
from textwrap import shorten

from sqlalchemy import or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from kithnote.assistant.drafts import DraftRows
from kithnote.assistant.questions.parsing import parse_questions
from kithnote.assistant.questions.service import answer_questions
from kithnote.assistant.readings import Reading
from kithnote.assistant.replies import follow_ups
from kithnote.assistant.replies.changes import find_change
from kithnote.assistant.replies.follow_ups import FollowUp
from kithnote.assistant.replies.reply import Reply
from kithnote.assistant.schemas import EntryLink
from kithnote.assistant.wording import Paragraph, Reader, format_time, get_reading_label
from kithnote.catalog.enums import Severity
from kithnote.circles.access import CircleAccess
from kithnote.extraction.caregiver_strain import detect_caregiver_strain
from kithnote.extraction.emergency import EmergencyKind
from kithnote.extraction.types import ExtractionInput
from kithnote.local_time import DateRange
from kithnote.observations.models import Observation, ObservationStatus
from kithnote.observations.queries import is_in_record_of, is_observed_within
from kithnote.observations.schemas import ObservationCreate

FAILURE_TEXT = (
    "I couldn’t read this just now, so none of it is in the record yet. You can try again or add "
    "the entries by hand."
)
STRAIN_TEXT = (
    "That sounds really hard, and you’re carrying a lot. You matter too. If you can, ask someone "
    "to take over for a while so you can rest."
)
NOTHING_FOUND_TEXT = (
    "I didn’t find anything to add to the record in that. You can say it another way or add an "
    "entry by hand."
)
_REPLIES_BY_SMALL_TALK_PATTERN = {
    r"(?:ok(?:ay)?\W+)?(?:thanks?(?: you)?(?: so much)?|cheers)": "You’re welcome.",
    r"hi|hello|hey|good (?:morning|afternoon|evening)": "Hello. How is the day going?",
    r"no|nope|not yet|not really|ok|okay": "Okay. I’m here when there’s more to tell.",
    r"yes|yeah|yep": "Go ahead and tell me more.",
}
_UPSETTING_CODES = {"fall", "head_injury", "injury", "burn", "hospital_admission"}


async def compose_reply(
    session: AsyncSession,
    access: CircleAccess,
    extraction_input: ExtractionInput,
    drafts: DraftRows,
    emergency_kind: EmergencyKind | None,
) -> Reply:
    if emergency_kind:
        # Nothing else may compete with the advice to call.
        return Reply(_describe_omitted_rows(drafts), emergency_kind)

    reader = Reader.from_access(access, extraction_input.sent_at)
    questions = parse_questions(extraction_input, access.circle.person_name)
    paragraphs = await answer_questions(session, access, questions, reader)
    if advice := follow_ups.find_confirmation_advice(extraction_input):
        paragraphs.insert(0, Paragraph(advice))
    if detect_caregiver_strain(extraction_input.text):
        paragraphs.insert(0, Paragraph(STRAIN_TEXT))

    follow_up = follow_ups.find_safety_follow_up(drafts.rows, extraction_input)
    if drafts.rows and not paragraphs and not follow_up:
        follow_up = await _ask_for_vital(session, access, extraction_input, drafts.rows, reader)
    if drafts.rows:
        paragraphs.append(
            await _acknowledge_report(session, access, drafts.rows, follow_up, reader)
        )

    texts = [paragraph.text for paragraph in paragraphs] + _describe_omitted_rows(drafts)
    return Reply(
        texts or [_reply_to_small_talk(extraction_input.text)],
        emergency_kind=None,
        asked_item_code=follow_up.asked_item_code if follow_up else None,
        cited_observation_ids=[
            observation_id
            for paragraph in paragraphs
            for reading in paragraph.cited_readings
            for observation_id in reading.observation_ids
        ],
        links=_build_links(
            [reading for paragraph in paragraphs for reading in paragraph.linked_readings], reader
        ),
    )


async def _acknowledge_report(
    session: AsyncSession,
    access: CircleAccess,
    rows: Sequence[ObservationCreate],
    follow_up: FollowUp | None,
    reader: Reader,
) -> Paragraph:
    change = await find_change(session, access, rows, reader)
    sentences = ["I’m sorry to hear that." if any(map(_is_upsetting, rows)) else "Thanks."]
    if change:
        sentences.append(change.text)
    if follow_up:
        sentences.append(follow_up.question)
    else:
        sentences.append("Please check what I picked up, then save it.")
    return Paragraph(" ".join(sentences), change.cited_readings if change else ())


def _is_upsetting(row: ObservationCreate) -> bool:
    if row.item_code in _UPSETTING_CODES:
        return row.severity != Severity.NONE
    return row.severity == Severity.SEVERE


async def _ask_for_vital(
    session: AsyncSession,
    access: CircleAccess,
    extraction_input: ExtractionInput,
    rows: Sequence[ObservationCreate],
    reader: Reader,
) -> FollowUp | None:
    """Ask for a useful vital that is neither in today's record nor among the author's drafts."""
    vital_codes = follow_ups.list_useful_vital_codes(rows, extraction_input)
    if not vital_codes:
        return None
    is_own_draft = (Observation.status == ObservationStatus.DRAFT) & (
        Observation.author_id == access.user.id
    )
    recorded_codes = await session.scalars(
        select(Observation.item_code).where(
            Observation.circle_id == access.circle.id,
            Observation.item_code.in_(vital_codes),
            is_observed_within(DateRange(reader.today, reader.today, reader.time_zone)),
            or_(is_in_record_of(access.membership), is_own_draft),
        )
    )
    return follow_ups.find_vital_follow_up(vital_codes, set(recorded_codes))


def _describe_omitted_rows(drafts: DraftRows) -> list[str]:
    if not drafts.omitted_rows:
        return []
    quote = shorten(drafts.omitted_rows[0].source_text or "", 60, placeholder="…")
    total_count = len(drafts.rows) + len(drafts.omitted_rows)
    return [
        f"I found {total_count} entries, and only the first {len(drafts.rows)} fit in one review. "
        f"Please send the rest again, starting from “{quote}”."
    ]


def _reply_to_small_talk(text: str) -> str:
    for pattern, reply_text in _REPLIES_BY_SMALL_TALK_PATTERN.items():
        if re.fullmatch(rf"(?:{pattern})\W*", text, re.IGNORECASE):
            return reply_text
    return NOTHING_FOUND_TEXT


def _build_links(readings: Sequence[Reading], reader: Reader) -> list[EntryLink]:
    labels_by_id = {
        reading.id: f"{get_reading_label(reading)} {format_time(reading, reader)}"
        for reading in readings
    }
    return [
        EntryLink(observation_id=reading_id, label=label if len(labels_by_id) > 1 else "Open entry")
        for reading_id, label in labels_by_id.items()
    ]
