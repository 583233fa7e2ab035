"""When each finding happened, relative to the time of sending and never after it."""

from collections.abc import Sequence
from datetime import UTC, date, datetime, time, timedelta

from kithnote.extraction.rule_based.context.clock import read_clock_times
from kithnote.extraction.rule_based.findings import Finding
from kithnote.extraction.rule_based.lexicon import WORD_CLASSES
from kithnote.extraction.rule_based.parsing.types import Clause, Match, Message
from kithnote.extraction.rule_based.proximity import (
    SEPARATOR_DISTANCE,
    find_nearest_match,
    measure_distance,
)

# A phone's clock and a rounded "at 3" can both be a little ahead of the time of sending.
CLOCK_TOLERANCE = timedelta(minutes=30)

_WEEKDAYS = ["monday", "tuesday", "wednesday", "thursday", "friday", "saturday", "sunday"]
_DAYS_AGO_BY_LABEL = {"today": 0, "yesterday": 1, "last_night": 1, "two_days_ago": 2}
_DAY_LABELS = (*_DAYS_AGO_BY_LABEL, "weekday", "elapsed")
_HOURS_BY_DAY_PART = {"morning": 8, "noon": 12, "afternoon": 14, "evening": 18, "night": 22}
_MINUTES_BY_UNIT = {
    "minute": 1,
    "min": 1,
    "hour": 60,
    "hr": 60,
    "day": 1440,
    "night": 1440,
    "week": 10080,
}


def assign_times(message: Message, findings: Sequence[Finding], now: datetime) -> None:
    """`now` is the time of sending in the circle's time zone."""
    inherited_cues = _list_inherited_day_cues(message)
    for finding in findings:
        clause = message.get_clause(finding.mention)
        anchor = finding.evidence[0] if finding.quantity else finding.mention
        own_day_cue = find_nearest_match(message, anchor, clause.get_cues("time", *_DAY_LABELS))
        day_cue = own_day_cue or inherited_cues[clause.index]
        part_cue = _find_day_part_cue(message, anchor, day_cue)
        clock_times = _find_clock_times(message, anchor, clause)

        moment = _resolve_day(message, day_cue, now) if day_cue else now
        day_part = part_cue.label if part_cue else None
        if clock_times:
            moment = _resolve_clock(clock_times, moment.date() if day_cue else None, day_part, now)
        elif day_part and not _is_current_day_part(day_part, moment, now):
            moment = datetime.combine(moment, time(_HOURS_BY_DAY_PART[day_part]), now.tzinfo)
        finding.observed_at = min(moment.astimezone(UTC), now.astimezone(UTC))
        finding.has_clock_time = bool(clock_times)


def _list_inherited_day_cues(message: Message) -> list[Match | None]:
    """A day that opens a clause ("yesterday she...") lasts until another day or present tense."""
    inherited_cues: list[Match | None] = []
    cue = None
    for clause in message.clauses:
        words = message.words[clause.start : clause.end]
        if not WORD_CLASSES["present_verb"].isdisjoint(words):
            cue = None
        inherited_cues.append(cue)
        if own_cues := clause.get_cues("time", *_DAY_LABELS):
            reports = [*clause.mentions, *clause.get_cues("quantity", "reading")]
            is_opening = all(own_cues[-1].start <= report.start for report in reports)
            cue = own_cues[-1] if is_opening else None
        if cue and cue.label != "yesterday" and words[-1] in WORD_CLASSES["sentence_end"]:
            cue = None
    return inherited_cues


def _find_day_part_cue(message: Message, anchor: Match, day_cue: Match | None) -> Match | None:
    own_cue = find_nearest_match(message, anchor, message.get_clause(anchor).get_cues("day_part"))
    if own_cue or not day_cue or day_cue.label == "today":
        return own_cue
    cues = message.get_clause(day_cue).get_cues("day_part")
    return next((cue for cue in cues if cue.indexes[-1] in day_cue.indexes), None)


def _find_clock_times(message: Message, anchor: Match, clause: Clause) -> list[time]:
    cues = [cue for cue in clause.get_cues("time", "clock") if read_clock_times(message, cue)]
    cue = find_nearest_match(message, anchor, cues)
    if cue is None or measure_distance(message, anchor, cue) > 2 * SEPARATOR_DISTANCE:
        return []
    return read_clock_times(message, cue)


def _resolve_day(message: Message, cue: Match, now: datetime) -> datetime:
    words = message.get_words(cue)
    if cue.label == "weekday":
        weekday = next(_WEEKDAYS.index(word) for word in words if word in _WEEKDAYS)
        day_count = (now.weekday() - weekday) % 7 or (7 if "last" in words else 0)
        return now - timedelta(days=day_count)
    if cue.label == "elapsed":
        unit_minutes = next(_MINUTES_BY_UNIT[word] for word in words if word in _MINUTES_BY_UNIT)
        count = min([*message.get_numbers(cue), 1000] if message.get_numbers(cue) else [1])
        elapsed_time = timedelta(minutes=float(count) * unit_minutes)
        return (now.astimezone(UTC) - elapsed_time).astimezone(now.tzinfo)
    return now - timedelta(days=_DAYS_AGO_BY_LABEL[cue.label])


def _is_current_day_part(day_part: str, moment: datetime, now: datetime) -> bool:
    """At 09:30, the time of sending is a better estimate of "this morning" than 08:00 is."""
    return moment.date() == now.date() and now.hour < _HOURS_BY_DAY_PART[day_part] + 3


def _resolve_clock(
    clock_times: Sequence[time], day: date | None, day_part: str | None, now: datetime
) -> datetime:
    """Return the meaning nearest to `day_part`, or else the latest one that has passed."""
    days = [day] if day else [now.date() - timedelta(days=1), now.date()]
    if day and day_part == "night":
        days.append(day + timedelta(days=1))
    moments = [datetime.combine(d, clock, now.tzinfo) for d in days for clock in clock_times]
    past_moments = [moment for moment in moments if moment <= now + CLOCK_TOLERANCE] or [now]
    if not day_part and day in (None, now.date()):
        return past_moments[-1]
    typical_time = time(_HOURS_BY_DAY_PART[day_part or "afternoon"])
    typical_moment = datetime.combine(day or now.date(), typical_time, now.tzinfo)
    return min(past_moments, key=lambda moment: abs(moment - typical_moment))
