import pytest

from tests.factories.messages import save_drafts, send_text
from tests.factories.observations import (
    build_blood_pressure_rows,
    build_row,
    edit_observation,
    edit_rows,
    format_time_ago,
    save_rows,
)


async def get_reading_values(member, row):
    detail = await member.get_json(f"observations/{row['id']}")
    return {observation["valueNumber"] for observation in detail["observations"]}


@pytest.fixture
def observed_at():
    return format_time_ago(hours=1)


async def test_two_pairs_with_one_time_keep_their_own_halves(owner, observed_at):
    first_pair = build_blood_pressure_rows(180, 100, observedAt=observed_at)
    second_pair = build_blood_pressure_rows(150, 90, observedAt=observed_at)

    await save_rows(owner, *first_pair, *second_pair)

    assert await get_reading_values(owner, second_pair[0]) == {150, 90}


async def test_single_systolic_takes_no_diastolic_of_the_next_pair(owner, observed_at):
    systolic = build_row("blood_pressure_systolic", 150, observedAt=observed_at)
    pair = build_blood_pressure_rows(140, 90, observedAt=observed_at)

    await save_rows(owner, systolic, *pair)

    assert await get_reading_values(owner, pair[1]) == {140, 90}


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("BP was 150, rechecked 140/90", [{150}, {140, 90}]),
        ("BP 140/90, then systolic 150", [{140, 90}, {150}]),
        ("BP 150/90, rechecked 140/90", [{150, 90}, {140, 90}]),
        ("diastolic 100, then BP 140/90", [{100}, {140, 90}]),
        ("BP was 150, rechecked systolic 140, diastolic 90", [{150}, {140, 90}]),
        ("systolic 150, then systolic 140, pulse 80, diastolic 90", [{150}, {140, 90}, {80}]),
        ("BP was 150, rechecked 140/90, later diastolic 70", [{150}, {140, 90}, {70}]),
        ("BP 170/100 then 150/95, no wait the top was 140", [{170, 100}, {140, 95}]),
        (
            "bottom number 110, top number 190. Rechecked: bottom number 80, top number 130",
            [{190, 110}, {130, 80}],
        ),
    ],
)
async def test_each_reading_of_a_message_keeps_its_own_halves(owner, text, expected):
    exchange = await send_text(owner, text)

    saved = await save_drafts(owner, exchange)

    readings = {frozenset(await get_reading_values(owner, row)) for row in saved["observations"]}
    assert readings == set(map(frozenset, expected))


async def test_pair_edited_to_the_time_of_another_keeps_its_own_halves(owner, observed_at):
    first_pair = build_blood_pressure_rows(180, 100, observedAt=observed_at)
    second_pair = build_blood_pressure_rows(150, 90)
    await save_rows(owner, *first_pair, *second_pair)
    edited_rows = [row | {"observedAt": observed_at} for row in second_pair]

    (await edit_rows(owner, *edited_rows)).raise_for_status()

    assert await get_reading_values(owner, second_pair[0]) == {150, 90}


async def test_single_half_edited_to_the_time_of_another_stays_single(owner, observed_at):
    systolic = build_row("blood_pressure_systolic", 95, observedAt=observed_at)
    diastolic = build_row("blood_pressure_diastolic", 100)
    await save_rows(owner, systolic, diastolic)

    (await edit_observation(owner, diastolic, observedAt=observed_at)).raise_for_status()

    assert await get_reading_values(owner, diastolic) == {100}


async def test_edit_of_one_half_of_a_pair_is_refused(owner):
    systolic, diastolic = build_blood_pressure_rows(140, 90)
    await save_rows(owner, systolic, diastolic)

    response = await edit_observation(owner, systolic, valueNumber=80)

    assert [error["code"] for error in response.json()["errors"]] == ["incomplete_pair"]
