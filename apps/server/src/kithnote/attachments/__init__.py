"""Photos on observations."""
