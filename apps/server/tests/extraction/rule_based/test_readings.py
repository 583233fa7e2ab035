import pytest

from kithnote.extraction.rule_based.findings import is_vital
from tests.factories.extraction import FRIDAY_EVENING, TIME_ZONE, extract_rows


async def extract_vital_rows(text, **overrides):
    return [row for row in await extract_rows(text, **overrides) if is_vital(row.item_code)]


async def extract_readings(text, **overrides):
    return [float(row.value_number) for row in await extract_vital_rows(text, **overrides)]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("temp 99. 8", [99.8]),
        ("temp 99 .8 F", [99.8]),
        ("weight 150. 5 lbs today", [150.5]),
        ("Temp 99. 8 visitors came", [99]),
        ("100 and 52 pounds", [152]),
        ("weight a hundred and 52", [152]),
        ("weight 1 hundred 52", [152]),
        ("weight one 52", [152]),
        ("weight 200 and 1.2", [201.2]),
        ("weight seventy one four", [71.4]),
        ("weight 70 kilos 500", [70.5]),
        ("sugar 200 and five", [205]),
        ("sugar 2 oh 5", [205]),
        ("sugar one two six", [126]),
        ("pulse seventy 2", [72]),
        ("temp one zero two", [102]),
        ("temp 99 dot 5", [99.5]),
        ("fever of 100 and 2 coughing a lot", [102]),
        ("BP 100 and 40 over 90", [140, 90]),
        ("BP 180 over 100 and 5", [180, 105]),
        ("BP 140 slash 90", [140, 90]),
    ],
)
async def test_number_that_dictation_splits_is_one_reading(text, expected):
    assert await extract_readings(text) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("sugars were 100 and 95", [100, 95]),
        ("BP 100 and 60", [100, 60]),
        ("temp 100 and 2 hours later 101", [100, 101]),
        ("pulse 100 and 22 breaths a minute", [100, 22]),
        ("sugar 300 and 10 of insulin", [300]),
        ("BP 150/100 and 10 of amlodipine", [150, 100]),
        ("weight 180 2 eggs for breakfast", [180]),
    ],
)
async def test_neighboring_number_of_another_phrase_is_not_joined(text, expected):
    assert await extract_readings(text) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("pulse is up by 20", []),
        ("sugar went up 100 after the cake", []),
        ("sugar is 40 lower today", []),
        ("sugar dropped by 60 to 140", [140]),
        ("BP 150/90, up from 130/80", [150, 90]),
        ("weight 146, normally she's 140", [146]),
        ("BP 165/90, most days it's 140/80", [165, 90]),
        ("sats 91 but 88 to 92 is fine for him", [91]),
        ("temp never went over 100", []),
        ("oxygen stayed above 92 all night", []),
    ],
)
async def test_change_usual_value_or_bound_is_no_reading(text, expected):
    assert await extract_readings(text) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("weight 167 no 176", [176]),
        ("temp 100.2, make that 101.2", [101.2]),
        ("pulse 78 *87", [87]),
    ],
)
async def test_correction_replaces_the_reading(text, expected):
    assert await extract_readings(text) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("temp went up to 101.5 called the nurse", [101.5]),
        ("sugar came down to 140 🙂", [140]),
        ("temp normal 98.4", [98.4]),
        ("96 oxygen 72 pulse", [96, 72]),
        ("weight 190 lbs up 3", [190]),
        ("vitals good 124/70", [124, 70]),
    ],
)
async def test_reading_needs_no_punctuation(text, expected):
    assert await extract_readings(text) == expected


@pytest.mark.parametrize("link", ["->", "and a bit later", "then by evening", "and retake"])
async def test_recheck_continues_the_vital(link):
    assert await extract_readings(f"sugar was 210 {link} 160") == [210, 160]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("pulse at 110 and temp at 101", [110, 101]),
        ("sugar 110 am 190 pm", [110, 190]),
        ("sugar at 730 was 142", [142]),
        ("checked her BP at 130 and pulse was 80", [80]),
    ],
)
async def test_number_is_a_time_only_if_its_vital_has_another_value(text, expected):
    assert await extract_readings(text) == expected


@pytest.mark.parametrize(
    ("text", "expected"), [("188.4 today", [188.4]), ("90 today!", []), ("I got 120 today", [])]
)
async def test_number_with_only_a_day_is_the_daily_vital(text, expected):
    assert await extract_readings(text, conditions=["heart_failure"]) == expected


@pytest.mark.parametrize(
    ("sending_hour", "text", "expected_offsets"),
    [
        (8, "bedtime sugar 180, fasting 120", [-1, 0]),
        (8, "sugar 200 at bedtime 120 now", [-1, 0]),
        (8, "skipped her bedtime snack and sugar is 64", [0]),
        (8, "sugar 140 will check again before lunch", [0]),
        (8, "she slept 6 hours last night weight 150", [0]),
        (8, "she had a fever last night, 101.2", [-1]),
        (8, "weight 174 (171 yesterday)", [0, -1]),
        (8, "weight 174 (yesterday 171)", [0, -1]),
        (8, "weight went from 171 yesterday to 174", [-1, 0]),
        (8, "weight 174 up from 171 yesterday", [0, -1]),
        (8, "readings for Wednesday: pulse 70", [-2]),
        (0, "weight this morning was 181", [-1]),
        (0, "temp was 100.8 tonight at 9", [-1]),
        (2, "her temp is 102 tonight", [0]),
    ],
)
async def test_reading_is_dated_on_the_day_it_was_taken(sending_hour, text, expected_offsets):
    rows = await extract_vital_rows(text, sent_at=FRIDAY_EVENING.replace(hour=sending_hour))

    offsets = [row.observed_at.astimezone(TIME_ZONE).day - FRIDAY_EVENING.day for row in rows]
    assert offsets == expected_offsets
