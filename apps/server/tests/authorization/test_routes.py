from uuid import uuid4

import pytest

from tests.authorization.route_requests import (
    ENTRY_ID_NAMES,
    create_records,
    find_id_names,
    get_entry_ids,
    send_request,
)
from tests.authorization.routes import ALLOWED, CIRCLE, ROUTES
from tests.factories.records import create_entry

RECORD_ROUTES = [row for row in ROUTES if row.path.startswith(CIRCLE) and find_id_names(row)]
ENTRY_ROUTES = [row for row in ROUTES if find_id_names(row) & ENTRY_ID_NAMES]


async def get_response(member, route, record_ids):
    response = await send_request(member, route, member.circle_id, record_ids)
    return response.status_code, response.content


def build_unknown_ids(route):
    return {name: uuid4() for name in find_id_names(route)}


def test_every_route_has_a_row(app):
    paths = app.openapi()["paths"]

    served_routes = {f"{method.upper()} {path}" for path in paths for method in paths[path]}

    assert served_routes == set(map(str, ROUTES))


@pytest.mark.parametrize("route", ROUTES, ids=str)
async def test_route_admits_only_the_listed_callers(
    route, members, client, non_member, viewer, contributor, owner
):
    callers = zip(route.outcomes, [client, non_member, viewer, contributor, owner], strict=True)
    outcomes = {}

    for caller_name, caller in callers:
        author = contributor if caller is contributor else owner
        record_ids = await create_records(route, members, owner, author)
        response = await send_request(caller, route, owner.circle_id, record_ids)
        outcomes[caller_name] = ALLOWED if response.is_success else response.json()["code"]

    assert outcomes == route.outcomes


@pytest.mark.parametrize("route", RECORD_ROUTES, ids=str)
async def test_record_of_another_circle_is_treated_as_unknown(route, members, owner):
    other_owner = await members.create_owner("Sam")
    record_ids = await create_records(route, members, other_owner, other_owner)

    response = await get_response(owner, route, record_ids)

    assert response == await get_response(owner, route, build_unknown_ids(route))


@pytest.mark.parametrize("route", ENTRY_ROUTES, ids=str)
async def test_hidden_record_is_treated_as_unknown(route, owner, contributor):
    record_ids = get_entry_ids(await create_entry(owner, sensitive=True))

    response = await get_response(contributor, route, record_ids)

    assert response == await get_response(contributor, route, build_unknown_ids(route))
