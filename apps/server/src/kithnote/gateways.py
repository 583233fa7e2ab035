from dataclasses import dataclass

from kithnote.config import Settings
from kithnote.mail.gateway import MailGateway, SmtpMailGateway


@dataclass(frozen=True)
class Gateways:
    """Everything that reaches outside the process, apart from the database."""

    mail: MailGateway


def create_gateways(settings: Settings) -> Gateways:
    return Gateways(mail=SmtpMailGateway(settings))
