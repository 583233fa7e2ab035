from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from kithnote.auth.sessions import get_authenticated_user
from kithnote.auth.tokens import AccessClaims, decode_access_token
from kithnote.http.dependencies import AppSettings, DatabaseSession
from kithnote.users.models import User

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def get_access_claims(credentials: BearerCredentials, settings: AppSettings) -> AccessClaims:
    return decode_access_token(credentials.credentials if credentials else "", settings.secret_key)


CurrentClaims = Annotated[AccessClaims, Depends(get_access_claims)]


async def get_current_user(claims: CurrentClaims, session: DatabaseSession) -> User:
    return await get_authenticated_user(session, claims)


CurrentUser = Annotated[User, Depends(get_current_user)]
