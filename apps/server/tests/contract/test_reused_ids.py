import asyncio
from uuid import uuid4

import pytest

from tests.authorization.route_requests import create_records, send_request, serialize_request
from tests.authorization.routes import CIRCLE, ROUTES

CREATION_ROUTES = [
    route
    for route in ROUTES
    if route.path.startswith(CIRCLE) and "{new_id}" in serialize_request(route)
]


@pytest.mark.parametrize("route", CREATION_ROUTES, ids=str)
async def test_concurrent_replays_all_succeed(route, path_values, owner):
    values = path_values | {"new_id": uuid4()}

    responses = await asyncio.gather(
        *[send_request(owner, route, owner.circle_id, values) for _ in range(3)]
    )

    assert all(response.is_success for response in responses)


@pytest.mark.parametrize("route", CREATION_ROUTES, ids=str)
async def test_only_one_of_two_circles_gets_a_contested_id(route, members):
    contested_id = {"new_id": uuid4()}
    requests = []
    for owner in [await members.create_owner(), await members.create_owner()]:
        record_ids = await create_records(route, members, owner, owner)
        requests.append(send_request(owner, route, owner.circle_id, record_ids | contested_id))

    responses = await asyncio.gather(*requests)

    assert sorted(response.status_code // 100 for response in responses) == [2, 4]
