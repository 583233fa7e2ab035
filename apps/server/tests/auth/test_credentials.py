import jwt
from pydantic import SecretStr
from sqlalchemy import select

from kithnote.auth.models import AuthSession
from kithnote.auth.passwords import hash_password, verify_password
from kithnote.auth.tokens import encode_access_token


async def get_profile_status(client, token):
    return (await client.get("/me", headers={"Authorization": f"Bearer {token}"})).status_code


async def test_token_signed_with_another_key_is_rejected(client, owner):
    token = encode_access_token(owner.claims, SecretStr("another key" * 4))

    assert await get_profile_status(client, token) == 401


async def test_unsigned_token_is_rejected(client, owner):
    header = jwt.utils.base64url_encode(b'{"alg": "none"}').decode()
    payload = owner.access_token.split(".")[1]

    assert await get_profile_status(client, f"{header}.{payload}.") == 401


async def test_refresh_token_is_not_an_access_token(client, owner):
    assert await get_profile_status(client, owner.refresh_token) == 401


async def test_stored_hash_is_not_a_refresh_token(client, owner, session_factory):
    async with session_factory() as session:
        stored_hash = (await session.scalars(select(AuthSession.refresh_token_hash))).one()

    response = await client.post("/auth/refresh", json={"refreshToken": stored_hash})

    assert response.status_code == 401


async def test_long_password_is_not_truncated():
    assert not await verify_password("a" * 255 + "b", await hash_password("a" * 256))


async def test_password_matches_however_an_accent_is_encoded():
    assert await verify_password("cafe\u0301 au lait", await hash_password("caf\u00e9 au lait"))
