from http import HTTPStatus

from fastapi import APIRouter

from kithnote.auth.dependencies import CurrentUser
from kithnote.circles import service
from kithnote.circles.care_plan import CareContactsUpdate, VitalRangesUpdate
from kithnote.circles.dependencies import MemberAccess, OwnerAccess
from kithnote.circles.schemas import CircleCreate, CircleFields, CircleResponse
from kithnote.http.dependencies import DatabaseSession

router = APIRouter(prefix="/circles", tags=["circles"])


@router.post("", status_code=HTTPStatus.CREATED)
async def create_circle(
    body: CircleCreate, user: CurrentUser, session: DatabaseSession
) -> CircleResponse:
    access = await service.create_circle(session, user, body)
    return CircleResponse.from_membership(access.circle, access.membership)


@router.get("/{circle_id}")
async def get_circle(access: MemberAccess) -> CircleResponse:
    return CircleResponse.from_membership(access.circle, access.membership)


@router.put("/{circle_id}")
async def update_circle(
    body: CircleFields, access: OwnerAccess, session: DatabaseSession
) -> CircleResponse:
    await service.update_circle(session, access.circle, body)
    return CircleResponse.from_membership(access.circle, access.membership)


@router.delete("/{circle_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_circle(access: OwnerAccess, session: DatabaseSession) -> None:
    await service.delete_circle(session, access.circle.id)


@router.put("/{circle_id}/vital-ranges")
async def update_vital_ranges(
    body: VitalRangesUpdate, access: OwnerAccess, session: DatabaseSession
) -> CircleResponse:
    await service.update_circle(session, access.circle, body)
    return CircleResponse.from_membership(access.circle, access.membership)


@router.put("/{circle_id}/care-contacts")
async def update_care_contacts(
    body: CareContactsUpdate, access: OwnerAccess, session: DatabaseSession
) -> CircleResponse:
    await service.update_circle(session, access.circle, body)
    return CircleResponse.from_membership(access.circle, access.membership)
