"""Periodic tasks. Each is idempotent and catches up after downtime."""

from typing import Any

BEAT_SCHEDULE: dict[str, dict[str, Any]] = {}
