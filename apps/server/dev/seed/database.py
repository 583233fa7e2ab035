import os
from datetime import datetime, time, timedelta
from zoneinfo import ZoneInfo

import time_machine
from sqlalchemy import delete, select

from dev.seed.chat import write_chat
from dev.seed.circle import create_sample_circle
from dev.seed.logins import Login, create_users
from dev.seed.record import write_record
from dev.seed.routine import DAY_COUNT, MORNING_END_TIME
from dev.seed.saves import Timeline
from kithnote.dashboard.models import ActivityCursor
from kithnote.database import SessionFactory
from kithnote.mail.models import OutgoingMail
from kithnote.notifications.models import Notification
from kithnote.users.models import User


async def seed_database(session_factory: SessionFactory) -> None:
    """Create the test logins and Ruth's circle, unless the database already has users."""
    time_zone = os.environ.get("SEED_TIME_ZONE", "America/Chicago")
    timeline = _build_timeline(ZoneInfo(time_zone))
    async with session_factory() as session:
        if await session.scalar(select(User.id).limit(1)):
            return
        with time_machine.travel(timeline.get_instant(DAY_COUNT - 1, time(7))):
            accesses = await create_sample_circle(session, await create_users(session), time_zone)
        await write_record(session, accesses, timeline)
        session.add_all(
            ActivityCursor(
                circle_id=access.circle.id,
                user_id=access.user.id,
                seen_until=timeline.get_instant(1, time(19)),
            )
            for access in accesses.values()
        )
        # Otherwise the worker would announce every past concern on its first run.
        await session.execute(delete(Notification))
        await session.execute(delete(OutgoingMail))
        await write_chat(session, accesses[Login.ANNA], timeline)
        await session.commit()


def _build_timeline(time_zone: ZoneInfo) -> Timeline:
    """End on the latest morning that has passed, so that the weight gain is never in the future."""
    now = datetime.now(time_zone)
    days_ago = 0 if now.time() > MORNING_END_TIME else 1
    return Timeline(now.date() - timedelta(days=days_ago), time_zone)
