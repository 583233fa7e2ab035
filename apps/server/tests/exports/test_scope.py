import pytest

from kithnote.circles.models import Role
from tests.factories.exports import download_export, get_csv_rows, get_summary_text, read_text
from tests.factories.observations import format_time_ago, save_observation

for_each_format = pytest.mark.parametrize("export_format", ["pdf", "csv", "fhir"])


@for_each_format
async def test_sensitive_entry_is_left_out_by_default(owner, export_format):
    await save_observation(owner, "fall", valueText="in the shower", sensitive=True)

    text = read_text(await download_export(owner, export_format))

    assert "shower" not in text
    assert "Sensitive entries, if any, are not included." in text


@for_each_format
async def test_member_with_access_can_include_sensitive_entries(owner, members, export_format):
    doctor = await members.add_member(owner.circle_id, Role.VIEWER, sensitive_access=True)
    await save_observation(owner, "fall", valueText="in the shower", sensitive=True)

    text = read_text(await download_export(doctor, export_format, includeSensitive=True))

    assert "in the shower" in text
    assert "Sensitive entries, if any, are included." in text


@for_each_format
async def test_member_without_access_cannot_include_sensitive_entries(owner, viewer, export_format):
    await save_observation(owner, "fall", valueText="in the shower", sensitive=True)

    text = read_text(await download_export(viewer, export_format, includeSensitive=True))

    assert "shower" not in text
    assert "Sensitive entries, if any, are not included." in text


async def test_excluded_sensitive_entries_change_nothing_in_the_summary(owner, contributor):
    await save_observation(owner, "weight", 70, observedAt=format_time_ago(days=1))
    expected_text = await get_summary_text(owner)

    await save_observation(contributor, "weight", 75, sensitive=True)
    await save_observation(contributor, "cough", observedAt=format_time_ago(days=9), sensitive=True)

    assert await get_summary_text(owner) == expected_text


@for_each_format
async def test_deleted_entry_is_left_out(owner, export_format):
    fall = await save_observation(owner, "fall")
    (await owner.delete(f"observations/{fall['id']}")).raise_for_status()

    assert "Fall" not in read_text(await download_export(owner, export_format))


async def test_range_spans_whole_local_days_including_the_rest_of_today(owner, time_machine):
    time_machine.move_to("2026-07-17T23:30:00-04:00")
    for observed_at in ["2026-07-10T23:59", "2026-07-11T00:00", "2026-07-17T23:59"]:
        await save_observation(owner, "cough", observedAt=f"{observed_at}:00-04:00")

    rows = await get_csv_rows(owner, rangeDays=7)

    assert [(row["Date"], row["Time"]) for row in rows] == [
        ("2026-07-11", "00:00"),
        ("2026-07-17", "23:59"),
    ]


async def test_table_defaults_to_the_whole_record(owner):
    await save_observation(owner, "cough", observedAt=format_time_ago(days=400))

    assert len(await get_csv_rows(owner)) == 1


@pytest.mark.parametrize(
    ("export_format", "media_type", "file_name"),
    [
        ("pdf", "application/pdf", "visit-summary.pdf"),
        ("csv", "text/csv; charset=utf-8", "care-record.csv"),
        ("fhir", "application/fhir+json", "care-record.json"),
    ],
)
async def test_export_is_a_named_download(viewer, export_format, media_type, file_name):
    response = await download_export(viewer, export_format)

    assert response.headers["content-type"] == media_type
    assert response.headers["content-disposition"] == f'attachment; filename="{file_name}"'


async def test_non_member_cannot_export(non_member):
    response = await non_member.get("export", params={"format": "csv"})

    assert response.status_code == 404


async def test_non_member_cannot_create_a_summary(non_member):
    response = await non_member.post("visit-summary", json={"rangeDays": 7})

    assert response.status_code == 404


@pytest.mark.parametrize(
    ("params", "field"),
    [
        ({"format": "xlsx"}, "format"),
        ({"format": "csv", "rangeDays": 0}, "rangeDays"),
        ({"format": "pdf", "rangeDays": 367}, "rangeDays"),
    ],
)
async def test_invalid_parameter_is_named(owner, params, field):
    response = await owner.get("export", params=params)

    assert [error["field"] for error in response.json()["errors"]] == [field]
