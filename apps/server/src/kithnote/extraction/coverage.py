"""Whether a message says anything beyond its observations."""

from collections.abc import Iterable

from spacy.lang.en.stop_words import STOP_WORDS

from kithnote.extraction.rule_based.lexicon import WORD_CLASSES
from kithnote.extraction.rule_based.parsing.parser import parse_message
from kithnote.extraction.rule_based.parsing.types import Clause, Message

# A clause with an observation may add a detail such as "in the back garden", but not a remark.
MAX_UNQUOTED_WORD_COUNT = 2


def is_fully_captured(text: str, source_texts: Iterable[str]) -> bool:
    """Return whether every clause of `text` that has content gave one of `source_texts`."""
    quoted_offsets: set[int] = set()
    for source_text in source_texts:
        if (start := text.find(source_text)) >= 0:
            quoted_offsets.update(range(start, start + len(source_text)))
    message = parse_message(text)
    return all(_is_captured(message, clause, quoted_offsets) for clause in message.clauses)


def _is_captured(message: Message, clause: Clause, quoted_offsets: set[int]) -> bool:
    tokens = message.tokens[clause.start : clause.end]
    time_cues = clause.get_cues("time") + clause.get_cues("day_part")
    time_words = {word for cue in time_cues for word in message.get_words(cue)}
    unquoted_word_count = sum(
        token.start_offset not in quoted_offsets
        and token.word.isalpha()
        and token.word not in STOP_WORDS
        and token.word not in time_words | WORD_CLASSES["person"]
        for token in tokens
    )
    is_quoted = any(token.start_offset in quoted_offsets for token in tokens)
    if not is_quoted and clause.get_cues("subject"):
        return False
    return unquoted_word_count <= (MAX_UNQUOTED_WORD_COUNT if is_quoted else 0)
