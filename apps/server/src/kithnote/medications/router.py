from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from kithnote.circles.dependencies import ContributorAccess, MemberAccess
from kithnote.http.dependencies import DatabaseSession
from kithnote.local_time import get_today
from kithnote.medications import service
from kithnote.medications.schemas import (
    AllergyCreate,
    AllergyResponse,
    MedicationCreate,
    MedicationFields,
    MedicationResponse,
)
from kithnote.pagination import Page

router = APIRouter(prefix="/circles/{circle_id}", tags=["medications"])


@router.get("/medications")
async def list_medications(
    access: MemberAccess, session: DatabaseSession
) -> Page[MedicationResponse]:
    today = get_today(access.circle.zone_info)
    medications = await service.list_medications(session, access.circle)
    return Page(
        items=[MedicationResponse.from_medication(medication, today) for medication in medications]
    )


@router.post("/medications", status_code=HTTPStatus.CREATED)
async def create_medication(
    body: MedicationCreate, access: ContributorAccess, session: DatabaseSession
) -> MedicationResponse:
    medication = await service.create_medication(session, access.circle, body)
    return MedicationResponse.from_medication(medication, get_today(access.circle.zone_info))


@router.put("/medications/{medication_id}")
async def update_medication(
    medication_id: UUID, body: MedicationFields, access: ContributorAccess, session: DatabaseSession
) -> MedicationResponse:
    medication = await service.update_medication(session, access.circle, medication_id, body)
    return MedicationResponse.from_medication(medication, get_today(access.circle.zone_info))


@router.delete("/medications/{medication_id}", status_code=HTTPStatus.NO_CONTENT)
async def remove_medication(
    medication_id: UUID, access: ContributorAccess, session: DatabaseSession
) -> None:
    await service.remove_medication(session, access.circle, medication_id)


@router.get("/allergies")
async def list_allergies(access: MemberAccess, session: DatabaseSession) -> Page[AllergyResponse]:
    allergies = await service.list_allergies(session, access.circle)
    return Page(items=[AllergyResponse.model_validate(allergy) for allergy in allergies])


@router.post("/allergies", status_code=HTTPStatus.CREATED)
async def create_allergy(
    body: AllergyCreate, access: ContributorAccess, session: DatabaseSession
) -> AllergyResponse:
    allergy = await service.create_allergy(session, access.circle, body)
    return AllergyResponse.model_validate(allergy)


@router.delete("/allergies/{allergy_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_allergy(
    allergy_id: UUID, access: ContributorAccess, session: DatabaseSession
) -> None:
    await service.delete_allergy(session, access.circle, allergy_id)
