"""What to do about a concern. No sentence diagnoses or suggests a dose."""

from kithnote.catalog.enums import Severity
from kithnote.concerns.enums import ConcernRule
from kithnote.concerns.evidence import Evidence

_CALL_EMERGENCY = "Call emergency services now, even if it has passed."
_ASK_ABOUT_DOSE = "Ask {name}’s pharmacist or care team what to do before giving any extra."

_STEPS_BY_SEVERITY = {
    Severity.MILD: "Make sure everyone caring for {name} knows, and tell the care team.",
    Severity.MODERATE: "Keep an eye on {name} and tell the care team today.",
    Severity.SEVERE: "Call {name}’s care team now. If it gets worse, call emergency services.",
}

_VITAL_STEPS_BY_SEVERITY = {
    Severity.MODERATE: "Measure again soon. If it is still out of range, call {name}’s care team.",
    Severity.SEVERE: (
        "Measure again and call {name}’s care team now. "
        "If {name} seems very unwell, call emergency services."
    ),
}

_LOW_GLUCOSE_STEP = (
    "Follow {name}’s plan for low blood sugar now, then measure again and call the care team. "
    "If {name} is drowsy or can’t swallow, give nothing by mouth and call emergency services."
)

_STEPS_BY_RULE = {
    ConcernRule.CONFUSION: (
        "If it came on suddenly, call emergency services. Otherwise call {name}’s care team today."
    ),
    ConcernRule.HEART_FAILURE_SYMPTOM: (
        "If {name} is struggling to breathe, call emergency services. "
        "Otherwise call the care team today."
    ),
    ConcernRule.FEVER_WITH_CANCER: "Take {name}’s temperature and call the cancer team now.",
    ConcernRule.WOUND_WITH_DIABETES: (
        "With diabetes, broken skin can get worse quickly. Call {name}’s care team today."
    ),
    ConcernRule.WEIGHT_GAIN: "A fast gain can mean fluid build-up. Call {name}’s care team today.",
    ConcernRule.ADL_DECLINE: "Tell {name}’s care team about this change today.",
    ConcernRule.REPEATED_FALLS: "Call {name}’s care team today and ask how to prevent another.",
}

_STEPS_BY_ITEM_CODE = {
    "allergic_reaction": (
        "If {name}’s face or tongue swells or breathing is hard, call emergency services. "
        "Otherwise call the care team now."
    ),
    "choking": (
        "If {name} is not breathing normally, call emergency services. "
        "Otherwise call the care team now."
    ),
    "elopement": (
        "If {name} is still missing after 15 minutes, call emergency services. "
        "Once {name} is safe, tell the care team."
    ),
    "fall": (
        "If {name} is hurt, can’t get up or had a knock to the head, call emergency services. "
        "Otherwise tell the care team today."
    ),
    "head_injury": (
        "If {name} takes blood thinners or is drowsy, weak or vomiting, call emergency services. "
        "Otherwise call the care team now."
    ),
    "medication_error": (
        "Call {name}’s pharmacist or care team now. If {name} took too much, "
        "call emergency services."
    ),
    "medication_missed": _ASK_ABOUT_DOSE,
    "medication_refused": _ASK_ABOUT_DOSE,
    "respiratory_arrest": _CALL_EMERGENCY,
    "seizure": (
        "Call emergency services if it is the first, lasts 5 minutes, repeats, or {name} is hurt "
        "or slow to recover. Otherwise call the care team now."
    ),
    "shortness_of_breath": (
        "If {name} is struggling to breathe, call emergency services. "
        "Otherwise call the care team now."
    ),
    "suicidal_thoughts": (
        "Stay with {name} and call a crisis line (988 in the US) or emergency services now."
    ),
    "syncope": _CALL_EMERGENCY,
    "unresponsive": _CALL_EMERGENCY,
}


def get_next_step_template(
    rule: ConcernRule, item_code: str, severity: Severity, evidence: Evidence
) -> str:
    """Return the most specific next step, with `{name}` standing for the person's name."""
    if rule == ConcernRule.GLUCOSE and evidence.deviation < 0:
        return _LOW_GLUCOSE_STEP
    if rule in (ConcernRule.GLUCOSE, ConcernRule.VITAL_OUT_OF_RANGE):
        return _VITAL_STEPS_BY_SEVERITY[severity]
    if specific_step := _STEPS_BY_RULE.get(rule) or _STEPS_BY_ITEM_CODE.get(item_code):
        return specific_step
    return _CALL_EMERGENCY if rule == ConcernRule.RED_FLAG_SYMPTOM else _STEPS_BY_SEVERITY[severity]


def has_emergency_advice(next_step_template: str) -> bool:
    return "emergency services" in next_step_template
