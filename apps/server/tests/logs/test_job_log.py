import pytest
from celery import signals

from kithnote import worker
from kithnote.logs.jobs import configure_job_logging


@pytest.fixture
def run_job(settings, gateways, read_log):
    def run_job(job_name):
        app = worker.create_worker(settings, gateways)
        configure_job_logging()
        signals.setup_logging.send(sender=None)
        return app.tasks["run_job"].apply([job_name])

    return run_job


def test_job_is_logged_with_its_id_and_outcome(run_job, read_log):
    result = run_job("purge_expired_drafts")

    [line] = read_log()

    assert (line["job"], line["state"]) == ("purge_expired_drafts", "SUCCESS")
    assert line["request_id"] == result.id


def test_failure_is_logged_without_its_message(run_job, read_log, monkeypatch):
    async def raise_error(_session_factory):
        raise ValueError("chest pain")

    monkeypatch.setattr(worker, "purge_expired_drafts", raise_error)

    run_job("purge_expired_drafts")

    lines = read_log()
    assert lines[0]["exception"]["type"] == "builtins.ValueError"
    assert "chest pain" not in str(lines)
