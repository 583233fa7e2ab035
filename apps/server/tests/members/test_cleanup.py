from kithnote.mail.models import OutgoingMail
from kithnote.messages.models import ChatMessage
from kithnote.observations.models import Observation
from tests.factories.database import count_rows
from tests.factories.invites import create_invite
from tests.factories.messages import send_text
from tests.factories.observations import save_observation


async def test_demoted_member_is_not_reminded_of_unsaved_messages(owner, contributor):
    await send_text(contributor, "Her weight was 71.4 kg")

    await owner.patch(f"members/{contributor.user_id}", json={"role": "viewer"})

    [circle] = await contributor.list_items("/circles")
    assert circle["unreviewedMessageCount"] == 0


async def test_removal_deletes_unsaved_messages_and_drafts(session_factory, owner, contributor):
    await send_text(contributor, "Her weight was 71.4 kg")

    await owner.delete(f"members/{contributor.user_id}")

    assert await count_rows(session_factory, ChatMessage) == 0
    assert await count_rows(session_factory, Observation) == 0


async def test_removal_cancels_a_queued_concern_mail(session_factory, gateways, owner, viewer):
    gateways.mail.is_available = False
    await save_observation(owner, "heart_rate", 150)

    await owner.delete(f"members/{viewer.user_id}")

    assert await count_rows(session_factory, OutgoingMail) == 0


async def test_revocation_cancels_a_queued_invite_mail(session_factory, gateways, owner):
    gateways.mail.is_available = False
    invite = await create_invite(owner, email="daniel@example.com")

    await owner.delete(f"invites/{invite['id']}")

    assert await count_rows(session_factory, OutgoingMail) == 0
