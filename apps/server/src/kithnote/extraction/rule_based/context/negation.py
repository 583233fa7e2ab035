"""Whether a message denies what it mentions."""

from kithnote.catalog.service import OTHER_CODE
from kithnote.extraction.rule_based.context.lists import (
    find_list_head,
    has_only_items,
    is_disjunction,
)
from kithnote.extraction.rule_based.lexicon import WORD_CLASSES
from kithnote.extraction.rule_based.parsing.types import Clause, Match, Message


def find_negation(message: Message, mention: Match) -> Match | None:
    """Return the cue that denies `mention`, if there is one."""
    clause = message.get_clause(mention)
    # The "no" of "no appetite" is part of a mention, and denies nothing.
    used_indexes = clause.mention_indexes.union(mention.indexes)
    for cue in clause.get_cues("negation"):
        denies = _denies_preceding if cue.label == "after" else _denies_following
        if cue.start not in used_indexes and denies(message, cue, mention):
            return cue
    return _find_list_negation(message, clause)


def _denies_following(message: Message, cue: Match, mention: Match) -> bool:
    words_between = message.words[cue.end : mention.start]
    if cue.start >= mention.end or not WORD_CLASSES["negation_end"].isdisjoint(words_between):
        return False
    if "or" in words_between[-2:]:
        return True
    if cue.label == "before" and _starts_new_phrase(message, cue, mention):
        return False
    return has_only_items(message, message.get_clause(cue), cue.end, mention.start)


def _starts_new_phrase(message: Message, cue: Match, mention: Match) -> bool:
    """Without punctuation, "no fever very tired" and "no issues ate lunch" are two phrases."""
    if not WORD_CLASSES["disjunction"].isdisjoint(message.words[cue.end : mention.end + 1]):
        return False
    if not WORD_CLASSES["simple_past_verb"].isdisjoint(
        message.words[cue.end + 1 : mention.start + 1]
    ):
        return True
    return any(
        cue.end <= other.start and other.end <= mention.start and other.label != OTHER_CODE
        for other in message.get_clause(cue).mentions
    )


def _denies_preceding(message: Message, cue: Match, mention: Match) -> bool:
    return (
        cue.start >= mention.end
        and WORD_CLASSES["before_resolution"].issuperset(message.words[mention.end : cue.start])
        and message.get_word(cue.end) in WORD_CLASSES["after_resolution"]
    )


def _find_list_negation(message: Message, clause: Clause) -> Match | None:
    """Unlike "denies pain, nausea" and "no pain, nausea or cough", "no pain, tired" denies one."""
    head = find_list_head(message, clause)
    if head is None:
        return None
    labels = ["before_list", "before"] if is_disjunction(message, clause) else ["before_list"]
    return next(reversed(head.get_cues("negation", *labels)), None)
