from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from kithnote.circles.models import Circle
from kithnote.database import get_current_time
from kithnote.errors import ConflictError, NotFoundError
from kithnote.events import Event, EventName, publish_event
from kithnote.local_time import get_today
from kithnote.medications.models import Allergy, Medication
from kithnote.medications.schemas import AllergyCreate, MedicationCreate, MedicationFields

MAX_MEDICATION_COUNT = 200
MAX_ALLERGY_COUNT = 50

_LISTED_MEDICATIONS = (
    select(Medication)
    .where(Medication.circle_id == bindparam("circle_id"), Medication.removed_at.is_(None))
    .order_by(func.lower(Medication.name), Medication.created_at)
)


async def list_medications(session: AsyncSession, circle: Circle) -> list[Medication]:
    """Return the listed medications by name, including stopped and upcoming ones."""
    return list(await session.scalars(_LISTED_MEDICATIONS, {"circle_id": circle.id}))


async def list_active_medications(session: AsyncSession, circle: Circle) -> list[Medication]:
    today = get_today(circle.zone_info)
    medications = await list_medications(session, circle)
    return [medication for medication in medications if medication.is_active_on(today)]


async def create_medication(
    session: AsyncSession, circle: Circle, fields: MedicationCreate
) -> Medication:
    if existing := await session.get(Medication, fields.id):
        _require_same_circle(existing, circle)
        return existing
    if len(await list_medications(session, circle)) >= MAX_MEDICATION_COUNT:
        raise ConflictError(
            "too_many_medications", f"A circle has at most {MAX_MEDICATION_COUNT} medications."
        )
    medication = Medication(circle_id=circle.id, **fields.model_dump())
    session.add(medication)
    await _publish_change(session, medication)
    return medication


async def update_medication(
    session: AsyncSession, circle: Circle, medication_id: UUID, fields: MedicationFields
) -> Medication:
    medication = await _get_medication(session, circle, medication_id)
    for field_name, value in fields.model_dump().items():
        setattr(medication, field_name, value)
    await _publish_change(session, medication)
    return medication


async def remove_medication(session: AsyncSession, circle: Circle, medication_id: UUID) -> None:
    medication = await _get_medication(session, circle, medication_id)
    medication.removed_at = get_current_time()
    await _publish_change(session, medication)


async def list_allergies(session: AsyncSession, circle: Circle) -> list[Allergy]:
    statement = select(Allergy).where(Allergy.circle_id == circle.id)
    return list(await session.scalars(statement.order_by(func.lower(Allergy.name))))


async def create_allergy(session: AsyncSession, circle: Circle, fields: AllergyCreate) -> Allergy:
    if existing := await session.get(Allergy, fields.id):
        _require_same_circle(existing, circle)
        return existing
    if len(await list_allergies(session, circle)) >= MAX_ALLERGY_COUNT:
        raise ConflictError(
            "too_many_allergies", f"A circle has at most {MAX_ALLERGY_COUNT} allergies."
        )
    allergy = Allergy(circle_id=circle.id, **fields.model_dump())
    session.add(allergy)
    await _publish_change(session, allergy)
    return allergy


async def delete_allergy(session: AsyncSession, circle: Circle, allergy_id: UUID) -> None:
    allergy = await session.get(Allergy, allergy_id)
    if allergy is None or allergy.circle_id != circle.id:
        raise NotFoundError("allergy_not_found", "allergy_id is not in this circle.")
    await session.delete(allergy)
    await _publish_change(session, allergy)


async def _get_medication(session: AsyncSession, circle: Circle, medication_id: UUID) -> Medication:
    medication = await session.get(Medication, medication_id)
    if medication is None or medication.circle_id != circle.id or medication.removed_at:
        raise NotFoundError("medication_not_found", "medication_id is not listed in this circle.")
    return medication


def _require_same_circle(record: Medication | Allergy, circle: Circle) -> None:
    if record.circle_id != circle.id:
        raise ConflictError("id_in_use", "id belongs to another circle.")


async def _publish_change(session: AsyncSession, record: Medication | Allergy) -> None:
    event = Event(name=EventName.MEDICATION_CHANGED, circle_id=record.circle_id, ids=[record.id])
    await publish_event(session, event)
