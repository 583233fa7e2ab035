from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, func, select

from kithnote.users.models import User
from kithnote.users.schemas import UserUpdate

FORMER_MEMBER_NAME = "Former member"


def update_user(user: User, update: UserUpdate) -> None:
    for field_name, value in update.model_dump(exclude_none=True).items():
        setattr(user, field_name, value)


def select_display_name(user_id: SQLColumnExpression[UUID | None]) -> ColumnElement[str]:
    """Return an expression for the name of `user_id`, which is NULL for a deleted account."""
    display_name = select(User.display_name).where(User.id == user_id).correlate_except(User)
    return func.coalesce(display_name.scalar_subquery(), FORMER_MEMBER_NAME)
