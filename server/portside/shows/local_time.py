"""Conversion of a venue's wall-clock time to UTC, across daylight saving changes."""

from datetime import UTC, datetime
from zoneinfo import ZoneInfo

from django.db import models

from portside.common.errors import ServiceError
from portside.ports.models import Port


class Occurrence(models.TextChoices):
    """Selects one instant for a wall-clock time that occurs twice."""

    FIRST = "first", "Before the clocks go back"
    SECOND = "second", "After the clocks go back"


def convert_venue_time(
    *, local_time: datetime, port: Port, occurrence: Occurrence | None = None
) -> datetime:
    """Return the UTC instant of local_time in port. Any tzinfo of local_time is ignored."""
    zone = ZoneInfo(port.time_zone)
    first = local_time.replace(tzinfo=zone, fold=0).astimezone(UTC)
    second = local_time.replace(tzinfo=zone, fold=1).astimezone(UTC)
    # By PEP 495, fold=0 is the later instant inside a gap and the earlier one inside a fold.
    if first > second:
        raise ServiceError(
            code="starts_at_nonexistent",
            message=f"The clocks in {port.city} skip that time that night. Choose another.",
        )
    if first < second and not occurrence:
        raise ServiceError(
            code="starts_at_ambiguous",
            message=f"The clocks in {port.city} go back that night, so that time happens twice. "
            "Choose which one you mean.",
        )
    return second if occurrence == Occurrence.SECOND else first
