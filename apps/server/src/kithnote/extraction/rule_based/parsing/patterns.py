"""The vocabulary's pattern syntax, which docs/extraction.md describes, and its matcher.

spaCy's `Matcher` tries every pattern at every token, and its `PhraseMatcher` has no gaps.
"""

from collections import defaultdict
from collections.abc import Iterator, Mapping, Sequence
from dataclasses import dataclass
from itertools import pairwise

from kithnote.extraction.rule_based.parsing.types import Match

FREE_GAP = "..."
MODIFIER_GAP = "~"
ADVERB_GAP = " "

WordClasses = Mapping[str, frozenset[str]]
GapLimits = Mapping[str, Sequence[int]]
"""For each kind of gap and each start index, the index of the first token that it cannot skip."""


@dataclass(frozen=True, slots=True)
class _Element:
    words: frozenset[str]
    is_optional: bool
    preceding_gap: str | None


@dataclass(frozen=True, slots=True)
class _Pattern:
    group: str
    label: str
    remaining_elements: Sequence[_Element]


class PatternMatcher:
    def __init__(self, word_classes: WordClasses, default_gap: str | None = None) -> None:
        """`default_gap` applies between terms that a pattern writes next to each other."""
        self.known_words: set[str] = set()
        self._word_classes = word_classes
        self._default_gap = default_gap
        self._patterns_by_first_word: dict[str, list[_Pattern]] = defaultdict(list)

    def add_pattern(self, group: str, label: str, source: str) -> None:
        left, is_unordered, right = source.partition(" + ")
        orders = (
            [f"{left} {FREE_GAP} {right}", f"{right} {FREE_GAP} {left}"]
            if is_unordered
            else [source]
        )
        for order in orders:
            elements = list(self._parse_elements(order))
            if elements[0].is_optional:
                raise ValueError(f"Pattern {source!r} of {label} starts with an optional word.")
            pattern = _Pattern(group, label, elements[1:])
            for word in elements[0].words:
                self._patterns_by_first_word[word].append(pattern)
            self.known_words.update(*(element.words for element in elements))

    def find_matches(self, words: Sequence[str], gap_limits: GapLimits) -> list[Match]:
        """Return all matches by start index."""
        matches = (
            Match(pattern.group, pattern.label, indexes)
            for start, word in enumerate(words)
            for pattern in self._patterns_by_first_word.get(word, ())
            for indexes in _match_pattern(pattern, start, words, gap_limits)
        )
        return list(dict.fromkeys(matches))

    def _parse_elements(self, source: str) -> Iterator[_Element]:
        gaps = (FREE_GAP, MODIFIER_GAP)
        for previous_term, term in pairwise(["", *source.split()]):
            if term not in gaps:
                words = expand_term(term.strip("()"), self._word_classes)
                gap = previous_term if previous_term in gaps else self._default_gap
                yield _Element(words, is_optional=term.startswith("("), preceding_gap=gap)


def expand_term(term: str, word_classes: WordClasses) -> frozenset[str]:
    """Return the words that a term such as "ache*|sore|$pain" stands for."""
    words: set[str] = set()
    for alternative in term.split("|"):
        if alternative.startswith("$"):
            words |= word_classes[alternative[1:]]
        elif alternative.endswith("*"):
            words |= _inflect_word(alternative[:-1])
        else:
            words.add(alternative)
    return frozenset(words)


def _inflect_word(word: str) -> set[str]:
    stem, last_letter = word[:-1], word[-1]
    if last_letter == "e":
        return {word, f"{word}s", f"{word}d", f"{word}ing" if stem[-1] == "e" else f"{stem}ing"}
    if last_letter == "y" and stem[-1] not in "aeiou":
        return {word, f"{stem}ies", f"{stem}ied", f"{word}ing"}
    plural = f"{word}es" if word.endswith(("s", "x", "z", "ch", "sh")) else f"{word}s"
    may_double = stem[-1] in "aeiou" and last_letter in "bdglmnprt"
    stems = [word, word + last_letter] if may_double else [word]
    return {word, plural, *(base + suffix for base in stems for suffix in ("ed", "ing"))}


def _match_pattern(
    pattern: _Pattern, start: int, words: Sequence[str], gap_limits: GapLimits
) -> list[tuple[int, ...]]:
    paths: list[tuple[int, ...]] = [(start,)]
    for element in pattern.remaining_elements:
        extended_paths = list(paths) if element.is_optional else []
        for path in paths:
            first_index = last_index = path[-1] + 1
            if element.preceding_gap and first_index < len(words):
                last_index = gap_limits[element.preceding_gap][first_index]
            for index, word in enumerate(words[first_index : last_index + 1], first_index):
                if word in element.words:
                    extended_paths.append((*path, index))
        paths = extended_paths
        if not paths:
            break
    return paths
