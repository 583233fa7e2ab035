"""The distance between matches, which decides what a cue modifies."""

from collections.abc import Sequence
from itertools import takewhile

from spacy.lang.en.stop_words import STOP_WORDS

from kithnote.extraction.rule_based.lexicon import WORD_CLASSES
from kithnote.extraction.rule_based.parsing.types import Clause, Match, Message

SEPARATOR_DISTANCE = 4
MAX_CLAUSE_LOOKBACK = 3
MAX_NEW_WORD_COUNT = 1


def measure_distance(message: Message, first: Match, second: Match) -> int:
    """Count the words between two matches. A separator such as "and" counts as several."""
    start, end = min(
        (sorted((left, right)) for left in first.indexes for right in second.indexes),
        key=lambda pair: pair[1] - pair[0],
    )
    return sum(
        SEPARATOR_DISTANCE if word in WORD_CLASSES["separator"] else 1
        for word in message.words[start + 1 : end]
    )


def find_nearest_match(message: Message, match: Match, candidates: Sequence[Match]) -> Match | None:
    return min(
        candidates, key=lambda candidate: measure_distance(message, match, candidate), default=None
    )


def find_latest_item_clause(message: Message, clause: Clause) -> Clause:
    clauses = message.clauses[max(clause.index - MAX_CLAUSE_LOOKBACK, 0) : clause.index + 1]
    return next((earlier for earlier in reversed(clauses) if earlier.mentions), clause)


def find_topic_clause(message: Message, clause: Clause) -> Clause:
    """A clause that names no item can continue an earlier one: "her back hurts, about 7/10"."""
    topic_clause = find_latest_item_clause(message, clause)
    return clause if _changes_topic(message, clause, topic_clause) else topic_clause


def _changes_topic(message: Message, clause: Clause, topic_clause: Clause) -> bool:
    """After "she napped", the 40 minutes of "the drive took 40 minutes" are not the nap's."""
    # What follows "with" is a detail: "about 7 hours with one trip to the toilet".
    words = list(takewhile(lambda word: word != "with", message.words[clause.start : clause.end]))
    has_other_subject = clause.get_cues("subject", "author", "third_party", "thing")
    if has_other_subject and WORD_CLASSES["estimate"].isdisjoint(words):
        return True
    cue_indexes = {index for cue in clause.cues for index in cue.indexes}
    new_word_count = sum(
        word.isalpha() and word not in STOP_WORDS and word not in WORD_CLASSES["continuation"]
        for index, word in enumerate(words, clause.start)
        if index not in cue_indexes
    )
    is_same_sentence = clause.sentence_index == topic_clause.sentence_index
    return new_word_count > (MAX_NEW_WORD_COUNT if is_same_sentence else 0)
