"""Single-use codes that admit a new member to a circle."""
