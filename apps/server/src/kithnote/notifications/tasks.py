from collections.abc import Collection
from uuid import UUID

import structlog
from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from kithnote.database import SessionFactory, get_current_time
from kithnote.notifications.gateway import PushGateway
from kithnote.notifications.models import NOTIFICATION_LIFETIME, Notification
from kithnote.notifications.schemas import NotificationResponse
from kithnote.notifications.service import fetch_notifications, select_deliverable_notifications
from kithnote.retries import get_next_attempt_time

SWEEP_BATCH_SIZE = 500

logger = structlog.get_logger()


async def deliver_due_notifications(session_factory: SessionFactory, gateway: PushGateway) -> None:
    now = get_current_time()
    async with session_factory.begin() as session:
        await session.execute(
            delete(Notification).where(Notification.created_at <= now - NOTIFICATION_LIFETIME)
        )
        due_ids = await session.scalars(
            select(Notification.id)
            .where(Notification.next_attempt_at <= now)
            .order_by(Notification.next_attempt_at)
            .limit(SWEEP_BATCH_SIZE)
        )
    await deliver_notifications(session_factory, gateway, due_ids.all())


async def deliver_notifications(
    session_factory: SessionFactory, gateway: PushGateway, notification_ids: Collection[UUID]
) -> None:
    """Attempt each once. Its retry is scheduled first, so a crash during a send loses nothing."""
    async with session_factory.begin() as session:
        claimed_ids = await _claim_attempts(session, notification_ids)
        notifications = await fetch_notifications(
            session, select_deliverable_notifications().where(Notification.id.in_(claimed_ids))
        )
    for notification in notifications:
        try:
            await _send_notification(session_factory, gateway, notification)
        # No failure of one send may keep the remaining members from being notified.
        except Exception as error:
            logger.warning(
                "push_delivery_failed",
                notification_id=str(notification.id),
                reason=type(error).__name__,
            )


async def _send_notification(
    session_factory: SessionFactory, gateway: PushGateway, notification: NotificationResponse
) -> None:
    async with session_factory.begin() as session:
        await gateway.send(session, [notification.user_id], notification.title, notification.body)
        await session.execute(
            update(Notification)
            .where(Notification.id == notification.id)
            .values(next_attempt_at=None)
        )


async def _claim_attempts(session: AsyncSession, notification_ids: Collection[UUID]) -> list[UUID]:
    """Reschedule those that are due. The row locks keep two processes from claiming the same."""
    statement = (
        select(Notification)
        .where(
            Notification.id.in_(notification_ids),
            Notification.next_attempt_at <= get_current_time(),
        )
        .with_for_update(skip_locked=True)
    )
    notifications = list(await session.scalars(statement))
    for notification in notifications:
        notification.attempt_count += 1
        notification.next_attempt_at = get_next_attempt_time(notification.attempt_count)
    return [notification.id for notification in notifications]
