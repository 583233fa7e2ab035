from uuid import UUID

import structlog
from sqlalchemy import delete, select

from kithnote.database import SessionFactory, get_current_time
from kithnote.mail.gateway import MailDeliveryError, MailGateway
from kithnote.mail.models import OutgoingMail
from kithnote.retries import get_next_attempt_time

logger = structlog.get_logger()


async def deliver_due_mails(session_factory: SessionFactory, gateway: MailGateway) -> None:
    now = get_current_time()
    async with session_factory.begin() as session:
        await session.execute(delete(OutgoingMail).where(OutgoingMail.expires_at <= now))
        due_mail_ids = await session.scalars(
            select(OutgoingMail.id)
            .where(OutgoingMail.next_attempt_at <= now)
            .order_by(OutgoingMail.next_attempt_at)
        )
    for mail_id in due_mail_ids:
        await deliver_mail(session_factory, gateway, mail_id)


async def deliver_mail(
    session_factory: SessionFactory, gateway: MailGateway, mail_id: UUID
) -> None:
    """Attempt one delivery. The row lock keeps two processes from sending the same mail."""
    async with session_factory.begin() as session:
        mail = await session.scalar(
            select(OutgoingMail)
            .where(OutgoingMail.id == mail_id, OutgoingMail.next_attempt_at <= get_current_time())
            .with_for_update(skip_locked=True)
        )
        if mail is None:
            return
        try:
            await gateway.send_mail(mail.recipient, mail.subject, mail.body)
        except MailDeliveryError as error:
            logger.warning("mail_delivery_failed", mail_id=str(mail_id), reason=str(error))
            mail.attempt_count += 1
            mail.next_attempt_at = get_next_attempt_time(mail.attempt_count)
        else:
            await session.delete(mail)
