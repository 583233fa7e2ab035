"""Whether a sign is real and current. A sign counts unless the message says why it does not."""

from datetime import datetime, timedelta
from itertools import pairwise

from kithnote.extraction.rule_based.context.days import list_day_cues, resolve_day
from kithnote.extraction.rule_based.context.lists import find_list_head
from kithnote.extraction.rule_based.context.negation import find_negation
from kithnote.extraction.rule_based.context.subjects import (
    Subject,
    is_about_person,
    resolve_subjects,
)
from kithnote.extraction.rule_based.parsing.types import Clause, Match, Message
from kithnote.extraction.rule_based.proximity import find_nearest_match
from kithnote.extraction.rule_based.signs.lexicon import SIGN_LIMITS, SIGN_WORD_CLASSES

MAX_SIGN_AGE = timedelta(days=1)
MAX_CLAUSE_LOOKBACK = 3


class SignContext:
    """The cue groups that the methods name are in vocabulary/signs/context.yaml."""

    def __init__(self, message: Message, now: datetime) -> None:
        self._message = message
        self._now = now
        self._subjects = resolve_subjects(message)
        self._list_heads = [find_list_head(message, clause) for clause in message.clauses]
        idioms = [idiom for clause in message.clauses for idiom in clause.get_cues("idiom")]
        self._idiom_indexes = {index for idiom in idioms for index in idiom.indexes}
        self._attended_end = max(
            (
                self._find_statement_end(clause)
                for clause in message.clauses
                for cue in clause.get_cues("attended")
                if self.is_asserted(cue) and not self._is_old(cue)
            ),
            default=0,
        )

    def is_asserted(self, match: Match) -> bool:
        is_idiom = not self._idiom_indexes.isdisjoint(match.indexes)
        return not (is_idiom or self._is_denied(match) or self._is_unreal(match))

    def is_current(self, match: Match) -> bool:
        is_attended = match.start < self._attended_end and self._is_in_past_tense(match)
        return not (is_attended or self._is_old(match) or self._is_baseline(match))

    def get_subject(self, match: Match) -> Subject:
        """Anybody's sign counts while it lasts, as in "the neighbor is doing CPR"."""
        is_object = self._message.get_word(match.end) in SIGN_WORD_CLASSES["patient_object"]
        if is_object or is_about_person(self._message, match, self._subjects):
            return Subject.PERSON
        subject = self._subjects[self._message.get_clause(match).index]
        is_ongoing = subject == Subject.THIRD_PARTY and self._is_in_present_tense(match)
        return Subject.PERSON if is_ongoing else subject

    def _find_statement_end(self, clause: Clause) -> int:
        """In "they checked him after he fainted", the second clause came first."""
        is_continued = self._message.words[clause.end - 1] == "after"
        return self._message.clauses[clause.index + is_continued].end

    def _is_denied(self, match: Match) -> bool:
        gap_indexes = set(range(match.start, match.end)) - set(match.indexes)
        if any(self._message.words[index] in SIGN_WORD_CLASSES["normal"] for index in gap_indexes):
            return True
        negation = find_negation(self._message, match)
        # In "not waking lips blue", "not" belongs to the first sign and denies nothing.
        cues = self._message.get_clause(match).cues
        return negation is not None and not any(
            negation.start in cue.indexes for cue in cues if cue.group in ("sign", "circumstance")
        )

    def _is_unreal(self, match: Match) -> bool:
        clause = self._message.get_clause(match)
        clauses = self._list_sentence_clauses(clause)
        if any(earlier.get_cues("fiction") for earlier in clauses):
            return True
        # "If her lips turn blue or she cannot breathe" is one condition in two clauses.
        is_alternative = self._message.get_word(clause.start - 1) == "or"
        scope = clauses if is_alternative else [self._list_heads[clause.index], clause]
        return any(
            cue.start <= match.start and not self._resumes_narrative(cue.end, match.end)
            for scope_clause in filter(None, scope)
            for cue in scope_clause.get_cues("hypothetical")
        )

    def _resumes_narrative(self, start: int, end: int) -> bool:
        """A hypothetical ends at the "and" of "went to make sure and found her unconscious"."""
        return any(
            word == "and" and next_word in SIGN_WORD_CLASSES["past_tense"]
            for word, next_word in pairwise(self._message.words[start:end])
        )

    def _is_old(self, match: Match) -> bool:
        clause = self._message.get_clause(match)
        if any(cue.start <= match.start < cue.end for cue in clause.get_cues("history")):
            return True
        cue = self._find_time_cue(match)
        if cue is None or self._is_in_present_tense(match):
            return False
        if cue.label == "remote":
            return True
        return self._now.date() - resolve_day(self._message, cue, self._now).date() > MAX_SIGN_AGE

    def _find_time_cue(self, match: Match) -> Match | None:
        """Return the nearest date in the clause of `match`, or else earlier in its sentence."""
        for clause in reversed(self._list_sentence_clauses(self._message.get_clause(match))):
            cues = [*list_day_cues(clause), *clause.get_cues("time", "remote")]
            if cue := find_nearest_match(self._message, match, cues):
                return cue if clause.end > match.start or self._is_in_past_tense(match) else None
        return None

    def _is_baseline(self, match: Match) -> bool:
        """A following clause without a sign of its own comments on this one: ", same as usual"."""
        if match.label not in SIGN_LIMITS.baseline_signs:
            return False
        clause = self._message.get_clause(match)
        clauses = [clause] + [
            following
            for following in self._message.clauses[clause.index + 1 : clause.index + 2]
            if not following.mentions and not following.get_cues("sign")
        ]
        cues = [cue for member in clauses for cue in member.get_cues("onset")]
        if any(cue.label in ("sudden", "changed") for cue in cues):
            return False
        # In "has chronic heart failure and cannot breathe", only the first is chronic.
        return any("and" not in self._message.words[cue.end : match.start] for cue in cues)

    def _is_in_present_tense(self, match: Match) -> bool:
        return self._find_verb(match) in SIGN_WORD_CLASSES["present_tense"]

    def _is_in_past_tense(self, match: Match) -> bool:
        return self._find_verb(match) in SIGN_WORD_CLASSES["past_tense"]

    def _find_verb(self, match: Match) -> str | None:
        """Return the last verb that shows a tense, from the start of the clause through `match`."""
        words = self._message.words[self._message.get_clause(match).start : match.end]
        return next((word for word in reversed(words) if word in SIGN_WORD_CLASSES["tensed"]), None)

    def _list_sentence_clauses(self, clause: Clause) -> list[Clause]:
        """Return the nearby clauses of the same sentence, up to and including `clause`."""
        first_index = max(clause.index - MAX_CLAUSE_LOOKBACK, 0)
        clauses = self._message.clauses[first_index : clause.index + 1]
        return [member for member in clauses if member.sentence_index == clause.sentence_index]
