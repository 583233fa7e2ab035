"""Outgoing mail, queued in the database and retried until delivered."""
