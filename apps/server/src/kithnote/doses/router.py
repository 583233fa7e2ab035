from fastapi import APIRouter

from kithnote.circles.dependencies import MemberAccess
from kithnote.doses import service
from kithnote.doses.schemas import DoseSchedule
from kithnote.http.dependencies import DatabaseSession

router = APIRouter(prefix="/circles/{circle_id}/doses", tags=["medications"])


@router.get("")
async def get_dose_schedule(access: MemberAccess, session: DatabaseSession) -> DoseSchedule:
    return await service.get_dose_schedule(session, access)
