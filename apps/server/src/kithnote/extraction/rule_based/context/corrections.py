"""Values that the author takes back: "150, no wait, 115"."""

from collections.abc import Sequence

from kithnote.extraction.rule_based.findings import Finding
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


def remove_corrected_findings(message: Message, findings: Sequence[Finding]) -> list[Finding]:
    corrected_findings = set()
    latest_by_code: dict[str, Finding] = {}
    for finding in findings:
        if not finding.quantity:
            continue
        earlier = latest_by_code.get(finding.item.code)
        if earlier and is_corrected_between(message, earlier.evidence[0], finding.evidence[0]):
            corrected_findings.add(earlier)
        latest_by_code[finding.item.code] = finding
    return [finding for finding in findings if finding not in corrected_findings]
