"""Daily figures of the care record, as charts with a summary."""
