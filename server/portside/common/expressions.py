from datetime import timedelta
from typing import Any

from django.db.models import DateTimeField, Expression
from django.utils import timezone


class CurrentTime(Expression):
    """timezone.now() plus offset, read each time the query runs.

    Building a queryset costs more than running it. With this, a module can build one once.
    Django's Now() would read SQLite's clock, which tests cannot set.
    """

    output_field = DateTimeField()

    def __init__(self, offset: timedelta = timedelta()) -> None:
        super().__init__()
        self.offset = offset

    def as_sql(self, compiler: Any, connection: Any) -> tuple[str, tuple[str]]:
        return "%s", (connection.ops.adapt_datetimefield_value(timezone.now() + self.offset),)
