"""Deterministic synthesized music: synthetic fixtures for the demo tracks."""
