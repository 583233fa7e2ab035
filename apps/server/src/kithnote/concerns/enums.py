from enum import StrEnum


class ConcernRule(StrEnum):
    GLUCOSE = "glucose"
    VITAL_OUT_OF_RANGE = "vital_out_of_range"
    RED_FLAG_SYMPTOM = "red_flag_symptom"
    CONFUSION = "confusion"
    HEART_FAILURE_SYMPTOM = "heart_failure_symptom"
    FEVER_WITH_CANCER = "fever_with_cancer"
    WOUND_WITH_DIABETES = "wound_with_diabetes"
    INCIDENT = "incident"
    SEVERE_SYMPTOM = "severe_symptom"
    WEIGHT_GAIN = "weight_gain"
    ADL_DECLINE = "adl_decline"
    REPEATED_FALLS = "repeated_falls"


class ConcernStatus(StrEnum):
    OPEN = "open"
    ACKNOWLEDGED = "acknowledged"
    RESOLVED = "resolved"


class ResolutionReason(StrEnum):
    """Why the observations of a concern no longer satisfy its rule."""

    EVIDENCE_DELETED = "evidence_deleted"
    EVIDENCE_CHANGED = "evidence_changed"
