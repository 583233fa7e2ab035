from dataclasses import replace

import httpx
import pytest

from kithnote.exports import csv_table, record
from tests.factories.exports import get_csv_rows, get_resources
from tests.factories.observations import (
    build_blood_pressure_rows,
    build_row,
    format_time_ago,
    save_rows,
)


@pytest.fixture(autouse=True)
def set_smallest_batch_size(monkeypatch):
    monkeypatch.setattr(record, "BATCH_SIZE", 1)


async def test_batches_give_every_entry_once_and_oldest_first(owner):
    rows = [
        build_row("heart_rate", 70 + days, observedAt=format_time_ago(days=days))
        for days in range(3)
    ]
    await save_rows(owner, *rows)

    assert [row["Value"] for row in await get_csv_rows(owner)] == ["72", "71", "70"]


async def test_blood_pressure_stays_one_panel_at_a_batch_boundary(owner):
    await save_rows(owner, *build_blood_pressure_rows(120, 80))

    [panel] = await get_resources(owner, "Observation")

    assert [half["valueQuantity"]["value"] for half in panel["component"]] == [120, 80]


async def test_failure_while_rendering_is_an_error_and_not_a_short_file(app, owner, monkeypatch):
    await save_rows(owner, build_row("heart_rate", 70))
    monkeypatch.delattr(csv_table, "_build_row")
    transport = httpx.ASGITransport(app, raise_app_exceptions=False)

    async with httpx.AsyncClient(transport=transport, base_url="http://testserver") as client:
        response = await replace(owner, client=client).get("export?format=csv")

    assert response.json()["code"] == "internal_error"
