"""Lists that continue past a comma: "no fever, chills or cough"."""

from functools import lru_cache
from itertools import takewhile

from kithnote.extraction.rule_based.findings import TOPIC
from kithnote.extraction.rule_based.lexicon import WORD_CLASSES
from kithnote.extraction.rule_based.parsing.types import Clause, Message

MAX_LIST_CLAUSE_COUNT = 10
MAX_UNKNOWN_NAME_LENGTH = 3
MAX_UNRELATED_WORD_COUNT = 1


# Every mention of a clause asks in turn, and the answer is the same.
@lru_cache(maxsize=8)
def find_list_head(message: Message, clause: Clause) -> Clause | None:
    """Return the clause whose list `clause` continues, if `clause` only names further items."""
    is_member = _is_disjunct if is_disjunction(message, clause) else _is_list_member
    first_index = max(clause.index - MAX_LIST_CLAUSE_COUNT, 0)
    for member in reversed(message.clauses[first_index : clause.index + 1]):
        if member.sentence_index != clause.sentence_index:
            break
        if not is_member(message, member):
            return None if member is clause else member
    return None


def is_disjunction(message: Message, clause: Clause) -> bool:
    """Return whether the rest of the list, from `clause` on, contains "or"."""
    for member in message.clauses[clause.index : clause.index + MAX_LIST_CLAUSE_COUNT]:
        if member.sentence_index != clause.sentence_index or not _is_disjunct(message, member):
            break
        if "or" in message.words[member.start : member.end]:
            return True
    return False


def is_noun_list(message: Message, head: Clause, clause: Clause) -> bool:
    """Return whether only names of symptoms follow the "no" of `head`: "no cough, wheeze"."""
    words = message.words[head.start : clause.end]
    if "no" not in words:
        return False
    start = head.start + words.index("no") + 1
    # Only a first "chest pain" is denied, because "no fever, chest pain" can be an emergency.
    if message.get_word(start) == "chest":
        start += 1
    list_words = set(message.words[start : clause.end]) - {",", "/", ".", ";"}
    return WORD_CLASSES["symptom_noun"].issuperset(list_words)


def has_only_items(message: Message, clause: Clause, start: int, end: int) -> bool:
    """Return whether the tokens from `start` to `end` say little beyond naming items."""
    return _count_unrelated_words(message, clause, start, end) <= MAX_UNRELATED_WORD_COUNT


def _count_unrelated_words(message: Message, clause: Clause, start: int, end: int) -> int:
    mention_indexes = clause.mention_indexes
    return sum(
        index not in mention_indexes and message.words[index] not in WORD_CLASSES["negation_filler"]
        for index in range(start, end)
    )


def _is_list_member(message: Message, clause: Clause) -> bool:
    words = message.words[clause.start : clause.end]
    is_statement = not WORD_CLASSES["statement_word"].isdisjoint(words)
    return not is_statement and _names_items(message, clause, clause.end)


def _is_disjunct(message: Message, clause: Clause) -> bool:
    """An "or" proves a list, so its members are freer: "a fever, a cough or rash was seen"."""
    words = list(takewhile(lambda word: word != "or", message.words[clause.start : clause.end]))
    statement_words = WORD_CLASSES["statement_word"].intersection(words)
    is_statement = not WORD_CLASSES["disjunct_word"].issuperset(statement_words)
    return not is_statement and _names_items(message, clause, clause.start + len(words))


def _names_items(message: Message, clause: Clause, end: int) -> bool:
    if clause.get_cues("negation") or clause.get_cues("modality"):
        return False
    if not clause.mentions:
        # A list can also name what the vocabulary lacks: "no fever, recent travel, or cough".
        return _count_unrelated_words(message, clause, clause.start, end) <= MAX_UNKNOWN_NAME_LENGTH
    has_statement = any(mention.group != TOPIC for mention in clause.mentions)
    return has_statement and has_only_items(message, clause, clause.start, end)
