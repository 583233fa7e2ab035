import pytest

from tests.authorization.route_requests import create_records


@pytest.fixture
def settings(settings):
    """A rate limit would keep most requests from their handler."""
    return settings.model_copy(update={"rate_limit_multiplier": 1_000_000})


@pytest.fixture
async def path_values(route, members, owner):
    """The value of each placeholder in `route` that stands for an existing record."""
    record_ids = await create_records(route, members, owner, owner)
    values = {"circle_id": owner.circle_id, "variant": "full", **record_ids}
    return {name: str(value) for name, value in values.items()}
