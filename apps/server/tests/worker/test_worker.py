import asyncio
from importlib import import_module
from inspect import getmembers, iscoroutinefunction
from pathlib import Path
from unittest.mock import Mock

import pytest
from celery import beat
from sqlalchemy import table
from sqlalchemy.orm import close_all_sessions

import kithnote
from kithnote.mail.service import queue_mail
from kithnote.worker import create_worker, purge_consumed_tasks
from tests.factories.database import count_rows

# A request starts these right after its commit, and a periodic job retries them.
REQUEST_TASK_NAMES = {"deliver_mail", "deliver_notifications"}


@pytest.fixture
def worker(settings, gateways):
    with create_worker(settings, gateways) as worker:
        yield worker
    # The PostgreSQL broker leaves its session open.
    close_all_sessions()


def find_task_names():
    paths = Path(kithnote.__file__).parent.glob("*/tasks.py")
    modules = [import_module(f"kithnote.{path.parent.name}.tasks") for path in paths]
    return {
        name
        for module in modules
        for name, function in getmembers(module, iscoroutinefunction)
        if function.__module__ == module.__name__ and not name.startswith("_")
    }


def test_every_task_is_scheduled(worker):
    assert find_task_names() - worker.conf.beat_schedule.keys() == REQUEST_TASK_NAMES


async def test_scheduled_task_runs_its_job(worker, session_factory, gateways):
    async with session_factory.begin() as session:
        queue_mail(
            session,
            recipient="anna@example.com",
            subject="Ruth needs attention",
            template_path="notifications/templates/concern.txt",
            context={"person_name": "Ruth"},
        )
    entry = worker.conf.beat_schedule["deliver_due_mails"]

    await asyncio.to_thread(worker.tasks[entry["task"]], *entry["args"])

    assert [mail.recipient for mail in gateways.mail.mails] == ["anna@example.com"]


@pytest.mark.filterwarnings("ignore::DeprecationWarning:kombu")
async def test_only_consumed_tasks_are_purged_from_the_broker(worker, session_factory):
    with worker.connection_for_write() as connection, connection.SimpleQueue("celery") as queue:
        queue.put("consumed")
        queue.put("pending")
        queue.get_nowait().ack()

        await purge_consumed_tasks(session_factory)

        assert await count_rows(session_factory, table("kombu_message")) == queue.qsize() == 1


@pytest.mark.filterwarnings("ignore::DeprecationWarning:kombu")
def test_beat_publishes_although_its_first_connection_is_closed(worker):
    scheduler = beat.Service(worker, scheduler_cls=worker.conf.beat_scheduler).scheduler
    worker.control.purge()
    closed_producer = Mock(publish=Mock(side_effect=ConnectionError))

    scheduler.apply_entry(scheduler.schedule["deliver_due_mails"], closed_producer)

    assert worker.control.purge() == 1


def test_another_broker_needs_no_purge(settings, gateways):
    settings.celery_broker_url = "memory://"

    assert "purge_consumed_tasks" not in create_worker(settings, gateways).conf.beat_schedule
