import json
import logging

import pytest
import structlog


@pytest.fixture
def read_log(capsys, monkeypatch):
    """Parse stdout as log lines, and undo the test's logging configuration afterwards."""
    monkeypatch.setattr(logging.root, "handlers", [])
    yield lambda: [json.loads(line) for line in capsys.readouterr().out.splitlines()]
    structlog.reset_defaults()
