from datetime import UTC, datetime
from uuid import uuid4

from kithnote.messages.models import ChatMessage, Sender, SyncState
from tests.factories.observations import save_rows


async def insert_message(session_factory, author, text="weight 71.4 kg", **overrides):
    """Store an extracted message and return its id."""
    message = ChatMessage(
        circle_id=author.circle_id,
        author_id=author.user_id,
        sender=Sender.USER,
        text=text,
        sync_state=SyncState.SENT,
        sent_at=datetime.now(UTC),
        **overrides,
    )
    async with session_factory.begin() as session:
        session.add(message)
    return str(message.id)


def build_message(text="weight 71.4 kg", **overrides):
    return {
        "id": str(uuid4()),
        "text": text,
        "inputMode": "text",
        "sentAt": datetime.now(UTC).isoformat(),
        **overrides,
    }


async def post_message(author, message):
    """Return the exchange: the stored message, its reply and its drafts."""
    return (await author.post("extract", json=message)).raise_for_status().json()


async def send_text(author, text="weight 71.4 kg", **overrides):
    return await post_message(author, build_message(text, **overrides))


async def get_reply_text(author, text):
    """Send `text` and return the reply without its footer."""
    exchange = await send_text(author, text)
    return exchange["reply"]["text"].rpartition("\n\n")[0]


async def save_drafts(author, exchange, **body):
    message_id = exchange["message"]["id"]
    return await save_rows(author, *exchange["observations"], sourceMessageId=message_id, **body)
