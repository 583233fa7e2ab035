from collections.abc import Sequence

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from kithnote.auth.sessions import revoke_all_auth_sessions
from kithnote.circles.models import Circle, Membership
from kithnote.circles.service import count_members, delete_circle
from kithnote.members.service import remove_member
from kithnote.use_cases.delete_account.erasure import erase_personal_data
from kithnote.users.models import User


async def delete_account(session: AsyncSession, user: User) -> None:
    """Delete `user`. Foreign keys delete their messages and detach their observations."""
    circles = await _lock_user_and_circles(session, user)
    await erase_personal_data(session, user)
    for circle in circles:
        if await count_members(session, circle.id) == 1:
            await delete_circle(session, circle.id)
        else:
            # This refuses the owner, which rolls back the whole deletion.
            await remove_member(session, circle.id, user.id)
    await revoke_all_auth_sessions(session, user.id)
    await session.execute(delete(User).where(User.id == user.id))


async def _lock_user_and_circles(session: AsyncSession, user: User) -> Sequence[Circle]:
    """Return the user's circles, none of which can be added, joined or transferred until commit."""
    locked_circles = (
        select(Circle)
        .join(Membership, Membership.circle_id == Circle.id)
        .where(Membership.user_id == user.id)
        .order_by(Circle.id)
        .with_for_update(of=Circle, key_share=True)
    )
    # A save locks its circle and then its author, so the opposite order could deadlock.
    await session.execute(locked_circles)
    await session.execute(select(User.id).where(User.id == user.id).with_for_update())
    # The second read includes a circle that the user created or joined between the two locks.
    return (await session.scalars(locked_circles)).all()
