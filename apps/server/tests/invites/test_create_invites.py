import re
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest
from sqlalchemy import select

from kithnote.invites import service
from kithnote.invites.models import Invite
from kithnote.invites.router import INVITE_MAILS_PER_USER
from kithnote.invites.tasks import expire_invites
from tests.factories.invites import accept_invite, create_invite


async def test_code_has_eight_unambiguous_characters(owner):
    invite = await create_invite(owner)

    assert re.fullmatch(r"[2-9A-HJKMNP-Z]{8}", invite["code"])


async def test_new_invite_is_listed(owner):
    invite = await create_invite(owner)

    assert await owner.list_items("invites") == [invite]


async def test_invite_cannot_grant_ownership(owner):
    response = await owner.post("invites", json={"role": "owner"})

    assert response.status_code == 422


async def test_contributor_cannot_invite(contributor):
    response = await contributor.post("invites", json={"role": "viewer"})

    assert response.status_code == 403


async def test_contributor_cannot_read_codes(contributor):
    response = await contributor.get("invites")

    assert response.status_code == 403


async def test_mail_has_the_code_and_the_deep_link(owner, gateways):
    code = (await create_invite(owner, email="Daniel@Example.com"))["code"]

    [mail] = gateways.mail.mails
    assert mail.recipient == "daniel@example.com"
    assert f"\nkithnote://invite/{code}\n" in mail.body
    assert f"\n{code[:4]} {code[4:]}\n" in mail.body


async def test_mail_does_not_name_the_person(owner, gateways):
    await create_invite(owner, email="daniel@example.com")

    [mail] = gateways.mail.mails
    assert "Ruth" not in mail.subject + mail.body


async def test_replayed_creation_makes_one_invite_and_one_mail(owner, gateways):
    fields = {"id": str(uuid4()), "email": "daniel@example.com"}
    invite = await create_invite(owner, **fields)

    replayed_invite = await create_invite(owner, **fields)

    assert replayed_invite == invite
    assert len(gateways.mail.mails) == 1


async def test_id_of_another_circles_invite_is_refused(owner, members):
    other_invite = await create_invite(await members.create_owner())

    response = await owner.post("invites", json={"id": other_invite["id"], "role": "viewer"})

    assert response.json()["code"] == "id_in_use"


async def test_invite_mails_are_rate_limited(owner):
    for _ in range(INVITE_MAILS_PER_USER.max_request_count):
        await create_invite(owner, email="daniel@example.com")

    response = await owner.post("invites", json={"role": "viewer", "email": "daniel@example.com"})

    assert response.status_code == 429


async def test_pending_invites_are_limited(owner, monkeypatch):
    monkeypatch.setattr(service, "MAX_PENDING_INVITE_COUNT", 1)
    await create_invite(owner)

    response = await owner.post("invites", json={"role": "viewer"})

    assert response.json()["code"] == "too_many_invites"


async def test_full_circle_cannot_invite(owner, monkeypatch):
    monkeypatch.setattr(service, "MAX_MEMBER_COUNT", 1)

    response = await owner.post("invites", json={"role": "viewer"})

    assert response.json()["code"] == "circle_full"


async def test_revoked_invite_is_not_listed(owner):
    invite = await create_invite(owner)

    await owner.delete(f"invites/{invite['id']}")

    assert await owner.list_items("invites") == []


async def test_revoking_an_accepted_invite_reports_the_acceptance(owner, non_member):
    invite = await create_invite(owner)
    await accept_invite(non_member, invite["code"])

    response = await owner.delete(f"invites/{invite['id']}")

    assert response.json()["code"] == "invite_already_accepted"


async def test_owner_cannot_revoke_another_circles_invite(owner, members):
    other_invite = await create_invite(await members.create_owner())

    response = await owner.delete(f"invites/{other_invite['id']}")

    assert response.status_code == 404


async def test_expired_invite_is_not_listed_before_the_job_runs(owner, time_machine):
    await create_invite(owner)

    time_machine.move_to(datetime.now(UTC) + timedelta(days=7))

    assert await owner.list_items("invites") == []


@pytest.mark.parametrize(
    ("day_count", "expected"), [(6, ("pending", "daniel@example.com")), (7, ("expired", None))]
)
async def test_expiry_job_closes_invites_after_seven_days(
    owner, session_factory, time_machine, day_count, expected
):
    await create_invite(owner, email="daniel@example.com")
    time_machine.move_to(datetime.now(UTC) + timedelta(days=day_count))

    await expire_invites(session_factory)

    async with session_factory() as session:
        assert (await session.execute(select(Invite.status, Invite.email))).one() == expected
