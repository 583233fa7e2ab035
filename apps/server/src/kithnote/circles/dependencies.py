from typing import Annotated
from uuid import UUID

from fastapi import Depends

from kithnote.auth.dependencies import CurrentClaims
from kithnote.circles.access import (
    CircleAccess,
    authenticate_member,
    get_circle_access,
    require_role,
)
from kithnote.circles.models import Role
from kithnote.circles.service import lock_circle
from kithnote.http.dependencies import DatabaseSession


async def get_member_access(
    circle_id: UUID, claims: CurrentClaims, session: DatabaseSession
) -> CircleAccess:
    return await authenticate_member(session, claims, circle_id)


MemberAccess = Annotated[CircleAccess, Depends(get_member_access)]


async def lock_member_access(access: MemberAccess, session: DatabaseSession) -> CircleAccess:
    await lock_circle(session, access.circle.id)
    return await get_circle_access(session, access.user, access.circle.id)


# Read again under the circle's lock, so no membership changes until the request commits.
LockedMemberAccess = Annotated[CircleAccess, Depends(lock_member_access)]


async def get_contributor_access(access: MemberAccess) -> CircleAccess:
    require_role(access, Role.OWNER, Role.CONTRIBUTOR)
    return access


async def get_owner_access(access: LockedMemberAccess) -> CircleAccess:
    require_role(access, Role.OWNER)
    return access


ContributorAccess = Annotated[CircleAccess, Depends(get_contributor_access)]
OwnerAccess = Annotated[CircleAccess, Depends(get_owner_access)]
