"""Assembly of a reply. It never says that anything is saved: only the author saves."""

from collections.abc import Sequence
from textwrap import shorten

from sqlalchemy.ext.asyncio import AsyncSession

from kithnote.assistant.drafts import DraftRows
from kithnote.assistant.questions.parsing import parse_questions
from kithnote.assistant.questions.service import answer_questions
from kithnote.assistant.replies.acknowledgment import acknowledge_report
from kithnote.assistant.replies.follow_ups import (
    FollowUp,
    find_confirmation_advice,
    find_safety_follow_up,
)
from kithnote.assistant.replies.reply import Reply
from kithnote.assistant.replies.small_talk import answer_small_talk
from kithnote.assistant.replies.vital_follow_ups import find_vital_follow_up
from kithnote.assistant.schemas import EntryLink
from kithnote.assistant.wording import Paragraph, Reader, describe_with_author
from kithnote.circles.access import CircleAccess
from kithnote.extraction.caregiver_strain import detect_caregiver_strain
from kithnote.extraction.emergency import EmergencyKind
from kithnote.extraction.types import ExtractionInput

MAX_QUOTE_LENGTH = 60
STRAIN_TEXT = (
    "That sounds really hard, and you’re carrying a lot. You matter too. If you can, ask someone "
    "to take over for a while so you can rest."
)


async def compose_reply(
    session: AsyncSession,
    access: CircleAccess,
    extraction_input: ExtractionInput,
    drafts: DraftRows,
    emergency_kind: EmergencyKind | None,
) -> Reply:
    omission_texts = _describe_omitted_rows(drafts)
    if emergency_kind:
        # Nothing else may compete with the advice to call.
        return Reply(omission_texts, emergency_kind)

    reader = Reader.from_access(access, extraction_input.sent_at)
    questions = parse_questions(extraction_input, access.circle.person_name)
    paragraphs = _build_opening_paragraphs(extraction_input)
    paragraphs += await answer_questions(session, access, questions, reader)

    rows = drafts.rows
    follow_up = find_safety_follow_up(rows, extraction_input)
    if rows and not paragraphs and not follow_up:
        follow_up = await find_vital_follow_up(session, access, rows, extraction_input, reader)
    if rows:
        paragraphs.append(await acknowledge_report(session, access, rows, follow_up, reader))
    paragraphs += map(Paragraph, omission_texts)

    if not paragraphs:
        return Reply([answer_small_talk(extraction_input.text)])
    return _build_reply(paragraphs, follow_up, reader)


def _build_opening_paragraphs(extraction_input: ExtractionInput) -> list[Paragraph]:
    paragraphs = []
    if advice := find_confirmation_advice(extraction_input):
        paragraphs.append(Paragraph(advice))
    if detect_caregiver_strain(extraction_input.text):
        paragraphs.append(Paragraph(STRAIN_TEXT))
    return paragraphs


def _describe_omitted_rows(drafts: DraftRows) -> list[str]:
    if not drafts.omitted_rows:
        return []
    quote = shorten(drafts.omitted_rows[0].source_text or "", MAX_QUOTE_LENGTH, placeholder="…")
    return [
        f"That’s more than fits in one review. Please send the rest again, starting from “{quote}”."
    ]


def _build_reply(
    paragraphs: Sequence[Paragraph], follow_up: FollowUp | None, reader: Reader
) -> Reply:
    link_labels_by_id = {
        reading.id: describe_with_author(reading, reader)
        for paragraph in paragraphs
        for reading in paragraph.linked_readings
    }
    return Reply(
        [paragraph.text for paragraph in paragraphs],
        asked_item_code=follow_up.asked_item_code if follow_up else None,
        cited_observation_ids={
            observation_id
            for paragraph in paragraphs
            for reading in paragraph.cited_readings
            for observation_id in reading.observation_ids
        },
        links=[
            EntryLink(observation_id=observation_id, label=label)
            for observation_id, label in link_labels_by_id.items()
        ],
    )
