"""Limits on sign-in requests. They count rows that have the two hash fields and created_at."""

from collections.abc import Sequence
from datetime import timedelta
from typing import Any, NamedTuple

from django.db import transaction
from django.utils import timezone

from portside.accounts.tokens import hash_secret
from portside.common.errors import ServiceError

# Older rows are deleted, so no Throttle may have a longer window.
LONGEST_THROTTLE_WINDOW = timedelta(days=1)


class Throttle(NamedTuple):
    # "email_hash" or "client_hash".
    field_name: str
    window: timedelta
    max_count: int
    # Completes "Try again …".
    retry_text: str


@transaction.atomic
def create_throttled_row(
    *,
    model: Any,
    throttles: Sequence[Throttle],
    message: str,
    email: str,
    client_address: str,
    **fields: Any,
) -> Any:
    """Insert a row of model, or raise a 429 that starts with message if a throttle is reached."""
    hashes = {"email_hash": hash_secret(email), "client_hash": hash_secret(client_address)}
    for field_name, window, max_count, retry_text in throttles:
        recent_rows = model.objects.filter(
            created_at__gt=timezone.now() - window, **{field_name: hashes[field_name]}
        )
        if recent_rows.count() >= max_count:
            raise ServiceError(
                code="throttled", message=f"{message} Try again {retry_text}.", status_code=429
            )
    return model.objects.create(**hashes, **fields)
