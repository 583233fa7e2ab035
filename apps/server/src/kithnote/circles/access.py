"""Who may access a circle, and which of its records they may see."""

from dataclasses import dataclass
from typing import Any, Protocol
from uuid import UUID

from sqlalchemy import Boolean, ColumnElement, Uuid, and_, bindparam, not_, or_, select, type_coerce
from sqlalchemy.ext.asyncio import AsyncSession

from kithnote.auth.sessions import SESSION_USER, get_authenticated_user
from kithnote.auth.tokens import AccessClaims
from kithnote.circles.models import Circle, Membership, Role
from kithnote.errors import ForbiddenError, NotFoundError
from kithnote.users.models import User

_IS_MEMBER_OF_CIRCLE = and_(Circle.id == bindparam("circle_id"), Membership.circle_id == Circle.id)
_USER_ACCESS = (
    select(Circle, Membership)
    .where(_IS_MEMBER_OF_CIRCLE, Membership.user_id == bindparam("user_id"))
    .execution_options(populate_existing=True)
)
_SESSION_ACCESS = SESSION_USER.add_columns(Circle, Membership).where(
    _IS_MEMBER_OF_CIRCLE, Membership.user_id == User.id
)
# PostgreSQL locks in this order. The circle's lock serializes its writes, and locking the
# membership makes a request that waited read the membership as the previous write left it.
_LOCKED_TABLES = (Circle, Membership)
_LOCKED_USER_ACCESS = _USER_ACCESS.with_for_update(of=_LOCKED_TABLES, key_share=True)
_LOCKED_SESSION_ACCESS = _SESSION_ACCESS.with_for_update(of=_LOCKED_TABLES, key_share=True)


class BoundMembership:
    """The membership in a statement that is built once and run with `build_parameters`.

    Building a statement takes longer than PostgreSQL takes to run it.
    """

    circle_id = bindparam("access_circle_id", type_=Uuid())
    user_id = bindparam("access_user_id", type_=Uuid())
    sensitive_access = bindparam("access_sensitive", type_=Boolean())


@dataclass(frozen=True)
class CircleAccess:
    """Proof that `user` is a member of `circle`."""

    user: User
    circle: Circle
    membership: Membership

    def build_parameters(self, **other_parameters: object) -> dict[str, object]:
        return {
            "access_circle_id": self.membership.circle_id,
            "access_user_id": self.membership.user_id,
            "access_sensitive": self.membership.sensitive_access,
            "access_time_zone": self.circle.time_zone,
            **other_parameters,
        }


AnyMembership = Membership | type[Membership] | type[BoundMembership]


class ProtectedRecord(Protocol):
    """The attributes are columns on a model class and values on one record."""

    circle_id: Any
    author_id: Any
    sensitive: Any


def is_visible_to(
    record: ProtectedRecord | type[ProtectedRecord], membership: AnyMembership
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


async def authenticate_member(
    session: AsyncSession, claims: AccessClaims, circle_id: UUID, *, lock: bool = False
) -> CircleAccess:
    """Check the auth session and the membership in one query.

    With `lock`, no other write to the circle or its memberships runs until `session` commits.
    """
    statement = _LOCKED_SESSION_ACCESS if lock else _SESSION_ACCESS
    parameters = {"auth_session_id": claims.auth_session_id, "circle_id": circle_id}
    if row := (await session.execute(statement, parameters)).first():
        return CircleAccess(*row)
    # The separate checks raise the error of whichever one failed.
    user = await get_authenticated_user(session, claims)
    return await get_circle_access(session, user, circle_id, lock=lock)


async def get_circle_access(
    session: AsyncSession, user: User, circle_id: UUID, *, lock: bool = False
) -> CircleAccess:
    statement = _LOCKED_USER_ACCESS if lock else _USER_ACCESS
    row = (await session.execute(statement, {"circle_id": circle_id, "user_id": user.id})).first()
    if row is None:
        raise NotFoundError("circle_not_found", "circle_id is not one of the user's circles.")
    return CircleAccess(user, row.Circle, row.Membership)


def require_contributor(access: CircleAccess) -> None:
    _require_role(access, Role.OWNER, Role.CONTRIBUTOR)


def require_owner(access: CircleAccess) -> None:
    _require_role(access, Role.OWNER)


def require_author_or_owner(access: CircleAccess, author_id: UUID | None) -> None:
    if author_id != access.user.id:
        require_owner(access)


def _require_role(access: CircleAccess, *allowed_roles: Role) -> None:
    if access.membership.role not in allowed_roles:
        raise ForbiddenError(
            "role_forbidden", f"This action requires role {' or '.join(allowed_roles)}."
        )
