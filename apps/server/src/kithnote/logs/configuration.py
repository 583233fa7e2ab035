import logging
import sys
from traceback import walk_tb

import structlog
from structlog.stdlib import ProcessorFormatter
from structlog.typing import EventDict, ExcInfo, Processor


def configure_logging() -> None:
    """Write our events, and the warnings of libraries, to stdout as one JSON object per line."""
    processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.ExceptionRenderer(_describe_exception),
        structlog.processors.JSONRenderer(),
    ]
    structlog.configure(processors, logger_factory=structlog.WriteLoggerFactory(sys.stdout))

    handler = logging.StreamHandler(sys.stdout)
    # Below this level, uvicorn and httpx log URLs with their query strings.
    handler.setLevel(logging.WARNING)
    handler.setFormatter(
        ProcessorFormatter(
            foreign_pre_chain=[structlog.stdlib.add_logger_name, _replace_exception_message],
            processors=[ProcessorFormatter.remove_processors_meta, *processors],
        )
    )
    logging.basicConfig(handlers=[handler], force=True)
    for name in ("uvicorn", "uvicorn.access"):
        logging.getLogger(name).handlers.clear()
    logging.getLogger("uvicorn").propagate = True


def _describe_exception(exc_info: ExcInfo) -> dict[str, object]:
    """Omit the message, which can quote a rejected value or a database row."""
    error_type, _, traceback = exc_info
    return {
        "type": f"{error_type.__module__}.{error_type.__name__}",
        "stack": [
            f"{frame.f_globals.get('__name__')}.{frame.f_code.co_name}:{line_number}"
            for frame, line_number in walk_tb(traceback)
        ],
    }


def _replace_exception_message(_logger: object, _level: str, event: EventDict) -> EventDict:
    """Celery and asyncio repeat an exception's message in their own."""
    return {**event, "event": "unhandled_exception"} if event.get("exc_info") else event
