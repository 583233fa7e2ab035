"""Delivery is at least once: a crash between sending a mail and deleting its row repeats it."""

from datetime import timedelta
from uuid import UUID

import structlog
from sqlalchemy import delete, select, update

from kithnote.database import SessionFactory, get_current_time
from kithnote.mail.gateway import MailDeliveryError, MailGateway
from kithnote.mail.models import OutgoingMail
from kithnote.retries import get_next_attempt_time

# How long other processes leave a mail to the process that is sending it.
ATTEMPT_LEASE = timedelta(seconds=60)
# A sweep starts no attempt after this time, so a stalled SMTP server cannot occupy every worker.
SWEEP_TIMEOUT = timedelta(seconds=10)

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
        if get_current_time() > now + SWEEP_TIMEOUT:
            break


async def deliver_mail(
    session_factory: SessionFactory, gateway: MailGateway, mail_id: UUID
) -> None:
    """Attempt one delivery, holding no database connection while the SMTP server responds."""
    mail = await _claim_mail(session_factory, mail_id)
    if mail is None:
        return
    try:
        await gateway.send_mail(mail.recipient, mail.subject, mail.body)
    except MailDeliveryError as error:
        logger.warning("mail_delivery_failed", mail_id=str(mail_id), reason=str(error))
        await _schedule_retry(session_factory, mail)
    else:
        async with session_factory.begin() as session:
            await session.execute(delete(OutgoingMail).where(OutgoingMail.id == mail_id))


async def _claim_mail(session_factory: SessionFactory, mail_id: UUID) -> OutgoingMail | None:
    now = get_current_time()
    async with session_factory.begin() as session:
        return await session.scalar(
            update(OutgoingMail)
            .where(OutgoingMail.id == mail_id, OutgoingMail.next_attempt_at <= now)
            .values(
                attempt_count=OutgoingMail.attempt_count + 1, next_attempt_at=now + ATTEMPT_LEASE
            )
            .returning(OutgoingMail)
        )


async def _schedule_retry(session_factory: SessionFactory, mail: OutgoingMail) -> None:
    async with session_factory.begin() as session:
        await session.execute(
            update(OutgoingMail)
            .where(OutgoingMail.id == mail.id)
            .values(next_attempt_at=get_next_attempt_time(mail.attempt_count))
        )
