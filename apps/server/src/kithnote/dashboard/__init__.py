"""How the person is today, what needs attention and what changed since a member last looked."""
