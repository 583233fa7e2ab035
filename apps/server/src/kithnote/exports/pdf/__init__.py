"""Layout of the visit summary."""
