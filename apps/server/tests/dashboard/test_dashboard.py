import pytest
from sqlalchemy import event

from tests.factories.dashboard import save_daily_values
from tests.factories.observations import (
    build_blood_pressure_rows,
    build_row,
    format_time_ago,
    save_observation,
    save_rows,
)


async def get_today(member):
    return (await member.get_json("dashboard"))["today"]


async def count_dashboard_queries(member, session_factory):
    statements = []

    def record_statement(_connection, _cursor, statement, *_):
        statements.append(statement)

    engine = session_factory.kw["bind"].sync_engine
    event.listen(engine, "before_cursor_execute", record_statement)
    await member.get_json("dashboard", rangeDays=90)
    event.remove(engine, "before_cursor_execute", record_statement)
    return len(statements)


async def test_new_circle_has_an_empty_dashboard(owner):
    dashboard = await owner.get_json("dashboard")
    assert not dashboard["hasEntries"]
    assert dashboard["trends"] == dashboard["concernGroups"] == []


async def test_entry_older_than_the_range_ends_the_empty_state(owner):
    await save_observation(owner, "weight", 70, observedAt=format_time_ago(days=200))
    assert (await owner.get_json("dashboard"))["hasEntries"]


async def test_non_member_cannot_read_the_dashboard(non_member):
    assert (await non_member.get("dashboard")).status_code == 404


async def test_unsupported_range_is_rejected(owner):
    assert (await owner.get("dashboard", params={"rangeDays": 9000})).status_code == 422


async def test_today_counts_a_blood_pressure_pair_as_one_entry(owner):
    await save_rows(owner, *build_blood_pressure_rows(132, 78), build_row("weight", 70))
    counts = (await get_today(owner))["categoryCounts"]
    assert counts[0] == {"category": "physical", "entryCount": 2}


async def test_today_is_the_date_in_the_circles_time_zone(members):
    owner = await members.create_owner(timeZone="Australia/Sydney")
    today = await get_today(owner)
    assert (today["date"], today["endsAt"]) == ("2026-07-18", "2026-07-18T14:00:00Z")


async def test_unlogged_topics_are_those_that_nobody_checked_today(members):
    owner = await members.create_owner(conditions=["heart_failure", "hypertension"])
    await save_rows(
        owner,
        build_row("weight", 70),
        build_row("shortness_of_breath", severity="none"),
        build_row("leg_swelling", observedAt=format_time_ago(days=1)),
    )
    assert (await get_today(owner))["unloggedTopics"] == ["swelling", "blood pressure"]


async def test_entry_that_the_person_was_alert_answers_the_daily_confusion_check(members):
    owner = await members.create_owner(conditions=["dementia"])
    await save_observation(owner, "normal_alertness")
    assert (await get_today(owner))["unloggedTopics"] == ["sleep", "fluids"]


async def test_concerns_are_grouped_by_rule_and_item_with_the_most_severe_first(owner):
    await save_observation(owner, "oxygen_saturation", 85, observedAt=format_time_ago(days=3))
    await save_daily_values(owner, "heart_rate", [105, 110])
    groups = (await owner.get_json("dashboard"))["concernGroups"]
    assert [(group["concern"]["itemCode"], len(group["concernIds"])) for group in groups] == [
        ("oxygen_saturation", 1),
        ("heart_rate", 2),
    ]


@pytest.mark.parametrize(
    ("item_code", "high_value", "low_value"), [("blood_glucose", 420, 62), ("heart_rate", 140, 45)]
)
async def test_low_reading_is_not_grouped_under_a_more_severe_high_one(
    owner, item_code, high_value, low_value
):
    await save_observation(owner, item_code, high_value, observedAt=format_time_ago(days=1))
    await save_observation(owner, item_code, low_value)
    groups = (await owner.get_json("dashboard"))["concernGroups"]
    assert [group["concern"]["title"].split()[0] for group in groups] == ["High", "Low"]


async def test_hidden_entries_change_nothing(members):
    owner = await members.create_owner(conditions=["heart_failure"])
    viewer = await members.add_member(owner.circle_id, "viewer")
    dashboard_before = await viewer.get_json("dashboard")
    await save_daily_values(owner, "weight", [70, 73], sensitive=True)
    await save_observation(owner, "fall", sensitive=True)
    assert await viewer.get_json("dashboard") == dashboard_before


async def test_query_count_does_not_grow_with_the_data(owner, contributor, viewer, session_factory):
    await save_observation(owner, "heart_rate", 110)
    expected_count = await count_dashboard_queries(viewer, session_factory)
    await save_daily_values(owner, "heart_rate", [110] * 90)
    await save_daily_values(contributor, "blood_glucose", [60] * 90)
    assert await count_dashboard_queries(viewer, session_factory) == expected_count > 0
