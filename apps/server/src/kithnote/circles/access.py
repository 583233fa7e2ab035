"""Who may access a circle, and which of its records they may see."""

from dataclasses import dataclass
from typing import Any, Protocol
from uuid import UUID

from sqlalchemy import Boolean, ColumnElement, and_, not_, or_, select, type_coerce
from sqlalchemy.ext.asyncio import AsyncSession

from kithnote.circles.models import Circle, Membership, Role
from kithnote.errors import ForbiddenError, NotFoundError
from kithnote.users.models import User


@dataclass(frozen=True)
class CircleAccess:
    """Proof that `user` is a member of `circle`."""

    user: User
    circle: Circle
    membership: Membership


class ProtectedRecord(Protocol):
    """The attributes are columns on a model class and values on one record."""

    circle_id: Any
    author_id: Any
    sensitive: Any


def is_visible_to(
    record: ProtectedRecord | type[ProtectedRecord], membership: Membership | type[Membership]
) -> ColumnElement[bool]:
    """Return the SQL predicate that decides visibility for every query and socket event.

    `is_visible_to(Observation, membership)` selects the records that one member sees, and
    `is_visible_to(record, Membership)` selects the members who see one record.
    """
    return and_(
        record.circle_id == membership.circle_id,
        or_(
            not_(type_coerce(record.sensitive, Boolean)),
            type_coerce(membership.sensitive_access, Boolean),
            record.author_id == membership.user_id,
        ),
    )


async def get_circle_access(session: AsyncSession, user: User, circle_id: UUID) -> CircleAccess:
    result = await session.execute(
        select(Circle, Membership)
        .join(Membership, Membership.circle_id == Circle.id)
        .where(Circle.id == circle_id, Membership.user_id == user.id)
        .execution_options(populate_existing=True)
    )
    row = result.first()
    if row is None:
        raise NotFoundError("circle_not_found", "circle_id is not one of the user's circles.")
    return CircleAccess(user, row.Circle, row.Membership)


def require_role(access: CircleAccess, *allowed_roles: Role) -> None:
    if access.membership.role not in allowed_roles:
        raise ForbiddenError(
            "role_forbidden", f"This action requires role {' or '.join(allowed_roles)}."
        )
