"""Errors that services raise. `http.problems` maps each class to a status code."""

from collections.abc import Sequence
from dataclasses import dataclass


@dataclass(frozen=True)
class FieldError:
    field: str
    code: str
    message: str
    row: int | None = None


class AppError(Exception):
    """An expected failure. `code` is stable; `detail` never repeats a submitted value."""

    def __init__(self, code: str, detail: str, field_errors: Sequence[FieldError] = ()) -> None:
        super().__init__(detail)
        self.code = code
        self.detail = detail
        self.field_errors = field_errors


class AuthenticationError(AppError):
    pass


class ForbiddenError(AppError):
    pass


class NotFoundError(AppError):
    pass


class ConflictError(AppError):
    pass


class InvalidInputError(AppError):
    pass


class RateLimitError(AppError):
    def __init__(self, retry_after_seconds: int) -> None:
        super().__init__("rate_limited", f"Rate limit exceeded; retry in {retry_after_seconds} s.")
        self.retry_after_seconds = retry_after_seconds
