"""A parsed message as emergency detection reads it."""

from collections.abc import Sequence
from dataclasses import replace

from kithnote.extraction.rule_based.parsing.gaps import find_gap_limits
from kithnote.extraction.rule_based.parsing.overlaps import IGNORED
from kithnote.extraction.rule_based.parsing.types import Match, Message
from kithnote.extraction.rule_based.signs.conjunctions import match_conjunctions
from kithnote.extraction.rule_based.signs.lexicon import PART, SIGN_MATCHER, SIGN_WORD_CLASSES


def add_sign_cues(message: Message) -> Message:
    """Return a copy of `message` with the cues of vocabulary/signs.

    The copy has no modality cues or question marks. They keep questions and requests from giving
    rows, but "is it bad that her lips are blue?" and "please he is choking" are emergencies.
    """
    clauses = [
        replace(clause, cues=[cue for cue in clause.cues if not _hides_signs(message, cue)])
        for clause in message.clauses
    ]
    clauses_by_token_index = [clauses[clause.index] for clause in message.clauses_by_token_index]
    for cue in _find_cues(message):
        clauses_by_token_index[cue.start].cues.append(cue)
    words = ["." if word == "?" else word for word in message.words]
    return replace(
        message, words=words, clauses=clauses, clauses_by_token_index=clauses_by_token_index
    )


def _hides_signs(message: Message, cue: Match) -> bool:
    """The person can be "my sister", and has the sign in "coffee ground vomit"."""
    if cue.group == "subject":
        return cue.label == "thing" or message.words[cue.end - 1] in SIGN_WORD_CLASSES["relative"]
    return cue.group == "modality"


def _find_cues(message: Message) -> list[Match]:
    matches = SIGN_MATCHER.find_matches(message.words, find_gap_limits(message.words))
    parts = [match for match in matches if match.group == PART]
    cues = [match for match in matches if match.group != PART]
    return _remove_duplicates(_remove_ignored([*cues, *match_conjunctions(message, parts)]))


def _remove_ignored(cues: Sequence[Match]) -> list[Match]:
    """An `ignored` cue cancels each cue of its group that shares a word with it."""
    ignored_keys = {
        (cue.group, index) for cue in cues if cue.label == IGNORED for index in cue.indexes
    }
    return [
        cue for cue in cues if ignored_keys.isdisjoint((cue.group, index) for index in cue.indexes)
    ]


def _remove_duplicates(cues: Sequence[Match]) -> list[Match]:
    """Keep the shortest gap of each pattern, so that repetitive text gives few cues."""
    cues_by_key = {
        (cue.group, cue.label, cue.start, len(cue.indexes)): cue
        for cue in sorted(cues, key=lambda cue: -cue.gap_length)
    }
    return list(cues_by_key.values())
