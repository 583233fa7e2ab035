"""User profiles and unit preferences."""
