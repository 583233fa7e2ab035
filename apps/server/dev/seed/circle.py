"""Ruth's circle: members, care contacts, medications and allergies."""

from collections.abc import Mapping
from datetime import time, timedelta
from uuid import uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.logins import Login
from kithnote.circles.access import CircleAccess, get_circle_access
from kithnote.circles.care_plan import CareContact, CareContactsUpdate
from kithnote.circles.models import Membership, Role
from kithnote.circles.schemas import CircleCreate
from kithnote.circles.service import create_circle, update_circle
from kithnote.local_time import get_today
from kithnote.medications.models import Allergy, Medication
from kithnote.medications.schemas import MedicationCreate
from kithnote.users.models import User

AccessByLogin = Mapping[Login, CircleAccess]

FUROSEMIDE = MedicationCreate(id=uuid4(), name="Furosemide", dose="40 mg", daily_times=[time(8)])
METOPROLOL = MedicationCreate(id=uuid4(), name="Metoprolol", dose="25 mg", daily_times=[time(8)])
DONEPEZIL = MedicationCreate(id=uuid4(), name="Donepezil", dose="10 mg", daily_times=[time(20)])
ACETAMINOPHEN = MedicationCreate(id=uuid4(), name="Acetaminophen", dose="500 mg", daily_times=[])

_ROLES = {
    Login.DANIEL: Role.CONTRIBUTOR,
    Login.MARIA: Role.CONTRIBUTOR,
    Login.DR_PATEL: Role.VIEWER,
}
_CARE_CONTACTS = [
    CareContact(name="Dr. Patel", relationship="Doctor", phone="(312) 555-0142"),
    CareContact(name="Heart clinic", relationship="Nurse line", phone="(312) 555-0178"),
    CareContact(name="Anna", relationship="Daughter", phone="(773) 555-0119"),
]
_REACTIONS_BY_ALLERGY = {"Penicillin": "Hives", "Latex": "Rash"}


async def create_sample_circle(
    session: AsyncSession, users: Mapping[Login, User], time_zone: str
) -> AccessByLogin:
    fields = CircleCreate(
        person_name="Ruth",
        birth_year=1943,
        time_zone=time_zone,
        conditions=["heart_failure", "dementia"],
        baseline_notes="Lives at home and uses a walker. Often a little confused after lunch.",
    )
    circle = (await create_circle(session, users[Login.ANNA], fields)).circle
    await update_circle(session, circle, CareContactsUpdate(care_contacts=_CARE_CONTACTS))
    session.add_all(
        Membership(
            circle_id=circle.id,
            user_id=users[login].id,
            role=role,
            sensitive_access=login == Login.DANIEL,
        )
        for login, role in _ROLES.items()
    )
    session.add_all(
        Medication(circle_id=circle.id, **medication.model_dump())
        for medication in [FUROSEMIDE, METOPROLOL, DONEPEZIL, ACETAMINOPHEN]
    )
    session.add(
        Medication(
            circle_id=circle.id,
            name="Lisinopril",
            dose="5 mg",
            daily_times=[time(8)],
            stop_date=get_today(circle.zone_info) - timedelta(days=100),
        )
    )
    session.add_all(
        Allergy(circle_id=circle.id, name=name, reaction=reaction)
        for name, reaction in _REACTIONS_BY_ALLERGY.items()
    )
    return {
        login: await get_circle_access(session, users[login], circle.id)
        for login in [Login.ANNA, *_ROLES]
    }
