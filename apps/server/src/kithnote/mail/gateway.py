from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Protocol

import aiosmtplib

from kithnote.config import Settings

SMTP_TIMEOUT_SECONDS = 15


class MailDeliveryError(Exception):
    pass


class MailGateway(Protocol):
    async def send_mail(self, recipient: str, subject: str, body: str) -> None:
        """Send a plain-text mail, or raise `MailDeliveryError`."""


class SmtpMailGateway:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings

    async def send_mail(self, recipient: str, subject: str, body: str) -> None:
        settings = self._settings
        password = settings.smtp_password.get_secret_value() if settings.smtp_password else None
        message = EmailMessage()
        message["From"] = settings.mail_sender
        message["To"] = recipient
        # `EmailMessage` decodes "=?…?=" in a name, which could inject a line break and a header.
        message["Subject"] = subject.replace("=?", "= ?")
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
        message.set_content(body)
        try:
            await aiosmtplib.send(
                message,
                hostname=settings.smtp_host,
                port=settings.smtp_port,
                username=settings.smtp_username,
                password=password,
                use_tls=settings.smtp_security == "tls",
                start_tls=settings.smtp_security == "starttls",
                timeout=SMTP_TIMEOUT_SECONDS,
            )
        except (aiosmtplib.SMTPException, OSError) as error:
            raise MailDeliveryError(type(error).__name__) from error
