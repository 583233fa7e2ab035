from datetime import UTC, datetime

import pytest

from tests.factories.extraction import FRIDAY_EVENING, TIME_ZONE, extract_rows


async def extract_times(text, **overrides):
    rows = await extract_rows(text, **overrides)
    return [f"{row.observed_at.astimezone(TIME_ZONE):%a %H:%M}" for row in rows]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("she fell", "Fri 20:30"),
        ("she fell this morning", "Fri 08:00"),
        ("she fell at 3", "Fri 15:00"),
        ("she fell at 7 this morning", "Fri 07:00"),
        ("she fell at one thirty", "Fri 13:30"),
        ("fall noted 0615", "Fri 06:15"),
        ("she fell 2 hours ago", "Fri 18:30"),
        ("she fell last night", "Thu 22:00"),
        ("she fell last night at 2", "Fri 02:00"),
        ("she fell Tuesday at 3", "Tue 15:00"),
        ("she fell the day before yesterday", "Wed 20:30"),
        ("She fell. Sorry, that was yesterday", "Thu 20:30"),
        ("dizzy since yesterday", "Fri 20:30"),
        ("she fell on January 5th", "Tue 20:30"),
        ("she fell on the 3rd", "Sun 20:30"),
        ("she fell on 1/4", "Mon 20:30"),
        ("she fell on 4/1", "Mon 20:30"),
        ("she fell over the weekend", "Sun 20:30"),
        ("ate lunch yesterday", "Thu 12:00"),
        ("dizzier than she was on Sunday", "Fri 20:30"),
    ],
)
async def test_time_is_relative_to_the_time_of_sending(text, expected):
    assert await extract_times(text) == [expected]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Yesterday she fell. She was dizzy. She is tired", ["Thu", "Thu", "Fri"]),
        ("she fell yesterday, hit her head", ["Thu", "Thu"]),
        ("dizzy yesterday, pulse was 80", ["Thu", "Fri"]),
        ("157 lbs yesterday and 159 today", ["Thu", "Fri"]),
        ("she's dizzy and fell yesterday", ["Fri", "Thu"]),
        ("weight 160 vs 158 yesterday", ["Fri", "Thu"]),
        ("weight yesterday 157 today 159", ["Thu", "Fri"]),
        ("weight 157 yesterday 159 today", ["Thu", "Fri"]),
        ("a headache on Saturday and again on Sunday", ["Sat", "Sun"]),
        ("Monday: weight 171. Tired. Tuesday: weight 173", ["Mon", "Mon", "Tue"]),
        ("Weight 160, up from 158 yesterday. Pulse 80", ["Fri", "Thu", "Fri"]),
    ],
)
async def test_day_reaches_only_as_far_as_the_narrative(text, expected):
    assert [time.split()[0] for time in await extract_times(text)] == expected


async def test_repeated_dose_gives_a_row_for_each_time():
    assert await extract_times("gave Tylenol at 8am and again at 2") == ["Fri 08:00", "Fri 14:00"]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("she fell at 11pm", "Thu 23:00"),
        ("she fell today at 11pm", "Fri 07:00"),
        ("confused after lunch", "Fri 07:00"),
    ],
)
async def test_time_is_never_in_the_future(text, expected):
    sent_at = FRIDAY_EVENING.replace(hour=7, minute=0)

    assert await extract_times(text, sent_at=sent_at) == [expected]


async def test_yesterday_is_a_day_in_the_circles_time_zone():
    saturday_in_utc = FRIDAY_EVENING.astimezone(UTC)

    assert await extract_times("fell yesterday at noon", sent_at=saturday_in_utc) == ["Thu 12:00"]


async def test_elapsed_hours_count_across_a_clock_change():
    sent_at = datetime(2027, 3, 14, 3, 30, tzinfo=TIME_ZONE)

    assert await extract_times("she fell an hour ago", sent_at=sent_at) == ["Sun 01:30"]


async def test_opening_clock_time_lasts_until_the_next_one():
    times = await extract_times("1130 pt shaky, BG 58, recheck 1145 BG 92")

    assert times == ["Fri 11:30", "Fri 11:30", "Fri 11:45"]
