"""Correction of typing mistakes toward the vocabulary."""

import re
from collections import defaultdict

from rapidfuzz import process
from rapidfuzz.distance import OSA
from spellchecker import SpellChecker

from kithnote.extraction.rule_based.lexicon import (
    AMBIGUITY_MATCHER,
    CUE_MATCHER,
    ITEM_MATCHER,
    VARIANTS_BY_NORMAL_FORM,
    WORD_CLASSES,
)
from kithnote.extraction.rule_based.signs.lexicon import SIGN_MATCHER

MIN_LENGTH_FOR_ONE_EDIT = 4
MIN_LENGTH_FOR_TWO_EDITS = 8

_DICTIONARY = SpellChecker()
_VOCABULARY_WORDS = ITEM_MATCHER.known_words.union(
    CUE_MATCHER.known_words,
    AMBIGUITY_MATCHER.known_words,
    SIGN_MATCHER.known_words,
    *WORD_CLASSES.values(),
    *(re.findall("[a-z]+", " ".join(variants)) for variants in VARIANTS_BY_NORMAL_FORM.values()),
)


def _index_by_initial(words: set[str]) -> dict[str, list[str]]:
    """The most frequent word comes first, so that it wins among equally close candidates."""
    words_by_initial = defaultdict(list)
    for word in sorted(words, key=lambda word: (-_DICTIONARY[word], word)):
        words_by_initial[word[0]].append(word)
    return words_by_initial


_CANDIDATES_BY_INITIAL = _index_by_initial(_VOCABULARY_WORDS)


def is_vocabulary_word(word: str) -> bool:
    return word in _VOCABULARY_WORDS


def correct_spelling(word: str) -> str:
    """A real word is never corrected: "cooking" is one edit from "choking"."""
    if len(word) < MIN_LENGTH_FOR_ONE_EDIT or not word.isalpha():
        return word
    if word in _VOCABULARY_WORDS or word in _DICTIONARY:
        return word
    candidates = process.extract(
        word,
        _CANDIDATES_BY_INITIAL.get(word[0], []),
        scorer=OSA.distance,
        score_cutoff=1 if len(word) < MIN_LENGTH_FOR_TWO_EDITS else 2,
    )
    # A dropped or doubled letter is likelier than a wrong one: "stufy" is "stuffy", not "stuff".
    candidates.sort(key=lambda candidate: (candidate[1], _count_wrong_letters(word, candidate[0])))
    return candidates[0][0] if candidates else word


def _count_wrong_letters(word: str, candidate: str) -> int:
    return len(set(word) - set(candidate))
