"""Request size limits. Starlette's own middleware cannot answer with problem details."""

from http import HTTPStatus

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MAX_JSON_BYTES = 1024 * 1024
MAX_UPLOAD_BYTES = 15 * 1024 * 1024
# Boundaries, part headers and text fields do not count against the size of the file.
MAX_MULTIPART_BYTES = MAX_UPLOAD_BYTES + 16 * 1024


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return

        is_upload = scope["method"] == "POST" and scope["path"].endswith("/attachments")
        max_bytes = MAX_MULTIPART_BYTES if is_upload else MAX_JSON_BYTES
        declared_bytes = int(Headers(scope=scope).get("content-length", 0))
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            check_size(declared_bytes, max_bytes)
            message = await receive()
            received_bytes += len(message.get("body", b""))
            check_size(received_bytes, max_bytes)
            return message

        await self._app(scope, receive_within_limit, send)


def check_size(byte_count: int, max_bytes: int) -> None:
    if byte_count > max_bytes:
        raise HTTPException(
            HTTPStatus.REQUEST_ENTITY_TOO_LARGE, f"The request body exceeds {max_bytes} bytes."
        )
