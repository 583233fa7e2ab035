import structlog
from celery import signals
from structlog.contextvars import bind_contextvars, clear_contextvars

from kithnote.logs.configuration import configure_logging

logger = structlog.get_logger()


def configure_job_logging() -> None:
    # A receiver of this signal keeps Celery from installing its own handlers.
    signals.setup_logging.connect(_handle_logging_setup)
    signals.task_prerun.connect(_handle_task_start)
    signals.task_postrun.connect(_handle_task_end)


def _handle_logging_setup(**_: object) -> None:
    configure_logging()


def _handle_task_start(task_id: str, args: list[str], **_: object) -> None:
    # Celery's built-in cleanup task has no arguments.
    bind_contextvars(request_id=task_id, job=args[0] if args else None)


def _handle_task_end(state: str, **_: object) -> None:
    logger.info("job_finished", state=state)
    clear_contextvars()
