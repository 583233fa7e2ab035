import pytest

from tests.factories.concerns import build_vital_range, list_rules, list_severities
from tests.factories.observations import build_blood_pressure_rows, build_row


@pytest.mark.parametrize(
    ("value", "unit", "expected"),
    [
        (53, "mg/dL", ["severe"]),
        (54, "mg/dL", ["moderate"]),
        (69, "mg/dL", ["moderate"]),
        (70, "mg/dL", []),
        (300, "mg/dL", []),
        (301, "mg/dL", ["moderate"]),
        (400, "mg/dL", ["severe"]),
        (5.5, "mmol/L", []),
        (3.9, "mmol/L", []),
        (3.5, "mmol/L", ["moderate"]),
    ],
)
def test_glucose_limits(value, unit, expected):
    assert list_severities(build_row("blood_glucose", value, unit=unit)) == expected


def test_low_glucose_is_one_finding_under_the_glucose_rule():
    assert list_rules(build_row("blood_glucose", 50, severity="severe")) == ["glucose"]


@pytest.mark.parametrize("meter_text", ["HI", "lo"])
def test_meter_text_is_severe(meter_text):
    assert list_severities(build_row("blood_glucose", valueText=meter_text)) == ["severe"]


@pytest.mark.parametrize(
    ("item_code", "value", "expected"),
    [
        ("heart_rate", 40, ["severe"]),
        ("heart_rate", 49, ["moderate"]),
        ("heart_rate", 50, []),
        ("heart_rate", 100, []),
        ("heart_rate", 101, ["moderate"]),
        ("heart_rate", 130, ["moderate"]),
        ("heart_rate", 131, ["severe"]),
        ("temperature", 35, ["severe"]),
        ("temperature", 37.8, []),
        ("temperature", 38, ["moderate"]),
        ("temperature", 39.1, ["severe"]),
        ("oxygen_saturation", 91, ["severe"]),
        ("oxygen_saturation", 92, ["moderate"]),
        ("oxygen_saturation", 93, []),
        ("respiratory_rate", 8, ["severe"]),
        ("respiratory_rate", 24, []),
        ("respiratory_rate", 25, ["severe"]),
        ("weight", 200, []),
    ],
)
def test_vital_limits(item_code, value, expected):
    assert list_severities(build_row(item_code, value)) == expected


@pytest.mark.parametrize(
    ("systolic", "diastolic", "expected"),
    [
        (160, 100, []),
        (150, 101, ["moderate"]),
        (170, 110, ["moderate"]),
        (170, 120, ["severe"]),
        (180, 90, ["severe"]),
        (90, 45, ["severe"]),
    ],
)
def test_blood_pressure_pair_is_one_finding_rated_by_its_worse_half(systolic, diastolic, expected):
    assert list_severities(*build_blood_pressure_rows(systolic, diastolic)) == expected


@pytest.mark.parametrize(("value", "expected"), [(100.3, ["moderate"]), (100.4, ["severe"])])
def test_temperature_with_cancer_is_severe_from_38_celsius(value, expected):
    row = build_row("temperature", value, unit="°F")

    assert list_severities(row, conditions=["cancer"]) == expected


@pytest.mark.parametrize(
    ("value", "expected"),
    [(83, ["severe"]), (87, ["moderate"]), (88, []), (92, []), (93, ["moderate"])],
)
def test_personal_range_replaces_the_catalog_range(value, expected):
    vital_ranges = [build_vital_range("oxygen_saturation", "%", 88, 92)]
    row = build_row("oxygen_saturation", value)

    assert list_severities(row, vital_ranges=vital_ranges) == expected


@pytest.mark.parametrize(("value", "expected"), [(72.5, []), (72.6, ["vital_out_of_range"])])
def test_personal_range_applies_across_units(value, expected):
    vital_ranges = [build_vital_range("weight", "lb", 150, 160)]

    assert list_rules(build_row("weight", value), vital_ranges=vital_ranges) == expected


@pytest.mark.parametrize(("value", "expected"), [(65, ["glucose"]), (200, ["vital_out_of_range"])])
def test_personal_glucose_range_can_only_narrow_the_glucose_limits(value, expected):
    vital_ranges = [build_vital_range("blood_glucose", "mg/dL", 60, 180)]

    assert list_rules(build_row("blood_glucose", value), vital_ranges=vital_ranges) == expected
