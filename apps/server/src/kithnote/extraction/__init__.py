"""Conversion of a caregiver's message into observations. No database access."""
