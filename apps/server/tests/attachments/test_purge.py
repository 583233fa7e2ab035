from datetime import UTC, datetime

import pytest
from sqlalchemy.exc import OperationalError
from sqlalchemy.ext.asyncio import AsyncSession

from kithnote.attachments.models import StoredImage
from kithnote.attachments.tasks import UPLOAD_GRACE_PERIOD, purge_orphaned_images
from kithnote.observations.models import DELETED_RETENTION
from kithnote.observations.tasks import purge_deleted_observations
from tests.factories.attachments import (
    attach_photo,
    get_attachment_path,
    list_stored_files,
    post_photo,
)
from tests.factories.medications import create_medication, save_dose


@pytest.fixture
def run_purge(session_factory, settings, time_machine):
    async def run_after_grace_period():
        time_machine.move_to(datetime.now(UTC) + UPLOAD_GRACE_PERIOD)
        await purge_orphaned_images(session_factory, settings.upload_directory)

    return run_after_grace_period


async def test_only_the_files_of_a_deleted_photo_are_purged(
    contributor, observation, attachment, settings, run_purge
):
    expected_files = list_stored_files(settings)
    await contributor.delete(get_attachment_path(await attach_photo(contributor, observation)))

    await run_purge()

    assert sorted(list_stored_files(settings)) == sorted(expected_files)


async def test_files_are_purged_with_their_observation(
    owner, observation, attachment, session_factory, settings, time_machine, run_purge
):
    await owner.delete(f"observations/{observation['id']}")
    time_machine.move_to(datetime.now(UTC) + DELETED_RETENTION)
    await purge_deleted_observations(session_factory)

    await run_purge()

    assert list_stored_files(settings) == []


@pytest.mark.parametrize("deleted_path", ["", "/me"], ids=["circle", "account"])
async def test_files_are_purged_with_their_circle(owner, settings, run_purge, deleted_path):
    await attach_photo(owner, await save_dose(owner, await create_medication(owner)))
    (await owner.delete(deleted_path)).raise_for_status()

    await run_purge()

    assert list_stored_files(settings) == []


async def test_files_of_a_failed_commit_are_purged(
    contributor, observation, settings, monkeypatch, run_purge
):
    commit = AsyncSession.commit

    async def fail_once_files_exist(session):
        if list_stored_files(settings):
            raise OperationalError("COMMIT", None, ConnectionError())
        await commit(session)

    monkeypatch.setattr(AsyncSession, "commit", fail_once_files_exist)
    response = await post_photo(contributor, observation)

    await run_purge()

    assert response.status_code == 503
    assert list_stored_files(settings) == []


async def test_upload_in_progress_is_not_purged(session_factory, settings):
    stored_image = StoredImage()
    async with session_factory.begin() as session:
        session.add(stored_image)

    await purge_orphaned_images(session_factory, settings.upload_directory)

    async with session_factory() as session:
        assert await session.get(StoredImage, stored_image.id) is not None
