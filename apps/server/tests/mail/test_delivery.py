from datetime import UTC, datetime, timedelta

import pytest

from kithnote.mail.tasks import deliver_due_mails


@pytest.fixture
async def failed_mail(client, gateways):
    gateways.mail.is_available = False
    await client.post("/auth/verification-codes", json={"email": "anna@example.com"})
    gateways.mail.is_available = True


@pytest.mark.parametrize(
    ("elapsed", "expected_count"),
    [
        pytest.param(timedelta(seconds=1), 0, id="before the backoff ends"),
        pytest.param(timedelta(minutes=1), 1, id="when due"),
        pytest.param(timedelta(minutes=11), 0, id="after it expired"),
    ],
)
async def test_failed_mail_is_retried_only_while_due(
    failed_mail, session_factory, gateways, time_machine, elapsed, expected_count
):
    time_machine.move_to(datetime.now(UTC) + elapsed)

    await deliver_due_mails(session_factory, gateways.mail)

    assert len(gateways.mail.mails) == expected_count


async def test_delivered_mail_is_not_sent_again(client, session_factory, gateways):
    await client.post("/auth/verification-codes", json={"email": "anna@example.com"})

    await deliver_due_mails(session_factory, gateways.mail)

    assert len(gateways.mail.mails) == 1
