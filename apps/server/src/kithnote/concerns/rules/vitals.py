"""Rules on one reading of a vital. All limits are in canonical units."""

from decimal import Decimal

from kithnote.catalog.enums import Severity
from kithnote.catalog.service import DIASTOLIC_CODE, GLUCOSE_CODE, SYSTOLIC_CODE
from kithnote.circles.care_plan import NormalRange
from kithnote.concerns.enums import ConcernRule
from kithnote.concerns.evidence import Evidence
from kithnote.concerns.rules.types import CarePlan, Finding, Reading

GLUCOSE_RANGE = NormalRange(Decimal(70), Decimal(300))

# A meter shows these words just beyond the range that it can measure.
_GLUCOSE_BY_TEXT_READING = {"LO": Decimal(19), "HI": Decimal(601)}

_UNBOUNDED = Decimal("Infinity")
# A value is urgent at or below the first limit, and at or above the second.
_URGENT_LIMITS = {
    "heart_rate": (Decimal(40), Decimal(131)),
    SYSTOLIC_CODE: (Decimal(90), Decimal(180)),
    DIASTOLIC_CODE: (-_UNBOUNDED, Decimal(120)),
    "temperature": (Decimal(35), Decimal("39.1")),
    "oxygen_saturation": (Decimal(91), _UNBOUNDED),
    "respiratory_rate": (Decimal(8), Decimal(25)),
    # Urgent is below 54, and canonical values have three decimals.
    GLUCOSE_CODE: (Decimal("53.999"), Decimal(400)),
}
_URGENT_TEMPERATURE_WITH_CANCER = Decimal(38)
_LOWERED_OXYGEN_TARGET = Decimal(88)
_URGENT_OXYGEN_WITH_LOWERED_TARGET = Decimal(83)


def check_glucose(reading: Reading, plan: CarePlan) -> Finding | None:
    """Apply `GLUCOSE_RANGE`, whatever the person's own range is."""
    observation = reading[0]
    if observation.item_code != GLUCOSE_CODE:
        return None
    values = [] if observation.canonical_value is None else [observation.canonical_value]
    value = values[0] if values else _GLUCOSE_BY_TEXT_READING[observation.value_text or ""]
    limit = _clamp_value(value, GLUCOSE_RANGE)
    if value == limit:
        return None
    evidence = Evidence(deviation=value - limit, values=values, limit=limit)
    return Finding(ConcernRule.GLUCOSE, _get_severity(GLUCOSE_CODE, value, plan), reading, evidence)


def check_vital_range(reading: Reading, plan: CarePlan) -> Finding | None:
    """Return one finding for `reading`. Its worse half rates a blood-pressure pair."""
    values = {
        observation.item_code: observation.canonical_value
        for observation in reading
        if observation.canonical_value is not None and observation.item_code in plan.normal_ranges
    }
    findings = []
    for item_code, value in values.items():
        limit = _clamp_value(value, plan.normal_ranges[item_code])
        if value != limit:
            severity = _get_severity(item_code, value, plan)
            evidence = Evidence(deviation=value - limit, values=[*values.values()], limit=limit)
            findings.append(Finding(ConcernRule.VITAL_OUT_OF_RANGE, severity, reading, evidence))
    return max(
        findings,
        key=lambda finding: (finding.severity.rank, abs(finding.evidence.deviation)),
        default=None,
    )


def _clamp_value(value: Decimal, normal_range: NormalRange) -> Decimal:
    return min(max(value, normal_range.min), normal_range.max)


def _get_severity(item_code: str, value: Decimal, plan: CarePlan) -> Severity:
    """Rate a `value` that is out of range."""
    low_limit, high_limit = _URGENT_LIMITS.get(item_code, (-_UNBOUNDED, _UNBOUNDED))
    if item_code == "temperature" and "cancer" in plan.conditions:
        high_limit = _URGENT_TEMPERATURE_WITH_CANCER
    if (
        item_code == "oxygen_saturation"
        and plan.normal_ranges[item_code].min <= _LOWERED_OXYGEN_TARGET
    ):
        low_limit = _URGENT_OXYGEN_WITH_LOWERED_TARGET
    return Severity.MODERATE if low_limit < value < high_limit else Severity.SEVERE
