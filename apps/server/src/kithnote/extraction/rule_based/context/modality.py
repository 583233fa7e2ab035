"""Whether a mention reports something recent, rather than a question, a plan or old history."""

from kithnote.extraction.rule_based.lexicon import WORD_CLASSES
from kithnote.extraction.rule_based.parsing.types import Clause, Match, Message
from kithnote.extraction.rule_based.proximity import find_nearest_match


def is_factual(message: Message, mention: Match) -> bool:
    clause = message.get_clause(mention)
    return not (
        _is_question(message, clause)
        or _is_hypothetical(message, clause, mention)
        or _is_out_of_period(message, clause, mention)
    )


def _is_question(message: Message, clause: Clause) -> bool:
    words = message.words[clause.start : clause.end]
    return words[-1] == "?" and words[0] in WORD_CLASSES["question_opener"]


def _is_hypothetical(message: Message, clause: Clause, mention: Match) -> bool:
    # A cue inside a mention is part of its wording, as "wants to" is in "wants to die".
    used_indexes = {index for match in [mention, *clause.mentions] for index in match.indexes}
    return any(
        _is_in_scope(message, cue, mention)
        for cue in clause.get_cues("modality")
        if cue.start not in mention.indexes and not used_indexes.issuperset(cue.indexes)
    )


def _is_in_scope(message: Message, cue: Match, mention: Match) -> bool:
    if cue.label == "plan_after":
        return cue.end > mention.start and "and" not in message.words[mention.end : cue.start]
    if cue.label == "belief":
        return cue.start < mention.end and message.get_word(message.get_clause(cue).end) == "but"
    # A plan to end one's life is itself the observation.
    if cue.start >= mention.end or (cue.label, mention.label) == ("plan", "suicidal_thoughts"):
        return False
    words_between = message.words[cue.end : mention.start + 1]
    is_interrupted = "and" in words_between and not WORD_CLASSES["past_verb"].isdisjoint(
        words_between
    )
    return cue.label == "condition" or not is_interrupted


def _is_out_of_period(message: Message, clause: Clause, mention: Match) -> bool:
    cues = clause.get_cues("time", "future", "remote", "today", "yesterday")
    day_cues = [cue for cue in cues if not set(cue.indexes) <= set(mention.indexes)]
    cue = find_nearest_match(message, mention, day_cues)
    return cue is not None and cue.label in ("future", "remote")
