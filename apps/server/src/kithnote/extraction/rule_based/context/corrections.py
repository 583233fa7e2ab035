"""Values that the author takes back: "150, no wait, 115"."""

from collections.abc import Sequence
from dataclasses import replace
from itertools import pairwise

from kithnote.catalog.service import DOSE_CODES
from kithnote.extraction.rule_based.findings import Finding
from kithnote.extraction.rule_based.lexicon import WORD_CLASSES
from kithnote.extraction.rule_based.parsing.types import Match, Message

MAX_CORRECTION_LENGTH = 25


def is_corrected_between(message: Message, earlier: Match, later: Match) -> bool:
    if later.start - earlier.end > MAX_CORRECTION_LENGTH:
        return False
    first_index, last_index = message.get_clause(earlier).index, message.get_clause(later).index
    return any(
        earlier.end <= cue.start < later.start
        for clause in message.clauses[first_index : last_index + 1]
        for cue in clause.get_cues("correction")
    )


def apply_corrections(message: Message, findings: Sequence[Finding]) -> list[Finding]:
    corrected_findings = set()
    for previous, finding in pairwise(findings):
        if _renames_item(message, finding, previous):
            previous.evidence.append(finding.mention)
            previous.mention = replace(previous.mention, label=finding.item.code)
    latest_by_topic: dict[str, Finding] = {}
    for finding in findings:
        topic = "dose" if finding.item.code in DOSE_CODES else finding.item.code
        earlier = latest_by_topic.get(topic)
        if earlier and _contradicts(finding, earlier) and _is_correction(message, finding, earlier):
            corrected_findings.add(earlier)
        latest_by_topic[topic] = finding
    return [finding for finding in findings if finding not in corrected_findings]


def _renames_item(message: Message, finding: Finding, previous: Finding) -> bool:
    """In "half her lunch, I mean dinner", the value stays and the item changes."""
    cues = message.get_clause(finding.mention).get_cues("correction")
    follows_cue = any(0 <= finding.mention.start - cue.end <= 1 for cue in cues)
    is_same_kind = (
        finding.item.kind == previous.item.kind and finding.item.units == previous.item.units
    )
    stands_alone = message.get_word(finding.mention.end) in WORD_CLASSES["separator"]
    return follows_cue and stands_alone and is_same_kind and not finding.is_complete


def _contradicts(finding: Finding, earlier: Finding) -> bool:
    if finding.quantity and earlier.quantity:
        return True
    return (finding.item.code, finding.is_absent) != (earlier.item.code, earlier.is_absent)


def _is_correction(message: Message, finding: Finding, earlier: Finding) -> bool:
    """Two stated times mean two readings: "140 this morning, actually 180 after lunch"."""
    clauses = [message.get_clause(finding.anchor), message.get_clause(earlier.anchor)]
    have_times = all(clause.get_cues("time") or clause.get_cues("day_part") for clause in clauses)
    if have_times and finding.observed_at != earlier.observed_at:
        return False
    return is_corrected_between(message, earlier.anchor, finding.anchor)
