from sqlalchemy import select

from kithnote.auth.passwords import hash_password
from kithnote.circles.models import Membership, Role
from kithnote.circles.schemas import CircleCreate
from kithnote.circles.service import create_circle
from kithnote.database import SessionFactory
from kithnote.users.models import User

PASSWORD = "kithnote-dev-password"
DISPLAY_NAMES_BY_EMAIL = {
    "owner@example.com": "Anna",
    "contributor@example.com": "Maria",
    "viewer@example.com": "Dr. Patel",
    "new@example.com": "Sam",
}


async def seed_database(session_factory: SessionFactory) -> None:
    """Create the test logins and Ruth's circle, unless the database already has users."""
    async with session_factory.begin() as session:
        if await session.scalar(select(User.id).limit(1)):
            return
        password_hash = await hash_password(PASSWORD)
        owner, contributor, viewer, _ = users = [
            User(auth_subject=email, display_name=display_name, password_hash=password_hash)
            for email, display_name in DISPLAY_NAMES_BY_EMAIL.items()
        ]
        session.add_all(users)
        await session.flush()
        circle = CircleCreate(
            person_name="Ruth",
            birth_year=1943,
            time_zone="America/Chicago",
            conditions=["heart_failure", "dementia"],
        )
        await create_circle(session, owner, circle)
        session.add_all(
            Membership(circle_id=circle.id, user_id=user.id, role=role, sensitive_access=False)
            for user, role in [(contributor, Role.CONTRIBUTOR), (viewer, Role.VIEWER)]
        )
