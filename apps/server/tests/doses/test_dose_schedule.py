from datetime import datetime
from zoneinfo import ZoneInfo

import pytest

from tests.factories.medications import create_medication, edit_medication, save_dose
from tests.factories.observations import save_observation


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
    return (await member.get_json("doses"))["days"][1]


async def list_doses(member):
    return (await member.get_json("doses"))["doses"]


async def list_dose_ids(member):
    return [dose["observationId"] for dose in await list_doses(member)]


async def get_answered_slot_time(member):
    [dose] = await list_doses(member)
    scheduled_at = datetime.fromisoformat(dose["scheduledAt"])
    return scheduled_at.astimezone(ZoneInfo("America/New_York")).isoformat()


async def test_slots_are_in_time_order_in_the_circle_time_zone(owner, viewer, lasix):
    await create_medication(owner, name="Aspirin", dailyTimes=["12:00"])

    slots = (await get_today(viewer))["slots"]

    assert [(slot["medication"]["name"], slot["scheduledAt"]) for slot in slots] == [
        ("Lasix", "2026-06-10T12:00:00Z"),
        ("Aspirin", "2026-06-10T16:00:00Z"),
        ("Lasix", "2026-06-11T00:00:00Z"),
    ]


async def test_schedule_covers_yesterday_and_a_week_offline(owner):
    days = (await owner.get_json("doses"))["days"]

    assert [day["date"] for day in days] == [f"2026-06-{day:02}" for day in range(9, 17)]


@pytest.mark.parametrize(
    ("daily_times", "section"), [(["08:00"], "slots"), ([], "asNeededMedications")]
)
async def test_medication_appears_from_start_date_through_stop_date(owner, daily_times, section):
    await create_medication(
        owner, dailyTimes=daily_times, startDate="2026-06-11", stopDate="2026-06-12"
    )

    days = (await owner.get_json("doses"))["days"]

    assert [day["date"] for day in days if day[section]] == ["2026-06-11", "2026-06-12"]


async def test_medication_has_slots_only_on_its_weekdays(owner):
    await create_medication(owner, dailyTimes=["23:00"], weekdays=[7, 4])

    days = (await owner.get_json("doses"))["days"]

    assert [day["date"] for day in days if day["slots"]] == ["2026-06-11", "2026-06-14"]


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

    doses = await list_doses(owner)

    assert [(dose["authorName"], dose["observedAt"]) for dose in doses] == [
        ("Anna", "2026-06-11T00:20:00Z"),
        ("Maria", "2026-06-11T00:05:00Z"),
    ]


@pytest.mark.parametrize(
    ("item_code", "expected_outcome"),
    [
        ("medication_taken", "given"),
        ("medication_missed", "missed"),
        ("medication_refused", "refused"),
    ],
)
async def test_outcome_follows_the_item_code(owner, lasix, item_code, expected_outcome):
    await save_dose(owner, lasix, item_code)

    assert [dose["outcome"] for dose in await list_doses(owner)] == [expected_outcome]


async def test_dose_answers_its_own_slot_even_if_another_is_nearer(owner, lasix):
    await save_dose(owner, lasix, scheduledAt=format_june_time(10, "08:00"))

    assert await get_answered_slot_time(owner) == format_june_time(10, "08:00")


async def test_dose_answers_no_slot_of_another_medication(owner, lasix):
    await save_dose(owner, await create_medication(owner, name="Tylenol", dailyTimes=[]))

    assert [dose["scheduledAt"] for dose in await list_doses(owner)] == [None]


@pytest.mark.parametrize(
    ("daily_times", "observed_time", "expected_slot_time"),
    [
        (["08:00", "20:00"], (10, "09:30"), (10, "08:00")),
        (["08:00", "20:00"], (10, "14:00"), (10, "08:00")),
        (["08:00", "20:00"], (10, "18:00"), (10, "20:00")),
        (["08:00", "22:00"], (10, "00:30"), (9, "22:00")),
        (["08:00", "22:00"], (9, "00:30"), (8, "22:00")),
        (["08:00"], (10, "22:00"), (10, "08:00")),
        (["00:00", "12:00"], (10, "23:50"), (11, "00:00")),
    ],
)
async def test_dose_without_a_slot_answers_the_nearest_one_that_is_due(
    owner, daily_times, observed_time, expected_slot_time
):
    medication = await create_medication(owner, dailyTimes=daily_times)

    await save_dose(owner, medication, observedAt=format_june_time(*observed_time))

    assert await get_answered_slot_time(owner) == format_june_time(*expected_slot_time)


async def test_dose_stays_on_its_day_when_the_times_change(owner):
    medication = await create_medication(owner, dailyTimes=["08:00"])
    await save_dose(owner, medication, scheduledAt=format_june_time(10, "08:00"))

    await edit_medication(owner, medication, dailyTimes=["22:00"])

    assert await get_answered_slot_time(owner) == format_june_time(10, "22:00")


async def test_deleted_dose_is_not_listed(owner, lasix):
    dose = await save_dose(owner, lasix)

    await owner.delete(f"observations/{dose['id']}")

    assert await list_doses(owner) == []


async def test_dose_without_a_listed_medication_is_described_by_its_text(owner):
    await save_observation(owner, "medication_taken", valueText="evening pills")

    assert [dose["description"] for dose in await list_doses(owner)] == ["evening pills"]


async def test_sensitive_dose_needs_sensitive_access(owner, viewer):
    dose = await save_observation(owner, "medication_taken", sensitive=True)

    assert await list_dose_ids(owner) == [dose["id"]]
    assert await list_dose_ids(viewer) == []


async def test_doses_are_listed_since_yesterday(owner, lasix):
    doses = [
        await save_dose(owner, lasix, observedAt=format_june_time(day, "00:00"))
        for day in (10, 9, 8)
    ]

    assert await list_dose_ids(owner) == [doses[0]["id"], doses[1]["id"]]


async def test_each_medication_has_its_last_given_dose_however_old(owner, lasix):
    tylenol = await create_medication(owner, name="Tylenol", dailyTimes=[])
    tylenol_dose = await save_dose(owner, tylenol, observedAt=format_june_time(1, "10:00"))
    lasix_dose = await save_dose(owner, lasix, observedAt=format_june_time(3, "20:00"))
    await save_dose(owner, lasix, observedAt=format_june_time(3, "08:00"))

    assert await list_dose_ids(owner) == [lasix_dose["id"], tylenol_dose["id"]]


async def test_last_given_dose_is_neither_refused_nor_deleted(owner, lasix):
    given = await save_dose(owner, lasix, observedAt=format_june_time(1, "08:00"))
    deleted = await save_dose(owner, lasix, observedAt=format_june_time(2, "08:00"))
    await owner.delete(f"observations/{deleted['id']}")
    await save_dose(owner, lasix, "medication_refused", observedAt=format_june_time(3, "08:00"))

    assert await list_dose_ids(owner) == [given["id"]]


async def test_slot_window_starts_midway_from_the_previous_slot(owner, lasix):
    slots = (await get_today(owner))["slots"]

    assert [slot["windowStartsAt"] for slot in slots] == [
        "2026-06-10T06:00:00Z",
        "2026-06-10T18:00:00Z",
    ]
