"""Whether a mention is real, whom it is about, and when it happened."""
