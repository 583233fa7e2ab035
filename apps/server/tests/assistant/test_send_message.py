from datetime import timedelta

import pytest

from kithnote.observations.tasks import purge_expired_drafts
from tests.factories.medications import create_medication
from tests.factories.messages import build_message, post_message, save_drafts, send_text
from tests.factories.observations import save_observation

STORED_FIELDS = [
    "category",
    "itemCode",
    "valueNumber",
    "unit",
    "canonicalValue",
    "valueText",
    "adlLevel",
    "severity",
    "observedAt",
    "sensitive",
    "status",
]


async def test_message_gives_a_draft_for_each_observation(owner):
    text = "She ate half her oatmeal, seemed confused after lunch, weight 71.4 kg"

    drafts = (await send_text(owner, text))["observations"]

    assert [(draft["category"], draft["valueNumber"]) for draft in drafts] == [
        ("nutrition", 50),
        ("mood", None),
        ("physical", 71.4),
    ]


async def test_extraction_saves_nothing(owner):
    await send_text(owner)

    assert await owner.list_items("observations") == []


async def test_meal_is_stored_alike_by_chat_and_by_hand(owner):
    exchange = await send_text(owner, "She ate half her lunch")
    [by_chat] = (await save_drafts(owner, exchange))["observations"]

    by_hand = await save_observation(owner, "lunch", 50, observedAt=by_chat["observedAt"])

    assert [by_chat[name] for name in STORED_FIELDS] == [by_hand[name] for name in STORED_FIELDS]


async def test_blood_pressure_counts_as_one_captured_observation(owner):
    review = (await send_text(owner, "BP 132/78"))["message"]["review"]

    assert (len(review["drafts"]), review["capturedCount"]) == (2, 1)


async def test_dose_is_linked_to_the_named_medication(owner):
    medication = await create_medication(owner, name="Lasix")

    [draft] = (await send_text(owner, "She took her Lasix"))["observations"]

    assert draft["medicationId"] == medication["id"]


async def test_reply_names_where_to_resume_when_one_save_cannot_hold_every_row(owner):
    exchange = await send_text(owner, " ".join(f"Pulse {rate}." for rate in range(50, 152)))

    assert len(exchange["observations"]) == 100
    assert "starting from “Pulse 150”" in exchange["reply"]["text"]


async def test_late_delivery_keeps_the_time_of_sending(owner):
    [draft] = (await send_text(owner, sentAt="2026-03-16T14:00:00Z"))["observations"]

    assert draft["localDate"] == "2026-03-16"


async def test_future_time_of_sending_becomes_the_time_of_delivery(owner):
    exchange = await send_text(owner, sentAt="2030-01-01T00:00:00Z")

    assert exchange["message"]["localDate"] == "2026-03-18"


@pytest.mark.parametrize(
    ("text", "expected_status"),
    [("a" * 8000, 200), ("a" * 8001, 422), (" \n", 422), ("a\x00", 422)],
    ids=["longest", "too long", "blank", "null character"],
)
async def test_text_is_validated(owner, text, expected_status):
    assert (await owner.post("extract", json=build_message(text))).status_code == expected_status


async def test_viewer_cannot_send_a_message(viewer):
    assert (await viewer.post("extract", json=build_message())).status_code == 403


async def test_non_member_cannot_send_a_message(non_member):
    assert (await non_member.post("extract", json=build_message())).status_code == 404


async def test_extraction_is_rate_limited(owner):
    message = build_message()
    for _ in range(60):
        await post_message(owner, message)

    assert (await owner.post("extract", json=message)).status_code == 429


async def test_replay_returns_the_same_exchange(owner):
    message = build_message()
    first_exchange = await post_message(owner, message)

    assert await post_message(owner, message) == first_exchange


async def test_id_cannot_be_reused_for_other_text(owner):
    message = build_message()
    await post_message(owner, message)

    response = await owner.post("extract", json=message | {"text": "She fell"})

    assert response.json()["code"] == "id_in_use"


async def test_id_of_another_author_reveals_no_exchange(owner, contributor):
    message = build_message()
    await post_message(owner, message)

    assert (await contributor.post("extract", json=message)).json()["code"] == "id_in_use"


async def test_drafts_expire_after_a_day(owner, time_machine):
    message = (await send_text(owner))["message"]
    time_machine.shift(timedelta(hours=25))

    review = (await owner.get_json(f"messages/{message['id']}"))["message"]["review"]

    assert (review["drafts"], review["hasExpiredDrafts"]) == ([], True)


@pytest.mark.parametrize("is_purged", [False, True])
async def test_expired_drafts_are_extracted_again(owner, session_factory, time_machine, is_purged):
    message = build_message()
    await post_message(owner, message)
    time_machine.shift(timedelta(hours=25))
    if is_purged:
        await purge_expired_drafts(session_factory)

    [draft] = (await post_message(owner, message))["observations"]

    assert (draft["valueNumber"], draft["localDate"]) == (71.4, "2026-03-18")
