import pytest

from tests.factories.medications import create_medication, save_dose
from tests.factories.messages import get_reply_text, send_text
from tests.factories.observations import save_observation

THIS_MORNING = "2026-03-18T08:00-04:00"


@pytest.fixture
async def metformin(owner):
    return await create_medication(owner, name="Metformin", dailyTimes=["08:00", "14:00"])


@pytest.fixture
async def lantus(owner):
    return await create_medication(owner, name="Lantus", dose="18 units", dailyTimes=["21:00"])


async def test_answer_leads_with_the_dose_that_is_not_recorded(owner, metformin, lantus):
    await save_dose(owner, metformin, observedAt=THIS_MORNING)

    assert await get_reply_text(owner, "Has she had her pills?") == (
        "Not recorded:\n• Metformin, due today at 2:00 PM\n"
        "Due later:\n• Lantus, due today at 9:00 PM\n"
        "Recorded:\n• Metformin given today at 8:00 AM, logged by you"
    )


@pytest.mark.parametrize(
    "question", ["did she get her evening pills", "What meds are due tonight?"]
)
async def test_part_of_the_day_leaves_out_the_other_doses(owner, metformin, lantus, question):
    await save_dose(owner, metformin, observedAt=THIS_MORNING)

    assert await get_reply_text(owner, question) == (
        "Medication: none recorded this evening.\nDue later:\n• Lantus, due today at 9:00 PM"
    )


async def test_drug_class_selects_its_medication_with_the_last_dose(owner, metformin, lantus):
    await save_dose(owner, lantus, observedAt="2026-03-15T21:00-04:00")
    await save_dose(owner, metformin, observedAt=THIS_MORNING)

    assert await get_reply_text(owner, "Has she had her insulin?") == (
        "Lantus: none recorded today.\nDue later:\n• Lantus, due today at 9:00 PM\n"
        "Last recorded: Lantus given on March 15 at 9:00 PM, logged by you."
    )


async def test_missed_dose_is_not_called_given(owner, metformin):
    await save_dose(owner, metformin, "medication_missed", observedAt=THIS_MORNING)

    assert "Metformin missed" in await get_reply_text(owner, "Did she take her metformin?")


async def test_unnamed_dose_is_shown_because_it_can_include_the_medication(owner, metformin):
    await save_observation(owner, "medication_taken", observedAt=THIS_MORNING)

    assert "(not named) given" in await get_reply_text(owner, "Did she take her metformin?")


async def test_unlisted_drug_is_not_answered_with_other_doses(owner, metformin):
    await save_dose(owner, metformin)

    assert await get_reply_text(owner, "Has she had any Advil?") == (
        "Advil: none recorded today.\nI don’t see “advil” on the current medication list."
    )


@pytest.mark.parametrize(
    ("question", "expected_count"),
    [
        ("How many times did she refuse metformin?", ": 1 refused in"),
        ("How many times did she take metformin?", ": 2 given, 1 refused in"),
    ],
)
async def test_count_is_by_outcome(owner, metformin, question, expected_count):
    for item_code in ("medication_taken", "medication_refused", "medication_taken"):
        await save_dose(owner, metformin, item_code)
    await save_observation(owner, "medication_taken")

    assert expected_count in await get_reply_text(owner, question)


@pytest.mark.parametrize("question", ["What's her Lantus dose?", "How much insulin does she get?"])
async def test_question_about_the_prescription_quotes_the_list(owner, metformin, lantus, question):
    assert await get_reply_text(owner, question) == (
        "On the medication list:\n• Lantus (18 units) at 9:00 PM"
    )


async def test_dose_of_an_unlisted_drug_does_not_pass_for_the_one_asked_about(owner):
    await create_medication(owner, name="Tylenol", dailyTimes=[])
    await save_observation(owner, "medication_taken", valueText="Advil")

    reply_text = await get_reply_text(owner, "Has she had any Tylenol?")

    assert reply_text.startswith("Tylenol: none recorded today.")


async def test_question_that_was_queued_for_days_is_answered_about_its_own_day(owner, metformin):
    await save_dose(owner, metformin, "medication_refused", observedAt="2026-03-14T08:00-04:00")

    exchange = await send_text(owner, "Has she had her pills?", sentAt="2026-03-14T12:00-04:00")

    assert exchange["reply"]["text"].startswith("Medication: 1 refused today.")
