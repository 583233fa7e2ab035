"""The parsed form of a message. Every `end` is exclusive."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from decimal import Decimal
from functools import cached_property

NUMBER_WORD = "<number>"
CLOCK_WORD = "<clock>"


@dataclass(frozen=True, slots=True)
class Token:
    word: str
    """The normalized form that patterns match."""
    text: str
    """`word` before a placeholder such as `NUMBER_WORD` or its meaning in context replaced it."""
    start_offset: int
    end_offset: int

    @property
    def number(self) -> Decimal:
        return Decimal(self.text)


@dataclass(frozen=True, slots=True)
class Match:
    """An occurrence of a vocabulary pattern: a mention of an item, or a cue that modifies one."""

    group: str
    label: str
    indexes: tuple[int, ...]
    """The matched tokens, without those that a gap skipped."""

    @property
    def start(self) -> int:
        return self.indexes[0]

    @property
    def end(self) -> int:
        return self.indexes[-1] + 1

    @property
    def gap_length(self) -> int:
        return self.end - self.start - len(self.indexes)


@dataclass(eq=False)
class Clause:
    index: int
    sentence_index: int
    start: int
    end: int
    mentions: list[Match] = field(default_factory=list)
    cues: list[Match] = field(default_factory=list)

    @cached_property
    def mention_indexes(self) -> frozenset[int]:
        """Valid only after the parser has filled `mentions`."""
        return frozenset(index for mention in self.mentions for index in mention.indexes)

    def get_cues(self, group: str, *labels: str) -> list[Match]:
        """Return the cues of `group` that have one of `labels`, or all if none is given."""
        return [
            cue for cue in self.cues if cue.group == group and (not labels or cue.label in labels)
        ]


@dataclass(frozen=True, eq=False)
class Message:
    text: str
    tokens: Sequence[Token]
    words: Sequence[str]
    clauses: Sequence[Clause]
    clauses_by_token_index: Sequence[Clause]

    def get_clause(self, match: Match) -> Clause:
        return self.clauses_by_token_index[match.start]

    def get_word(self, index: int) -> str:
        """Return the word at `index`, or a full stop beyond either end of the message."""
        return self.words[index] if 0 <= index < len(self.words) else "."

    def get_words(self, match: Match) -> list[str]:
        return [self.words[index] for index in match.indexes]

    def get_words_between(self, first: Match, second: Match) -> Sequence[str]:
        """The matches can be in either order. Overlapping matches have no words between them."""
        return self.words[min(first.end, second.end) : max(first.start, second.start)]

    def get_numbers(self, match: Match) -> list[Decimal]:
        tokens = [self.tokens[index] for index in match.indexes]
        return [token.number for token in tokens if token.word == NUMBER_WORD]

    def get_text(self, start: int, end: int) -> str:
        return self.text[self.tokens[start].start_offset : self.tokens[end - 1].end_offset]
