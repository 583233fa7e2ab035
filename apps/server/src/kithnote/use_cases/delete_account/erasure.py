"""Erasure of a user's words, name and address from the rows that no foreign key deletes."""

from uuid import UUID

from sqlalchemy import any_, delete, func, select, union, update
from sqlalchemy.ext.asyncio import AsyncSession

from kithnote.auth.models import VerificationCode
from kithnote.circles.models import Membership
from kithnote.concerns.service import erase_resolution_notes
from kithnote.invites.models import Invite
from kithnote.mail.models import OutgoingMail
from kithnote.messages.models import ChatMessage
from kithnote.observations.models import Observation
from kithnote.users.models import User

ERASED_ANSWER_TEXT = (
    "This answer was removed when a member deleted their account. Please ask again."
)


async def erase_personal_data(session: AsyncSession, user: User) -> None:
    await _erase_message_quotes(session, user.id)
    await _erase_answers_naming_user(session, user.id)
    await erase_resolution_notes(session, user.id)
    await _erase_email(session, user.email)


async def _erase_message_quotes(session: AsyncSession, user_id: UUID) -> None:
    await session.execute(
        update(Observation)
        .where(Observation.author_id == user_id, Observation.source_text.is_not(None))
        .values(source_text=None)
    )


async def _erase_answers_naming_user(session: AsyncSession, user_id: UUID) -> None:
    """An answer with links names the authors of its entries, under the names that they had then."""
    # As a subquery, this makes PostgreSQL scan the messages of all circles.
    circle_ids = await session.scalars(
        union(
            select(Membership.circle_id).where(Membership.user_id == user_id),
            select(Observation.circle_id).where(Observation.author_id == user_id),
        )
    )
    # A purged entry's author is unknown, so only entries that are provably another's count.
    other_authors_entry_count = select(func.count()).where(
        Observation.id == any_(ChatMessage.cited_observation_ids),
        Observation.author_id.is_distinct_from(user_id),
    )
    await session.execute(
        update(ChatMessage)
        .where(
            ChatMessage.circle_id.in_(circle_ids.all()),
            ChatMessage.links != [],
            func.cardinality(ChatMessage.cited_observation_ids)
            > other_authors_entry_count.scalar_subquery(),
        )
        .values(text=ERASED_ANSWER_TEXT, links=[])
    )


async def _erase_email(session: AsyncSession, email: str) -> None:
    await session.execute(delete(VerificationCode).where(VerificationCode.email == email))
    await session.execute(update(Invite).where(Invite.email == email).values(email=None))
    # Invite and support mails identify their sender in the body.
    is_from_user = OutgoingMail.body.contains(f"<{email}>", autoescape=True)
    await session.execute(
        delete(OutgoingMail).where((OutgoingMail.recipient == email) | is_from_user)
    )
