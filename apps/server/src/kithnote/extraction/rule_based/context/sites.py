"""Body sites that are named apart from their symptom: "I checked her ankles, they're swollen"."""

from dataclasses import replace
from itertools import takewhile

from kithnote.extraction.rule_based.findings import Finding
from kithnote.extraction.rule_based.lexicon import VOCABULARY_DIRECTORY, WORD_CLASSES, load_file
from kithnote.extraction.rule_based.parsing.patterns import expand_term
from kithnote.extraction.rule_based.parsing.types import Clause, Match, Message

MAX_CLAUSE_DISTANCE = 2
MAX_WORD_DISTANCE = 12

_SITES = load_file(VOCABULARY_DIRECTORY / "sites.yaml", dict[str, dict[str, str]])
_CODES_BY_GENERAL_CODE_AND_SITE = {
    (general_code, site): code
    for general_code, terms_by_code in _SITES.items()
    for code, term in terms_by_code.items()
    for site in expand_term(term, WORD_CLASSES)
}


def resolve_site(message: Message, finding: Finding) -> Finding:
    cue = _find_site_cue(message, finding.mention) if finding.item.code in _SITES else None
    if cue is None:
        return finding
    code = _CODES_BY_GENERAL_CODE_AND_SITE.get((finding.item.code, message.words[cue.end - 1]))
    mention = replace(finding.mention, label=code or finding.item.code)
    return replace(finding, mention=mention, evidence=[*finding.evidence, cue])


def _find_site_cue(message: Message, mention: Match) -> Match | None:
    """A pronoun refers back to a site. Without one the site follows: "in pain, mostly her hip"."""
    clause = message.get_clause(mention)
    if not WORD_CLASSES["site_pronoun"].isdisjoint(message.words[clause.start : mention.end]):
        return _find_antecedent(message, mention, clause)
    next_clauses = message.clauses[clause.index + 1 : clause.index + 1 + MAX_CLAUSE_DISTANCE]
    fragments = [
        next_clause
        for next_clause in takewhile(lambda other: not other.mentions, next_clauses)
        if _names_only_site(message, next_clause)
    ]
    cues = _list_unused_cues(clause, *fragments)
    return next((cue for cue in cues if _locates(message, cue, mention)), None)


def _find_antecedent(message: Message, mention: Match, clause: Clause) -> Match | None:
    first_index = max(clause.index - MAX_CLAUSE_DISTANCE, 0)
    cues = reversed(_list_unused_cues(*message.clauses[first_index : clause.index + 1]))
    return next((cue for cue in cues if 0 <= mention.start - cue.end <= MAX_WORD_DISTANCE), None)


def _locates(message: Message, cue: Match, mention: Match) -> bool:
    is_in_fragment = message.get_clause(cue) is not message.get_clause(mention)
    return cue.start >= mention.end and (is_in_fragment or message.words[cue.start - 1] == "in")


def _names_only_site(message: Message, clause: Clause) -> bool:
    return WORD_CLASSES["site_fragment"].issuperset(message.words[clause.start : clause.end])


def _list_unused_cues(*clauses: Clause) -> list[Match]:
    return [
        cue
        for clause in clauses
        for cue in clause.get_cues("site")
        if cue.end - 1 not in clause.mention_indexes
    ]
