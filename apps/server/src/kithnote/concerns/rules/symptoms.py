"""Rules on one symptom or incident."""

from dataclasses import dataclass
from decimal import Decimal

from kithnote.catalog.enums import Category, ItemKind, Severity
from kithnote.catalog.service import ITEMS_BY_CODE, OTHER_CODE
from kithnote.concerns.enums import ConcernRule
from kithnote.concerns.evidence import Evidence
from kithnote.concerns.rules.types import CarePlan, Finding, ObservationSnapshot, Reading

SEVERE_PAIN_SCORE = 7

_RED_FLAG_CODES = {
    "chest_pain",
    "cyanosis",
    "facial_droop",
    "hematemesis",
    "hemoptysis",
    "one_sided_weakness",
    "slurred_speech",
    "suicidal_thoughts",
}


@dataclass(frozen=True)
class _ConditionRule:
    """With `condition`, one of `item_codes` opens a concern from the severity `threshold` up."""

    condition: str
    item_codes: set[str]
    threshold: Severity
    min_concern_severity: Severity


_CONDITION_RULES = {
    ConcernRule.HEART_FAILURE_SYMPTOM: _ConditionRule(
        "heart_failure",
        {"leg_swelling", "orthopnea", "shortness_of_breath"},
        threshold=Severity.MODERATE,
        min_concern_severity=Severity.MODERATE,
    ),
    ConcernRule.FEVER_WITH_CANCER: _ConditionRule(
        "cancer", {"fever"}, threshold=Severity.MILD, min_concern_severity=Severity.SEVERE
    ),
    ConcernRule.WOUND_WITH_DIABETES: _ConditionRule(
        "diabetes",
        {"pressure_sore", "wound"},
        threshold=Severity.MILD,
        min_concern_severity=Severity.MODERATE,
    ),
}

# An incident without a stated severity is stored as mild, which would understate these.
_MIN_INCIDENT_SEVERITIES = {
    "allergic_reaction": Severity.MODERATE,
    "burn": Severity.MODERATE,
    "choking": Severity.SEVERE,
    "elopement": Severity.SEVERE,
    "emergency_visit": Severity.MODERATE,
    "fall": Severity.MODERATE,
    "head_injury": Severity.SEVERE,
    "hospital_admission": Severity.MODERATE,
    "injury": Severity.MODERATE,
    "medication_error": Severity.MODERATE,
    "medication_missed": Severity.MODERATE,
    "medication_refused": Severity.MODERATE,
    "respiratory_arrest": Severity.SEVERE,
    "seizure": Severity.SEVERE,
    "syncope": Severity.SEVERE,
    "unresponsive": Severity.SEVERE,
}


def check_red_flag_symptom(reading: Reading, plan: CarePlan) -> Finding | None:
    symptom = reading[0]
    if symptom.item_code not in _RED_FLAG_CODES or symptom.severity == Severity.NONE:
        return None
    return _build_finding(ConcernRule.RED_FLAG_SYMPTOM, symptom, Severity.SEVERE)


def check_confusion(reading: Reading, plan: CarePlan) -> Finding | None:
    symptom = reading[0]
    threshold = Severity.MODERATE if "dementia" in plan.conditions else Severity.MILD
    if symptom.item_code != "confusion" or symptom.severity.rank < threshold.rank:
        return None
    return _build_finding(ConcernRule.CONFUSION, symptom, Severity.MODERATE)


def check_symptom_with_condition(reading: Reading, plan: CarePlan) -> Finding | None:
    symptom = reading[0]
    for name, rule in _CONDITION_RULES.items():
        is_relevant = rule.condition in plan.conditions and symptom.item_code in rule.item_codes
        if is_relevant and symptom.severity.rank >= rule.threshold.rank:
            return _build_finding(name, symptom, rule.min_concern_severity)
    return None


def check_incident(reading: Reading, plan: CarePlan) -> Finding | None:
    incident = reading[0]
    if incident.category != Category.INCIDENT:
        return None
    min_severity = _MIN_INCIDENT_SEVERITIES.get(incident.item_code, Severity.MILD)
    return _build_finding(ConcernRule.INCIDENT, incident, min_severity)


def check_severe_symptom(reading: Reading, plan: CarePlan) -> Finding | None:
    symptom = reading[0]
    item = ITEMS_BY_CODE[symptom.item_code]
    is_symptom = item.kind == ItemKind.SYMPTOM or item.code == OTHER_CODE
    if not is_symptom or symptom.severity == Severity.NONE:
        return None
    pain_score = symptom.canonical_value or 0
    if symptom.severity != Severity.SEVERE and pain_score < SEVERE_PAIN_SCORE:
        return None
    return _build_finding(ConcernRule.SEVERE_SYMPTOM, symptom, Severity.SEVERE)


def _build_finding(
    rule: ConcernRule, observation: ObservationSnapshot, min_severity: Severity
) -> Finding:
    pain_score = observation.canonical_value
    evidence = Evidence(
        deviation=Decimal(observation.severity.rank) + (pain_score or 0),
        values=[] if pain_score is None else [pain_score],
        reported_severity=observation.severity,
        value_text=observation.value_text,
    )
    severity = max(observation.severity, min_severity, key=lambda candidate: candidate.rank)
    return Finding(rule, severity, [observation], evidence)
