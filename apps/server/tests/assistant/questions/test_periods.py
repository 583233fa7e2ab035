from datetime import datetime

import pytest

from kithnote.assistant.questions.period_parsing import find_periods

WEDNESDAY_AFTERNOON = datetime.fromisoformat("2026-03-18T15:00")


@pytest.mark.parametrize(
    ("text", "expected_start", "expected_end"),
    [
        ("today", "2026-03-18", "2026-03-19"),
        ("the day before yesterday", "2026-03-16", "2026-03-17"),
        ("last night", "2026-03-17T17:00", "2026-03-18T06:00"),
        ("in the last 24 hours", "2026-03-17T15:00", "2026-03-19"),
        ("in the past few days", "2026-03-16", "2026-03-19"),
        ("three days ago", "2026-03-15", "2026-03-16"),
        ("this week", "2026-03-12", "2026-03-19"),
        ("last week", "2026-03-09", "2026-03-16"),
        ("over the weekend", "2026-03-14", "2026-03-16"),
        ("last wednesday", "2026-03-11", "2026-03-12"),
        ("since monday", "2026-03-16", "2026-03-19"),
        ("last month", "2026-02-01", "2026-03-01"),
        ("in the last month", "2026-02-17", "2026-03-19"),
        ("in december", "2025-12-01", "2026-01-01"),
        ("on the 2nd of march", "2026-03-02", "2026-03-03"),
        ("on dec 12, 2024", "2024-12-12", "2024-12-13"),
        ("after monday", "2026-03-17", "2026-03-19"),
        ("before monday", "2026-02-14", "2026-03-16"),
        ("between march 2 and march 5", "2026-03-02", "2026-03-06"),
        ("on christmas", "2025-12-25", "2025-12-26"),
        ("last year", "2025-01-01", "2026-01-01"),
    ],
)
def test_phrase_resolves_to_local_times(text, expected_start, expected_end):
    [period], _remaining_text = find_periods(text, WEDNESDAY_AFTERNOON)

    assert period.start == datetime.fromisoformat(expected_start)
    assert period.end == datetime.fromisoformat(expected_end)


@pytest.mark.parametrize(
    ("text", "expected_label", "expected_hours"),
    [
        ("tonight", "this evening", range(17, 24)),
        ("yesterday afternoon", "in the afternoon yesterday", range(12, 18)),
        ("morning sugars this week", "in the morning in the last 7 days", range(12)),
    ],
)
def test_part_of_the_day_narrows_the_period(text, expected_label, expected_hours):
    [period], _remaining_text = find_periods(text, WEDNESDAY_AFTERNOON)

    assert (period.label, period.hours) == (expected_label, expected_hours)


def test_evening_just_after_midnight_is_that_of_yesterday():
    [period], _remaining_text = find_periods("tonight", WEDNESDAY_AFTERNOON.replace(hour=0))

    assert period.label == "in the evening yesterday"


@pytest.mark.parametrize("text", ["this week vs last week", "than last week"])
def test_comparison_gives_two_periods_that_do_not_overlap(text):
    periods, _remaining_text = find_periods(text, WEDNESDAY_AFTERNOON)

    assert [period.label for period in periods] == ["since March 16", "from March 9 to March 15"]
