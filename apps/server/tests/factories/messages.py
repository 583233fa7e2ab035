from datetime import UTC, datetime

from kithnote.messages.models import ChatMessage, Sender, SyncState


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
