from enum import StrEnum

from sqlalchemy.ext.asyncio import AsyncSession

from kithnote.auth.passwords import hash_password
from kithnote.users.models import User

PASSWORD = "kithnote-dev-password"


class Login(StrEnum):
    ANNA = "owner@example.com"
    MARIA = "contributor@example.com"
    DANIEL = "daniel@example.com"
    DR_PATEL = "viewer@example.com"
    SAM = "new@example.com"


_DISPLAY_NAMES = {
    Login.ANNA: "Anna",
    Login.MARIA: "Maria",
    Login.DANIEL: "Daniel",
    Login.DR_PATEL: "Dr. Patel",
    Login.SAM: "Sam",
}


async def create_users(session: AsyncSession) -> dict[Login, User]:
    password_hash = await hash_password(PASSWORD)
    users = {
        login: User(auth_subject=login.value, display_name=name, password_hash=password_hash)
        for login, name in _DISPLAY_NAMES.items()
    }
    session.add_all(users.values())
    await session.flush()
    return users
