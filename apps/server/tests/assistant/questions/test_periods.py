from datetime import datetime

import pytest

from kithnote.assistant.questions.periods import find_period

WEDNESDAY_AFTERNOON = datetime.fromisoformat("2026-03-18T15:00")


@pytest.mark.parametrize(
    ("text", "expected_start", "expected_end"),
    [
        ("today", "2026-03-18", "2026-03-19"),
        ("the day before yesterday", "2026-03-16", "2026-03-17"),
        ("yesterday afternoon", "2026-03-17T12:00", "2026-03-17T18:00"),
        ("tonight", "2026-03-18T17:00", "2026-03-19"),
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
        ("last year", "2025-01-01", "2026-01-01"),
    ],
)
def test_phrase_resolves_to_local_times(text, expected_start, expected_end):
    period, _remaining_text = find_period(text, WEDNESDAY_AFTERNOON)

    assert period.start == datetime.fromisoformat(expected_start)
    assert period.end == datetime.fromisoformat(expected_end)
