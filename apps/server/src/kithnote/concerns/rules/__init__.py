"""The concern rules: pure functions from observations to findings."""
