import pytest
from pydantic import ValidationError

from kithnote.config import ModelSettings, Settings


def test_production_settings_require_a_secret_key(monkeypatch):
    monkeypatch.delenv("SECRET_KEY", raising=False)

    with pytest.raises(ValidationError, match="secret_key"):
        Settings()


def test_model_address_requires_a_model_name():
    with pytest.raises(ValidationError, match="MODEL_NAME"):
        ModelSettings(model_base_url="http://127.0.0.1:1/v1", model_name=None)
