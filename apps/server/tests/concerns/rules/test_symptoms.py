import pytest

from kithnote.catalog.service import CATALOG
from tests.factories.concerns import list_rules, list_severities
from tests.factories.observations import build_row

SYMPTOM_CODES = [item.code for item in CATALOG.items if item.kind == "symptom"]
INCIDENT_CODES = [item.code for item in CATALOG.items if item.category == "incident"]
CONDITION_CODES = [condition.code for condition in CATALOG.conditions]


def test_each_severe_symptom_is_one_severe_finding():
    rows = [build_row(item_code, severity="severe") for item_code in SYMPTOM_CODES]

    assert list_severities(*rows, conditions=CONDITION_CODES) == ["severe"] * len(rows)


def test_absent_symptom_triggers_no_rule():
    rows = [build_row(item_code, severity="none") for item_code in SYMPTOM_CODES]

    assert list_rules(*rows, conditions=CONDITION_CODES) == []


def test_ordinary_moderate_symptom_triggers_no_rule():
    assert list_rules(build_row("cough", severity="moderate")) == []


def test_severe_symptom_outside_the_catalog_is_a_finding():
    row = build_row("other", valueText="eye swollen shut", severity="severe")

    assert list_rules(row) == ["severe_symptom"]


@pytest.mark.parametrize(("score", "expected"), [(6, []), (7, ["severe_symptom"])])
def test_pain_is_severe_from_a_score_of_seven(score, expected):
    assert list_rules(build_row("back_pain", score)) == expected


def test_each_incident_is_one_finding():
    rows = [build_row(item_code, severity="severe") for item_code in INCIDENT_CODES]

    assert list_rules(*rows) == ["incident"] * len(rows)


@pytest.mark.parametrize(
    ("item_code", "expected"),
    [("near_fall", "mild"), ("fall", "moderate"), ("unresponsive", "severe")],
)
def test_unrated_incident_is_rated_by_its_item(item_code, expected):
    assert list_severities(build_row(item_code)) == [expected]


@pytest.mark.parametrize(
    "item_code",
    [
        "chest_pain",
        "cyanosis",
        "facial_droop",
        "hematemesis",
        "hemoptysis",
        "one_sided_weakness",
        "slurred_speech",
        "suicidal_thoughts",
    ],
)
def test_mild_red_flag_symptom_is_severe(item_code):
    assert list_severities(build_row(item_code, severity="mild")) == ["severe"]


@pytest.mark.parametrize(
    ("conditions", "severity", "expected"),
    [
        ([], "mild", ["confusion"]),
        (["dementia"], "mild", []),
        (["dementia"], "moderate", ["confusion"]),
    ],
)
def test_dementia_raises_the_confusion_threshold(conditions, severity, expected):
    assert list_rules(build_row("confusion", severity=severity), conditions=conditions) == expected


@pytest.mark.parametrize("item_code", ["leg_swelling", "orthopnea", "shortness_of_breath"])
@pytest.mark.parametrize(
    ("conditions", "severity", "expected"),
    [
        ([], "moderate", []),
        (["heart_failure"], "mild", []),
        (["heart_failure"], "moderate", ["heart_failure_symptom"]),
    ],
)
def test_heart_failure_symptom_counts_from_moderate(item_code, conditions, severity, expected):
    assert list_rules(build_row(item_code, severity=severity), conditions=conditions) == expected


@pytest.mark.parametrize(("conditions", "expected"), [([], []), (["cancer"], ["severe"])])
def test_mild_fever_is_severe_with_cancer(conditions, expected):
    assert list_severities(build_row("fever"), conditions=conditions) == expected


@pytest.mark.parametrize("item_code", ["pressure_sore", "wound"])
@pytest.mark.parametrize(("conditions", "expected"), [([], []), (["diabetes"], ["moderate"])])
def test_mild_wound_is_moderate_with_diabetes(item_code, conditions, expected):
    assert list_severities(build_row(item_code), conditions=conditions) == expected
