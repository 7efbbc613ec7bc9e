import tomllib
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from pathlib import Path
from typing import Any

from dev.seed.timeline import Timeline
from portside.accounts.models import User
from portside.catalog.models import Artist, Track
from portside.common.months import add_months, format_month, get_month_start
from portside.ports.models import Port

DEFINITIONS_DIRECTORY = Path(__file__).parent / "data"
# GeoNames IDs.
PORT_IDS = {"portland": 5746545, "seattle": 5809844, "glasgow": 2648579, "bergen": 3161732}

# One table of a file in DEFINITIONS_DIRECTORY.
Definition = dict[str, Any]


def load_definitions(name: str) -> Definition:
    return tomllib.loads((DEFINITIONS_DIRECTORY / f"{name}.toml").read_text(encoding="utf-8"))


def get_port(port_key: str) -> Port:
    return Port.objects.get(id=PORT_IDS[port_key])


@dataclass
class SeedContext:
    """The schedule, and the rows created so far by display name or title."""

    timeline: Timeline
    first_month: str
    users: dict[str, User] = field(default_factory=dict)
    artists: dict[str, Artist] = field(default_factory=dict)
    tracks: dict[str, Track] = field(default_factory=dict)

    @property
    def now(self) -> datetime:
        return self.timeline.end

    @property
    def history_start(self) -> datetime:
        return get_month_start(self.first_month)

    def get_past_instant(self, *, days: float = 0, hours: float = 0) -> datetime:
        return self.now - timedelta(days=days, hours=hours)

    def list_months(self) -> list[str]:
        """Return the months from first_month to the current one."""
        months = [self.first_month]
        while months[-1] < format_month(self.now):
            months.append(add_months(months[-1], 1))
        return months
