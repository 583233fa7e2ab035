"""When each finding happened, relative to the time of sending and never after it."""

from collections.abc import Sequence
from dataclasses import replace
from datetime import UTC, datetime, time, timedelta

from kithnote.catalog.enums import ItemKind
from kithnote.extraction.rule_based.context.clock import list_clock_cues, read_clock_times
from kithnote.extraction.rule_based.context.days import (
    find_day_cue,
    list_day_cues,
    list_inherited_day_cues,
    resolve_day,
)
from kithnote.extraction.rule_based.findings import Finding
from kithnote.extraction.rule_based.lexicon import WORD_CLASSES
from kithnote.extraction.rule_based.parsing.types import Clause, Match, Message
from kithnote.extraction.rule_based.proximity import find_nearest_match, measure_distance

# A phone's clock and a rounded "at 3" can both be a little ahead of the time of sending.
CLOCK_TOLERANCE = timedelta(minutes=30)
DAY_PART_HOUR_COUNT = 3
MAX_AFTERTHOUGHT_CLAUSE_COUNT = 3
MAX_CLOCK_CLAUSE_COUNT = 8
MAX_CLOCK_DISTANCE = 8
# Before this hour, "this evening" still belongs to the day that ended at midnight.
WAKING_HOUR = 4

_HOURS_BY_DAY_PART = {"morning": 8, "noon": 12, "afternoon": 14, "evening": 18, "night": 22}
_FIRST_HOURS_BY_DAY_PART = {"morning": 1, "noon": 10, "afternoon": 11, "evening": 11, "night": 12}
_DAY_PARTS_BY_MEAL = {"breakfast": "morning", "lunch": "noon", "dinner": "evening"}


def assign_times(message: Message, findings: Sequence[Finding], now: datetime) -> list[Finding]:
    """Return each finding once for each time it happened. `now` is in the circle's time zone."""
    inherited_cues = list_inherited_day_cues(message)
    timed_findings = []
    for finding in findings:
        clause = _find_time_clause(message, message.get_clause(finding.mention))
        own_cue = find_day_cue(message, finding.anchor, clause)
        own_cues = _list_repetitions(message, finding, own_cue, list_day_cues(clause))
        day_cues: Sequence[Match | None] = own_cues or [inherited_cues[clause.index]]
        for day_cue in day_cues:
            timed_findings += _assign_times_of_day(message, finding, clause, day_cue, now)
    return timed_findings


def _assign_times_of_day(
    message: Message, finding: Finding, clause: Clause, day_cue: Match | None, now: datetime
) -> list[Finding]:
    day = resolve_day(message, day_cue, now) if day_cue else None
    day_part = _find_day_part(message, finding.anchor, clause, day_cue)
    usual_day_part = day_part or _DAY_PARTS_BY_MEAL.get(finding.item.code)
    if day in (None, now) and _refers_to_previous_day(message, finding, usual_day_part, now):
        day = now - timedelta(days=1)
    clock_moments = [
        _resolve_clock(read_clock_times(message, cue), day, day_part, now)
        for cue in _find_clock_cues(message, finding, clause)
    ]
    return [
        replace(
            finding,
            observed_at=min(moment.astimezone(UTC), now.astimezone(UTC)),
            has_clock_time=bool(clock_moments),
        )
        for moment in clock_moments or [_resolve_day_part(day or now, usual_day_part, now)]
    ]


def _refers_to_previous_day(
    message: Message, finding: Finding, day_part: str | None, now: datetime
) -> bool:
    """A day part that has not begun is yesterday's: "at bedtime" at 08:00, "tonight" at 00:30."""
    if day_part is None or now.hour >= _FIRST_HOURS_BY_DAY_PART[day_part]:
        return False
    clause = message.get_clause(finding.anchor)
    end = max([finding.anchor.end + 1, *(cue.start for cue in clause.get_cues("day_part"))])
    if not WORD_CLASSES["non_past_word"].isdisjoint(message.words[clause.start : end]):
        return False
    if now.hour < WAKING_HOUR:
        return True
    # With other items, a day part may not be a time: "took her evening pills by mistake".
    names_day = any(message.get_words(cue) != ["now"] for cue in list_day_cues(clause))
    return finding.item.kind == ItemKind.VITAL and not names_day


def _find_time_clause(message: Message, clause: Clause) -> Clause:
    """Return the afterthought that dates `clause` ("sorry, that was yesterday"), or `clause`."""
    next_index = clause.index + 1
    for later_clause in message.clauses[next_index : next_index + MAX_AFTERTHOUGHT_CLAUSE_COUNT]:
        if later_clause.mentions:
            break
        if later_clause.get_cues("afterthought") and later_clause.get_cues("time"):
            return later_clause
    return clause


def _find_day_part(
    message: Message, anchor: Match, clause: Clause, day_cue: Match | None
) -> str | None:
    cues = clause.get_cues("day_part")
    if not cues and day_cue and day_cue.label != "today":
        inherited_cues = message.get_clause(day_cue).get_cues("day_part")
        cues = [cue for cue in inherited_cues if cue.indexes[-1] in day_cue.indexes]
    cue = find_nearest_match(message, anchor, cues)
    return cue.label if cue else None


def _find_clock_cues(message: Message, finding: Finding, clause: Clause) -> list[Match]:
    cues = list_clock_cues(message, clause)
    nearest = find_nearest_match(message, finding.anchor, cues)
    if nearest is None:
        return _list_opening_clock_cues(message, clause)
    if measure_distance(message, finding.anchor, nearest) > MAX_CLOCK_DISTANCE:
        return []
    return _list_repetitions(message, finding, nearest, cues)


def _list_opening_clock_cues(message: Message, clause: Clause) -> list[Match]:
    """A time that opens a sentence lasts until it moves on: "1130 shaky, sugar 58, later 92"."""
    first_index = max(clause.index - MAX_CLOCK_CLAUSE_COUNT, 0)
    for earlier in reversed(message.clauses[first_index : clause.index + 1]):
        if message.get_word(earlier.start - 1) in WORD_CLASSES["sentence_end"]:
            return [cue for cue in list_clock_cues(message, earlier) if cue.start == earlier.start]
        words = message.words[earlier.start : earlier.end]
        has_own_time = earlier.get_cues("time") or earlier.get_cues("day_part")
        if has_own_time or not WORD_CLASSES["time_shift"].isdisjoint(words):
            break
    return []


def _list_repetitions(
    message: Message, finding: Finding, first_cue: Match | None, cues: Sequence[Match]
) -> list[Match]:
    """Return `first_cue` and the `cues` that repeat it: "at 8 and again at 2"."""
    if first_cue is None:
        return []
    selected_cues = [first_cue]
    for cue in cues[cues.index(first_cue) + 1 :]:
        words_between = message.words[selected_cues[-1].end : cue.start]
        is_repetition = "and" in words_between and WORD_CLASSES["repetition"] >= set(words_between)
        is_last = all(mention.start < cue.start for mention in message.get_clause(cue).mentions)
        if is_repetition and is_last and not finding.quantity:
            selected_cues.append(cue)
    return selected_cues


def _resolve_day_part(moment: datetime, day_part: str | None, now: datetime) -> datetime:
    """At 09:30, the time of sending is a better estimate of "this morning" than 08:00 is."""
    if day_part is None:
        return moment
    hour = _HOURS_BY_DAY_PART[day_part]
    if moment.date() == now.date() and now.hour < hour + DAY_PART_HOUR_COUNT:
        return moment
    return datetime.combine(moment, time(hour), now.tzinfo)


def _resolve_clock(
    clock_times: Sequence[time], day: datetime | None, day_part: str | None, now: datetime
) -> datetime:
    """Return the meaning nearest to `day_part`, or else the latest one that has passed."""
    days = [day] if day else [now - timedelta(days=1), now]
    if day and day_part == "night":
        days.append(day + timedelta(days=1))
    moments = [datetime.combine(d, clock, now.tzinfo) for d in days for clock in clock_times]
    past_moments = [moment for moment in moments if moment <= now + CLOCK_TOLERANCE] or [now]
    if not day_part and (day or now).date() == now.date():
        return past_moments[-1]
    typical_time = time(_HOURS_BY_DAY_PART[day_part or "afternoon"])
    typical_moment = datetime.combine(day or now, typical_time, now.tzinfo)
    return min(past_moments, key=lambda moment: abs(moment - typical_moment))
