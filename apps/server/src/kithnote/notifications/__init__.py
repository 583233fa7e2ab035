"""Notifications, stored with the write that causes them and retried until delivered."""
