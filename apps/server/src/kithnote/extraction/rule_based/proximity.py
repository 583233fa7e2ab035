"""The distance between matches, which decides what a cue modifies."""

from collections.abc import Sequence

from kithnote.extraction.rule_based.lexicon import WORD_CLASSES
from kithnote.extraction.rule_based.parsing.types import Clause, Match, Message

SEPARATOR_DISTANCE = 4
MAX_CLAUSE_LOOKBACK = 3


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


def find_topic_clause(message: Message, clause: Clause) -> Clause:
    """A clause that names no item continues an earlier one: "her back hurts, about 7/10"."""
    clauses = message.clauses[max(clause.index - MAX_CLAUSE_LOOKBACK, 0) : clause.index + 1]
    return next((earlier for earlier in reversed(clauses) if earlier.mentions), clause)
