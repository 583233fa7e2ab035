"""Error responses as RFC 9457 problem details."""

from collections.abc import Mapping, Sequence
from http import HTTPStatus

import structlog
from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from pydantic_core import ErrorDetails
from sqlalchemy.exc import IntegrityError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.orm.exc import StaleDataError
from starlette.exceptions import HTTPException

from kithnote import errors
from kithnote.errors import AppError, FieldError
from kithnote.http.response_headers import build_standard_headers
from kithnote.schemas import ApiModel

PROBLEM_MEDIA_TYPE = "application/problem+json"
MAX_FIELD_ERROR_COUNT = 200

_STATUS_BY_ERROR_CLASS = {
    errors.AuthenticationError: HTTPStatus.UNAUTHORIZED,
    errors.ForbiddenError: HTTPStatus.FORBIDDEN,
    errors.NotFoundError: HTTPStatus.NOT_FOUND,
    errors.ConflictError: HTTPStatus.CONFLICT,
    errors.InvalidInputError: HTTPStatus.UNPROCESSABLE_ENTITY,
    errors.RateLimitError: HTTPStatus.TOO_MANY_REQUESTS,
}

logger = structlog.get_logger()


class Problem(ApiModel):
    title: str
    status: int
    code: str
    detail: str
    errors: list[FieldError]


def build_problem_response(
    status: HTTPStatus,
    code: str,
    detail: str,
    field_errors: Sequence[FieldError] = (),
    headers: Mapping[str, str] | None = None,
) -> Response:
    problem = Problem(
        title=status.phrase, status=status, code=code, detail=detail, errors=list(field_errors)
    )
    return Response(problem.model_dump_json(), status, headers, PROBLEM_MEDIA_TYPE)


def register_error_handlers(app: FastAPI) -> None:
    app.exception_handler(AppError)(_handle_app_error)
    app.exception_handler(RequestValidationError)(_handle_validation_error)
    app.exception_handler(HTTPException)(_handle_http_error)
    app.exception_handler(IntegrityError)(_handle_write_conflict)
    app.exception_handler(StaleDataError)(_handle_write_conflict)
    app.exception_handler(OperationalError)(_handle_database_error)
    app.exception_handler(PoolTimeoutError)(_handle_database_error)
    app.exception_handler(Exception)(_handle_unexpected_error)


async def _handle_app_error(_request: Request, error: AppError) -> Response:
    response = build_problem_response(
        _STATUS_BY_ERROR_CLASS[type(error)], error.code, error.detail, error.field_errors
    )
    if isinstance(error, errors.RateLimitError):
        response.headers["Retry-After"] = str(error.retry_after_seconds)
    if isinstance(error, errors.AuthenticationError):
        response.headers["WWW-Authenticate"] = "Bearer"
    return response


async def _handle_validation_error(_request: Request, error: RequestValidationError) -> Response:
    return build_problem_response(
        HTTPStatus.UNPROCESSABLE_ENTITY,
        "invalid_request",
        "The request has invalid fields; see errors.",
        [_build_field_error(details) for details in error.errors()[:MAX_FIELD_ERROR_COUNT]],
    )


def _build_field_error(details: ErrorDetails) -> FieldError:
    names = [part for part in details["loc"] if isinstance(part, str)]
    # The part after "body" is a byte offset, not a row, when the JSON is malformed.
    row = next((part for part in details["loc"][2:] if isinstance(part, int)), None)
    return FieldError(names[-1], details["type"], details["msg"], row)


async def _handle_http_error(_request: Request, error: HTTPException) -> Response:
    status = HTTPStatus(error.status_code)
    return build_problem_response(status, f"http_{status}", error.detail, headers=error.headers)


async def _handle_write_conflict(_request: Request, error: Exception) -> Response:
    logger.warning("write_conflict", error_type=type(error.__cause__ or error).__name__)
    return build_problem_response(
        HTTPStatus.CONFLICT,
        "write_conflict",
        "A concurrent request took an id or deleted a record that this request uses.",
    )


async def _handle_database_error(_request: Request, error: Exception) -> Response:
    logger.error("database_unavailable", error_type=type(error.__cause__ or error).__name__)
    return build_problem_response(
        HTTPStatus.SERVICE_UNAVAILABLE, "database_unavailable", "The database is unavailable."
    )


async def _handle_unexpected_error(request: Request, _error: Exception) -> Response:
    return build_problem_response(
        HTTPStatus.INTERNAL_SERVER_ERROR,
        "internal_error",
        "The server failed unexpectedly.",
        # Starlette sends this response from outside all middleware.
        headers=build_standard_headers(request.scope),
    )
