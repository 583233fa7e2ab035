"""The care record."""
