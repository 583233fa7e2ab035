from uuid import uuid4

import pytest
from sqlalchemy import text

from kithnote.database import Base
from kithnote.notifications.gateway import SocketPushGateway
from kithnote.notifications.models import DevicePlatform
from tests.factories.invites import accept_invite, create_invite
from tests.factories.medications import create_medication, save_dose
from tests.factories.messages import send_text
from tests.factories.observations import format_time_ago
from tests.factories.records import create_entry, post_json


@pytest.fixture
def find_tables(session_factory):
    """Return the names of the tables that contain any of `values`, in any column."""

    async def search_tables(*values):
        patterns = [f"%{value}%" for value in values]
        async with session_factory() as session:
            return {
                table_name
                for table_name in Base.metadata.tables
                if await session.scalar(
                    text(f"SELECT count(*) FROM {table_name} t WHERE t::text ILIKE ANY(:patterns)"),
                    {"patterns": patterns},
                )
            }

    return search_tables


async def use_every_feature(session_factory, member, words):
    """Leave every kind of row that a contributor can cause, with `words` in each free text."""
    entry = await create_entry(member, text=f"Her pulse was 150 {words}")
    concern_ids = [entry.concern["id"]]
    await post_json(member, "concerns/acknowledge", concernIds=concern_ids)
    await post_json(member, "concerns/resolve", concernIds=concern_ids, note=words)
    await send_text(member, f"Her weight was 71.4 kg {words}")
    await member.put("activity/seen", json={"seenUntil": format_time_ago()})
    await member.post("/support", json={"message": words})
    await member.post("/auth/verification-codes", json={"email": member.email})
    async with session_factory.begin() as session:
        await SocketPushGateway().register_token(session, member.claims, words, DevicePlatform.IOS)


@pytest.fixture
async def used_circle(session_factory, gateways, owner, contributor, non_member):
    """Fill every table. Mail is unavailable, so that all of it stays queued."""
    gateways.mail.is_available = False
    await accept_invite(non_member, (await create_invite(owner))["code"])
    await create_invite(owner, email=contributor.email)
    await post_json(owner, "allergies", id=str(uuid4()), name="Penicillin")
    await save_dose(contributor, await create_medication(owner))
    await use_every_feature(session_factory, owner, "in the conservatory")
    await use_every_feature(session_factory, contributor, "on the veranda")
    await send_text(owner, "What was her last heart rate?")
