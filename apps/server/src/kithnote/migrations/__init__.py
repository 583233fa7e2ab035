"""Alembic migrations. They are part of the package so that the wheel can run them."""
