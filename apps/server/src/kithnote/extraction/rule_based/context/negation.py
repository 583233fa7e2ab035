"""Whether a message denies what it mentions."""

from kithnote.extraction.rule_based.findings import TOPIC
from kithnote.extraction.rule_based.lexicon import WORD_CLASSES
from kithnote.extraction.rule_based.parsing.types import Clause, Match, Message

MAX_UNRELATED_WORD_COUNT = 1
MAX_LIST_CLAUSE_COUNT = 8


def find_negation(message: Message, mention: Match) -> Match | None:
    """Return the cue that denies `mention`, if there is one."""
    clause = message.get_clause(mention)
    for cue in _list_free_cues(clause, mention, "before", "before_list"):
        if cue.start < mention.end and _is_in_scope(message, clause, cue.end, mention.start):
            return cue
    for cue in _list_free_cues(clause, mention, "after"):
        is_final = message.get_word(cue.end) in WORD_CLASSES["after_resolution"]
        words_between = message.words[mention.end : cue.start]
        is_linked = WORD_CLASSES["before_resolution"].issuperset(words_between)
        if cue.start >= mention.end and is_final and is_linked:
            return cue
    return _find_list_negation(message, clause)


def _list_free_cues(clause: Clause, mention: Match, *labels: str) -> list[Match]:
    """The "no" of "no appetite" is part of a mention, and denies nothing."""
    used_indexes = _get_mention_indexes(clause).union(mention.indexes)
    cues = clause.get_cues("negation", *labels)
    return [cue for cue in cues if cue.start not in used_indexes]


def _get_mention_indexes(clause: Clause) -> set[int]:
    return {index for mention in clause.mentions for index in mention.indexes}


def _is_in_scope(message: Message, clause: Clause, start: int, end: int) -> bool:
    words = message.words[start:end]
    if not WORD_CLASSES["negation_end"].isdisjoint(words):
        return False
    unrelated_count = _count_unrelated_words(message, clause, start, end)
    return "or" in words[-2:] or unrelated_count <= MAX_UNRELATED_WORD_COUNT


def _count_unrelated_words(message: Message, clause: Clause, start: int, end: int) -> int:
    mention_indexes = _get_mention_indexes(clause)
    return sum(
        index not in mention_indexes and message.words[index] not in WORD_CLASSES["negation_filler"]
        for index in range(start, end)
    )


def _find_list_negation(message: Message, clause: Clause) -> Match | None:
    """ "Denies pain, nausea" and "no pain, nausea or cough" deny all; "no pain, tired" does not."""
    if not _is_list_member(message, clause):
        return None
    following_clauses = message.clauses[clause.index : clause.index + MAX_LIST_CLAUSE_COUNT]
    has_disjunction = any(
        "or" in message.words[member.start : member.end]
        for member in following_clauses
        if member.sentence_index == clause.sentence_index and _is_list_member(message, member)
    )
    labels = ["before_list", "before"] if has_disjunction else ["before_list"]
    first_index = max(clause.index - MAX_LIST_CLAUSE_COUNT, 0)
    for previous in reversed(message.clauses[first_index : clause.index]):
        if previous.sentence_index != clause.sentence_index:
            break
        if not _is_list_member(message, previous):
            return next(reversed(previous.get_cues("negation", *labels)), None)
    return None


def _is_list_member(message: Message, clause: Clause) -> bool:
    words = message.words[clause.start : clause.end]
    return (
        WORD_CLASSES["statement_word"].isdisjoint(words)
        and not clause.get_cues("negation")
        and (not clause.mentions or any(mention.group != TOPIC for mention in clause.mentions))
        and _count_unrelated_words(message, clause, clause.start, clause.end)
        <= MAX_UNRELATED_WORD_COUNT
    )
