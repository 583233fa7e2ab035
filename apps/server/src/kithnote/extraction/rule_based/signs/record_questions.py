"""Questions that ask the record about a sign without reporting it: "Any chest pain?"."""

from collections.abc import Sequence
from itertools import groupby

from kithnote.extraction.rule_based.parsing.types import Clause, Message
from kithnote.extraction.rule_based.signs.lexicon import SIGN_WORD_CLASSES


def has_only_record_questions(message: Message) -> bool:
    """Anything more can describe an emergency: "Has he had a stroke? He can't stand"."""
    clauses = [clause for clause in message.clauses if _has_words(message, clause)]
    return all(
        _is_record_question(message, list(sentence))
        for _, sentence in groupby(clauses, key=lambda clause: clause.sentence_index)
    )


def _has_words(message: Message, clause: Clause) -> bool:
    return message.words[clause.start] not in SIGN_WORD_CLASSES["sentence_end"]


def _is_record_question(message: Message, clauses: Sequence[Clause]) -> bool:
    """After its opening, the question names one thing, or several that "or" separates."""
    start, end = _find_opening_end(message, clauses[0]), clauses[-1].end
    words = message.words[start:end]
    if start is None or not SIGN_WORD_CLASSES["urgent_word"].isdisjoint(words):
        return False
    separators = ("or", ",") if "or" in words else ()
    members = groupby(range(start, end), key=lambda index: message.words[index] in separators)
    return all(
        is_separator or _names_one_thing(message, clauses, list(indexes))
        for is_separator, indexes in members
    )


def _find_opening_end(message: Message, clause: Clause) -> int | None:
    if ends := [cue.end for cue in clause.get_cues("record_question") if cue.start == clause.start]:
        return max(ends)
    # Only its capital letter tells the name in "Has Joan had a seizure?" from "has just had".
    is_inverted = message.words[clause.start] in SIGN_WORD_CLASSES["record_auxiliary"]
    if is_inverted and message.get_text(clause.start, clause.end).endswith("?"):
        name_index = clause.start + 1
        is_name = message.get_text(name_index, name_index + 1).istitle()
        return name_index + 1 if is_name and name_index not in clause.mention_indexes else None
    return None


def _names_one_thing(message: Message, clauses: Sequence[Clause], indexes: Sequence[int]) -> bool:
    fillers = SIGN_WORD_CLASSES["record_question_filler"]
    content_indexes = {index for index in indexes if message.words[index] not in fillers}
    return any(
        content_indexes.issubset(match.indexes)
        for clause in clauses
        for match in [*clause.mentions, *clause.get_cues("sign")]
    )
