import pytest


@pytest.fixture
async def owner(members):
    return await members.create_owner("Anna", conditions=["heart_failure"])
