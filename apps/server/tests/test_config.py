import pytest
from pydantic import ValidationError

from kithnote.config import Settings


def test_production_settings_require_a_secret_key(monkeypatch):
    monkeypatch.delenv("SECRET_KEY", raising=False)

    with pytest.raises(ValidationError, match="secret_key"):
        Settings()
