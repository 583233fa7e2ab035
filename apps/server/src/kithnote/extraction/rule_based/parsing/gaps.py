"""How far a gap in a pattern can reach from each token."""

from collections.abc import Collection, Sequence

from kithnote.extraction.rule_based.lexicon import WORD_CLASSES
from kithnote.extraction.rule_based.parsing.patterns import (
    ADVERB_GAP,
    FREE_GAP,
    MODIFIER_GAP,
    GapLimits,
)

MAX_GAP_LENGTH = 8
MAX_CONTENT_WORD_COUNT = 3


def find_gap_limits(words: Sequence[str], boundary_indexes: Collection[int] = ()) -> GapLimits:
    """No gap skips punctuation, a new subject or a token in `boundary_indexes`."""
    barrier_cost = MAX_CONTENT_WORD_COUNT + 1
    free_costs, modifier_costs = [], []
    for index, word in enumerate(words):
        is_barrier = index in boundary_indexes or word in WORD_CLASSES["barrier"]
        free_costs.append(barrier_cost if is_barrier else word not in WORD_CLASSES["function_word"])
        modifier_costs.append(is_barrier or word not in WORD_CLASSES["modifier"])
    return {
        FREE_GAP: _find_limits(free_costs, MAX_CONTENT_WORD_COUNT),
        MODIFIER_GAP: _find_limits(modifier_costs, 0),
        ADVERB_GAP: _find_limits([word not in WORD_CLASSES["adverb"] for word in words], 0),
    }


def _find_limits(costs: Sequence[int], max_cost: int) -> list[int]:
    limits = []
    for start in range(len(costs)):
        limit, total_cost = start, 0
        for cost in costs[start : start + MAX_GAP_LENGTH]:
            total_cost += cost
            if total_cost > max_cost:
                break
            limit += 1
        limits.append(limit)
    return limits
