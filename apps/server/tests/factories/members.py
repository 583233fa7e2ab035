from dataclasses import dataclass, replace
from functools import partialmethod
from uuid import UUID, uuid4

import httpx

from kithnote.auth.sessions import start_auth_session
from kithnote.auth.tokens import AccessClaims, decode_access_token, encode_access_token
from kithnote.circles.models import Membership
from kithnote.config import Settings
from kithnote.users.models import User


@dataclass(frozen=True)
class MemberClient:
    """A signed-in user. A path without a leading slash is relative to `/circles/{circle_id}`."""

    client: httpx.AsyncClient
    settings: Settings
    claims: AccessClaims
    email: str
    refresh_token: str
    circle_id: UUID | None = None

    @property
    def user_id(self):
        return self.claims.user_id

    @property
    def access_token(self):
        """A new token on each use, so that it stays valid in tests that move the clock."""
        return encode_access_token(self.claims, self.settings.secret_key)

    async def request(self, method, path="", headers=None, **options):
        url = path if path.startswith("/") else f"/circles/{self.circle_id}/{path}".rstrip("/")
        headers = {"Authorization": f"Bearer {self.access_token}", **(headers or {})}
        return await self.client.request(method, url, headers=headers, **options)

    get = partialmethod(request, "GET")
    post = partialmethod(request, "POST")
    put = partialmethod(request, "PUT")
    patch = partialmethod(request, "PATCH")
    delete = partialmethod(request, "DELETE")

    async def get_json(self, path="", **params):
        return (await self.get(path, params=params)).raise_for_status().json()

    async def list_items(self, path, **params):
        return (await self.get_json(path, **params))["items"]


def build_circle(**overrides):
    return {"personName": "Ruth", "timeZone": "America/New_York", "conditions": [], **overrides}


class MemberFactory:
    def __init__(self, client, session_factory, settings):
        self._client = client
        self._session_factory = session_factory
        self._settings = settings

    async def create_user(self, display_name="Sam"):
        secret_key = self._settings.secret_key
        user = User(
            auth_subject=f"{uuid4().hex}@example.com", display_name=display_name, password_hash=""
        )
        async with self._session_factory.begin() as session:
            session.add(user)
            await session.flush()
            tokens = await start_auth_session(session, user, secret_key)
        claims = decode_access_token(tokens.access_token, secret_key)
        return MemberClient(self._client, self._settings, claims, user.email, tokens.refresh_token)

    async def create_owner(self, display_name="Anna", **circle_overrides):
        user = await self.create_user(display_name)
        response = await user.post("/circles", json=build_circle(**circle_overrides))
        return replace(user, circle_id=UUID(response.raise_for_status().json()["id"]))

    async def add_member(self, circle_id, role, display_name="Daniel", sensitive_access=False):
        user = await self.create_user(display_name)
        membership = Membership(
            circle_id=circle_id, user_id=user.user_id, role=role, sensitive_access=sensitive_access
        )
        async with self._session_factory.begin() as session:
            session.add(membership)
        return replace(user, circle_id=circle_id)
