import pytest

from tests.factories.messages import save_drafts, send_text
from tests.factories.observations import (
    build_blood_pressure_rows,
    build_row,
    edit_observation,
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
    "text",
    [
        "BP was 150, rechecked 140/90",
        "BP 150/90, rechecked 140/90",
        "diastolic 100, then BP 140/90",
        "systolic 140, pulse 80, diastolic 90",
    ],
)
async def test_last_reading_of_a_message_keeps_its_own_halves(owner, text):
    exchange = await send_text(owner, text)

    saved = await save_drafts(owner, exchange)

    assert await get_reading_values(owner, saved["observations"][-1]) == {140, 90}


async def test_pair_edited_to_the_time_of_another_keeps_its_own_halves(owner, observed_at):
    first_pair = build_blood_pressure_rows(180, 100, observedAt=observed_at)
    second_pair = build_blood_pressure_rows(150, 90)
    await save_rows(owner, *first_pair, *second_pair)
    edited_rows = [row | {"observedAt": observed_at} for row in second_pair]

    (await owner.patch("observations", json={"observations": edited_rows})).raise_for_status()

    assert await get_reading_values(owner, second_pair[0]) == {150, 90}


async def test_edited_half_stays_in_its_pair(owner):
    systolic, diastolic = build_blood_pressure_rows(180, 100)
    await save_rows(owner, systolic, diastolic)

    await edit_observation(owner, systolic, valueNumber=170)

    assert await get_reading_values(owner, diastolic) == {170, 100}
