"""Lists that continue past a comma: "no fever, chills or cough"."""

from itertools import takewhile

from kithnote.extraction.rule_based.findings import TOPIC
from kithnote.extraction.rule_based.lexicon import WORD_CLASSES
from kithnote.extraction.rule_based.parsing.types import Clause, Message

MAX_LIST_CLAUSE_COUNT = 10
MAX_UNRELATED_WORD_COUNT = 1


def find_list_head(message: Message, clause: Clause) -> Clause | None:
    """Return the clause whose list `clause` continues, if `clause` only names further items."""
    first_index = max(clause.index - MAX_LIST_CLAUSE_COUNT, 0)
    for member in reversed(message.clauses[first_index : clause.index + 1]):
        if member.sentence_index != clause.sentence_index:
            break
        if not _is_list_member(message, member):
            return None if member is clause else member
    return None


def is_disjunction(message: Message, clause: Clause) -> bool:
    """Return whether the rest of the list, from `clause` on, contains "or"."""
    members = takewhile(
        lambda member: (
            member.sentence_index == clause.sentence_index and _is_list_member(message, member)
        ),
        message.clauses[clause.index : clause.index + MAX_LIST_CLAUSE_COUNT],
    )
    return any("or" in message.words[member.start : member.end] for member in members)


def has_only_items(message: Message, clause: Clause, start: int, end: int) -> bool:
    """Return whether the tokens from `start` to `end` say little beyond naming items."""
    mention_indexes = clause.mention_indexes
    unrelated_word_count = sum(
        index not in mention_indexes and message.words[index] not in WORD_CLASSES["negation_filler"]
        for index in range(start, end)
    )
    return unrelated_word_count <= MAX_UNRELATED_WORD_COUNT


def _is_list_member(message: Message, clause: Clause) -> bool:
    return (
        WORD_CLASSES["statement_word"].isdisjoint(message.words[clause.start : clause.end])
        and not clause.get_cues("negation")
        and not clause.get_cues("modality")
        and (not clause.mentions or any(mention.group != TOPIC for mention in clause.mentions))
        and has_only_items(message, clause, clause.start, clause.end)
    )
