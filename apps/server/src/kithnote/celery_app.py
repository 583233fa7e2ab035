"""The production worker entry point: `celery -A kithnote.celery_app worker` and `… beat`."""

from kithnote.config import Settings
from kithnote.gateways import create_gateways
from kithnote.logs.jobs import configure_job_logging
from kithnote.worker import create_worker

configure_job_logging()
settings = Settings()
app = create_worker(settings, create_gateways(settings))
