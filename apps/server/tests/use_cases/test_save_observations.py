import asyncio

import pytest

from tests.factories.messages import build_message, post_message
from tests.factories.observations import (
    build_row,
    edit_observation,
    post_rows,
    save_observation,
    save_rows,
)


@pytest.mark.parametrize(
    ("item_code", "value", "unit", "expected_unit", "expected_canonical_value"),
    [
        ("weight", 71.4, None, "kg", 71.4),
        ("weight", 154, "lbs", "lb", 69.853),
        ("temperature", 100.4, "F", "°F", 38),
        ("blood_glucose", 5.5, "mmol/l", "mmol/L", 99.086),
    ],
)
async def test_value_is_stored_as_entered_with_its_canonical_value(
    owner, item_code, value, unit, expected_unit, expected_canonical_value
):
    observation = await save_observation(owner, item_code, value, unit=unit)

    assert (observation["valueNumber"], observation["unit"]) == (value, expected_unit)
    assert observation["canonicalValue"] == expected_canonical_value


@pytest.mark.parametrize(
    ("item_code", "expected"), [("cough", "mild"), ("fall", "mild"), ("lunch", "none")]
)
async def test_default_severity(owner, item_code, expected):
    assert (await save_observation(owner, item_code))["severity"] == expected


async def test_pain_score_of_zero_is_not_a_symptom(owner):
    assert (await save_observation(owner, "chest_pain", 0))["severity"] == "none"


async def test_drafts_saved_without_their_message_id_are_not_extracted_again(owner):
    message = build_message()
    await save_rows(owner, *(await post_message(owner, message))["observations"])

    exchange = await post_message(owner, message)

    assert exchange["observations"] == []


async def test_viewer_cannot_save_observation(viewer):
    assert (await post_rows(viewer, build_row("cough"))).status_code == 403


async def test_concurrent_identical_saves_store_one_row(owner):
    row = build_row("fall")

    await asyncio.gather(save_rows(owner, row), save_rows(owner, row))

    assert len(await owner.list_items("observations")) == 1


async def test_replayed_save_keeps_a_later_edit(owner):
    row = build_row("weight", 70)
    await save_rows(owner, row)
    await edit_observation(owner, row, valueNumber=71)

    body = await save_rows(owner, row)

    assert body["observations"][0]["valueNumber"] == 71


async def test_replayed_save_does_not_revive_a_deleted_row(owner):
    row = build_row("cough")
    await save_rows(owner, row)
    await owner.delete(f"observations/{row['id']}")

    await save_rows(owner, row)

    assert await owner.list_items("observations") == []


@pytest.mark.parametrize(
    ("item_code", "fields"),
    [
        ("weight", {"valueNumber": 154.123456, "unit": "lbs"}),
        ("blood_glucose", {"valueText": "hi"}),
        ("cough", {"valueText": " dry ", "observedAt": "2025-03-01T08:00:00.1234567-05:00"}),
    ],
)
async def test_replay_of_a_normalized_row_succeeds(owner, item_code, fields):
    row = build_row(item_code, **fields)
    await save_rows(owner, row)

    assert (await post_rows(owner, row)).is_success


@pytest.mark.parametrize("changes", [{"valueNumber": 71}, {"sensitive": True}])
async def test_second_save_with_other_values_names_the_row(owner, changes):
    rows = [build_row("cough"), build_row("weight", 70)]
    await save_rows(owner, *rows)

    response = await post_rows(owner, rows[0], rows[1] | changes)

    assert (response.status_code, response.json()["code"]) == (409, "already_saved")
    assert [error["row"] for error in response.json()["errors"]] == [1]


async def test_second_save_with_other_values_stores_nothing(owner):
    row = build_row("weight", 70)
    await save_rows(owner, row)

    await post_rows(owner, row | {"valueNumber": 71}, build_row("heart_rate", 80))

    assert [item["valueNumber"] for item in await owner.list_items("observations")] == [70]


async def test_id_of_another_authors_row_is_a_conflict(owner, contributor):
    row = build_row("cough")
    await save_rows(owner, row)

    assert (await post_rows(contributor, row)).status_code == 409
