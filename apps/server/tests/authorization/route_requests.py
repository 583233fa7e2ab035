"""Turns a row of the route table into a request about real records."""

import json
import re
from uuid import uuid4

from kithnote.circles.models import Role
from tests.factories.attachments import build_photo
from tests.factories.invites import create_invite
from tests.factories.medications import create_medication
from tests.factories.records import create_entry, post_json

PLACEHOLDER_PATTERN = re.compile(r"\{(\w+)\}")
ENTRY_ID_NAMES = {"message_id", "observation_id", "concern_id", "note_id", "attachment_id"}


def serialize_request(route):
    return json.dumps([route.path, route.query, route.body, route.photo_form])


def find_id_names(route):
    """Return the names of the ids of existing records that `route` refers to."""
    names = PLACEHOLDER_PATTERN.findall(serialize_request(route))
    return set(names) - {"circle_id", "new_id", "variant"}


def get_entry_ids(entry):
    return {f"{name}_id": record["id"] for name, record in vars(entry).items()}


async def create_records(route, members, owner, author):
    """Create the records that `route` refers to, and return their ids by name."""
    id_names = find_id_names(route)
    if id_names & ENTRY_ID_NAMES:
        return get_entry_ids(await create_entry(author))
    if id_names & {"invite_id", "invite_code"}:
        invite = await create_invite(owner)
        return {"invite_id": invite["id"], "invite_code": invite["code"]}
    if "user_id" in id_names:
        return {"user_id": (await members.add_member(owner.circle_id, Role.VIEWER)).user_id}
    if "medication_id" in id_names:
        return {"medication_id": (await create_medication(author))["id"]}
    if "allergy_id" in id_names:
        allergy = await post_json(author, "allergies", id=str(uuid4()), name="Penicillin")
        return {"allergy_id": allergy["id"]}
    return {}


async def send_request(caller, route, circle_id, record_ids):
    values = {"circle_id": circle_id, "new_id": uuid4(), "variant": "full", **record_ids}
    request = PLACEHOLDER_PATTERN.sub(lambda match: str(values[match[1]]), serialize_request(route))
    path, query, body, photo_form = json.loads(request)
    files = photo_form and {"file": ("photo.jpg", build_photo(), "image/jpeg")}
    return await caller.request(
        route.method, path, params=query, json=body, data=photo_form, files=files
    )
