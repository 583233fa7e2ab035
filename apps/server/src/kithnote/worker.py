"""The Celery application. Job state lives in our tables, so a lost task only delays its work."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import timedelta
from functools import partial

from celery import Celery
from celery.beat import ScheduleEntry, Scheduler
from sqlalchemy import text

from kithnote.assistant.tasks import retry_due_extractions
from kithnote.attachments.tasks import purge_orphaned_images
from kithnote.auth.tasks import purge_expired_credentials
from kithnote.config import Settings
from kithnote.database import SessionFactory, parse_database_url, run_database_job
from kithnote.gateways import Gateways
from kithnote.invites.tasks import expire_invites
from kithnote.mail.tasks import deliver_due_mails
from kithnote.notifications.tasks import deliver_due_notifications
from kithnote.observations.tasks import purge_deleted_observations, purge_expired_drafts
from kithnote.rate_limits.tasks import purge_expired_counters

RETRY_INTERVAL = timedelta(seconds=10)
PURGE_INTERVAL = timedelta(minutes=15)


@dataclass(frozen=True)
class PeriodicJob:
    interval: timedelta
    run: Callable[[SessionFactory], Awaitable[None]]


class ReconnectingScheduler(Scheduler):
    """Connects for each task, because beat's own producer stays closed after a broker outage.

    It writes no file of last run times, which short intervals do not need.
    """

    def apply_entry(self, entry: ScheduleEntry, producer: object = None) -> None:
        with self.app.connection_for_write() as connection:
            super().apply_entry(entry, self.app.amqp.Producer(connection))


def create_worker(settings: Settings, gateways: Gateways) -> Celery:
    database_url = parse_database_url(settings.database_url).render_as_string(hide_password=False)
    worker = Celery("kithnote", broker=settings.celery_broker_url or f"sqla+{database_url}")
    worker.conf.beat_scheduler = "kithnote.worker:ReconnectingScheduler"
    jobs = build_periodic_jobs(settings, gateways)

    @worker.task(name="run_job", shared=False)
    def run_job(job_name: str) -> None:
        run_database_job(settings.database_url, jobs[job_name].run)

    for job_name, job in jobs.items():
        interval_seconds = job.interval.total_seconds()
        # Expiry keeps runs from accumulating while no worker consumes them.
        worker.add_periodic_task(
            interval_seconds, run_job.s(job_name), name=job_name, expires=interval_seconds
        )
    return worker


def build_periodic_jobs(settings: Settings, gateways: Gateways) -> dict[str, PeriodicJob]:
    jobs = {
        "deliver_due_mails": PeriodicJob(
            RETRY_INTERVAL, partial(deliver_due_mails, gateway=gateways.mail)
        ),
        "deliver_due_notifications": PeriodicJob(
            RETRY_INTERVAL, partial(deliver_due_notifications, gateway=gateways.push)
        ),
        "retry_due_extractions": PeriodicJob(
            RETRY_INTERVAL, partial(retry_due_extractions, extractor=gateways.extractor)
        ),
        "expire_invites": PeriodicJob(PURGE_INTERVAL, expire_invites),
        "purge_deleted_observations": PeriodicJob(PURGE_INTERVAL, purge_deleted_observations),
        "purge_expired_counters": PeriodicJob(PURGE_INTERVAL, purge_expired_counters),
        "purge_expired_credentials": PeriodicJob(PURGE_INTERVAL, purge_expired_credentials),
        "purge_expired_drafts": PeriodicJob(PURGE_INTERVAL, purge_expired_drafts),
        "purge_orphaned_images": PeriodicJob(
            PURGE_INTERVAL,
            partial(purge_orphaned_images, upload_directory=settings.upload_directory),
        ),
    }
    if settings.celery_broker_url is None:
        jobs["purge_consumed_tasks"] = PeriodicJob(PURGE_INTERVAL, purge_consumed_tasks)
    return jobs


async def purge_consumed_tasks(session_factory: SessionFactory) -> None:
    """Celery's PostgreSQL broker marks a consumed task as invisible and never deletes it."""
    async with session_factory.begin() as session:
        await session.execute(text("DELETE FROM kombu_message WHERE NOT visible"))
