"""Sign-in. No result or timing reveals whether an address has an account.

No database connection is held while a password is hashed, so sign-ins cannot exhaust the pool.
"""

from uuid import UUID

from pydantic import SecretStr
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kithnote.auth.passwords import hash_password, validate_new_password, verify_password
from kithnote.auth.schemas import SessionResponse, SignInRequest
from kithnote.auth.sessions import revoke_all_auth_sessions, start_auth_session
from kithnote.auth.verification_codes import consume_verification_code
from kithnote.errors import AuthenticationError
from kithnote.mail.service import queue_mail
from kithnote.users.models import User


async def sign_in(
    session: AsyncSession, request: SignInRequest, secret_key: SecretStr
) -> tuple[SessionResponse, UUID | None]:
    """Return the new session, and the id of a mail if the sign-in replaced a password."""
    if request.verification_code is None:
        user = await _verify_credentials(session, request.email, request.password)
        return await start_auth_session(session, user, secret_key), None

    await validate_new_password(request.password)
    password_hash = await hash_password(request.password)
    await consume_verification_code(session, request.email, request.verification_code, secret_key)
    user, mail_id = await _set_password(session, request.email, password_hash)
    return await start_auth_session(session, user, secret_key), mail_id


async def _verify_credentials(session: AsyncSession, email: str, password: str) -> User:
    has_email = User.auth_subject == email
    password_hash = await session.scalar(select(User.password_hash).where(has_email))
    await session.commit()
    if await verify_password(password, password_hash):
        # A concurrent reset either fails this match, or waits for the lock and then revokes.
        statement = select(User).where(has_email, User.password_hash == password_hash)
        if user := await session.scalar(statement.with_for_update(read=True)):
            return user
    raise AuthenticationError("invalid_credentials", "email or password is incorrect.")


async def _set_password(
    session: AsyncSession, email: str, password_hash: str
) -> tuple[User, UUID | None]:
    """Create the account of `email` or reset its password, and sign out its other phones."""
    existing_user = await session.scalar(select(User).where(User.auth_subject == email))
    user = existing_user or User(auth_subject=email)
    user.password_hash = password_hash
    session.add(user)
    await session.flush()
    await revoke_all_auth_sessions(session, user.id)
    return user, _queue_password_reset_mail(session, email) if existing_user else None


def _queue_password_reset_mail(session: AsyncSession, email: str) -> UUID:
    return queue_mail(
        session,
        recipient=email,
        subject="Your Kithnote password was changed",
        template_path="auth/templates/password_reset.txt",
        context={},
    )
