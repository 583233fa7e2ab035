"""The parsing stages in order."""

import re
from collections.abc import Sequence
from functools import lru_cache

from kithnote.extraction.rule_based.lexicon import CUE_MATCHER, ITEM_MATCHER
from kithnote.extraction.rule_based.parsing.clauses import split_clauses
from kithnote.extraction.rule_based.parsing.gaps import find_gap_limits
from kithnote.extraction.rule_based.parsing.overlaps import select_cues, select_mentions
from kithnote.extraction.rule_based.parsing.spelling import is_vocabulary_word
from kithnote.extraction.rule_based.parsing.tokenization import tokenize_text
from kithnote.extraction.rule_based.parsing.types import Message


def parse_message(text: str, medication_names: Sequence[str] = ()) -> Message:
    return _parse_text(text, _find_unknown_first_words(medication_names))


@lru_cache(maxsize=1024)
def normalize_medication_name(name: str) -> frozenset[str]:
    """Return the words of `name`, with a brand replaced by its class and generic name."""
    return frozenset(token.text for token in tokenize_text(name, _find_unknown_first_words([name])))


# Emergency detection, extraction and the reply each parse the same message.
@lru_cache(maxsize=8)
def _parse_text(text: str, medication_words: frozenset[str]) -> Message:
    tokens = tokenize_text(text, medication_words)
    words = [token.word for token in tokens]

    cues = select_cues(CUE_MATCHER.find_matches(words, find_gap_limits(words)))
    boundary_indexes = {cue.start for cue in cues if cue.group in ("boundary", "predicate")}
    gap_limits = find_gap_limits(words, boundary_indexes)
    mentions = select_mentions(ITEM_MATCHER.find_matches(words, gap_limits), words)

    clauses = split_clauses(words, [*cues, *mentions])
    clauses_by_token_index = [clause for clause in clauses for _ in range(clause.start, clause.end)]
    for cue in cues:
        clauses_by_token_index[cue.start].cues.append(cue)
    for mention in mentions:
        clauses_by_token_index[mention.start].mentions.append(mention)
    return Message(text, tokens, words, clauses, clauses_by_token_index)


def _find_unknown_first_words(medication_names: Sequence[str]) -> frozenset[str]:
    first_words = [re.search(r"[^\W\d_]{3,}", name.lower()) for name in medication_names]
    return frozenset(word[0] for word in first_words if word and not is_vocabulary_word(word[0]))
