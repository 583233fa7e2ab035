"""Content of the visit summary, independent of its layout."""
