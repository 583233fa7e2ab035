"""The chat: extraction of messages into drafts, replies, and answers from the record."""
