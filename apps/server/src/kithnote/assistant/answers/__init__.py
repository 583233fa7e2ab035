"""Answers from the record, as the asker may see it. Nothing logged is "none recorded"."""
