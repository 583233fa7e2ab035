import pytest

from tests.factories.concerns import (
    acknowledge_concerns,
    build_dated_row,
    list_open_rules,
    open_concern,
    resolve_concerns,
)
from tests.factories.observations import build_row, edit_observation, save_rows
from tests.factories.sockets import serve_sockets

SENSITIVE_BASELINE = build_dated_row("weight", 69, days_ago=1, sensitive=True)
PUBLIC_BASELINE = build_dated_row("weight", 70, days_ago=2)
LATER_WEIGHT = build_dated_row("weight", 72.5)
SENSITIVE_FALL = build_dated_row("fall", days_ago=1, sensitive=True)


async def test_concern_on_a_sensitive_observation_is_not_found_without_access(owner, viewer):
    concern = await open_concern(owner, SENSITIVE_FALL)

    assert (await viewer.get(f"concerns/{concern['id']}")).status_code == 404


async def test_member_without_access_cannot_acknowledge_a_sensitive_concern(owner, contributor):
    concern = await open_concern(owner, SENSITIVE_FALL)

    assert (await acknowledge_concerns(contributor, concern)).status_code == 404


async def test_author_without_access_sees_the_concern_on_their_observation(contributor):
    assert (await open_concern(contributor, SENSITIVE_FALL))["sensitive"]


async def test_sensitive_baseline_opens_a_concern_only_for_members_with_access(owner, contributor):
    await save_rows(owner, SENSITIVE_BASELINE)

    body = await save_rows(contributor, LATER_WEIGHT)

    assert body["concerns"] == []
    assert await list_open_rules(owner) == ["weight_gain"]


async def test_second_pass_opens_nothing_where_the_first_opened_a_concern(owner):
    await save_rows(owner, PUBLIC_BASELINE, SENSITIVE_BASELINE, LATER_WEIGHT)

    [concern] = await owner.list_items("concerns")

    assert (concern["facts"], concern["sensitive"]) == ("70.0 to 72.5 kg in 2 days", False)


async def test_sensitive_fall_is_not_counted_for_another_sensitive_author(owner, contributor):
    await save_rows(owner, SENSITIVE_FALL)

    await save_rows(contributor, build_dated_row("fall", sensitive=True))

    assert await list_open_rules(contributor) == ["incident"]


async def test_public_concern_does_not_inherit_a_hidden_resolution(owner, viewer):
    await save_rows(owner, SENSITIVE_BASELINE)
    await resolve_concerns(owner, await open_concern(owner, LATER_WEIGHT), note="Private")

    await save_rows(owner, PUBLIC_BASELINE)

    [concern] = await viewer.list_items("concerns")
    assert (concern["status"], concern["resolutionNote"]) == ("open", None)


@pytest.mark.parametrize("row", [PUBLIC_BASELINE, LATER_WEIGHT], ids=["baseline", "trigger"])
async def test_marking_evidence_sensitive_hides_its_concern(owner, viewer, row):
    await save_rows(owner, PUBLIC_BASELINE, LATER_WEIGHT)

    await edit_observation(owner, row, sensitive=True)

    assert await viewer.list_items("concerns") == []


async def test_marking_evidence_sensitive_hides_its_withdrawn_concern(owner, viewer):
    row = build_row("heart_rate", 140)
    await save_rows(owner, row)
    await edit_observation(owner, row, valueNumber=70)

    await edit_observation(owner, row, valueNumber=70, sensitive=True)

    assert await viewer.list_items("concerns") == []


async def test_clearing_the_sensitive_flag_shows_the_concern(owner, viewer):
    await save_rows(owner, SENSITIVE_FALL)

    await edit_observation(owner, SENSITIVE_FALL, sensitive=False)

    assert await list_open_rules(viewer) == ["incident"]


@pytest.mark.parametrize(
    ("sensitive", "expected"),
    [(False, ["observation:saved", "concern:opened", "concern:updated"]), (True, [])],
)
async def test_concern_events_follow_its_visibility(app, owner, viewer, sensitive, expected):
    async with serve_sockets(app) as sockets:
        socket = await sockets.connect_member(viewer)

        concern = await open_concern(owner, build_row("fall", sensitive=sensitive))
        await acknowledge_concerns(owner, concern)

        assert [name for name, _ in await socket.drain_events()] == expected
