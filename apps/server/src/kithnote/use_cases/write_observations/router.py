from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from kithnote.circles.dependencies import ContributorAccess
from kithnote.http.dependencies import DatabaseSession
from kithnote.notifications.dependencies import DeliveryScheduler
from kithnote.use_cases.write_observations import service
from kithnote.use_cases.write_observations.schemas import EditRequest, SaveRequest, WriteResponse

router = APIRouter(prefix="/circles/{circle_id}/observations", tags=["observations"])


@router.post("")
async def save_observations(
    body: SaveRequest,
    access: ContributorAccess,
    session: DatabaseSession,
    schedule_deliveries: DeliveryScheduler,
) -> WriteResponse:
    response, deliveries = await service.save_observations(session, access, body)
    schedule_deliveries(deliveries)
    return response


@router.patch("")
async def edit_observations(
    body: EditRequest,
    access: ContributorAccess,
    session: DatabaseSession,
    schedule_deliveries: DeliveryScheduler,
) -> WriteResponse:
    response, deliveries = await service.edit_observations(session, access, body)
    schedule_deliveries(deliveries)
    return response


@router.delete("/{observation_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_observation(
    observation_id: UUID,
    access: ContributorAccess,
    session: DatabaseSession,
    schedule_deliveries: DeliveryScheduler,
) -> None:
    schedule_deliveries(await service.delete_observation(session, access, observation_id))
