import asyncio

import pytest

from tests.factories.concerns import (
    acknowledge_concerns,
    build_dated_row,
    build_vital_range,
    list_open_rules,
    open_concern,
    reload_concern,
    resolve_concerns,
)
from tests.factories.observations import (
    build_blood_pressure_rows,
    build_row,
    edit_observation,
    edit_rows,
    save_rows,
)

EARLIER_WEIGHT = build_dated_row("weight", 70, days_ago=2)
LATER_WEIGHT = build_dated_row("weight", 72.5)
HIGH_HEART_RATE = build_row("heart_rate", 110)


@pytest.fixture
async def weight_concern(owner):
    await save_rows(owner, EARLIER_WEIGHT)
    return await open_concern(owner, LATER_WEIGHT)


async def test_weight_gain_cites_its_trigger_first(weight_concern):
    assert weight_concern["observationIds"] == [LATER_WEIGHT["id"], EARLIER_WEIGHT["id"]]


async def test_weight_gain_is_pushed_to_the_other_members(viewer, weight_concern, gateways):
    assert [push.user_id for push in gateways.push.pushes] == [viewer.user_id]


async def test_back_dated_save_opens_a_concern_on_the_later_observation(owner, contributor):
    await save_rows(owner, LATER_WEIGHT)

    concern = await open_concern(contributor, EARLIER_WEIGHT)

    assert concern["observationId"] == LATER_WEIGHT["id"]


async def test_concurrent_saves_see_each_other(owner, contributor):
    await asyncio.gather(save_rows(owner, EARLIER_WEIGHT), save_rows(contributor, LATER_WEIGHT))

    assert await list_open_rules(owner) == ["weight_gain"]


async def test_window_excludes_other_circles(owner, members):
    await save_rows(await members.create_owner("Sam"), EARLIER_WEIGHT)

    assert (await save_rows(owner, LATER_WEIGHT))["concerns"] == []


async def test_replayed_save_returns_the_same_concern(owner, weight_concern):
    assert await open_concern(owner, LATER_WEIGHT) == weight_concern


async def test_save_uses_the_circles_personal_range(owner):
    vital_range = build_vital_range("heart_rate", "bpm", 60, 115)
    await owner.put("vital-ranges", json={"vitalRanges": [vital_range]})

    assert (await save_rows(owner, HIGH_HEART_RATE))["concerns"] == []


@pytest.mark.parametrize(
    ("value", "expected_status"),
    [
        pytest.param(120, "open", id="worse"),
        pytest.param(48, "open", id="high to low"),
        pytest.param(110, "resolved", id="unchanged"),
        pytest.param(105, "resolved", id="better"),
    ],
)
async def test_only_a_worsening_edit_reopens_a_concern(owner, value, expected_status):
    concern = await open_concern(owner, HIGH_HEART_RATE)
    await resolve_concerns(owner, concern)

    await edit_observation(owner, HIGH_HEART_RATE, valueNumber=value)

    assert (await reload_concern(owner, concern))["status"] == expected_status


async def test_reopened_concern_is_unacknowledged(owner, weight_concern):
    await acknowledge_concerns(owner, weight_concern)

    await edit_observation(owner, LATER_WEIGHT, valueNumber=74)

    assert (await reload_concern(owner, weight_concern))["acknowledgedByName"] is None


async def test_back_dated_save_that_worsens_nothing_keeps_a_resolution(owner, weight_concern):
    await resolve_concerns(owner, weight_concern)

    await save_rows(owner, build_dated_row("weight", 71.2, days_ago=1))

    assert await list_open_rules(owner) == []


@pytest.mark.parametrize(
    ("row", "changes"),
    [
        pytest.param(LATER_WEIGHT, {"valueNumber": 70.5}, id="trigger value"),
        pytest.param(EARLIER_WEIGHT, {"valueNumber": 72}, id="baseline value"),
        pytest.param(EARLIER_WEIGHT, {"observedAt": "2026-01-01T12:00Z"}, id="baseline time"),
        pytest.param(LATER_WEIGHT, {"itemCode": "heart_rate"}, id="trigger item"),
    ],
)
async def test_correcting_the_evidence_resolves_a_concern(owner, weight_concern, row, changes):
    await edit_observation(owner, row, **changes)

    assert (await reload_concern(owner, weight_concern))["resolutionReason"] == "evidence_changed"


@pytest.mark.parametrize("row", [EARLIER_WEIGHT, LATER_WEIGHT], ids=["baseline", "trigger"])
async def test_deleting_the_evidence_resolves_a_concern(owner, weight_concern, row):
    await owner.delete(f"observations/{row['id']}")

    assert (await reload_concern(owner, weight_concern))["resolutionReason"] == "evidence_deleted"


async def test_correction_adds_its_reason_to_a_members_resolution(owner, weight_concern):
    await resolve_concerns(owner, weight_concern)

    await edit_observation(owner, LATER_WEIGHT, valueNumber=70)

    concern = await reload_concern(owner, weight_concern)
    assert (concern["resolvedByName"], concern["resolutionReason"]) == ("Anna", "evidence_changed")


async def test_undoing_a_correction_reopens_the_same_concern(owner, weight_concern):
    await edit_observation(owner, LATER_WEIGHT, valueNumber=70)

    await edit_observation(owner, LATER_WEIGHT)

    [concern] = await owner.list_items("concerns")
    assert (concern["id"], concern["status"]) == (weight_concern["id"], "open")


async def test_concern_stops_quoting_a_deleted_observation(owner):
    concern = await open_concern(owner, build_row("fall", valueText="after too much wine"))

    await owner.delete(f"observations/{concern['observationId']}")

    assert (await reload_concern(owner, concern))["facts"] == "No further details"


async def test_deletion_that_lowers_the_mode_opens_an_adl_decline(owner):
    levels = ["limited", "independent", "supervision", "supervision"]
    rows = [
        build_dated_row("bathing", adlLevel=level, days_ago=days_ago)
        for days_ago, level in enumerate(levels)
    ]
    await save_rows(owner, *rows)

    await owner.delete(f"observations/{rows[-1]['id']}")

    assert await list_open_rules(owner) == ["adl_decline"]


async def test_editing_one_half_updates_the_concern_of_a_blood_pressure_pair(owner):
    systolic, diastolic = build_blood_pressure_rows(170, 90)
    await save_rows(owner, systolic, diastolic)

    await edit_rows(owner, systolic, diastolic | {"valueNumber": 125})

    [concern] = await owner.list_items("concerns")
    assert (concern["facts"], concern["severity"]) == ("170/125 mmHg", "severe")
