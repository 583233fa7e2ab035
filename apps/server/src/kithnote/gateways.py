from dataclasses import dataclass

from kithnote.config import ModelSettings, Settings
from kithnote.extraction.model.extractor import ModelExtractor
from kithnote.extraction.rule_based.extractor import RuleBasedExtractor
from kithnote.extraction.types import Extractor
from kithnote.mail.gateway import MailGateway, SmtpMailGateway
from kithnote.notifications.gateway import PushGateway, SocketPushGateway


@dataclass(frozen=True)
class Gateways:
    """Everything that reaches outside the process, apart from the database."""

    mail: MailGateway
    push: PushGateway
    extractor: Extractor


def create_extractor(settings: ModelSettings) -> Extractor:
    if settings.model_base_url and settings.model_name:
        return ModelExtractor(settings.model_base_url, settings.model_name, settings.model_api_key)
    return RuleBasedExtractor()


def create_gateways(settings: Settings) -> Gateways:
    return Gateways(
        mail=SmtpMailGateway(settings),
        push=SocketPushGateway(),
        extractor=create_extractor(settings),
    )
