from tests.plays.conftest import clock, track, user

__all__ = ["clock", "track", "user"]
