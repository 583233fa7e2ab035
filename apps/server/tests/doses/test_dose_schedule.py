from datetime import datetime

import pytest

from tests.factories.medications import create_medication, edit_medication, save_dose


def format_june_time(day, local_time):
    """Format a time in the circle's zone, New York. The tests run late on June 10."""
    return f"2026-06-{day:02}T{local_time}:00-04:00"


@pytest.fixture(autouse=True)
def set_clock(time_machine):
    time_machine.move_to(datetime.fromisoformat(format_june_time(10, "23:55")))


@pytest.fixture
async def lasix(owner):
    return await create_medication(owner, name="Lasix", dailyTimes=["08:00", "20:00"])


async def get_today(member):
    schedule = await member.get_json("doses")
    return next(day for day in schedule["days"] if day["date"] == schedule["today"])


async def list_answered_slots(member):
    days = (await member.get_json("doses"))["days"]
    return [
        f"{day['date']} {slot['localTime']}"
        for day in days
        for slot in day["slots"]
        if slot["doses"]
    ]


async def test_slots_are_in_time_order_in_the_circle_time_zone(owner, viewer, lasix):
    await create_medication(owner, name="Aspirin", dailyTimes=["12:00"])

    slots = (await get_today(viewer))["slots"]

    assert [(slot["medicationName"], slot["scheduledAt"], slot["outcome"]) for slot in slots] == [
        ("Lasix", "2026-06-10T12:00:00Z", None),
        ("Aspirin", "2026-06-10T16:00:00Z", None),
        ("Lasix", "2026-06-11T00:00:00Z", None),
    ]


async def test_schedule_covers_yesterday_and_a_week_offline(owner):
    days = (await owner.get_json("doses"))["days"]

    assert [day["date"] for day in days] == [f"2026-06-{day:02}" for day in range(9, 17)]


@pytest.mark.parametrize(("daily_times", "section"), [(["08:00"], "slots"), ([], "asNeeded")])
async def test_medication_appears_from_start_date_through_stop_date(owner, daily_times, section):
    await create_medication(
        owner, dailyTimes=daily_times, startDate="2026-06-11", stopDate="2026-06-12"
    )

    days = (await owner.get_json("doses"))["days"]

    assert [day["date"] for day in days if day[section]] == ["2026-06-11", "2026-06-12"]


async def test_removed_medication_has_no_slots(owner, lasix):
    await owner.delete(f"medications/{lasix['id']}")

    assert (await get_today(owner))["slots"] == []


@pytest.mark.parametrize(
    ("day", "expected_utc_times"),
    [("2026-03-08", ["06:30", "07:30", "12:00"]), ("2025-11-02", ["05:30", "07:30", "13:00"])],
)
async def test_clock_change_neither_skips_nor_repeats_a_slot(
    owner, time_machine, day, expected_utc_times
):
    time_machine.move_to(datetime.fromisoformat(f"{day}T15:00:00Z"))
    await create_medication(owner, dailyTimes=["01:30", "02:30", "08:00"])

    slots = (await get_today(owner))["slots"]

    assert [slot["scheduledAt"] for slot in slots] == [
        f"{day}T{utc_time}:00Z" for utc_time in expected_utc_times
    ]


async def test_second_dose_is_saved_and_both_show_who_and_when(owner, contributor, lasix):
    scheduled_at = format_june_time(10, "20:00")
    for member, local_time in [(contributor, "20:05"), (owner, "20:20")]:
        observed_at = format_june_time(10, local_time)
        await save_dose(member, lasix, scheduledAt=scheduled_at, observedAt=observed_at)

    doses = (await get_today(owner))["slots"][1]["doses"]

    assert [(dose["authorName"], dose["localTime"]) for dose in doses] == [
        ("Anna", "20:20"),
        ("Maria", "20:05"),
    ]


@pytest.mark.parametrize(
    ("item_codes", "expected_outcome"),
    [
        (["medication_missed"], "missed"),
        (["medication_missed", "medication_refused"], "refused"),
        (["medication_refused", "medication_taken"], "given"),
        (["medication_taken", "medication_missed"], "given"),
    ],
)
async def test_slot_outcome_is_given_or_else_the_newest(owner, lasix, item_codes, expected_outcome):
    for item_code in item_codes:
        await save_dose(owner, lasix, item_code)

    assert (await get_today(owner))["slots"][1]["outcome"] == expected_outcome


async def test_dose_answers_its_own_slot_even_if_another_is_nearer(owner, lasix):
    await save_dose(owner, lasix, scheduledAt=format_june_time(10, "08:00"))

    assert await list_answered_slots(owner) == ["2026-06-10 08:00"]


async def test_dose_answers_no_slot_of_another_medication(owner, lasix):
    await save_dose(owner, await create_medication(owner, name="Tylenol", dailyTimes=[]))

    assert await list_answered_slots(owner) == []


@pytest.mark.parametrize(
    ("daily_times", "observed_at", "expected_slots"),
    [
        (["08:00", "20:00"], format_june_time(10, "09:30"), ["2026-06-10 08:00"]),
        (["08:00", "20:00"], format_june_time(10, "14:00"), ["2026-06-10 08:00"]),
        (["08:00", "20:00"], format_june_time(10, "18:00"), ["2026-06-10 20:00"]),
        (["08:00", "22:00"], format_june_time(10, "00:30"), ["2026-06-09 22:00"]),
        (["08:00", "22:00"], format_june_time(9, "00:30"), []),
        (["08:00"], format_june_time(10, "22:00"), ["2026-06-10 08:00"]),
        (["00:00", "12:00"], format_june_time(10, "23:50"), ["2026-06-11 00:00"]),
    ],
)
async def test_dose_without_a_slot_answers_the_nearest_one_that_is_due(
    owner, daily_times, observed_at, expected_slots
):
    medication = await create_medication(owner, dailyTimes=daily_times)

    await save_dose(owner, medication, observedAt=observed_at)

    assert await list_answered_slots(owner) == expected_slots


async def test_dose_stays_on_its_day_when_the_times_change(owner):
    medication = await create_medication(owner, dailyTimes=["08:00"])
    await save_dose(owner, medication, scheduledAt=format_june_time(10, "08:00"))

    await edit_medication(owner, medication, dailyTimes=["22:00"])

    assert await list_answered_slots(owner) == ["2026-06-10 22:00"]


async def test_deleted_dose_answers_no_slot(owner, lasix):
    dose = await save_dose(owner, lasix)

    await owner.delete(f"observations/{dose['id']}")

    assert await list_answered_slots(owner) == []


async def test_as_needed_medication_lists_doses_since_yesterday(owner):
    tylenol = await create_medication(owner, name="Tylenol", dailyTimes=[])
    for day in (8, 9, 10):
        await save_dose(owner, tylenol, observedAt=format_june_time(day, "23:00"))

    [as_needed] = (await get_today(owner))["asNeeded"]

    assert [dose["localDate"] for dose in as_needed["doses"]] == ["2026-06-10", "2026-06-09"]


async def test_each_medication_has_its_last_given_dose_however_old(owner, lasix):
    tylenol = await create_medication(owner, name="Tylenol", dailyTimes=[])
    tylenol_dose = await save_dose(owner, tylenol, observedAt=format_june_time(1, "10:00"))
    lasix_dose = await save_dose(owner, lasix, observedAt=format_june_time(9, "23:50"))
    await save_dose(owner, lasix, observedAt=format_june_time(9, "08:00"))

    last_given_doses = (await owner.get_json("doses"))["lastGivenDoses"]

    assert last_given_doses[lasix["id"]]["observationId"] == lasix_dose["id"]
    assert last_given_doses[tylenol["id"]]["observationId"] == tylenol_dose["id"]


async def test_last_given_dose_is_neither_refused_nor_deleted(owner, lasix):
    given = await save_dose(owner, lasix)
    deleted = await save_dose(owner, lasix)
    await owner.delete(f"observations/{deleted['id']}")
    await save_dose(owner, lasix, "medication_refused")

    last_given_doses = (await owner.get_json("doses"))["lastGivenDoses"]

    assert last_given_doses[lasix["id"]]["observationId"] == given["id"]


async def test_slot_window_starts_midway_from_the_previous_slot(owner, lasix):
    slots = (await get_today(owner))["slots"]

    assert [slot["windowStartsAt"] for slot in slots] == [
        "2026-06-10T06:00:00Z",
        "2026-06-10T18:00:00Z",
    ]
