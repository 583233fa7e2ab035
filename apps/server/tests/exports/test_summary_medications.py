import pytest

from tests.factories.exports import get_summary_text
from tests.factories.medications import create_medication, save_dose
from tests.factories.observations import save_observation


@pytest.fixture
async def lantus(owner):
    return await create_medication(owner, name="Lantus", dose="18 units", dailyTimes=["21:00"])


async def test_medication_shows_its_schedule_and_dose_counts(owner):
    lasix = await create_medication(owner)
    await save_dose(owner, lasix, observedAt="2026-07-16T20:00:00-04:00")
    await save_dose(owner, lasix, "medication_missed", observedAt="2026-07-17T08:00:00-04:00")

    text = await get_summary_text(owner)

    assert text.endswith("Lasix 40 mg, daily at 8 AM, 8 PM 1 given, 1 missed")


async def test_past_slots_without_a_dose_are_counted(owner, lantus):
    await save_dose(owner, lantus, observedAt="2026-07-13T21:00:00-04:00")

    assert "1 given, 3 not logged" in await get_summary_text(owner)


async def test_repeated_dose_hides_no_unlogged_slot(owner, lantus):
    await save_dose(owner, lantus, observedAt="2026-07-15T21:00:00-04:00")
    await save_dose(owner, lantus, observedAt="2026-07-15T21:10:00-04:00")

    assert "2 given, 1 not logged" in await get_summary_text(owner)


async def test_dose_after_midnight_answers_the_evening_slot(owner, lantus):
    await save_dose(owner, lantus, observedAt="2026-07-15T21:00:00-04:00")
    await save_dose(owner, lantus, observedAt="2026-07-17T00:30:00-04:00")

    assert "not logged" not in (await get_summary_text(owner)).partition("Lantus")[2]


async def test_slots_from_before_a_medication_was_listed_are_not_counted(owner, lantus):
    assert "daily at 9 PM None logged" in await get_summary_text(owner)


async def test_doses_of_a_removed_medication_are_counted(owner, lantus):
    await save_dose(owner, lantus)
    (await owner.delete(f"medications/{lantus['id']}")).raise_for_status()

    assert "Lantus Not linked to a current medication 1 given" in await get_summary_text(owner)


async def test_doses_without_a_medication_are_counted(owner):
    await save_observation(owner, "medication_taken", valueText="cough syrup")

    assert "Other doses Not linked to a current medication 1 given" in await get_summary_text(owner)


async def test_weekly_medication_names_its_days(owner):
    await create_medication(owner, dailyTimes=["08:30"], weekdays=[1, 7])

    assert "Lasix 40 mg, Mon, Sun at 8:30 AM" in await get_summary_text(owner)


async def test_medication_stopped_within_the_period_is_marked(owner):
    await create_medication(owner, dailyTimes=[], stopDate="2026-07-12")

    assert "Lasix 40 mg, as needed · stopped Jul 12" in await get_summary_text(owner)


async def test_medication_stopped_before_the_period_is_left_out(owner):
    await create_medication(owner, stopDate="2026-07-10")

    assert "Lasix" not in await get_summary_text(owner)
