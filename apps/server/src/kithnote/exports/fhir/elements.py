"""FHIR data types that several resources use."""

import re
from typing import Any
from uuid import UUID

Element = dict[str, Any]

HL7_SYSTEMS = "http://terminology.hl7.org/CodeSystem"

_FORBIDDEN_CHARACTERS = re.compile(r"[\x00-\x08\x0b\x0c\x0e-\x1f]|[^\S\t\r\n]")


def omit_empty(element: Element) -> Element:
    """FHIR forbids nulls, empty strings and empty arrays."""
    return {name: value for name, value in element.items() if value not in (None, "", [])}


def clean_string(text: str) -> str:
    """Replace the control characters and unusual spaces that a FHIR string excludes."""
    return _FORBIDDEN_CHARACTERS.sub(" ", text)


def build_text_element(text: str) -> Element:
    """Return a CodeableConcept, HumanName, Dosage or Annotation that has only users' text."""
    return {"text": clean_string(text)}


def build_hl7_concept(system_name: str, code: str) -> Element:
    return {"coding": [{"system": f"{HL7_SYSTEMS}/{system_name}", "code": code}]}


def build_reference(resource_id: UUID) -> Element:
    return {"reference": resource_id.urn}
