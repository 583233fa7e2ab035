"""For a member without sensitive access, sensitive entries change nothing."""

from datetime import timedelta
from io import BytesIO

import pytest
from pypdf import PdfReader

from kithnote.circles.models import Role
from tests.authorization.route_requests import get_entry_ids, send_request
from tests.authorization.routes import CIRCLE, MEMBERS, ROUTES, Route
from tests.factories.dashboard import NOW
from tests.factories.medications import create_medication
from tests.factories.messages import send_text
from tests.factories.notes import create_note
from tests.factories.observations import (
    build_blood_pressure_rows,
    build_row,
    edit_observation,
    format_time_ago,
    save_observation,
    save_rows,
)
from tests.factories.records import create_entry, post_json
from tests.factories.sockets import serve_sockets

READ_ROUTES = [
    *[route for route in ROUTES if route.method == "GET" or route.path.endswith("/sync")],
    Route("GET", CIRCLE + "/observations", MEMBERS, query={"search": "fall"}),
    Route("GET", CIRCLE + "/concerns", MEMBERS, query={"status": "resolved"}),
    Route("GET", CIRCLE + "/dashboard", MEMBERS, query={"rangeDays": 90}),
    Route("POST", CIRCLE + "/visit-summary", MEMBERS, {"rangeDays": 7, "includeSensitive": True}),
    *[
        Route("GET", CIRCLE + "/export", MEMBERS, query={"format": name, "includeSensitive": True})
        for name in ("pdf", "csv", "fhir")
    ],
]

MESSAGES = [
    "When did she last fall?",
    "How many times did she fall this week?",
    "What was her last weight?",
    "What was her blood pressure today?",
    "How much did she drink today?",
    "Did she take her Lasix today?",
    "How was she today?",
    "Her weight was 71.4 kg",
]

# A member with access notices every difference, which shows that the comparison can fail.
with_and_without_access = pytest.mark.parametrize("has_access", [False, True])


@pytest.fixture
async def owner(members, time_machine):
    time_machine.move_to(NOW - timedelta(hours=2))
    return await members.create_owner(conditions=["heart_failure"])


@pytest.fixture
async def reader(members, owner, has_access):
    member = await members.add_member(owner.circle_id, Role.CONTRIBUTOR, "Daniel", has_access)
    await member.patch("/me", json={"notifyEntries": True})
    return member


@pytest.fixture
async def visible_entry(owner, reader):
    await create_medication(owner)
    await save_rows(
        owner,
        build_row("weight", 70, observedAt=format_time_ago(days=2)),
        build_row("fall", observedAt=format_time_ago(days=1)),
        build_row("bathing", adlLevel="independent", observedAt=format_time_ago(days=1)),
    )
    return await create_entry(owner)


@pytest.fixture
async def add_sensitive_entries(owner, visible_entry, time_machine):
    """Return a function that adds them in the past, so that the clock shows `NOW` around it."""
    time_machine.move_to(NOW, tick=False)

    async def add_entries():
        time_machine.move_to(NOW - timedelta(hours=1), tick=True)
        await save_sensitive_rows(owner)
        await discuss_sensitive_entry(owner)
        await edit_and_delete_sensitive_row(owner)
        time_machine.move_to(NOW, tick=False)

    return add_entries


async def save_sensitive_rows(author):
    """With the visible rows, these make a weight gain, repeated falls and an ADL decline."""
    rows = [
        build_row("weight", 73),
        build_row("weight", 66, observedAt=format_time_ago(days=3)),
        build_row("fall"),
        build_row("fall", observedAt=format_time_ago(days=2)),
        build_row("bathing", adlLevel="total"),
        build_row("fluid_intake", 250),
        build_row("medication_taken", valueText="Lasix"),
        build_row("shortness_of_breath", severity="severe"),
        *build_blood_pressure_rows(190, 120),
    ]
    await save_rows(author, *[row | {"sensitive": True} for row in rows])


async def discuss_sensitive_entry(author):
    concern_id = (await create_entry(author, sensitive=True)).concern["id"]
    await create_note(author, concernId=concern_id, text="Called the nurse")
    await post_json(author, "concerns/acknowledge", concernIds=[concern_id])
    await post_json(author, "concerns/resolve", concernIds=[concern_id], note="Settled")


async def edit_and_delete_sensitive_row(author):
    observation = await save_observation(author, "heart_rate", 72, sensitive=True)
    (await edit_observation(author, observation, valueNumber=160)).raise_for_status()
    (await author.delete(f"observations/{observation['id']}")).raise_for_status()


def get_content(response):
    if response.headers["content-type"] == "application/pdf":
        return [
            page.get_contents().get_data() for page in PdfReader(BytesIO(response.content)).pages
        ]
    return response.text


async def read_everything(member, entry):
    return [
        get_content(await send_request(member, route, member.circle_id, get_entry_ids(entry)))
        for route in READ_ROUTES
    ]


async def list_replies(member):
    replies = [(await send_text(member, text))["reply"] for text in MESSAGES]
    return [(reply["text"], reply["links"]) for reply in replies]


@with_and_without_access
async def test_responses_and_exports_change_only_with_access(
    reader, visible_entry, add_sensitive_entries, has_access
):
    contents_before = await read_everything(reader, visible_entry)

    await add_sensitive_entries()

    contents = await read_everything(reader, visible_entry)
    comparisons = zip(READ_ROUTES, contents_before, contents, strict=True)
    changed_routes = [route for route, before, after in comparisons if before != after]
    assert bool(changed_routes) == has_access, changed_routes


@with_and_without_access
async def test_entry_marked_sensitive_later_stays_only_with_access(owner, reader, has_access):
    entry = await create_entry(owner, text="Her pulse was 150 on the veranda")

    await edit_observation(owner, entry.observation, valueText="on the veranda", sensitive=True)

    contents = str(await read_everything(reader, entry))
    traces = ["veranda", *get_entry_ids(entry).values()]
    assert any(trace in contents for trace in traces) == has_access


@with_and_without_access
async def test_own_save_raises_a_hidden_concern_only_with_access(owner, reader, has_access):
    await save_observation(owner, "fall", sensitive=True, observedAt=format_time_ago(days=1))

    saved = await save_rows(reader, build_row("fall"))

    assert ("repeated_falls" in [concern["rule"] for concern in saved["concerns"]]) == has_access


@with_and_without_access
async def test_assistant_replies_change_only_with_access(
    members, reader, add_sensitive_entries, has_access
):
    # Replies depend on the conversation so far, so each list comes from a new member.
    other_reader = await members.add_member(reader.circle_id, Role.CONTRIBUTOR, "Lee", has_access)
    replies_before = await list_replies(reader)

    await add_sensitive_entries()

    assert (await list_replies(other_reader) != replies_before) == has_access


@with_and_without_access
async def test_pushes_are_sent_only_with_access(gateways, add_sensitive_entries, has_access):
    gateways.push.pushes.clear()

    await add_sensitive_entries()

    assert bool(gateways.push.pushes) == has_access


@with_and_without_access
async def test_mails_are_sent_only_with_access(gateways, add_sensitive_entries, has_access):
    gateways.mail.mails.clear()

    await add_sensitive_entries()

    assert bool(gateways.mail.mails) == has_access


@with_and_without_access
async def test_socket_events_arrive_only_with_access(
    app, reader, add_sensitive_entries, has_access
):
    async with serve_sockets(app) as sockets:
        socket = await sockets.connect_member(reader)
        await socket.drain_events()

        await add_sensitive_entries()

        assert bool(await socket.drain_events()) == has_access
