"""Each size limit accepts its maximum and rejects one more."""

import json
from uuid import uuid4

import pytest

from tests.authorization.route_requests import send_request
from tests.authorization.routes import CIRCLE
from tests.contract.routes import build_route
from tests.factories.members import build_circle
from tests.factories.messages import build_message
from tests.factories.observations import build_row, post_rows, save_observation


async def send_message_text(owner, length):
    return await owner.post("extract", json=build_message("💊" * length))


async def send_rows(owner, row_count):
    return await post_rows(owner, *[build_row("heart_rate", 150) for _ in range(row_count)])


async def send_entry_text(owner, length):
    return await post_rows(owner, build_row("heart_rate", 70, valueText="a" * length))


async def send_json_body(owner, byte_count):
    body = json.dumps({"displayName": "Lee"}).ljust(byte_count)
    return await owner.patch("/me", {"Content-Type": "application/json"}, content=body)


async def send_note_text(owner, length):
    observation = await save_observation(owner, "heart_rate", 70)
    note = {"id": str(uuid4()), "observationId": observation["id"], "text": "a" * length}
    return await owner.post("notes", json=note)


async def send_name(owner, length):
    return await owner.patch("/me", json={"displayName": "a" * length})


async def send_baseline_notes(owner, length):
    return await owner.put(json=build_circle(baselineNotes="a" * length))


async def request_page(owner, row_count):
    return await owner.get("observations", params={"limit": row_count})


async def request_summary_days(owner, day_count):
    return await owner.post("visit-summary", json={"rangeDays": day_count})


@pytest.mark.parametrize(
    ("send_input", "maximum", "expected_status"),
    [
        (send_message_text, 8000, 422),
        (send_rows, 100, 422),
        (send_entry_text, 8000, 422),
        (send_json_body, 1024 * 1024, 413),
        (send_note_text, 2000, 422),
        (send_name, 100, 422),
        (send_baseline_notes, 2000, 422),
        (request_page, 200, 422),
        (request_summary_days, 366, 422),
    ],
)
async def test_size_is_limited_at_its_maximum(owner, send_input, maximum, expected_status):
    assert (await send_input(owner, maximum)).is_success
    assert (await send_input(owner, maximum + 1)).status_code == expected_status


@pytest.mark.parametrize(
    ("route_name", "remaining_count", "expected_code"),
    [
        ("POST /circles", 49, "too_many_circles"),
        (f"POST {CIRCLE}/allergies", 50, "too_many_allergies"),
    ],
)
async def test_count_is_limited_at_its_maximum(owner, route_name, remaining_count, expected_code):
    route = build_route(route_name)
    for _ in range(remaining_count):
        (await send_request(owner, route, owner.circle_id, {})).raise_for_status()

    response = await send_request(owner, route, owner.circle_id, {})

    assert response.json()["code"] == expected_code
