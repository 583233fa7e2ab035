"""The care record as FHIR R4 resources."""
