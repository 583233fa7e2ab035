import asyncio

import pytest

from tests.factories.medications import create_medication
from tests.factories.observations import build_row, edit_observation, post_rows, save_rows


def list_recipient_ids(gateways):
    return sorted(push.user_id for push in gateways.push.pushes)


async def test_save_notifies_each_member_but_the_author_once(owner, contributor, viewer, gateways):
    await save_rows(contributor, build_row("fall"), build_row("heart_rate", 140))

    assert list_recipient_ids(gateways) == sorted([owner.user_id, viewer.user_id])


@pytest.mark.parametrize(
    ("notify_concerns", "notify_entries", "item_code", "expected_kinds"),
    [
        (True, True, "fall", ["concern"]),
        (True, True, "lunch", ["observation"]),
        (True, False, "lunch", []),
        (False, True, "fall", ["observation"]),
        (False, False, "fall", []),
    ],
)
async def test_toggles_decide_the_notification(
    owner, viewer, notify_concerns, notify_entries, item_code, expected_kinds
):
    toggles = {"notifyConcerns": notify_concerns, "notifyEntries": notify_entries}
    await viewer.patch("/me", json=toggles)

    await save_rows(owner, build_row(item_code))

    assert [item["kind"] for item in await viewer.list_items("/notifications")] == expected_kinds


async def test_muted_circle_sends_neither_push_nor_mail(owner, viewer, gateways):
    await viewer.patch("membership", json={"isMuted": True})

    await save_rows(owner, build_row("fall"))

    assert gateways.push.pushes == gateways.mail.mails == []


async def test_sensitive_save_notifies_only_members_with_access(
    owner, contributor, viewer, gateways
):
    await viewer.patch("/me", json={"notifyEntries": True})

    await save_rows(contributor, build_row("fall", sensitive=True))

    assert list_recipient_ids(gateways) == [owner.user_id]


async def test_hidden_concern_leaves_the_notification_of_a_public_observation(owner, viewer):
    await viewer.patch("/me", json={"notifyEntries": True})
    lunch = build_row("lunch")

    await save_rows(owner, build_row("fall", sensitive=True), lunch)

    [notification] = await viewer.list_items("/notifications")
    assert (notification["kind"], notification["observationId"]) == ("observation", lunch["id"])


async def test_notification_opens_the_most_severe_concern(owner, viewer):
    chest_pain = build_row("chest_pain")

    await save_rows(owner, build_row("near_fall"), chest_pain)

    [notification] = await viewer.list_items("/notifications")
    assert notification["observationId"] == chest_pain["id"]


async def test_duplicate_save_opens_and_notifies_once(owner, viewer, gateways):
    row = build_row("fall")

    await asyncio.gather(save_rows(owner, row), save_rows(owner, row))

    concerns = await owner.list_items("concerns")
    assert len(concerns) == len(gateways.push.pushes) == len(gateways.mail.mails) == 1


async def test_rejected_save_opens_and_notifies_nothing(owner, viewer, gateways):
    await post_rows(owner, build_row("fall"), build_row("heart_rate", 400))

    assert await owner.list_items("concerns") == gateways.push.pushes == gateways.mail.mails == []


@pytest.mark.parametrize(("value", "expected_count"), [(105, 1), (140, 2)])
async def test_only_a_worsening_edit_notifies_again(owner, viewer, gateways, value, expected_count):
    row = build_row("heart_rate", 110)
    await save_rows(owner, row)

    await edit_observation(owner, row, valueNumber=value)

    assert len(gateways.push.pushes) == expected_count


@pytest.mark.parametrize(("item_code", "expected_count"), [("fall", 1), ("lunch", 0)])
async def test_only_concerns_are_mailed(owner, viewer, gateways, item_code, expected_count):
    await viewer.patch("/me", json={"notifyEntries": True})

    await save_rows(owner, build_row(item_code))

    assert [mail.recipient for mail in gateways.mail.mails] == [viewer.email] * expected_count


async def test_text_is_the_same_for_any_symptom_value_or_medication(owner, viewer, gateways):
    medication = await create_medication(owner)

    await save_rows(owner, build_row("chest_pain"))
    await save_rows(owner, build_row("blood_glucose", 48))
    await save_rows(owner, build_row("medication_missed", medicationId=medication["id"]))

    assert [(push.title, push.body) for push in gateways.push.pushes] == [
        ("Ruth needs attention", "An update from Anna raised a concern.")
    ] * 3
    assert len({(mail.subject, mail.body) for mail in gateways.mail.mails}) == 1
