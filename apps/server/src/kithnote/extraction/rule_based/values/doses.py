"""The medication that a dose refers to."""

from collections.abc import Mapping, Sequence
from dataclasses import replace
from itertools import groupby, takewhile

from kithnote.catalog.service import DOSE_CODES
from kithnote.extraction.rule_based.findings import Finding
from kithnote.extraction.rule_based.lexicon import WORD_CLASSES
from kithnote.extraction.rule_based.parsing.parser import normalize_medication_name
from kithnote.extraction.rule_based.parsing.types import Match, Message

MAX_LIST_LENGTH = 30


def name_doses(
    message: Message, findings: Sequence[Finding], medication_names: Sequence[str]
) -> list[Finding]:
    """Return `findings` with one dose for each medication that a dose's words name."""
    if not any(finding.item.code in DOSE_CODES for finding in findings):
        return list(findings)
    words_by_name = {name: normalize_medication_name(name) for name in medication_names}
    named_findings = []
    for finding in findings:
        drugs = _find_drugs(message, finding.mention) if finding.item.code in DOSE_CODES else []
        doses = [_name_dose(message, finding, drug, words_by_name) for drug in drugs]
        named_findings += doses or [finding]
    return named_findings


def _find_drugs(message: Message, mention: Match) -> list[Match]:
    """Return the drug of `mention` and those listed with it: "gave Lasix, aspirin and senna"."""
    list_start = _find_list_start(message, mention)
    following_indexes = takewhile(
        lambda index: _continues_list(message, mention, index),
        range(mention.end, min(mention.end + MAX_LIST_LENGTH, len(message.words))),
    )
    list_indexes = [*range(list_start, mention.start), *mention.indexes, *following_indexes]
    # The class and the generic name that replace a brand both have the brand's offsets.
    offsets = {message.tokens[index].start_offset for index in list_indexes}
    drug_indexes = [
        index
        for index in range(max(list_start - 1, 0), mention.end + MAX_LIST_LENGTH)
        if message.get_word(index) in WORD_CLASSES["named_medication"]
        and message.tokens[index].start_offset in offsets
    ]
    return [
        Match("drug", "drug", tuple(indexes))
        for _, indexes in groupby(drug_indexes, lambda index: message.tokens[index].start_offset)
    ]


def _find_list_start(message: Message, mention: Match) -> int:
    """Clauses that name only drugs share the verb after them: "metformin, lisinopril given"."""
    start = mention.start
    if message.words[start] in WORD_CLASSES["medication"]:
        for index in reversed(range(max(start - MAX_LIST_LENGTH, 0), start)):
            if not _continues_list(message, mention, index):
                # An earlier verb may own the list: "refused metformin, aspirin, Lasix given".
                return start if message.words[index] == "." else mention.start
            start = index
    return start


def _continues_list(message: Message, mention: Match, index: int) -> bool:
    """After a comma, a list continues only through clauses that say nothing else."""
    clause = message.clauses_by_token_index[index]
    list_words = WORD_CLASSES["medication_list"]
    if clause is message.get_clause(mention):
        return message.words[index] in list_words
    time_indexes = {index for cue in clause.get_cues("time") for index in cue.indexes}
    return message.words[index] in list_words and all(
        message.words[other_index] in list_words or other_index in time_indexes
        for other_index in range(clause.start, clause.end)
        if message.words[other_index] != "."
    )


def _name_dose(
    message: Message, finding: Finding, drug: Match, words_by_name: Mapping[str, frozenset[str]]
) -> Finding:
    """A drug that fits no listed medication, or several, keeps the author's word for it."""
    drug_words = {message.tokens[index].text for index in drug.indexes}
    names = [name for name, words in words_by_name.items() if drug_words <= words]
    dose = replace(finding, evidence=[*finding.evidence, drug])
    if len(names) == 1:
        return replace(dose, medication_name=names[0])
    return replace(dose, value_text=message.get_text(drug.start, drug.end))
