"""The numbers, levels and names that belong to a mention."""
