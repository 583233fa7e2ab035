"""Schemathesis generates valid and invalid requests for every route from openapi.json."""

import os
from pathlib import Path

import hypothesis
import pytest
import requests
import schemathesis
from hypothesis import HealthCheck, Phase, strategies
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance

from tests.authorization.route_requests import PLACEHOLDER_PATTERN
from tests.authorization.routes import ROUTES

EXAMPLE_COUNT = int(os.environ.get("CONTRACT_EXAMPLE_COUNT", 10))
SCHEMA = schemathesis.openapi.from_path(Path(__file__).parents[2] / "openapi.json")


def build_case_strategy(route, path_values):
    operation = SCHEMA[route.path][route.method]
    path_parameters = {name: path_values[name] for name in PLACEHOLDER_PATTERN.findall(route.path)}
    has_input = operation.query or operation.body
    modes = schemathesis.GenerationMode if has_input else [schemathesis.GenerationMode.POSITIVE]
    return strategies.one_of(
        operation.as_strategy(mode, path_parameters=path_parameters, headers={"Authorization": ""})
        for mode in modes
    )


async def send_case(member, case):
    """Send `case` on the test's event loop, to which the app's connection pools belong."""
    request = requests.Request(**case.as_transport_kwargs(base_url="http://testserver")).prepare()
    headers = {"Content-Type": request.headers.get("Content-Type", "")}
    return await member.request(request.method, request.path_url, headers, content=request.body)


@pytest.mark.parametrize("route", ROUTES, ids=str)
@hypothesis.settings(
    max_examples=EXAMPLE_COUNT,
    derandomize=True,
    deadline=None,
    # Requests change the database, so shrinking could not reproduce a failure.
    phases=[Phase.generate],
    suppress_health_check=list(HealthCheck),
)
@hypothesis.given(data=strategies.data())
async def test_generated_request_gets_a_documented_response(route, path_values, owner, data):
    case = data.draw(build_case_strategy(route, path_values))

    response = await send_case(owner, case)

    case.validate_response(response, checks=[not_a_server_error, response_schema_conformance])
