from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

import jwt
from pydantic import SecretStr

from kithnote.database import get_current_time
from kithnote.errors import AuthenticationError

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
JWT_ALGORITHM = "HS256"


@dataclass(frozen=True)
class AccessClaims:
    user_id: UUID
    auth_session_id: UUID


def encode_access_token(claims: AccessClaims, secret_key: SecretStr) -> str:
    payload = {
        "sub": str(claims.user_id),
        "sid": str(claims.auth_session_id),
        "exp": get_current_time() + ACCESS_TOKEN_LIFETIME,
    }
    return jwt.encode(payload, _load_jwt_key(secret_key), JWT_ALGORITHM)


def decode_access_token(access_token: str, secret_key: SecretStr) -> AccessClaims:
    try:
        payload = jwt.decode(
            access_token,
            _load_jwt_key(secret_key),
            algorithms=[JWT_ALGORITHM],
            options={"require": ["sub", "sid", "exp"]},
        )
    except jwt.InvalidTokenError:
        raise AuthenticationError(
            "invalid_access_token", "The access token is missing, malformed or expired."
        ) from None
    return AccessClaims(UUID(payload["sub"]), UUID(payload["sid"]))


def _load_jwt_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret_key.get_secret_value(), JWT_ALGORITHM)
