from datetime import UTC, datetime, timedelta

import pytest

from kithnote.auth.models import AuthSession
from kithnote.observations.models import Observation
from kithnote.rate_limits.models import RateLimitCounter
from kithnote.worker import build_periodic_jobs
from tests.factories.attachments import list_stored_files
from tests.factories.database import count_rows
from tests.factories.messages import send_text
from tests.factories.observations import save_observation
from tests.factories.records import create_entry


@pytest.fixture
def run_job_after(settings, gateways, session_factory, time_machine):
    async def run_job(job_name, **duration):
        time_machine.move_to(datetime.now(UTC) + timedelta(**duration))
        await build_periodic_jobs(settings, gateways)[job_name].run(session_factory)

    return run_job


@pytest.mark.parametrize(("hours", "expected_count"), [(23, 1), (25, 0)])
async def test_draft_is_purged_after_24_hours(
    run_job_after, session_factory, owner, hours, expected_count
):
    await send_text(owner, "Her weight was 71.4 kg")

    await run_job_after("purge_expired_drafts", hours=hours)

    assert await count_rows(session_factory, Observation) == expected_count


@pytest.mark.parametrize(("days", "expected_count"), [(29, 1), (31, 0)])
async def test_deleted_observation_is_purged_after_30_days(
    run_job_after, session_factory, owner, days, expected_count
):
    entry = await create_entry(owner)
    await owner.delete(f"observations/{entry.observation['id']}")

    await run_job_after("purge_deleted_observations", days=days)

    assert await count_rows(session_factory, Observation) == expected_count


@pytest.mark.parametrize("job_name", ["purge_expired_drafts", "purge_deleted_observations"])
async def test_saved_observation_is_never_purged(run_job_after, session_factory, owner, job_name):
    await save_observation(owner, "heart_rate", 72)

    await run_job_after(job_name, days=3650)

    assert await count_rows(session_factory, Observation) == 1


@pytest.mark.usefixtures("owner")
@pytest.mark.parametrize(("days", "expected_count"), [(89, 1), (91, 0)])
async def test_unused_session_is_purged_after_90_days(
    run_job_after, session_factory, days, expected_count
):
    await run_job_after("purge_expired_credentials", days=days)

    assert await count_rows(session_factory, AuthSession) == expected_count


@pytest.mark.parametrize(("minutes", "expected_count"), [(59, 1), (61, 0)])
async def test_counter_is_purged_after_its_window(
    run_job_after, session_factory, owner, minutes, expected_count
):
    await owner.post("/support", json={"message": "Hello"})

    await run_job_after("purge_expired_counters", minutes=minutes)

    assert await count_rows(session_factory, RateLimitCounter) == expected_count


async def test_failed_concern_mail_is_retried(run_job_after, gateways, owner, viewer):
    gateways.mail.is_available = False
    await save_observation(owner, "heart_rate", 150)
    gateways.mail.is_available = True

    await run_job_after("deliver_due_mails", hours=1)

    assert [mail.recipient for mail in gateways.mail.mails] == [viewer.email]


async def test_failed_push_is_retried(run_job_after, gateways, owner, viewer):
    gateways.push.is_available = False
    await save_observation(owner, "heart_rate", 150)
    gateways.push.is_available = True

    await run_job_after("deliver_due_notifications", hours=1)

    assert [push.user_id for push in gateways.push.pushes] == [viewer.user_id]


async def test_photos_of_a_deleted_circle_are_purged(run_job_after, settings, owner):
    await create_entry(owner)
    await owner.delete()

    await run_job_after("purge_orphaned_images", minutes=15)

    assert list_stored_files(settings) == []
