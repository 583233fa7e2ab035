"""JSON logs that contain no health text, token or query string."""
