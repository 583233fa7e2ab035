"""The Kithnote API server and its background worker."""
