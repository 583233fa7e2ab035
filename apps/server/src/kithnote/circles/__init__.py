"""Circles, memberships and the rules of access to them."""
