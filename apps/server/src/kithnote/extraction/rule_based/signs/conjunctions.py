"""Matching of the patterns whose parts can come in any order: "breathing & noisy"."""

from collections import defaultdict
from collections.abc import Iterator, Mapping, Sequence

from kithnote.extraction.rule_based.context.negation import find_negation
from kithnote.extraction.rule_based.parsing.types import Match, Message
from kithnote.extraction.rule_based.signs.lexicon import CONJUNCTIONS

MAX_PART_DISTANCE = 10

_OFFSETS = sorted(range(-MAX_PART_DISTANCE, MAX_PART_DISTANCE + 1), key=abs)[1:]


def match_conjunctions(message: Message, parts: Sequence[Match]) -> Iterator[Match]:
    parts_by_source: dict[str, dict[int, Match]] = defaultdict(dict)
    for part in parts:
        if find_negation(message, part) is None:
            parts_by_source[part.label][part.start] = part
    for group, label, (first_source, *other_sources) in CONJUNCTIONS:
        for first in parts_by_source[first_source].values():
            others = [
                _find_nearby_part(message, first, parts_by_source[source])
                for source in other_sources
            ]
            if all(others):
                indexes = {index for part in [first, *others] if part for index in part.indexes}
                yield Match(group, label, tuple(sorted(indexes)))


def _find_nearby_part(
    message: Message, first: Match, parts_by_start: Mapping[int, Match]
) -> Match | None:
    sentence_index = message.get_clause(first).sentence_index
    for offset in _OFFSETS:
        part = parts_by_start.get(first.start + offset)
        if part and message.get_clause(part).sentence_index == sentence_index:
            return part
    return None
