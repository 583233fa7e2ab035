"""Whether a mention reports something recent, rather than a question, a plan or old history."""

from kithnote.extraction.rule_based.context.days import can_date
from kithnote.extraction.rule_based.context.lists import find_list_head
from kithnote.extraction.rule_based.lexicon import WORD_CLASSES
from kithnote.extraction.rule_based.parsing.types import Clause, Match, Message
from kithnote.extraction.rule_based.proximity import find_nearest_match


def is_factual(message: Message, mention: Match) -> bool:
    clause = message.get_clause(mention)
    return not (
        _is_question(message, clause)
        or _is_hypothetical(message, _find_governing_clause(message, clause), mention)
        or _is_out_of_period(message, clause, mention)
    )


def _find_governing_clause(message: Message, clause: Clause) -> Clause:
    """A condition covers a list, and a second clause in "if she falls or she is dizzy"."""
    if message.get_word(clause.start - 1) == "or":
        return message.clauses[clause.index - 1]
    return find_list_head(message, clause) or clause


def _is_question(message: Message, clause: Clause) -> bool:
    words = message.words[clause.start : clause.end]
    return words[-1] == "?" and words[0] in WORD_CLASSES["question_opener"]


def _is_hypothetical(message: Message, clause: Clause, mention: Match) -> bool:
    return any(
        _governs(message, cue, mention)
        for cue in clause.get_cues("modality")
        if cue.label == "opening" or not _is_wording(cue, clause, mention)
    )


def _is_wording(cue: Match, clause: Clause, mention: Match) -> bool:
    """A cue can be part of a mention, as "wants to" is in "wants to die"."""
    return cue.start in mention.indexes or clause.mention_indexes.issuperset(cue.indexes)


def _governs(message: Message, cue: Match, mention: Match) -> bool:
    """The labels are explained in vocabulary/cues/context.yaml."""
    if cue.label == "plan_after":
        return cue.end > mention.start and "and" not in message.words[mention.end : cue.start]
    if cue.start >= mention.end:
        return False
    if "history" in message.get_words(cue):
        return WORD_CLASSES["history_end"].isdisjoint(message.words[cue.end : mention.start])
    clause = message.get_clause(cue)
    match cue.label:
        case "opening":
            return WORD_CLASSES["clause_opener"].issuperset(message.words[clause.start : cue.start])
        case "belief":
            return message.get_word(clause.end) == "but"
        case "plan":
            words = set(message.words[cue.end : mention.start + 1])
            resumes_narrative = "and" in words and bool(words & WORD_CLASSES["past_verb"])
            # A plan to end one's life is itself the observation.
            return not resumes_narrative and mention.label != "suicidal_thoughts"
    return True


def _is_out_of_period(message: Message, clause: Clause, mention: Match) -> bool:
    cues = clause.get_cues("time", "future", "remote", "today", "yesterday")
    day_cues = [cue for cue in cues if not set(cue.indexes) <= set(mention.indexes)]
    cue = find_nearest_match(message, mention, day_cues)
    return cue is not None and cue.label in ("future", "remote") and can_date(message, cue, mention)
