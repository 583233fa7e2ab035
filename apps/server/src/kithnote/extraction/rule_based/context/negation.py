"""Whether a message denies what it mentions."""

from collections.abc import Sequence
from dataclasses import replace

from kithnote.catalog.service import OTHER_CODE
from kithnote.extraction.rule_based.context.lists import (
    find_list_head,
    has_only_items,
    is_disjunction,
    is_noun_list,
)
from kithnote.extraction.rule_based.lexicon import WORD_CLASSES
from kithnote.extraction.rule_based.parsing.overlaps import is_list_separator
from kithnote.extraction.rule_based.parsing.types import Match, Message

_REASSURING_CODES = {"good_mood", "normal_alertness"}


def find_negation(message: Message, mention: Match) -> Match | None:
    """Return the cue that denies `mention`, if there is one."""
    clause = message.get_clause(mention)
    # The "no" of "no appetite" is part of a mention, and denies nothing.
    used_indexes = set(clause.mention_indexes)
    if mention.label in _REASSURING_CODES:
        # The "not" of "did not recognize me" gives a symptom, and still denies "recognize me".
        for other in clause.mentions:
            if not set(other.indexes).isdisjoint(mention.indexes):
                used_indexes.difference_update(other.indexes)
    used_indexes.update(mention.indexes)
    for cue in clause.get_cues("negation"):
        denies = _denies_preceding if cue.label == "after" else _denies_following
        if cue.start not in used_indexes and denies(message, cue, mention):
            return cue
    return _find_list_negation(message, mention)


def _denies_following(message: Message, cue: Match, mention: Match) -> bool:
    # The cue can be in a gap of the mention, as in "ankles are not swollen".
    target = replace(mention, indexes=tuple(i for i in mention.indexes if i > cue.start))
    if cue.label == "prefix":
        return cue.end in target.indexes
    if not target.indexes or _ends_before(message, cue, target):
        return False
    if _ends_with_or(message.words[cue.end : target.start]):
        return True
    if cue.label == "before" and _starts_new_phrase(message, cue, target):
        return False
    return has_only_items(message, message.get_clause(cue), cue.end, target.start)


def _ends_with_or(words: Sequence[str]) -> bool:
    """An "or" carries a denial past other words: "did not bite her tongue or have a seizure"."""
    fillers = WORD_CLASSES["negation_filler"]
    content_words = [word for word in words if word == "or" or word not in fillers]
    return "or" in [*words[-2:], *content_words[-1:]]


def _ends_before(message: Message, cue: Match, mention: Match) -> bool:
    """A denial reaches past "and" in "denies pain and nausea", but not in "no pain and tired"."""
    end_words = WORD_CLASSES["negation_end"].intersection(message.words[cue.end : mention.start])
    if cue.label == "before_list" and end_words == {"and"}:
        return not WORD_CLASSES["statement_word"].isdisjoint(message.words[cue.end : mention.end])
    return bool(end_words)


def _starts_new_phrase(message: Message, cue: Match, mention: Match) -> bool:
    """Without punctuation, "no fever very tired" and "no issues ate lunch" are two phrases."""
    if not WORD_CLASSES["disjunction"].isdisjoint(message.words[cue.end : mention.end + 1]):
        return False
    if not WORD_CLASSES["simple_past_verb"].isdisjoint(
        message.words[cue.end + 1 : mention.start + 1]
    ):
        return True
    return any(
        cue.end < other.end <= mention.start and other.label != OTHER_CODE
        for other in message.get_clause(cue).mentions
    )


def _denies_preceding(message: Message, cue: Match, mention: Match) -> bool:
    ends_statement = (
        message.get_word(cue.end) in WORD_CLASSES["after_resolution"]
        or message.words[cue.end - 1] in WORD_CLASSES["separator"]
    )
    if cue.start < mention.end or not ends_statement:
        return False
    words_between = message.words[mention.end : cue.start]
    return WORD_CLASSES["before_resolution"].issuperset(words_between) or _is_in_compound_subject(
        message, cue, mention
    )


def _is_in_compound_subject(message: Message, cue: Match, mention: Match) -> bool:
    """Both are gone in "the cough and fever are gone", unlike in "cough and the fever is gone"."""
    clause = message.get_clause(cue)
    mention_indexes = clause.mention_indexes.union(mention.indexes)
    subject_end = max(index for index in mention_indexes if index < cue.start) + 1
    other_indexes = set(range(clause.start, subject_end)) - mention_indexes
    return (
        is_list_separator([message.words[index] for index in other_indexes])
        and WORD_CLASSES["before_resolution"].issuperset(message.words[subject_end : cue.start])
        and not WORD_CLASSES["plural_marker"].isdisjoint(message.words[mention.end : cue.start])
    )


def _find_list_negation(message: Message, mention: Match) -> Match | None:
    """Unlike "no cough, wheeze" and "not dizzy, tired or pale", "no pain, tired" denies one."""
    clause = message.get_clause(mention)
    head = find_list_head(message, clause)
    if head is None or _follows_list(message, mention):
        return None
    is_certain_list = is_disjunction(message, clause) or is_noun_list(message, head, clause)
    labels = ["before_list", "before"] if is_certain_list else ["before_list"]
    return next(reversed(head.get_cues("negation", *labels)), None)


def _follows_list(message: Message, mention: Match) -> bool:
    """A list's last "or" reaches as far as a "no": not to the meal in "or cough ate lunch"."""
    for index in reversed(range(message.get_clause(mention).start, mention.start)):
        if message.words[index] == "or":
            return not _denies_following(message, Match("negation", "before", (index,)), mention)
    return False
