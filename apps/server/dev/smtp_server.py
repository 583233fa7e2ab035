"""A fake SMTP server that prints each mail instead of delivering it."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session


@dataclass(frozen=True)
class ReceivedMail:
    recipient: str
    subject: str
    body: str


class Inbox:
    def __init__(self) -> None:
        self.mails: list[ReceivedMail] = []

    def list_mails(self, recipient: str) -> list[ReceivedMail]:
        return [mail for mail in self.mails if mail.recipient == recipient]

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        mail = ReceivedMail(str(message["To"]), str(message["Subject"]), message.get_content())
        self.mails.append(mail)
        print(f"Mail to {mail.recipient}: {mail.subject}\n\n{mail.body}", flush=True)
        return "250 OK"


@contextmanager
def run_smtp_server(port: int) -> Iterator[Inbox]:
    inbox = Inbox()
    controller = Controller(inbox, hostname="127.0.0.1", port=port, server_hostname="localhost")
    controller.start()
    try:
        yield inbox
    finally:
        controller.stop()
