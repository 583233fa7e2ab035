"""The life cycle of a signed-in phone: start, authentication, refresh and revocation."""

import secrets
from datetime import timedelta
from uuid import UUID

from pydantic import SecretStr
from sqlalchemy import bindparam, delete, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from kithnote.auth.models import AuthSession
from kithnote.auth.schemas import SessionResponse
from kithnote.auth.tokens import AccessClaims, encode_access_token
from kithnote.database import get_current_time
from kithnote.errors import AuthenticationError
from kithnote.events import Event, EventName, publish_event
from kithnote.hashing import compute_keyed_hash
from kithnote.users.models import User
from kithnote.users.schemas import UserResponse

REFRESH_TOKEN_LIFETIME = timedelta(days=90)

SESSION_USER = select(User).join(AuthSession).where(AuthSession.id == bindparam("auth_session_id"))


async def start_auth_session(
    session: AsyncSession, user: User, secret_key: SecretStr
) -> SessionResponse:
    refresh_token = secrets.token_hex(32)
    auth_session = AuthSession(
        user_id=user.id,
        refresh_token_hash=_hash_refresh_token(refresh_token, secret_key),
        expires_at=get_current_time() + REFRESH_TOKEN_LIFETIME,
    )
    session.add(auth_session)
    await session.flush()
    return _build_session_response(auth_session, user, refresh_token, secret_key)


async def get_authenticated_user(session: AsyncSession, claims: AccessClaims) -> User:
    user = await session.scalar(SESSION_USER, {"auth_session_id": claims.auth_session_id})
    if user is None:
        raise AuthenticationError("session_revoked", "The access token's session was revoked.")
    return user


async def refresh_auth_session(
    session: AsyncSession, refresh_token: str, secret_key: SecretStr
) -> SessionResponse:
    """Rotate `refresh_token`.

    A token stays valid until its successor is used, and always yields the same successor. A retry
    after a lost response therefore succeeds, in whichever order the two requests arrive.
    """
    token_hash = _hash_refresh_token(refresh_token, secret_key)
    auth_session = await session.scalar(
        select(AuthSession)
        .where(
            or_(
                AuthSession.refresh_token_hash == token_hash,
                AuthSession.previous_refresh_token_hash == token_hash,
            ),
            AuthSession.expires_at > get_current_time(),
        )
        .with_for_update()
    )
    if auth_session is None:
        raise AuthenticationError("invalid_refresh_token", "refreshToken is revoked or expired.")

    next_refresh_token = compute_keyed_hash("next_refresh_token", refresh_token, secret_key)
    auth_session.previous_refresh_token_hash = token_hash
    auth_session.refresh_token_hash = _hash_refresh_token(next_refresh_token, secret_key)
    auth_session.expires_at = get_current_time() + REFRESH_TOKEN_LIFETIME
    user = await session.get_one(User, auth_session.user_id)
    return _build_session_response(auth_session, user, next_refresh_token, secret_key)


async def revoke_auth_session(session: AsyncSession, claims: AccessClaims) -> None:
    await session.execute(delete(AuthSession).where(AuthSession.id == claims.auth_session_id))
    await publish_event(session, Event(name=EventName.SESSION_REVOKED, user_id=claims.user_id))


async def revoke_all_auth_sessions(session: AsyncSession, user_id: UUID) -> None:
    await session.execute(delete(AuthSession).where(AuthSession.user_id == user_id))
    await publish_event(session, Event(name=EventName.SESSION_REVOKED, user_id=user_id))


def _hash_refresh_token(refresh_token: str, secret_key: SecretStr) -> str:
    return compute_keyed_hash("stored_refresh_token", refresh_token, secret_key)


def _build_session_response(
    auth_session: AuthSession, user: User, refresh_token: str, secret_key: SecretStr
) -> SessionResponse:
    return SessionResponse(
        access_token=encode_access_token(AccessClaims(user.id, auth_session.id), secret_key),
        refresh_token=refresh_token,
        user=UserResponse.model_validate(user),
    )
