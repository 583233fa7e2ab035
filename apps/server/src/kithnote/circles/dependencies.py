"""Membership checks for routes. All but `MemberAccess` hold the circle's lock until commit."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends

from kithnote.auth.dependencies import CurrentClaims
from kithnote.circles.access import (
    CircleAccess,
    authenticate_member,
    require_contributor,
    require_owner,
)
from kithnote.http.dependencies import DatabaseSession


async def get_member_access(
    circle_id: UUID, claims: CurrentClaims, session: DatabaseSession
) -> CircleAccess:
    return await authenticate_member(session, claims, circle_id)


async def lock_member_access(
    circle_id: UUID, claims: CurrentClaims, session: DatabaseSession
) -> CircleAccess:
    return await authenticate_member(session, claims, circle_id, lock=True)


MemberAccess = Annotated[CircleAccess, Depends(get_member_access)]
LockedMemberAccess = Annotated[CircleAccess, Depends(lock_member_access)]


async def get_contributor_access(access: LockedMemberAccess) -> CircleAccess:
    require_contributor(access)
    return access


async def get_owner_access(access: LockedMemberAccess) -> CircleAccess:
    require_owner(access)
    return access


ContributorAccess = Annotated[CircleAccess, Depends(get_contributor_access)]
OwnerAccess = Annotated[CircleAccess, Depends(get_owner_access)]
