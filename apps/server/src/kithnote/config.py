from pathlib import Path
from typing import Literal

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    """The settings that migrations need."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str


class Settings(DatabaseSettings):
    """Environment variables. A process does not start without those that have no default."""

    secret_key: SecretStr = Field(min_length=32)
    upload_directory: Path
    celery_broker_url: str | None = None
    rate_limit_multiplier: int = Field(default=1, ge=1)

    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_sender: str
    support_email: str

    model_base_url: str | None = None
    model_name: str | None = None
    model_api_key: SecretStr | None = None
