from dataclasses import dataclass

from kithnote.config import Settings
from kithnote.extraction.rule_based.extractor import RuleBasedExtractor
from kithnote.extraction.types import Extractor
from kithnote.mail.gateway import MailGateway, SmtpMailGateway


@dataclass(frozen=True)
class Gateways:
    """Everything that reaches outside the process, apart from the database."""

    mail: MailGateway
    extractor: Extractor


def create_gateways(settings: Settings) -> Gateways:
    return Gateways(mail=SmtpMailGateway(settings), extractor=RuleBasedExtractor())
