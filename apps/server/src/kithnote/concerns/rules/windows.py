"""Rules that compare an observation with its window: the same item's, up to 7 local days earlier.

Days are calendar days, so that a weight taken a little later than yesterday's is one day apart.
"""

from collections.abc import Callable, Sequence
from decimal import Decimal

from kithnote.catalog.adl_levels import find_usual_level
from kithnote.catalog.enums import ItemKind, Severity
from kithnote.catalog.service import ITEMS_BY_CODE
from kithnote.concerns.enums import ConcernRule
from kithnote.concerns.evidence import Evidence
from kithnote.concerns.rules.types import CarePlan, Finding, ObservationSnapshot

WINDOW_DAYS = 7
WINDOW_RULES = {ConcernRule.WEIGHT_GAIN, ConcernRule.ADL_DECLINE, ConcernRule.REPEATED_FALLS}
MIN_ADL_DECLINE_STEPS = 2

_MAX_GAIN_KG_BY_DAY_COUNT = {1: Decimal("1.4"), 3: Decimal(2), WINDOW_DAYS: Decimal("2.3")}

# Newest first.
Window = Sequence[ObservationSnapshot]
WindowCheck = Callable[[ObservationSnapshot, Window], Finding | None]


def check_weight_gain(trigger: ObservationSnapshot, window: Window) -> Finding | None:
    """Return the largest gain that exceeds the limit for its number of days."""
    window = _exclude_simultaneous(trigger, window)
    findings = [finding for earlier in window if (finding := _compare_weights(trigger, earlier))]
    return max(findings, key=lambda finding: finding.evidence.deviation, default=None)


def check_adl_decline(trigger: ObservationSnapshot, window: Window) -> Finding | None:
    """Compare `trigger` with the usual level of `window`."""
    window = _exclude_simultaneous(trigger, window)
    usual_level = find_usual_level(earlier.adl_level for earlier in window)
    if trigger.adl_level is None or usual_level is None:
        return None
    usual_score, score = Decimal(usual_level.score), Decimal(trigger.adl_level.score)
    if score - usual_score < MIN_ADL_DECLINE_STEPS:
        return None
    baseline = [earlier for earlier in window if earlier.adl_level == usual_level]
    evidence = Evidence(deviation=score - usual_score, values=[usual_score, score])
    return Finding(ConcernRule.ADL_DECLINE, Severity.MODERATE, [trigger, *baseline], evidence)


def check_repeated_falls(trigger: ObservationSnapshot, window: Window) -> Finding | None:
    if not window:
        return None
    falls = [trigger, *window]
    evidence = Evidence(deviation=Decimal(len(falls)), day_count=_count_days(window[-1], trigger))
    return Finding(ConcernRule.REPEATED_FALLS, Severity.SEVERE, falls, evidence)


def find_window_check(item_code: str, plan: CarePlan) -> WindowCheck | None:
    if item_code == "weight" and "heart_failure" in plan.conditions:
        return check_weight_gain
    if item_code == "fall":
        return check_repeated_falls
    return check_adl_decline if ITEMS_BY_CODE[item_code].kind == ItemKind.ADL else None


def is_in_window(observation: ObservationSnapshot, trigger: ObservationSnapshot) -> bool:
    return (
        observation.item_code == trigger.item_code
        and observation.observed_at <= trigger.observed_at
        and _count_days(observation, trigger) <= WINDOW_DAYS
    )


def _count_days(earlier: ObservationSnapshot, later: ObservationSnapshot) -> int:
    return (later.local_date - earlier.local_date).days


def _exclude_simultaneous(trigger: ObservationSnapshot, window: Window) -> Window:
    """Observations with one `observed_at` have no order, so neither is the other's baseline."""
    return [earlier for earlier in window if earlier.observed_at < trigger.observed_at]


def _compare_weights(trigger: ObservationSnapshot, earlier: ObservationSnapshot) -> Finding | None:
    if trigger.canonical_value is None or earlier.canonical_value is None:
        return None
    gain = trigger.canonical_value - earlier.canonical_value
    day_count = _count_days(earlier, trigger)
    max_gain = min(limit for days, limit in _MAX_GAIN_KG_BY_DAY_COUNT.items() if day_count <= days)
    if gain <= max_gain:
        return None
    evidence = Evidence(
        deviation=gain,
        values=[earlier.canonical_value, trigger.canonical_value],
        day_count=day_count,
    )
    return Finding(ConcernRule.WEIGHT_GAIN, Severity.SEVERE, [trigger, earlier], evidence)
