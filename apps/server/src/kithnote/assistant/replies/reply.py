from collections.abc import Collection, Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from kithnote.assistant.replies.emergency_advice import get_emergency_advice
from kithnote.assistant.schemas import EntryLink
from kithnote.extraction.emergency import EmergencyKind
from kithnote.messages.models import ChatMessage, Sender, SyncState

FOOTER = "Kithnote is not a diagnosis tool."


@dataclass(frozen=True)
class Reply:
    paragraphs: Sequence[str]
    emergency_kind: EmergencyKind | None = None
    asked_item_code: str | None = None
    cited_observation_ids: Collection[UUID] = ()
    links: Sequence[EntryLink] = ()

    @property
    def text(self) -> str:
        advice = [get_emergency_advice(self.emergency_kind)] if self.emergency_kind else []
        return "\n\n".join([*advice, *self.paragraphs, FOOTER])


async def store_reply(session: AsyncSession, message: ChatMessage, reply: Reply) -> None:
    """Store the only reply to `message`, replacing that of an earlier attempt."""
    content = {
        "text": reply.text,
        "emergency_kind": reply.emergency_kind,
        "asked_item_code": reply.asked_item_code,
        "cited_observation_ids": list(reply.cited_observation_ids),
        "links": [link.model_dump(mode="json") for link in reply.links],
    }
    await session.execute(
        insert(ChatMessage)
        .values(
            circle_id=message.circle_id,
            author_id=message.author_id,
            reply_to_id=message.id,
            sender=Sender.ASSISTANT,
            sync_state=SyncState.SENT,
            sent_at=message.sent_at,
            **content,
        )
        .on_conflict_do_update(index_elements=[ChatMessage.reply_to_id], set_=content)
    )
