import re
import secrets
from datetime import timedelta
from uuid import UUID

from pydantic import SecretStr
from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from kithnote.auth.models import VerificationCode
from kithnote.database import get_current_time
from kithnote.errors import AuthenticationError
from kithnote.hashing import compute_keyed_hash
from kithnote.mail.service import queue_mail

CODE_LIFETIME = timedelta(minutes=10)


async def issue_verification_code(session: AsyncSession, email: str, secret_key: SecretStr) -> UUID:
    """Replace the code of `email`, whether or not it has an account, and return the mail's id."""
    code = f"{secrets.randbelow(1_000_000):06d}"
    values = {
        "code_hash": _hash_code(email, code, secret_key),
        "expires_at": get_current_time() + CODE_LIFETIME,
    }
    await session.execute(
        insert(VerificationCode)
        .values(email=email, **values)
        .on_conflict_do_update(index_elements=[VerificationCode.email], set_=values)
    )
    return queue_mail(
        session,
        recipient=email,
        subject="Your Kithnote code",
        template_path="auth/templates/verification_code.txt",
        context={"code": code, "lifetime_minutes": CODE_LIFETIME // timedelta(minutes=1)},
        lifetime=CODE_LIFETIME,
    )


async def consume_verification_code(
    session: AsyncSession, email: str, code: str, secret_key: SecretStr
) -> None:
    digits = re.sub(r"[\s-]", "", code)
    verified_email = await session.scalar(
        delete(VerificationCode)
        .where(
            VerificationCode.email == email,
            VerificationCode.code_hash == _hash_code(email, digits, secret_key),
            VerificationCode.expires_at > get_current_time(),
        )
        .returning(VerificationCode.email)
    )
    if verified_email is None:
        raise AuthenticationError(
            "invalid_verification_code", "verificationCode is incorrect, used or expired."
        )


def _hash_code(email: str, code: str, secret_key: SecretStr) -> str:
    return compute_keyed_hash("verification_code", f"{email}:{code}", secret_key)
