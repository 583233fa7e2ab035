"""Conversion of text into normalized tokens that keep their offsets in the text."""

import re
from collections.abc import Collection, Sequence
from dataclasses import replace
from threading import Lock

import spacy
from spacy.matcher import PhraseMatcher
from spacy.tokenizer import Tokenizer  # type: ignore[import-not-found]
from spacy.tokens import Doc
from spacy.util import filter_spans

from kithnote.extraction.rule_based.lexicon import VARIANTS_BY_NORMAL_FORM, WORD_CLASSES
from kithnote.extraction.rule_based.parsing.ambiguities import resolve_ambiguities
from kithnote.extraction.rule_based.parsing.numbers import merge_numbers
from kithnote.extraction.rule_based.parsing.spelling import correct_spelling
from kithnote.extraction.rule_based.parsing.types import Token

LISTED_MEDICATION_WORD = "<medication>"

_TOKEN = re.compile(
    r"""
      \d{1,2}:[0-5]\d(?!\d)                            # 3:30
    | (?<![/,])(?:\d,\d{3}|\d\d,\d00)(?![\d/])         # 1,200
    | (?<!/)(?<!\d,)\d{1,3},\d{1,2}(?![\d/]|[.,]\d)    # 71,4 but not 120/80,72 or 98,99,97
    | (?:\d{1,6}|(?<![\w.]))\.\d+ | \d+
    | '(?:s|t|d|m|ll|re|ve)\b
    | [^\W\d_]+
    | \S
    """,
    re.IGNORECASE | re.VERBOSE,
)
_WORD_HYPHEN = re.compile(r"(?<=[^\W\d])-(?=\w)|(?<=\d)-(?=[^\W\d])")
_PROPER_NAME = re.compile(r"(?<=[a-z] )[A-Z][a-z]")
_PLAIN_PUNCTUATION = str.maketrans("’‘`´–—…º", "''''--.°")

_NLP = spacy.blank("en")
# The default prefix and suffix rules take quadratic time on a long run of punctuation.
_NLP.tokenizer = Tokenizer(_NLP.vocab, infix_finditer=_TOKEN.finditer)
_MEMORY_ZONE_LOCK = Lock()


def _build_variant_matcher() -> PhraseMatcher:
    matcher = PhraseMatcher(_NLP.vocab)
    for normal_form, variants in VARIANTS_BY_NORMAL_FORM.items():
        matcher.add(normal_form, [_NLP.make_doc(variant) for variant in variants])
    return matcher


_VARIANT_MATCHER = _build_variant_matcher()


def tokenize_text(text: str, medication_words: Collection[str] = ()) -> list[Token]:
    """`medication_words` are names on the circle's list that the vocabulary lacks."""
    # Outside a memory zone, spaCy keeps every word that it has ever seen.
    with _MEMORY_ZONE_LOCK, _NLP.memory_zone():
        name_offsets = {name.start() for name in _PROPER_NAME.finditer(text)}
        tokens = [
            _correct_token(token, medication_words, name_offsets) for token in _split_text(text)
        ]
        tokens = _normalize_variants(tokens)
    tokens = merge_numbers([token for token in tokens if token.word not in WORD_CLASSES["skipped"]])
    return resolve_ambiguities(tokens)


def _split_text(text: str) -> list[Token]:
    tokens = []
    for token in _NLP.make_doc(_WORD_HYPHEN.sub(" ", text.translate(_PLAIN_PUNCTUATION))):
        if word := "." if "\n" in token.text else token.text.strip().lower():
            tokens.append(Token(word, word, token.idx, token.idx + len(token)))
    # Patterns can then rely on a full stop at the end of every message.
    return [*tokens, Token(".", ".", len(text), len(text))]


def _correct_token(
    token: Token, medication_words: Collection[str], name_offsets: Collection[int]
) -> Token:
    if token.word in medication_words:
        return replace(token, word=LISTED_MEDICATION_WORD)
    word = token.word if token.start_offset in name_offsets else correct_spelling(token.word)
    return Token(word, word, token.start_offset, token.end_offset)


def _normalize_variants(tokens: Sequence[Token]) -> list[Token]:
    doc = Doc(_NLP.vocab, words=[token.word for token in tokens])
    normalized_tokens: list[Token] = []
    index = 0
    for span in filter_spans(_VARIANT_MATCHER(doc, as_spans=True)):
        offsets = tokens[span.start].start_offset, tokens[span.end - 1].end_offset
        normalized_tokens += tokens[index : span.start]
        normalized_tokens += [Token(word, word, *offsets) for word in span.label_.split()]
        index = span.end
    return [*normalized_tokens, *tokens[index:]]
