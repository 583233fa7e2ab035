import pytest

from tests.factories.attachments import attach_photo
from tests.factories.observations import save_observation


@pytest.fixture
async def observation(contributor):
    return await save_observation(contributor, "rash")


@pytest.fixture
async def attachment(contributor, observation):
    return await attach_photo(contributor, observation)
