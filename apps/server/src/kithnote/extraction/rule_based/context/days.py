"""Which day a clause is about: "yesterday", "on Tuesday", "3 days ago"."""

from datetime import UTC, datetime, timedelta

from kithnote.extraction.rule_based.context.dates import count_days_since
from kithnote.extraction.rule_based.findings import TOPIC, is_vital
from kithnote.extraction.rule_based.lexicon import WORD_CLASSES
from kithnote.extraction.rule_based.parsing.types import NUMBER_WORD, Clause, Match, Message
from kithnote.extraction.rule_based.proximity import find_nearest_match

# An absurd "999999 weeks ago" would leave the range of datetime.
MAX_ELAPSED_TIME = timedelta(days=366)

_WEEKDAYS = ["monday", "tuesday", "wednesday", "thursday", "friday", "saturday", "sunday"]
_DAYS_AGO_BY_LABEL = {"today": 0, "yesterday": 1, "last_night": 1, "two_days_ago": 2}
_READING_LABELS = ("reading", "pair", "percent")
_DURATIONS_BY_UNIT = {
    "minute": timedelta(minutes=1),
    "min": timedelta(minutes=1),
    "hour": timedelta(hours=1),
    "day": timedelta(days=1),
    "night": timedelta(days=1),
    "week": timedelta(weeks=1),
}


def list_day_cues(clause: Clause) -> list[Match]:
    return clause.get_cues("time", *_DAYS_AGO_BY_LABEL, "weekday", "weekend", "date", "elapsed")


def find_day_cue(message: Message, anchor: Match, clause: Clause) -> Match | None:
    """A clause keeps one order: "yesterday 156 today 158" or "156 yesterday 158 today"."""
    cues = [
        cue
        for cue in list_day_cues(clause)
        if can_date(message, cue, anchor) and not _dates_earlier_value(message, cue, anchor)
    ]
    if not cues or (len(cues) == 1 and _closes_other_report(message, cues[0], anchor)):
        return None
    days_lead = _precedes_reports(cues[0], clause)
    ordered_cues = [
        cue
        for cue in cues
        if (cue.start < anchor.start) == days_lead
        and WORD_CLASSES["separator"].isdisjoint(message.get_words_between(cue, anchor))
    ]
    return find_nearest_match(message, anchor, ordered_cues or cues)


def can_date(message: Message, cue: Match, anchor: Match) -> bool:
    """In "she is dizzy and fell yesterday", the present tense keeps the day from "dizzy"."""
    words_between = message.get_words_between(cue, anchor)
    if cue.label == "today" or WORD_CLASSES["phrase_link"].isdisjoint(words_between):
        return True
    for word in reversed(message.words[message.get_clause(anchor).start : anchor.end]):
        if word in WORD_CLASSES["present_verb"]:
            return False
        if word in WORD_CLASSES["past_verb"]:
            return True
    return True


def list_inherited_day_cues(message: Message) -> list[Match | None]:
    """Return for each clause the day of an earlier clause that still applies to it."""
    inherited_cues: list[Match | None] = []
    cue = None
    for clause in message.clauses:
        if cue and not _extends_to(message, cue, clause):
            cue = None
        inherited_cues.append(cue)
        cue = next(reversed(list_day_cues(clause)), cue)
    return inherited_cues


def resolve_day(message: Message, cue: Match, now: datetime) -> datetime:
    words = message.get_words(cue)
    if cue.label == "weekday":
        weekday = next(_WEEKDAYS.index(word) for word in words if word in _WEEKDAYS)
        day_count = (now.weekday() - weekday) % 7 or (7 if "last" in words else 0)
        return now - timedelta(days=day_count)
    if cue.label == "weekend":
        is_weekend = now.weekday() >= _WEEKDAYS.index("saturday") and "last" not in words
        return now if is_weekend else now - timedelta(days=now.isoweekday())
    if cue.label == "date":
        return now - timedelta(days=count_days_since(message, cue, now.date()))
    if cue.label == "elapsed":
        unit = next(_DURATIONS_BY_UNIT[word] for word in words if word in _DURATIONS_BY_UNIT)
        count = next(iter(message.get_numbers(cue)), 1)
        elapsed_time = min(float(count) * unit, MAX_ELAPSED_TIME)
        return (now.astimezone(UTC) - elapsed_time).astimezone(now.tzinfo)
    return now - timedelta(days=_DAYS_AGO_BY_LABEL[cue.label])


def _dates_earlier_value(message: Message, cue: Match, anchor: Match) -> bool:
    """The day is not the 174's in "174 (171 yesterday)" or "from 171 yesterday to 174"."""
    if NUMBER_WORD not in message.get_words(anchor):
        return False
    if cue.start < anchor.end:
        follows_from = "from" in message.words[message.get_clause(cue).start : cue.start]
        return follows_from and message.get_words_between(cue, anchor) == ["to"]
    text = message.get_text(anchor.start, cue.end)
    if text.count("(") > text.count(")"):
        return NUMBER_WORD in message.words[anchor.end : cue.end + 1]
    words_between = message.words[anchor.end : cue.start]
    return NUMBER_WORD in words_between and words_between[0] in WORD_CLASSES["earlier_value_opener"]


def _closes_other_report(message: Message, cue: Match, anchor: Match) -> bool:
    """The reading is today's in "slept well last night weight 150"."""
    clause = message.get_clause(cue)
    label_starts = [mention.start for mention in clause.mentions if is_vital(mention.label)]
    return (
        cue.label == "last_night"
        and cue.end <= min(label_starts, default=0) <= anchor.start
        and not _precedes_reports(cue, clause)
        and "was" not in message.words[cue.end : anchor.start]
    )


def _gives_reading_for(clause: Clause, earlier: Clause) -> bool:
    """The second clause completes the first in "she had a fever last night, 101.2"."""
    codes, earlier_codes = (
        {mention.label for mention in member.mentions if is_vital(mention.label)}
        for member in (clause, earlier)
    )
    lacks_reading = bool(earlier_codes) and not earlier.get_cues("quantity", *_READING_LABELS)
    return lacks_reading and clause.index == earlier.index + 1 and codes <= earlier_codes


def _precedes_reports(cue: Match, clause: Clause) -> bool:
    statements = [mention for mention in clause.mentions if mention.group != TOPIC]
    return all(cue.start <= report.start for report in [*statements, *clause.get_cues("quantity")])


def _is_heading(message: Message, cue: Match) -> bool:
    """A heading also dates later sentences: "Yesterday she...", "Monday: ...", "Monday."."""
    opening_words = message.words[message.get_clause(cue).start : cue.start]
    if not WORD_CLASSES["clause_opener"].issuperset(opening_words):
        return False
    end_offset = message.tokens[cue.end - 1].end_offset
    stands_alone = message.get_word(cue.start - 1) == message.get_word(cue.end) == "."
    return cue.label == "yesterday" or stands_alone or message.text.startswith(":", end_offset)


def _extends_to(message: Message, cue: Match, clause: Clause) -> bool:
    """An opening day ("yesterday she...") reaches further than a closing one ("...yesterday")."""
    words = message.words[clause.start : clause.end]
    if not WORD_CLASSES["present_verb"].isdisjoint(words):
        return False
    cue_clause = message.get_clause(cue)
    is_same_sentence = cue_clause.sentence_index == clause.sentence_index
    if _precedes_reports(cue, cue_clause):
        return is_same_sentence or _is_heading(message, cue)
    if clause.get_cues("quantity", *_READING_LABELS):
        return is_same_sentence and _gives_reading_for(clause, cue_clause)
    is_narrative = not WORD_CLASSES["narrative_verb"].isdisjoint(words)
    return is_same_sentence and is_narrative and cue.label != "last_night"
