from kithnote.catalog.service import CONDITIONS_BY_CODE, ITEMS_BY_CODE
from kithnote.extraction.emergency import EMERGENCY_RULES
from kithnote.extraction.rule_based.lexicon import load_patterns
from kithnote.extraction.rule_based.signs.detection import ANTICOAGULANT
from kithnote.extraction.rule_based.signs.lexicon import SIGN_LIMITS

RULE_SIGNS = {
    sign
    for rule in EMERGENCY_RULES
    for sign in rule.main_signs | rule.supporting_signs | rule.excluding_signs
}
CUE_SIGNS = {
    label
    for group, label, _ in load_patterns("signs")
    if group in ("sign", "circumstance") and label != "ignored"
}


def test_rules_and_limits_name_only_known_signs():
    prefixes = ["", "severe ", "sudden ", "earlier ", "author "]
    known_signs = {prefix + code for prefix in prefixes for code in ITEMS_BY_CODE} | CUE_SIGNS
    known_signs |= {*SIGN_LIMITS.thresholds, *CONDITIONS_BY_CODE, ANTICOAGULANT, "sudden"}

    assert {*RULE_SIGNS, *SIGN_LIMITS.cue_bounds, *SIGN_LIMITS.baseline_signs} <= known_signs


def test_every_cue_and_threshold_is_in_a_rule():
    assert {*CUE_SIGNS, *SIGN_LIMITS.thresholds} <= RULE_SIGNS
