"""Deterministic geometric pictures: synthetic fixtures for covers and artist pictures."""
