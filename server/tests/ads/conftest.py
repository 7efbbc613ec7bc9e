from tests.plays.conftest import clock

__all__ = ["clock"]
