from dev.smtp_server import ReceivedMail
from kithnote.mail.gateway import MailDeliveryError


class FakeMailGateway:
    """Records mails in memory, or fails while `is_available` is false."""

    def __init__(self) -> None:
        self.mails: list[ReceivedMail] = []
        self.is_available = True

    async def send_mail(self, recipient: str, subject: str, body: str) -> None:
        if not self.is_available:
            raise MailDeliveryError("is_available is false")
        self.mails.append(ReceivedMail(recipient, subject, body))
