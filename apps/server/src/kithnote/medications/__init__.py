"""The medication list and allergies of a circle."""
