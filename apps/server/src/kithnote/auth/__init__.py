"""Passwords, verification codes, sessions and tokens."""
