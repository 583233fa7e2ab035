from pathlib import Path
from typing import Literal

from pydantic import SecretStr

from kithnote.config import Settings

DATA_DIRECTORY = Path(__file__).parent.parent / ".data"


class DevSettings(Settings):
    """Defaults that need only a local PostgreSQL. Environment variables override them."""

    database_url: str = "postgresql://localhost/kithnote_dev"
    secret_key: SecretStr = SecretStr("kithnote-development-key-that-is-not-secret")
    upload_directory: Path = DATA_DIRECTORY / "uploads"
    rate_limit_multiplier: int = 1_000_000
    smtp_host: str = "127.0.0.1"
    smtp_port: int = 8025
    smtp_security: Literal["starttls", "tls", "none"] = "none"
    mail_sender: str = "Kithnote <kithnote@example.com>"
    support_email: str = "support@example.com"
    api_host: str = "127.0.0.1"
    api_port: int = 8000
