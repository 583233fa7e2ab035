from http import HTTPStatus
from time import perf_counter
from uuid import uuid4

import structlog
from starlette.types import ASGIApp, Message, Receive, Scope, Send
from structlog.contextvars import bind_contextvars

logger = structlog.get_logger()


class RequestLogMiddleware:
    """Gives each request an id, which all its log lines carry, and logs its outcome."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return

        scope["request_id"] = str(uuid4())
        # It stays bound afterwards, for uvicorn's report of an unhandled exception.
        bind_contextvars(request_id=scope["request_id"])
        start_time = perf_counter()
        status: int = HTTPStatus.INTERNAL_SERVER_ERROR

        async def send_and_record_status(message: Message) -> None:
            nonlocal status
            status = message.get("status", status)
            await send(message)

        try:
            await self._app(scope, receive, send_and_record_status)
        finally:
            logger.info(
                "request_finished",
                method=scope["method"],
                # The template, because a path or query string can contain users' text.
                route=getattr(scope.get("route"), "path", None),
                status=status,
                duration_ms=round((perf_counter() - start_time) * 1000, 1),
            )
