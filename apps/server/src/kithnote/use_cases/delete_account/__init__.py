"""Deletion of an account across all of its circles."""
