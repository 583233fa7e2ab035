from pathlib import Path
from typing import Literal, Self

from pydantic import Field, SecretStr, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)


class DatabaseSettings(EnvironmentSettings):
    """The settings that migrations need."""

    database_url: str


class ModelSettings(EnvironmentSettings):
    """The language model that extracts observations. Without one, rules extract them."""

    model_base_url: str | None = None
    model_name: str | None = None
    model_api_key: SecretStr | None = None

    @model_validator(mode="after")
    def require_model_name(self) -> Self:
        if self.model_base_url and not self.model_name:
            raise ValueError("MODEL_NAME is required when MODEL_BASE_URL is set")
        return self


class Settings(DatabaseSettings, ModelSettings):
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
