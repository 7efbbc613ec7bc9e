"""Catalog writes. Callers must have checked that the user owns the object that they pass."""
