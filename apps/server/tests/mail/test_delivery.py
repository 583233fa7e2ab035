import asyncio
from datetime import UTC, datetime, timedelta
from unittest.mock import AsyncMock, Mock

import pytest

from kithnote.mail.tasks import ATTEMPT_LEASE, SWEEP_TIMEOUT, deliver_due_mails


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


async def test_no_connection_is_held_while_sending(client, session_factory, gateways):
    connection_counts = []

    async def record_connection_count(*_arguments):
        connection_counts.append(session_factory.kw["bind"].pool.checkedout())

    gateways.mail.send_mail = record_connection_count

    await client.post("/auth/verification-codes", json={"email": "anna@example.com"})

    assert connection_counts == [0]


@pytest.fixture
async def two_due_mails(client, gateways, time_machine):
    gateways.mail.is_available = False
    for email in ["anna@example.com", "maria@example.com"]:
        await client.post("/auth/verification-codes", json={"email": email})
    gateways.mail.is_available = True
    time_machine.move_to(datetime.now(UTC) + timedelta(minutes=1))


@pytest.fixture
async def crashed_sweep(two_due_mails, session_factory):
    with pytest.raises(RuntimeError):
        await deliver_due_mails(session_factory, Mock(send_mail=Mock(side_effect=RuntimeError)))


async def test_concurrent_sweeps_send_each_mail_once(two_due_mails, session_factory, gateways):
    await asyncio.gather(*[deliver_due_mails(session_factory, gateways.mail) for _ in range(3)])

    assert len(gateways.mail.mails) == 2


async def test_mail_that_crashes_a_sweep_blocks_no_other(crashed_sweep, session_factory, gateways):
    await deliver_due_mails(session_factory, gateways.mail)

    assert [mail.recipient for mail in gateways.mail.mails] == ["maria@example.com"]


async def test_interrupted_mail_is_sent_after_its_lease(
    crashed_sweep, session_factory, gateways, time_machine
):
    time_machine.shift(ATTEMPT_LEASE)

    await deliver_due_mails(session_factory, gateways.mail)

    assert len(gateways.mail.mails) == 2


async def test_sweep_ends_after_its_timeout(two_due_mails, session_factory, time_machine):
    send_slowly = AsyncMock(side_effect=lambda *_arguments: time_machine.shift(SWEEP_TIMEOUT))

    await deliver_due_mails(session_factory, Mock(send_mail=send_slowly))

    assert send_slowly.call_count == 1
