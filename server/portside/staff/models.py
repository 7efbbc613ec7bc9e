from django.db import models
from django.utils import timezone


class LoginAttempt(models.Model):
    """An admin password login that has not succeeded. The throttles count these rows."""

    email_hash = models.CharField(max_length=64)
    client_hash = models.CharField(max_length=64)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        indexes = [
            models.Index(fields=["email_hash", "created_at"]),
            models.Index(fields=["client_hash", "created_at"]),
        ]
