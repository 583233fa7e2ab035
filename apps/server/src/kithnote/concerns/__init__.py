"""Concerns: the rules that open them, their wording and their lifecycle."""
