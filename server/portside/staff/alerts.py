"""Work that waits for staff, which the admin's overview lists."""

from typing import NamedTuple, Protocol, runtime_checkable


class Alert(NamedTuple):
    text: str
    # The query parameters of the model's list page that select the rows.
    filters: dict[str, str]
    row_count: int


@runtime_checkable
class AlertSource(Protocol):
    """A ModelAdmin that reports alerts."""

    def list_alerts(self) -> list[Alert]: ...
