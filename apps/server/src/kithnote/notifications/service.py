from collections.abc import Collection
from uuid import UUID

from sqlalchemy import Select, and_, any_, delete, func, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from kithnote.circles.access import is_visible_to
from kithnote.circles.models import Circle, Membership
from kithnote.database import get_current_time
from kithnote.notifications.models import NOTIFICATION_LIFETIME, Notification
from kithnote.notifications.schemas import NotificationResponse
from kithnote.notifications.wording import format_body, format_title
from kithnote.observations.models import Observation
from kithnote.observations.queries import is_in_record_of
from kithnote.pagination import Page, PageQuery, build_page, paginate_statement
from kithnote.users.models import User
from kithnote.users.service import select_display_name

NotificationSelect = Select[Notification, UUID, str, str]

_FIRST_VISIBLE_OBSERVATION = (
    select(Observation.id)
    .where(Observation.id == any_(Notification.observation_ids), is_in_record_of(Membership))
    .order_by(func.array_position(Notification.observation_ids, Observation.id))
    .limit(1)
    .lateral()
)
_VISIBLE_NOTIFICATIONS: NotificationSelect = (
    select(
        Notification,
        _FIRST_VISIBLE_OBSERVATION.c.id,
        Circle.person_name,
        select_display_name(Notification.actor_id),
    )
    .select_from(Notification)
    .join(
        Membership,
        and_(Membership.user_id == Notification.user_id, is_visible_to(Notification, Membership)),
    )
    .join(Circle, Circle.id == Notification.circle_id)
    .join(_FIRST_VISIBLE_OBSERVATION, true())
)


def select_deliverable_notifications() -> NotificationSelect:
    """Select the unexpired notifications whose recipient may still see what they are about."""
    return _VISIBLE_NOTIFICATIONS.where(
        Notification.created_at > get_current_time() - NOTIFICATION_LIFETIME
    )


async def fetch_notifications(
    session: AsyncSession, statement: NotificationSelect
) -> list[NotificationResponse]:
    rows = await session.execute(statement)
    return [
        NotificationResponse(
            id=notification.id,
            user_id=notification.user_id,
            kind=notification.kind,
            title=format_title(notification.kind, person_name),
            body=format_body(notification.kind, actor_name),
            circle_id=notification.circle_id,
            observation_id=observation_id,
            created_at=notification.created_at,
        )
        for notification, observation_id, person_name, actor_name in rows
    ]


async def list_notifications(
    session: AsyncSession, user: User, query: PageQuery
) -> Page[NotificationResponse]:
    statement = select_deliverable_notifications().where(Notification.user_id == user.id)
    responses = await fetch_notifications(
        session, paginate_statement(statement, Notification.created_at, Notification.id, query)
    )
    return build_page(responses, query, lambda response: (response.created_at, response.id))


async def acknowledge_notifications(
    session: AsyncSession, user: User, notification_ids: Collection[UUID]
) -> None:
    await session.execute(
        delete(Notification).where(
            Notification.user_id == user.id, Notification.id.in_(notification_ids)
        )
    )
