"""A user's circles with the state of each record."""
