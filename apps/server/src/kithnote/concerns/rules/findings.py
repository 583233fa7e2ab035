"""Application of every rule, for the widest audience that may see its evidence."""

from collections import defaultdict
from collections.abc import Hashable, Iterable, Sequence
from dataclasses import replace

from kithnote.catalog.service import DIASTOLIC_CODE
from kithnote.concerns.rules import symptoms, vitals
from kithnote.concerns.rules.types import (
    ALL_MEMBERS,
    MEMBERS_WITH_ACCESS,
    Audience,
    CarePlan,
    Finding,
    ObservationSnapshot,
    Reading,
)
from kithnote.concerns.rules.windows import find_window_check, is_in_window

# Most specific first: a reading opens one concern, under the first rule that it satisfies.
_READING_CHECKS = (
    vitals.check_glucose,
    vitals.check_vital_range,
    symptoms.check_red_flag_symptom,
    symptoms.check_confusion,
    symptoms.check_symptom_with_condition,
    symptoms.check_incident,
    symptoms.check_severe_symptom,
)


def collect_findings(
    triggers: Sequence[ObservationSnapshot], history: Iterable[ObservationSnapshot], plan: CarePlan
) -> list[Finding]:
    """Apply every rule at each of `triggers`. `history` holds them and their windows."""
    newest_first = sorted(history, key=lambda row: row.sort_key, reverse=True)
    findings = [_check_reading(reading, plan) for reading in _group_readings(triggers)]
    findings += [_check_window(trigger, newest_first, plan) for trigger in triggers]
    return [finding for finding in findings if finding]


def _list_audiences(trigger: ObservationSnapshot) -> list[Audience]:
    """Return the audiences in the order of their passes. The first pass with a finding wins.

    The author has a pass of their own, so that observations hidden from them cannot change
    the concerns that their own sensitive observations open.
    """
    return [ALL_MEMBERS, Audience(sensitive=True, author_id=trigger.author_id), MEMBERS_WITH_ACCESS]


def _check_reading(reading: Reading, plan: CarePlan) -> Finding | None:
    for audience in _list_audiences(reading[0]):
        visible_reading = list(filter(audience.can_see, reading))
        for check in _READING_CHECKS:
            if visible_reading and (finding := check(visible_reading, plan)):
                return replace(finding, audience=audience)
    return None


def _check_window(
    trigger: ObservationSnapshot, history: Sequence[ObservationSnapshot], plan: CarePlan
) -> Finding | None:
    check = find_window_check(trigger.item_code, plan)
    if check is None:
        return None
    window = [
        earlier
        for earlier in history
        if is_in_window(earlier, trigger) and earlier.sort_key < trigger.sort_key
    ]
    for audience in _list_audiences(trigger):
        visible_window = list(filter(audience.can_see, window))
        if audience.can_see(trigger) and (finding := check(trigger, visible_window)):
            return replace(finding, audience=audience)
    return None


def _group_readings(observations: Iterable[ObservationSnapshot]) -> list[Reading]:
    readings: defaultdict[Hashable, list[ObservationSnapshot]] = defaultdict(list)
    for observation in sorted(observations, key=lambda row: row.item_code == DIASTOLIC_CODE):
        readings[observation.reading_key].append(observation)
    return list(readings.values())
