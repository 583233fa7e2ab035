from datetime import UTC, datetime, timedelta
from uuid import uuid4

from kithnote.catalog.service import ITEMS_BY_CODE


def format_time_ago(**duration):
    return (datetime.now(UTC) - timedelta(**duration)).isoformat()


def build_row(item_code, value_number=None, **overrides):
    return {
        "id": str(uuid4()),
        "category": ITEMS_BY_CODE[item_code].category,
        "itemCode": item_code,
        "valueNumber": value_number,
        "observedAt": format_time_ago(),
        **overrides,
    }


def build_blood_pressure_rows(systolic, diastolic, **overrides):
    overrides = {"observedAt": format_time_ago(), **overrides}
    return [
        build_row("blood_pressure_systolic", systolic, **overrides),
        build_row("blood_pressure_diastolic", diastolic, **overrides),
    ]


async def post_rows(member, *rows, **body):
    return await member.post("observations", json={"observations": rows, **body})


async def save_rows(member, *rows, **body):
    return (await post_rows(member, *rows, **body)).raise_for_status().json()


async def save_observation(member, item_code, value_number=None, **overrides):
    body = await save_rows(member, build_row(item_code, value_number, **overrides))
    return body["observations"][0]


async def edit_rows(member, *rows):
    return await member.patch("observations", json={"observations": rows})


async def edit_observation(member, observation, **changes):
    return await edit_rows(member, observation | changes)


def list_field_errors(response):
    return [(error["row"], error["field"], error["code"]) for error in response.json()["errors"]]
