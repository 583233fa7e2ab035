"""The care record as a file: a visit summary in PDF, a CSV table or a FHIR bundle."""
