"""One record of every kind, created through the API."""

from dataclasses import dataclass

from tests.factories.attachments import attach_photo
from tests.factories.messages import send_text
from tests.factories.notes import create_note
from tests.factories.observations import build_row, save_rows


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


async def create_entry(author, *, text="Her pulse was 150", sensitive=False):
    message = (await send_text(author, text))["message"]
    row = build_row("heart_rate", 150, sensitive=sensitive, id=message["review"]["drafts"][0]["id"])
    saved = await save_rows(author, row, sourceMessageId=message["id"], shareMessage=True)
    [observation], [concern] = saved["observations"], saved["concerns"]
    note = await create_note(author, observationId=row["id"], text=text)
    return Entry(message, observation, concern, note, await attach_photo(author, observation))
