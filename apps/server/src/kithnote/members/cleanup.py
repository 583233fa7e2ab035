"""Removal of what a member can no longer act on. Saved observations always stay."""

from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from kithnote.circles.models import Membership
from kithnote.invites.models import Invite, InviteStatus
from kithnote.invites.service import close_invites
from kithnote.mail.models import OutgoingMail
from kithnote.messages.models import ChatMessage, ReviewStatus, SyncState
from kithnote.messages.service import is_awaiting_review
from kithnote.observations.drafts import is_draft_of
from kithnote.observations.models import Observation
from kithnote.users.models import User


async def clean_up_after_demotion(session: AsyncSession, membership: Membership) -> None:
    """Discard what a viewer can neither save nor discard. Their messages stay readable to them."""
    await _delete_drafts(session, membership)
    await session.execute(
        update(ChatMessage)
        .where(
            ChatMessage.circle_id == membership.circle_id,
            ChatMessage.author_id == membership.user_id,
            ChatMessage.review_status == ReviewStatus.OPEN,
            is_awaiting_review() | (ChatMessage.sync_state == SyncState.QUEUED),
        )
        .values(
            review_status=ReviewStatus.DISCARDED, sync_state=SyncState.SENT, next_attempt_at=None
        )
    )


async def clean_up_after_removal(session: AsyncSession, membership: Membership) -> None:
    circle_id, user_id = membership.circle_id, membership.user_id
    await _delete_drafts(session, membership)
    await session.execute(
        delete(ChatMessage).where(
            ChatMessage.circle_id == circle_id,
            ChatMessage.author_id == user_id,
            ChatMessage.review_status != ReviewStatus.SAVED,
        )
    )
    email = select(User.auth_subject).where(User.id == user_id).scalar_subquery()
    await session.execute(
        delete(OutgoingMail).where(
            OutgoingMail.circle_id == circle_id, OutgoingMail.recipient == email
        )
    )
    # A former owner could otherwise rejoin with a code that they created.
    await close_invites(
        session, InviteStatus.REVOKED, Invite.circle_id == circle_id, Invite.created_by == user_id
    )


async def _delete_drafts(session: AsyncSession, membership: Membership) -> None:
    await session.execute(delete(Observation).where(is_draft_of(membership)))
