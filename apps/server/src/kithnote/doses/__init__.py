"""The medication schedule, with the doses recorded against it."""
