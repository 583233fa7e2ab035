"""Development entry points, stand-ins and sample data. Not part of the wheel."""
