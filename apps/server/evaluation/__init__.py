"""Scores an extractor against labelled caregiver messages."""
