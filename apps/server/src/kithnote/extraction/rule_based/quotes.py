"""The words of the message that Review quotes for a finding."""

from kithnote.catalog.service import OTHER_CODE
from kithnote.extraction.rule_based.findings import Finding
from kithnote.extraction.rule_based.lexicon import WORD_CLASSES
from kithnote.extraction.rule_based.parsing.types import Message


def build_quote(message: Message, finding: Finding) -> str:
    clause = message.get_clause(finding.mention)
    matches = [finding.mention, *finding.evidence]
    start, end = min(match.start for match in matches), max(match.end for match in matches)
    if finding.item.code == OTHER_CODE:
        # The words are the whole content of an observation without an item.
        start, end = clause.start, clause.end
    for cue in clause.cues:
        if cue.group in ("time", "day_part") and cue.start <= end < cue.end:
            end = cue.end
    while start > clause.start and message.words[start - 1] in WORD_CLASSES["quote_opener"]:
        start -= 1
    starts_with_amount = finding.quantity and finding.evidence[0].start == start + 1
    if starts_with_amount and message.words[start] in WORD_CLASSES["eat"] and end - start > 2:
        start += 1
    while end - start > 1 and message.words[end - 1] in WORD_CLASSES["separator"]:
        end -= 1
    return message.get_text(start, end)
