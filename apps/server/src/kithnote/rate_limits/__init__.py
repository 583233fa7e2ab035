"""Request limits that hold across processes."""
