import pytest

from kithnote.circles.access import get_circle_access
from kithnote.observations.drafts import list_drafts
from kithnote.observations.models import ObservationStatus
from kithnote.observations.schemas import ObservationCreate
from kithnote.observations.writes import insert_observations
from kithnote.users.models import User
from tests.factories.observations import build_row


@pytest.mark.parametrize(
    ("item_code", "number", "expected_number"),
    [
        ("weight", "7140", 7140),
        ("weight", "9" * 40, 1e15),
        ("weight", "-1e999999", -1e15),
        ("cough", "1e999999", 1e15),
        ("cough", "1e-999999", 0),
    ],
)
async def test_draft_with_an_implausible_number_reaches_review(
    owner, session_factory, item_code, number, expected_number
):
    row = ObservationCreate.model_validate(build_row(item_code, number))
    async with session_factory() as session:
        user = await session.get(User, owner.user_id)
        access = await get_circle_access(session, user, owner.circle_id)

        await insert_observations(session, access, [row], None, ObservationStatus.DRAFT)

        [draft] = await list_drafts(session, access, [row.id])
    assert draft.value_number == expected_number
