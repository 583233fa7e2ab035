"""Division of a message into clauses, with or without punctuation."""

from collections.abc import Sequence

from kithnote.extraction.rule_based.lexicon import WORD_CLASSES
from kithnote.extraction.rule_based.parsing.types import Clause, Match

# Later stages compare the matches of a clause in pairs, so this bound keeps them linear.
MAX_CLAUSE_LENGTH = 40


def split_clauses(words: Sequence[str], matches: Sequence[Match]) -> list[Clause]:
    start_indexes = _find_start_indexes(words, matches)
    time_indexes = {index for match in matches if match.group == "time" for index in match.indexes}
    clauses: list[Clause] = []
    start = sentence_index = 0
    has_content = False
    for end, word in enumerate(words, 1):
        # An opening such as "and yesterday," belongs to the clause that follows it.
        has_content |= word not in WORD_CLASSES["clause_opener"] and end - 1 not in time_indexes
        ends_sentence = word in WORD_CLASSES["sentence_end"] or end == len(words)
        ends_clause = (has_content and end in start_indexes) or end - start == MAX_CLAUSE_LENGTH
        if ends_sentence or ends_clause:
            clauses.append(Clause(len(clauses), sentence_index, start, end))
            start, has_content = end, False
            sentence_index += ends_sentence
    return clauses


def _find_start_indexes(words: Sequence[str], matches: Sequence[Match]) -> set[int]:
    start_indexes = {match.start for match in matches if match.group == "boundary"}
    start_indexes |= {index for index, word in enumerate(words, 1) if word == ","}
    return start_indexes - {
        index for match in matches for index in range(match.start + 1, match.end)
    }
