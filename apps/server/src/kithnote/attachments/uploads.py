"""Reading of the multipart body. FastAPI's `Form` would read it before authorization."""

from uuid import UUID

from fastapi import Request
from fastapi.exceptions import RequestValidationError
from pydantic import ValidationError
from starlette.requests import ClientDisconnect

from kithnote.attachments.schemas import AttachmentUpload
from kithnote.errors import InvalidInputError
from kithnote.http.body_limit import MAX_UPLOAD_BYTES, check_size

UPLOAD_REQUEST_BODY = {
    "required": True,
    "content": {"multipart/form-data": {"schema": AttachmentUpload.model_json_schema()}},
}


async def read_upload(request: Request) -> tuple[UUID, bytes]:
    """Return the attachment id and the content of the file."""
    try:
        async with request.form(max_files=1, max_fields=2) as form:
            upload = AttachmentUpload.model_validate(dict(form))
            content = await upload.file.read()
    except ValidationError as error:
        raise RequestValidationError(error.errors()) from None
    except ClientDisconnect:
        raise InvalidInputError("incomplete_upload", "The request body ended early.") from None
    check_size(len(content), MAX_UPLOAD_BYTES)
    return upload.id, content
