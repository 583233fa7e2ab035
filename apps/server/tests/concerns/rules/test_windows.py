import pytest

from tests.factories.concerns import apply_rules, build_dated_row, list_rules
from tests.factories.observations import build_row

HEART_FAILURE = ["heart_failure"]


def build_bathing_rows(*levels):
    """Return one row a day, the last of them today."""
    return [
        build_dated_row("bathing", adlLevel=level, days_ago=days_ago)
        for days_ago, level in enumerate(reversed(levels))
    ]


@pytest.mark.parametrize(
    ("day_count", "weight", "expected"),
    [
        (1, 63.8, []),
        (1, 63.9, ["weight_gain"]),
        (2, 63.9, []),
        (3, 64.4, []),
        (3, 64.5, ["weight_gain"]),
        (4, 64.5, []),
        (7, 64.7, []),
        (7, 64.8, ["weight_gain"]),
        (8, 70, []),
        (1, 55, []),
    ],
)
def test_weight_gain_limits(day_count, weight, expected):
    rows = [build_dated_row("weight", 62.4, days_ago=day_count), build_dated_row("weight", weight)]

    assert list_rules(*rows, conditions=HEART_FAILURE) == expected


def test_weight_gain_requires_heart_failure():
    rows = [build_dated_row("weight", 70, days_ago=2), build_dated_row("weight", 75)]

    assert list_rules(*rows) == []


def test_weight_gain_compares_across_units():
    rows = [build_dated_row("weight", 70, days_ago=2), build_dated_row("weight", 155, unit="lb")]

    assert list_rules(*rows, conditions=HEART_FAILURE) == []


def test_weight_gain_reports_the_largest_gain():
    rows = [
        build_dated_row("weight", weight, days_ago=days_ago)
        for days_ago, weight in enumerate([73, 70.5, 70, 70.8])
    ]

    [finding] = apply_rules(*rows, conditions=HEART_FAILURE)

    assert finding.evidence.values == [70, 73]


def test_weights_on_consecutive_local_days_are_one_day_apart():
    rows = [
        build_row("weight", 70, observedAt="2026-06-01T07:00-04:00"),
        build_row("weight", 71.5, observedAt="2026-06-02T21:00-04:00"),
    ]

    assert list_rules(*rows, conditions=HEART_FAILURE) == ["weight_gain"]


@pytest.mark.parametrize(
    ("levels", "expected"),
    [
        pytest.param(["total"], [], id="no baseline"),
        pytest.param(["supervision", "limited"], [], id="one step"),
        pytest.param(["supervision", "extensive"], ["adl_decline"], id="two steps"),
        pytest.param(["total", "independent"], [], id="improvement"),
        pytest.param(["limited", "limited", "independent", "extensive"], [], id="mode"),
        pytest.param(["supervision", "limited", "extensive"], ["adl_decline"], id="tie"),
    ],
)
def test_adl_decline_is_two_steps_from_the_mode(levels, expected):
    assert list_rules(*build_bathing_rows(*levels)) == expected


@pytest.mark.parametrize(("day_count", "expected"), [(7, ["adl_decline"]), (8, [])])
def test_adl_baseline_covers_seven_days(day_count, expected):
    baseline = build_dated_row("bathing", adlLevel="independent", days_ago=day_count)

    assert list_rules(baseline, *build_bathing_rows("total")) == expected


def test_adl_baseline_is_per_activity():
    dressing = build_dated_row("dressing", adlLevel="independent", days_ago=1)

    assert list_rules(dressing, *build_bathing_rows("total")) == []


@pytest.mark.parametrize(("day_count", "expected_count"), [(0, 1), (7, 1), (8, 0)])
def test_two_falls_within_seven_days_are_repeated_falls(day_count, expected_count):
    rules = list_rules(build_dated_row("fall", days_ago=day_count), build_dated_row("fall"))

    assert rules.count("repeated_falls") == expected_count


def test_near_fall_does_not_count_as_a_fall():
    rules = list_rules(build_dated_row("near_fall", days_ago=1), build_dated_row("fall"))

    assert rules == ["incident", "incident"]
