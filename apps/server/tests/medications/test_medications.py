from datetime import UTC, datetime

import pytest

from kithnote.circles.models import Circle
from kithnote.medications import service
from tests.factories.medications import build_medication, create_medication, edit_medication


async def test_viewer_reads_the_medication_that_a_contributor_added(contributor, viewer):
    fields = build_medication(weekdays=[1, 4], startDate="2020-01-05", stopDate=None)

    await contributor.post("medications", json=fields)

    assert await viewer.list_items("medications") == [fields | {"status": "active"}]


async def test_viewer_cannot_add_a_medication(viewer):
    assert (await viewer.post("medications", json=build_medication())).status_code == 403


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
async def test_viewer_cannot_change_a_medication(owner, viewer, method):
    medication = await create_medication(owner)

    response = await viewer.request(method, f"medications/{medication['id']}", json=medication)

    assert response.status_code == 403


@pytest.mark.parametrize("path", ["medications", "allergies", "doses"])
async def test_non_member_reads_nothing(non_member, path):
    assert (await non_member.get(path)).status_code == 404


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
async def test_medication_of_another_circle_is_not_found(owner, members, method):
    medication = await create_medication(await members.create_owner())

    response = await owner.request(method, f"medications/{medication['id']}", json=medication)

    assert response.json()["code"] == "medication_not_found"


async def test_id_from_another_circle_is_a_conflict(owner, members):
    medication = await create_medication(await members.create_owner())

    assert (await owner.post("medications", json=medication)).json()["code"] == "id_in_use"


async def test_replayed_creation_undoes_no_edit(owner, contributor):
    medication = await create_medication(owner, dose="40 mg")
    await edit_medication(contributor, medication, dose="20 mg")

    await create_medication(owner, **medication)

    assert [item["dose"] for item in await owner.list_items("medications")] == ["20 mg"]


async def test_replayed_creation_revives_no_removed_medication(owner, contributor):
    medication = await create_medication(owner)
    await contributor.delete(f"medications/{medication['id']}")

    await create_medication(owner, **medication)

    assert await owner.list_items("medications") == []


async def test_daily_times_are_sorted_and_unique(owner):
    medication = await create_medication(owner, dailyTimes=["20:00", "08:00:00", "08:00"])

    assert medication["dailyTimes"] == ["08:00", "20:00"]


@pytest.mark.parametrize(
    ("overrides", "expected_field"),
    [
        ({"name": " "}, "name"),
        ({"dailyTimes": ["25:00"]}, "dailyTimes"),
        ({"dailyTimes": ["08:00", "09:00+02:00"]}, "dailyTimes"),
        ({"weekdays": []}, "weekdays"),
        ({"weekdays": [0]}, "weekdays"),
        ({"startDate": "2026-03-02", "stopDate": "2026-03-01"}, "stopDate"),
    ],
)
async def test_invalid_field_is_named(owner, overrides, expected_field):
    response = await owner.post("medications", json=build_medication(**overrides))

    assert [error["field"] for error in response.json()["errors"]] == [expected_field]


async def test_medication_count_is_limited(owner, monkeypatch):
    monkeypatch.setattr(service, "MAX_MEDICATION_COUNT", 1)
    await create_medication(owner)

    response = await owner.post("medications", json=build_medication())

    assert response.json()["code"] == "too_many_medications"


@pytest.mark.parametrize(
    ("dates", "expected_status"),
    [
        ({"startDate": "2026-06-11"}, "upcoming"),
        ({"startDate": "2026-06-10", "stopDate": "2026-06-10"}, "active"),
        ({"stopDate": "2026-06-09"}, "stopped"),
    ],
)
async def test_status_follows_the_day_in_the_circle(owner, time_machine, dates, expected_status):
    time_machine.move_to(datetime(2026, 6, 11, 2, tzinfo=UTC))

    assert (await create_medication(owner, **dates))["status"] == expected_status


async def test_active_medications_exclude_stopped_and_upcoming_ones(owner, session_factory):
    await create_medication(owner, name="Lasix")
    await create_medication(owner, name="Amoxicillin", stopDate="2020-01-01")
    await create_medication(owner, name="Donepezil", startDate="2100-01-01")

    async with session_factory() as session:
        circle = await session.get(Circle, owner.circle_id)
        medications = await service.list_active_medications(session, circle)

    assert [medication.name for medication in medications] == ["Lasix"]
