"""The words that an item code alone would lose: a body site, the place of a fall, a dose."""

from collections.abc import Sequence

from kithnote.extraction.rule_based.findings import Finding
from kithnote.extraction.rule_based.lexicon import WORD_CLASSES
from kithnote.extraction.rule_based.parsing.types import Match, Message
from kithnote.extraction.rule_based.proximity import find_nearest_match

_CODES_WITH_PLACE = {"fall", "near_fall"}
_CODES_WITH_SITE = {
    "back_pain",
    "bleeding",
    "bruising",
    "burn",
    "foot_pain",
    "injury",
    "itching",
    "joint_pain",
    "leg_pain",
    "leg_swelling",
    "muscle_cramps",
    "numbness",
    "one_sided_weakness",
    "pain",
    "pressure_sore",
    "rash",
    "skin_redness",
    "stiffness",
    "swelling",
    "tremor",
    "wound",
}


def attach_details(message: Message, findings: Sequence[Finding]) -> None:
    for finding in findings:
        if cue := _find_detail_cue(message, finding):
            finding.details = (message.get_text(cue.start, cue.end),)


def _find_detail_cue(message: Message, finding: Finding) -> Match | None:
    label, anchor = _get_detail_label(finding), _get_detail_anchor(finding)
    # Between two drugs, as in "Lasix 40 mg aspirin", an amount can belong to either.
    if label is None or (label == "dose" and _count_drugs(message, anchor) > 1):
        return None
    linked_cues = [
        cue
        for cue in message.get_clause(anchor).get_cues("detail", label)
        if WORD_CLASSES["detail_link"].issuperset(message.get_words_between(anchor, cue))
    ]
    return find_nearest_match(message, anchor, linked_cues)


def _get_detail_label(finding: Finding) -> str | None:
    if finding.item.code in _CODES_WITH_SITE:
        return "site"
    if finding.item.code in _CODES_WITH_PLACE:
        return "place"
    return "dose" if finding.medication_name else None


def _get_detail_anchor(finding: Finding) -> Match:
    cues = (cue for cue in finding.evidence if cue.group in ("site", "drug"))
    return next(cues, finding.mention)


def _count_drugs(message: Message, anchor: Match) -> int:
    clause = message.get_clause(anchor)
    tokens = message.tokens[clause.start : clause.end]
    drug_words = WORD_CLASSES["named_medication"]
    return len({token.start_offset for token in tokens if token.word in drug_words})
