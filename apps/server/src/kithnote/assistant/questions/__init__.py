"""What a message asks about the record."""
