from datetime import UTC, datetime, timedelta

import pytest

from kithnote.circles.models import Role
from kithnote.notifications.tasks import deliver_due_notifications
from tests.factories.observations import build_row, edit_observation, save_rows

FALL = build_row("fall")


async def acknowledge_notification(member, notification):
    await member.post("/notifications/acknowledge", json={"notificationIds": [notification["id"]]})


@pytest.fixture
async def notification(owner, viewer):
    await save_rows(owner, FALL)
    [notification] = await viewer.list_items("/notifications")
    return notification


async def test_failed_sends_do_not_block_a_save(owner, viewer, gateways):
    gateways.push.is_available = gateways.mail.is_available = False

    await save_rows(owner, FALL)

    assert len(await viewer.list_items("concerns")) == 1


@pytest.mark.parametrize(
    ("elapsed", "expected_count"),
    [
        pytest.param(timedelta(0), 0, id="before the backoff ends"),
        pytest.param(timedelta(minutes=1), 1, id="when due"),
        pytest.param(timedelta(days=8), 0, id="after it expired"),
    ],
)
async def test_failed_send_is_retried_only_while_due(
    owner, viewer, session_factory, gateways, time_machine, elapsed, expected_count
):
    gateways.push.is_available = False
    await save_rows(owner, FALL)
    gateways.push.is_available = True
    time_machine.move_to(datetime.now(UTC) + elapsed)

    await deliver_due_notifications(session_factory, gateways.push)

    assert len(gateways.push.pushes) == expected_count


async def test_successful_send_is_not_repeated(
    notification, session_factory, gateways, time_machine
):
    time_machine.move_to(datetime.now(UTC) + timedelta(hours=1))

    await deliver_due_notifications(session_factory, gateways.push)

    assert len(gateways.push.pushes) == 1


async def test_acknowledged_notification_is_no_longer_pending(viewer, notification):
    await acknowledge_notification(viewer, notification)

    assert await viewer.list_items("/notifications") == []


async def test_member_cannot_acknowledge_another_members_notification(owner, viewer, notification):
    await acknowledge_notification(owner, notification)

    assert await viewer.list_items("/notifications") == [notification]


async def test_deleting_the_observation_withdraws_its_notification(owner, viewer, notification):
    await owner.delete(f"observations/{FALL['id']}")

    assert await viewer.list_items("/notifications") == []


async def test_hiding_the_observation_withdraws_its_notification(owner, viewer, notification):
    await edit_observation(owner, FALL, sensitive=True)

    assert await viewer.list_items("/notifications") == []


async def test_leaving_the_circle_withdraws_its_notifications(viewer, notification):
    await viewer.delete("membership")

    assert await viewer.list_items("/notifications") == []


async def test_losing_sensitive_access_withdraws_a_sensitive_notification(owner, members):
    member = await members.add_member(owner.circle_id, Role.VIEWER, sensitive_access=True)
    await save_rows(owner, FALL | {"sensitive": True})

    await owner.patch(
        f"members/{member.user_id}", json={"role": "viewer", "sensitiveAccess": False}
    )

    assert await member.list_items("/notifications") == []
