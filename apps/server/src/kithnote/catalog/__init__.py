"""The items that can be observed, with their units and ranges."""
