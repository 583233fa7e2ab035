"""The members of a circle: roles, ownership, muting, leaving and removal."""
