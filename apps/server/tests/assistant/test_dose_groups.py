import pytest

from tests.factories.medications import create_medication
from tests.factories.messages import send_text


@pytest.fixture(autouse=True)
async def medications(owner):
    await create_medication(owner, name="Lasix", dailyTimes=["08:00"])
    await create_medication(owner, name="Metformin", dailyTimes=["08:00", "18:00"])
    await create_medication(owner, name="Lantus", dailyTimes=["22:00"])
    await create_medication(owner, name="Methotrexate", dailyTimes=["08:00"], weekdays=[1])


async def list_drafted_doses(member, text):
    drafts = (await send_text(member, text))["observations"]
    return [(draft["itemCode"], draft["medicationName"]) for draft in drafts]


@pytest.mark.parametrize("text", ["gave her morning pills", "AM meds given"])
async def test_group_gives_a_dose_for_each_medication_due_then(owner, text):
    assert await list_drafted_doses(owner, text) == [
        ("medication_taken", "Lasix"),
        ("medication_taken", "Metformin"),
    ]


async def test_group_covers_only_the_nearest_scheduled_time(owner):
    doses = await list_drafted_doses(owner, "gave her evening pills yesterday at 6pm")

    assert doses == [("medication_taken", "Metformin")]


async def test_medication_with_its_own_outcome_is_left_out_of_the_group(owner):
    doses = await list_drafted_doses(owner, "Gave her morning pills. She refused the Lasix.")

    assert doses == [("medication_taken", "Metformin"), ("medication_refused", "Lasix")]


@pytest.mark.parametrize(
    "text", ["gave her pills", "took some of her morning pills", "gave her afternoon pills"]
)
async def test_dose_stays_unnamed_if_its_medications_are_uncertain(owner, text):
    assert await list_drafted_doses(owner, text) == [("medication_taken", None)]
