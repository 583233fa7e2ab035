"""What a message means given the conversation: "yes", "it's gone now", "half of it"."""

from collections.abc import Sequence
from datetime import datetime
from functools import cached_property
from itertools import takewhile

from kithnote.catalog.enums import ItemKind
from kithnote.catalog.service import DOSE_CODES, ITEMS_BY_CODE
from kithnote.extraction.rule_based.findings import STATEMENT, TOPIC, Finding, is_vital
from kithnote.extraction.rule_based.lookup import find_mentioned_item_codes
from kithnote.extraction.rule_based.parsing.types import Clause, Match, Message
from kithnote.extraction.types import HistoryMessage

MAX_HISTORY_MESSAGE_COUNT = 3
MAX_HISTORY_TEXT_LENGTH = 500
MAX_REPLY_LOOKBACK = 2
OPENING_CLAUSE_COUNT = 2


class Conversation:
    def __init__(self, history: Sequence[HistoryMessage]) -> None:
        self._history = history

    @property
    def asked_code(self) -> str | None:
        code = self._history[-1].asked_item_code if self._history else None
        return code if code in ITEMS_BY_CODE else None

    @property
    def asked_vital_codes(self) -> list[str]:
        """A question for a reading stays open past a reply such as "let me check"."""
        entries = [entry for entry in self._history if entry.sender == "assistant"]
        codes = [entry.asked_item_code for entry in reversed(entries[-MAX_REPLY_LOOKBACK:])]
        return [code for code in codes if code and is_vital(code)]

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
    message: Message, conversation: Conversation, sent_at: datetime
) -> list[Finding]:
    """Return the items that the message's opening refers to without naming them."""
    findings = [
        _find_answer(message.clauses[0], conversation.asked_code, sent_at),
        _find_reference(message, conversation, sent_at),
    ]
    return [finding for finding in findings if finding]


def _find_answer(clause: Clause, asked_code: str | None, sent_at: datetime) -> Finding | None:
    if not asked_code or is_vital(asked_code):
        return None
    for cue in clause.get_cues("answer"):
        if cue.start == 0:
            mention = Match(STATEMENT, asked_code, cue.indexes)
            return Finding(mention, sent_at, is_absent=cue.label == "denial")
    return None if clause.mentions else Finding(Match(TOPIC, asked_code, (0,)), sent_at)


def _find_reference(
    message: Message, conversation: Conversation, sent_at: datetime
) -> Finding | None:
    for clause in takewhile(_names_no_item, message.clauses[:OPENING_CLAUSE_COUNT]):
        for cue in clause.get_cues("reference"):
            if mention := _resolve_reference(cue, conversation.recent_codes):
                return Finding(mention, sent_at, is_absent=cue.label == "resolved")
    return None


def _names_no_item(clause: Clause) -> bool:
    """The verb in "ate half of it" does not say which meal it was."""
    return all(mention.label in ("unspecified_meal", "eating") for mention in clause.mentions)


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
