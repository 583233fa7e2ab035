"""What a message means given the conversation: "yes", "it's gone now", "half of it"."""

from collections.abc import Sequence
from functools import cached_property

from kithnote.catalog.enums import ItemKind
from kithnote.catalog.service import ITEMS_BY_CODE
from kithnote.extraction.rule_based.findings import STATEMENT, TOPIC, Finding
from kithnote.extraction.rule_based.lookup import find_mentioned_item_codes
from kithnote.extraction.rule_based.parsing.types import Clause, Match, Message
from kithnote.extraction.rule_based.values.doses import DOSE_CODES
from kithnote.extraction.types import ExtractionInput, HistoryMessage

MAX_HISTORY_MESSAGE_COUNT = 3
MAX_HISTORY_TEXT_LENGTH = 500


class Conversation:
    def __init__(self, history: Sequence[HistoryMessage]) -> None:
        self._history = history

    @property
    def asked_code(self) -> str | None:
        code = self._history[-1].asked_item_code if self._history else None
        return code if code in ITEMS_BY_CODE else None

    @cached_property
    def recent_codes(self) -> Sequence[str]:
        """The items of the author's last messages, latest message first."""
        texts = [entry.text for entry in self._history if entry.sender == "user"]
        return [
            code
            for text in reversed(texts[-MAX_HISTORY_MESSAGE_COUNT:])
            for code in find_mentioned_item_codes(text[-MAX_HISTORY_TEXT_LENGTH:])
        ]


def find_implied_findings(
    message: Message, conversation: Conversation, extraction_input: ExtractionInput
) -> list[Finding]:
    """Return the items that the message's opening refers to without naming them."""
    findings = []
    if answer := _find_answer(message, conversation):
        mention, is_absent = answer
        findings.append(Finding(mention, extraction_input.sent_at, is_absent=is_absent))
    for clause in message.clauses[:2]:
        cues = clause.get_cues("reference")
        if cues and all(mention.label == "unspecified_meal" for mention in _list_stated(clause)):
            mention = _resolve_reference(cues[0], conversation.recent_codes)
            if mention:
                is_absent = cues[0].label == "resolved"
                return [*findings, Finding(mention, extraction_input.sent_at, is_absent=is_absent)]
        if clause.mentions:
            break
    return findings


def _list_stated(clause: Clause) -> list[Match]:
    return [
        mention
        for mention in clause.mentions
        if ITEMS_BY_CODE[mention.label].kind != ItemKind.ADL or mention.group != TOPIC
    ]


def _find_answer(message: Message, conversation: Conversation) -> tuple[Match, bool] | None:
    """Return the item that the assistant asked about, and whether the answer denies it."""
    code = conversation.asked_code
    if not code or ITEMS_BY_CODE[code].kind == ItemKind.VITAL or not message.clauses:
        return None
    first_clause = message.clauses[0]
    for cue in first_clause.get_cues("answer"):
        if cue.start == 0:
            return Match(STATEMENT, code, cue.indexes), cue.label == "denial"
    return None if first_clause.mentions else (Match(TOPIC, code, (0,)), False)


def _resolve_reference(cue: Match, recent_codes: Sequence[str]) -> Match | None:
    for code in recent_codes:
        item = ITEMS_BY_CODE[code]
        if cue.label == "dose" and code in DOSE_CODES:
            return Match(STATEMENT, "medication_taken", cue.indexes)
        if cue.label == "value" and item.units:
            return None if item.kind == ItemKind.VITAL else Match(TOPIC, code, cue.indexes)
        if cue.label in ("resolved", "continued") and item.kind == ItemKind.SYMPTOM:
            return Match(STATEMENT, code, cue.indexes)
        if cue.label == "repeated" and item.kind in (ItemKind.SYMPTOM, ItemKind.EVENT):
            return Match(STATEMENT, code, cue.indexes)
    return None
