"""Who is notified of a write. Notifications and mails commit with that write."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from dataclasses import dataclass, field
from uuid import UUID, uuid4

from sqlalchemy import Boolean, Uuid, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from kithnote.circles.access import BoundMembership, CircleAccess, ProtectedRecord, is_visible_to
from kithnote.circles.models import Membership
from kithnote.mail.service import queue_mail
from kithnote.notifications.models import Notification, NotificationKind
from kithnote.notifications.wording import format_title
from kithnote.users.models import User

# A notification cannot wake a closed app, so those that may need action are also mailed.
_MAILED_KINDS = {NotificationKind.CONCERN, NotificationKind.NOTE}


class _BoundRecord:
    circle_id = BoundMembership.circle_id
    author_id = bindparam("author_id", type_=Uuid())
    sensitive = bindparam("sensitive", type_=Boolean())


_RECIPIENTS = (
    select(User)
    .join(Membership, Membership.user_id == User.id)
    .where(
        is_visible_to(_BoundRecord, Membership),
        Membership.user_id != BoundMembership.user_id,
        Membership.is_muted.is_(False),
    )
)


@dataclass(frozen=True)
class Topic:
    """A concern, observation or note to notify of, with the record that decides who may know."""

    kind: NotificationKind
    observation_id: UUID
    record: ProtectedRecord

    @property
    def visibility_key(self) -> tuple[bool, UUID | None]:
        """Equal for topics of one circle that the same members may see."""
        return (True, self.record.author_id) if self.record.sensitive else (False, None)


@dataclass(frozen=True)
class QueuedDeliveries:
    notification_ids: list[UUID] = field(default_factory=list)
    mail_ids: list[UUID] = field(default_factory=list)


async def queue_notifications(
    session: AsyncSession,
    access: CircleAccess,
    topics: Sequence[Topic],
    recipient_ids: Collection[UUID | None] | None = None,
) -> QueuedDeliveries:
    """Queue at most one notification for each other member, or for each of `recipient_ids`.

    `topics` is in order of priority: a member gets the first that they may see and have enabled.
    """
    deliveries = QueuedDeliveries()
    if not topics:
        return deliveries
    for user, visible_topics in await _list_recipients(session, access, topics):
        enabled_topics = [topic for topic in visible_topics if _is_enabled(user, topic.kind)]
        if not enabled_topics or (recipient_ids is not None and user.id not in recipient_ids):
            continue
        notification = _build_notification(access, user, enabled_topics)
        session.add(notification)
        deliveries.notification_ids.append(notification.id)
        if notification.kind in _MAILED_KINDS and user.notify_concerns:
            deliveries.mail_ids.append(_queue_mail(session, access, user, notification.kind))
    return deliveries


async def _list_recipients(
    session: AsyncSession, access: CircleAccess, topics: Sequence[Topic]
) -> list[tuple[User, list[Topic]]]:
    """Return the other unmuted members, each with the topics that they may see."""
    visible_keys_by_user = defaultdict(set)
    for sensitive, author_id in {topic.visibility_key for topic in topics}:
        parameters = access.build_parameters(sensitive=sensitive, author_id=author_id)
        for user in await session.scalars(_RECIPIENTS, parameters):
            visible_keys_by_user[user].add((sensitive, author_id))
    return [
        (user, [topic for topic in topics if topic.visibility_key in visible_keys])
        for user, visible_keys in visible_keys_by_user.items()
    ]


def _is_enabled(user: User, kind: NotificationKind) -> bool:
    return {
        NotificationKind.CONCERN: user.notify_concerns,
        NotificationKind.OBSERVATION: user.notify_entries,
        NotificationKind.NOTE: True,
    }[kind]


def _build_notification(access: CircleAccess, user: User, topics: Sequence[Topic]) -> Notification:
    kind = topics[0].kind
    topics = [topic for topic in topics if topic.kind == kind]
    most_visible_record = min((topic.record for topic in topics), key=lambda row: row.sensitive)
    return Notification(
        id=uuid4(),
        circle_id=access.circle.id,
        user_id=user.id,
        actor_id=access.user.id,
        kind=kind,
        observation_ids=[topic.observation_id for topic in topics],
        sensitive=most_visible_record.sensitive,
        author_id=most_visible_record.author_id,
    )


def _queue_mail(
    session: AsyncSession, access: CircleAccess, user: User, kind: NotificationKind
) -> UUID:
    person_name = access.circle.person_name
    return queue_mail(
        session,
        recipient=user.email,
        subject=format_title(kind, person_name),
        template_path=f"notifications/templates/{kind}.txt",
        context={"person_name": person_name},
        circle_id=access.circle.id,
    )
