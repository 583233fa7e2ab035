"""Sign-in. No result or timing reveals whether an address has an account."""

from pydantic import SecretStr
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kithnote.auth.passwords import hash_password, validate_new_password, verify_password
from kithnote.auth.schemas import SessionResponse, SignInRequest
from kithnote.auth.sessions import revoke_all_auth_sessions, start_auth_session
from kithnote.auth.verification_codes import consume_verification_code
from kithnote.errors import AuthenticationError
from kithnote.users.models import User


async def sign_in(
    session: AsyncSession, request: SignInRequest, secret_key: SecretStr
) -> SessionResponse:
    if request.verification_code is None:
        user = await _verify_credentials(session, request.email, request.password)
    else:
        validate_new_password(request.password)
        await consume_verification_code(
            session, request.email, request.verification_code, secret_key
        )
        user = await _set_password(session, request.email, request.password)
    return await start_auth_session(session, user, secret_key)


async def _verify_credentials(session: AsyncSession, email: str, password: str) -> User:
    user = await _find_user(session, email)
    is_valid = await verify_password(password, user.password_hash if user else None)
    if user is None or not is_valid:
        raise AuthenticationError("invalid_credentials", "email or password is incorrect.")
    return user


async def _set_password(session: AsyncSession, email: str, password: str) -> User:
    """Create the account of `email` or reset its password, and sign out its other phones."""
    user = await _find_user(session, email) or User(auth_subject=email)
    user.password_hash = await hash_password(password)
    session.add(user)
    await session.flush()
    await revoke_all_auth_sessions(session, user.id)
    return user


async def _find_user(session: AsyncSession, email: str) -> User | None:
    return await session.scalar(select(User).where(User.auth_subject == email))
