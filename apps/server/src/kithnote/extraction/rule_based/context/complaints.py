"""Health statements that match no item: "her toenail came off"."""

from collections.abc import Iterator

from kithnote.catalog.service import OTHER_CODE
from kithnote.extraction.rule_based.findings import STATEMENT, TOPIC
from kithnote.extraction.rule_based.lexicon import WORD_CLASSES
from kithnote.extraction.rule_based.parsing.types import Clause, Match, Message


def list_unclassified_mentions(message: Message) -> Iterator[Match]:
    for clause in message.clauses:
        words = message.words[clause.start : clause.end]
        has_statement = any(mention.group != TOPIC for mention in clause.mentions)
        if has_statement or not WORD_CLASSES["reassurance"].isdisjoint(words):
            continue
        subjects = [cue for cue in clause.get_cues("site") if _is_subject(message, cue, clause)]
        if cue := next(iter([*subjects, *clause.get_cues("complaint")]), None):
            yield Match(STATEMENT, OTHER_CODE, cue.indexes)


def _is_subject(message: Message, cue: Match, clause: Clause) -> bool:
    opens_clause = WORD_CLASSES["clause_opener"].issuperset(message.words[clause.start : cue.start])
    return opens_clause and message.get_word(cue.end) in WORD_CLASSES["site_predicate"]
