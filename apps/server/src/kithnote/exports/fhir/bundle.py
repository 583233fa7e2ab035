from collections.abc import AsyncIterable, AsyncIterator, Iterable
from datetime import date
from uuid import UUID, uuid5

from pydantic_core import to_json

from kithnote.catalog.service import get_condition_label
from kithnote.circles.models import Circle
from kithnote.database import get_current_time
from kithnote.exports.fhir.elements import (
    Element,
    build_hl7_concept,
    build_reference,
    build_text_element,
    omit_empty,
)
from kithnote.exports.fhir.observations import build_observations
from kithnote.exports.record import Entry, ExportScope
from kithnote.exports.wording import describe_dosage
from kithnote.local_time import get_today
from kithnote.medications.models import Allergy, Medication
from kithnote.medications.schemas import MedicationResponse, MedicationStatus

_STATEMENT_STATUSES = {
    MedicationStatus.UPCOMING: "intended",
    MedicationStatus.ACTIVE: "active",
    MedicationStatus.STOPPED: "completed",
}


async def render_bundle(
    scope: ExportScope,
    entry_batches: AsyncIterable[list[Entry]],
    medications: list[Medication],
    allergies: list[Allergy],
) -> AsyncIterator[bytes]:
    circle = scope.access.circle
    today = get_today(circle.zone_info)
    timestamp = to_json(get_current_time().isoformat(timespec="seconds"))
    yield b'{"resourceType":"Bundle","type":"collection","timestamp":%b,"entry":[' % timestamp
    yield _encode_resource(_build_patient(circle))
    yield _encode_following_resources(
        [
            _build_sensitive_notice(scope),
            *[_build_condition(condition, circle.id) for condition in circle.conditions],
            *[_build_allergy(allergy) for allergy in allergies],
            *[_build_medication_statement(medication, today) for medication in medications],
        ]
    )
    async for entries in entry_batches:
        yield _encode_following_resources(build_observations(entries, circle))
    yield b"]}"


def _encode_resource(resource: Element) -> bytes:
    return to_json({"fullUrl": f"urn:uuid:{resource['id']}", "resource": resource})


def _encode_following_resources(resources: Iterable[Element]) -> bytes:
    return b"".join(b"," + _encode_resource(resource) for resource in resources)


def _build_patient(circle: Circle) -> Element:
    return omit_empty(
        {
            "resourceType": "Patient",
            "id": str(circle.id),
            "name": [build_text_element(circle.person_name)],
            "birthDate": circle.birth_year and str(circle.birth_year),
        }
    )


def _build_sensitive_notice(scope: ExportScope) -> Element:
    issue = {
        "severity": "information",
        "code": "informational" if scope.includes_sensitive else "suppressed",
        "details": {"text": scope.sensitive_notice},
    }
    return {
        "resourceType": "OperationOutcome",
        "id": str(uuid5(scope.access.circle.id, "OperationOutcome")),
        "issue": [issue],
    }


def _build_condition(condition: str, patient_id: UUID) -> Element:
    return {
        "resourceType": "Condition",
        "id": str(uuid5(patient_id, f"Condition/{condition}")),
        "clinicalStatus": build_hl7_concept("condition-clinical", "active"),
        "code": build_text_element(get_condition_label(condition)),
        "subject": build_reference(patient_id),
    }


def _build_allergy(allergy: Allergy) -> Element:
    reaction = {"manifestation": [build_text_element(allergy.reaction)]}
    return omit_empty(
        {
            "resourceType": "AllergyIntolerance",
            "id": str(allergy.id),
            "clinicalStatus": build_hl7_concept("allergyintolerance-clinical", "active"),
            "code": build_text_element(allergy.name),
            "patient": build_reference(allergy.circle_id),
            "reaction": [reaction] if allergy.reaction else None,
        }
    )


def _build_medication_statement(medication: Medication, today: date) -> Element:
    status = MedicationResponse.from_medication(medication, today).status
    period = omit_empty({"start": medication.start_date, "end": medication.stop_date})
    return omit_empty(
        {
            "resourceType": "MedicationStatement",
            "id": str(medication.id),
            "status": _STATEMENT_STATUSES[status],
            "medicationCodeableConcept": build_text_element(medication.name),
            "subject": build_reference(medication.circle_id),
            "effectivePeriod": period or None,
            "dosage": [build_text_element(describe_dosage(medication))],
        }
    )
