"""Conversion of text into tokens, vocabulary matches and clauses."""
