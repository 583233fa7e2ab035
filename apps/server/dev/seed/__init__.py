"""Test logins and sample data."""
