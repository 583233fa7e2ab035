"""Saving, editing and deleting observations, with their consequences."""
