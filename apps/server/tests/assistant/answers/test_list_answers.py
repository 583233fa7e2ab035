import pytest

from kithnote.assistant.answers.concerns import NO_CONCERNS_TEXT
from tests.factories.medications import create_medication
from tests.factories.messages import get_reply_text
from tests.factories.observations import save_observation


async def test_weekly_medication_is_not_listed_as_daily(owner):
    await create_medication(
        owner, name="Methotrexate", dose="10 mg", dailyTimes=["08:00"], weekdays=[1]
    )

    assert await get_reply_text(owner, "What medications is she on?") == (
        "On the medication list:\n• Methotrexate (10 mg) at 8:00 AM, only on Monday"
    )


async def test_allergy_question_without_allergies_is_none_recorded(owner):
    reply_text = await get_reply_text(owner, "Does she have any allergies?")

    assert reply_text == "Allergies: none recorded."


async def test_phone_number_comes_from_the_care_contacts(owner):
    contact = {"name": "Dr. Raman", "phone": "555-0142"}
    await owner.put("care-contacts", json={"careContacts": [contact]})

    reply_text = await get_reply_text(owner, "What's Dr. Raman's number?")

    assert reply_text == "Care contacts:\n• Dr. Raman: 555-0142"


@pytest.mark.parametrize(
    "question",
    ["Any open concerns?", "Anything I should worry about?", "What should I tell the doctor?"],
)
async def test_question_about_worries_lists_the_open_concerns(owner, question):
    await save_observation(owner, "blood_glucose", 58)

    assert await get_reply_text(owner, question) == (
        "Needs attention:\n• Low blood sugar today · 58 mg/dL (lower limit 70)"
    )


async def test_lack_of_concerns_is_no_reassurance(owner):
    assert await get_reply_text(owner, "Anything I should worry about?") == NO_CONCERNS_TEXT
