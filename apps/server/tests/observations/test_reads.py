import pytest

from tests.factories.observations import (
    build_row,
    format_time_ago,
    save_observation,
    save_rows,
)


async def list_item_codes(member, **params):
    return [item["itemCode"] for item in await member.list_items("observations", **params)]


async def test_entries_in_the_repeated_hour_of_a_clock_change_keep_their_order(owner):
    await save_observation(owner, "nausea", observedAt="2026-11-01T01:30:00-05:00")
    await save_observation(owner, "cough", observedAt="2026-11-01T01:30:00-04:00")

    assert await list_item_codes(owner) == ["nausea", "cough"]


async def test_entries_of_one_second_are_listed_once_across_pages(owner):
    observed_at = format_time_ago()
    rows = [build_row("cough", observedAt=observed_at) for _ in range(4)]
    await save_rows(owner, *rows)

    first_page = await owner.get_json("observations", limit=2)
    last_page = await owner.get_json("observations", limit=2, cursor=first_page["nextCursor"])

    listed_ids = [item["id"] for item in first_page["items"] + last_page["items"]]
    assert sorted(listed_ids) == sorted(row["id"] for row in rows)
    assert last_page["nextCursor"] is None


@pytest.mark.parametrize("cursor", ["abc", "é", "W10="])
async def test_malformed_cursor_is_rejected(owner, cursor):
    response = await owner.get("observations", params={"cursor": cursor})

    assert response.json()["code"] == "invalid_cursor"


async def test_date_filter_covers_the_whole_local_day(owner):
    await save_rows(
        owner,
        build_row("rash", observedAt="2026-12-09T23:59:59-05:00"),
        build_row("cough", observedAt="2026-12-10T00:00:00-05:00"),
        build_row("nausea", observedAt="2026-12-10T23:59:59.9-05:00"),
        build_row("fever", observedAt="2026-12-11T00:00:00-05:00"),
    )

    item_codes = await list_item_codes(owner, firstDate="2026-12-10", lastDate="2026-12-10")

    assert item_codes == ["nausea", "cough"]


async def test_category_filter(owner):
    await save_rows(owner, build_row("cough"), build_row("lunch"))

    assert await list_item_codes(owner, category="nutrition") == ["lunch"]


async def test_author_filter(owner, contributor):
    await save_observation(owner, "cough")
    await save_observation(contributor, "lunch")

    assert await list_item_codes(owner, authorId=str(contributor.user_id)) == ["lunch"]


@pytest.mark.parametrize(
    ("search", "expected"),
    [("PULSE", ["heart_rate"]), ("soup lunch", ["lunch"]), ("%", []), ("' OR 1=1 --", [])],
)
async def test_search_matches_labels_synonyms_and_text_literally(owner, search, expected):
    await save_rows(owner, build_row("heart_rate", 70), build_row("lunch", valueText="Pea soup"))

    assert await list_item_codes(owner, search=search) == expected


async def test_sensitive_observation_is_hidden_without_access(contributor, viewer):
    await save_observation(contributor, "rash", sensitive=True)

    assert await list_item_codes(viewer) == []


async def test_owner_sees_sensitive_observation(owner, contributor):
    await save_observation(contributor, "rash", sensitive=True)

    assert await list_item_codes(owner) == ["rash"]


async def test_author_without_access_sees_own_sensitive_observation(contributor):
    await save_observation(contributor, "rash", sensitive=True)

    assert await list_item_codes(contributor) == ["rash"]


async def test_detail_of_hidden_observation_is_not_found(owner, viewer):
    observation = await save_observation(owner, "rash", sensitive=True)

    assert (await viewer.get(f"observations/{observation['id']}")).status_code == 404
