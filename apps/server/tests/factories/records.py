"""One record of every kind, created through the API."""

from dataclasses import dataclass
from uuid import uuid4

from tests.factories.attachments import attach_photo
from tests.factories.observations import build_row, format_time_ago, save_rows


@dataclass(frozen=True)
class Entry:
    """A saved observation with everything that can belong to it."""

    message: dict
    observation: dict
    concern: dict
    note: dict
    attachment: dict


async def post_json(member, path, **body):
    return (await member.post(path, json=body)).raise_for_status().json()


def build_message(text):
    return {"id": str(uuid4()), "text": text, "inputMode": "text", "sentAt": format_time_ago()}


async def exchange_message(author, text):
    return await post_json(author, "extract", **build_message(text))


async def create_entry(author, *, text="Her pulse was 150", sensitive=False):
    message = (await exchange_message(author, text))["message"]
    row = build_row("heart_rate", 150, sensitive=sensitive, id=message["review"]["drafts"][0]["id"])
    saved = await save_rows(author, row, sourceMessageId=message["id"], shareMessage=True)
    [observation], [concern] = saved["observations"], saved["concerns"]
    note = await post_json(author, "notes", id=str(uuid4()), observationId=row["id"], text=text)
    return Entry(message, observation, concern, note, await attach_photo(author, observation))
