"""Password rules and hashing."""

import asyncio
import unicodedata
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from typing import TypeVar

from passlib.context import CryptContext
from zxcvbn import zxcvbn

from kithnote.errors import InvalidInputError

ResultT = TypeVar("ResultT")

MIN_PASSWORD_LENGTH = 8
# zxcvbn gives a lower score to a password that falls within a million guesses.
MIN_STRENGTH_SCORE = 2
# The time of a strength estimate grows faster than the length.
MAX_ESTIMATED_LENGTH = 32

# OWASP's 19 MiB configuration of Argon2id, with twice its passes.
_CRYPT_CONTEXT = CryptContext(
    schemes=["argon2"], argon2__memory_cost=19 * 1024, argon2__rounds=4, argon2__parallelism=1
)
# One password at a time bounds the memory and CPU that a burst of sign-ins can take.
_EXECUTOR = ThreadPoolExecutor(max_workers=1, thread_name_prefix="passwords")


async def validate_new_password(password: str) -> None:
    if len(password) < MIN_PASSWORD_LENGTH:
        raise InvalidInputError(
            "password_too_short", f"password must have at least {MIN_PASSWORD_LENGTH} characters."
        )
    estimate = await _run_in_thread(lambda: zxcvbn(password[:MAX_ESTIMATED_LENGTH], ["kithnote"]))
    if estimate["score"] < MIN_STRENGTH_SCORE:
        raise InvalidInputError("password_too_common", "password is too easy to guess.")


async def hash_password(password: str) -> str:
    return await _run_in_thread(lambda: _CRYPT_CONTEXT.hash(_normalize_password(password)))


async def verify_password(password: str, password_hash: str | None) -> bool:
    """Check `password`. A `password_hash` of None fails in the same time as a mismatch."""
    normalized_password = _normalize_password(password)
    return await _run_in_thread(lambda: _CRYPT_CONTEXT.verify(normalized_password, password_hash))


async def _run_in_thread(function: Callable[[], ResultT]) -> ResultT:
    return await asyncio.get_running_loop().run_in_executor(_EXECUTOR, function)


def _normalize_password(password: str) -> str:
    # Keyboards differ in whether "é" is one code point or two.
    return unicodedata.normalize("NFC", password)
