"""Assembly of a reply. It never says that anything is saved: only the author saves."""

from collections.abc import Sequence
from textwrap import shorten

from sqlalchemy.ext.asyncio import AsyncSession

from kithnote.assistant.answers.service import answer_questions
from kithnote.assistant.corrections import is_possible_correction
from kithnote.assistant.drafts import DraftRows
from kithnote.assistant.lines import Line, Paragraph
from kithnote.assistant.questions.parsing import parse_questions
from kithnote.assistant.replies.acknowledgment import acknowledge_report, assess_report
from kithnote.assistant.replies.bereavement import CONDOLENCE_TEXTS, needs_condolence
from kithnote.assistant.replies.follow_ups import FollowUp, find_advice_for_answer, is_confirmation
from kithnote.assistant.replies.reply import Reply
from kithnote.assistant.replies.small_talk import answer_small_talk
from kithnote.assistant.wording import Reader
from kithnote.circles.access import CircleAccess
from kithnote.extraction.caregiver_strain import detect_caregiver_strain
from kithnote.extraction.emergency import EmergencyKind
from kithnote.extraction.types import ExtractionInput

MAX_QUOTE_LENGTH = 60
READING_QUESTION = "What was the reading?"
REPLACEMENT_TEXT = "Got it. This replaces your last message, so I discarded that one."
POSSIBLE_CORRECTION_TEXT = (
    "Got it. Your earlier message is unchanged. If this corrects it, fix or discard it in Review, "
    "or in Records if it’s saved."
)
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
    *,
    replaces_previous: bool,
) -> Reply:
    if needs_condolence(extraction_input.text, access.circle.person_name, emergency_kind):
        return Reply(CONDOLENCE_TEXTS)
    omission_texts = _describe_omitted_rows(drafts)
    if emergency_kind:
        # Nothing else may compete with the advice to call.
        return Reply(omission_texts, emergency_kind)

    reader = Reader.from_access(access, extraction_input.sent_at)
    questions = parse_questions(extraction_input, access.circle.person_name)
    paragraphs = [[Line(text)] for text in _list_opening_texts(extraction_input)]
    paragraphs += await answer_questions(session, access, questions, reader)
    if not drafts.rows:
        return _build_reply(paragraphs) if paragraphs else _reply_to_remark(extraction_input)

    if replaces_previous:
        paragraphs.append([Line(REPLACEMENT_TEXT)])
    elif extraction_input.history and is_possible_correction(extraction_input.text):
        paragraphs.append([Line(POSSIBLE_CORRECTION_TEXT)])
    assessment = await assess_report(
        session, access, drafts.rows, extraction_input, may_ask_for_vital=not paragraphs
    )
    paragraphs = [*assessment.warnings, *paragraphs]
    paragraphs.append([acknowledge_report(drafts.rows, assessment, is_first=not paragraphs)])
    paragraphs += [[Line(text)] for text in omission_texts]
    return _build_reply(paragraphs, assessment.follow_up)


def _list_opening_texts(extraction_input: ExtractionInput) -> list[str]:
    texts = []
    if advice := find_advice_for_answer(extraction_input):
        texts.append(advice)
    if detect_caregiver_strain(extraction_input.text):
        texts.append(STRAIN_TEXT)
    return texts


def _reply_to_remark(extraction_input: ExtractionInput) -> Reply:
    history = extraction_input.history
    if history and history[-1].asked_item_code and is_confirmation(extraction_input.text):
        # The question stays open, so that the bare number in the next message gives a row.
        return Reply([READING_QUESTION], asked_item_code=history[-1].asked_item_code)
    return Reply([answer_small_talk(extraction_input.text)])


def _describe_omitted_rows(drafts: DraftRows) -> list[str]:
    if not drafts.omitted_rows:
        return []
    quote = shorten(drafts.omitted_rows[0].source_text or "", MAX_QUOTE_LENGTH, placeholder="…")
    return [
        f"That’s more than fits in one review. Please send the rest again, starting from “{quote}”."
    ]


def _build_reply(paragraphs: Sequence[Paragraph], follow_up: FollowUp | None = None) -> Reply:
    lines = [line for paragraph in paragraphs for line in paragraph]
    return Reply(
        ["\n".join(line.text for line in paragraph) for paragraph in paragraphs],
        asked_item_code=follow_up.asked_item_code if follow_up else None,
        cited_observation_ids={cited_id for line in lines for cited_id in line.cited_ids},
        links=[line.link for line in lines if line.link],
    )
