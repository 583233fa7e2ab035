"""What the assistant says in reply to a message."""
