from django.db import models
from django.utils import timezone


class ClosedMonth(models.Model):
    """A month that accepts no more money or plays. The row is the first write of its close."""

    month = models.CharField(max_length=7, primary_key=True)
    started_at = models.DateTimeField(default=timezone.now)
    finished_at = models.DateTimeField(null=True, blank=True)

    def __str__(self) -> str:
        return self.month


class Subscription(models.Model):
    """The renewal state of the paid tier, or of one Crew when crew_artist is set."""

    user = models.ForeignKey("accounts.User", models.PROTECT, related_name="subscriptions")
    crew_artist = models.ForeignKey(
        "catalog.Artist", models.PROTECT, null=True, blank=True, related_name="+"
    )
    paid_through = models.DateTimeField(null=True, blank=True)
    will_renew = models.BooleanField(default=False)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["user", "crew_artist"], name="unique_crew_subscription"
            ),
            models.UniqueConstraint(
                fields=["user"],
                condition=models.Q(crew_artist=None),
                name="unique_tier_subscription",
            ),
        ]


class Payment(models.Model):
    """Money received, net of tax, for the paid tier, or for one Crew when crew_artist is set."""

    user = models.ForeignKey("accounts.User", models.PROTECT, related_name="payments")
    crew_artist = models.ForeignKey(
        "catalog.Artist", models.PROTECT, null=True, blank=True, related_name="+"
    )
    reference = models.CharField(max_length=200, unique=True)
    amount_cents = models.PositiveIntegerField()
    received_at = models.DateTimeField()
    period_start = models.DateTimeField()
    period_end = models.DateTimeField()
    month = models.CharField(max_length=7)

    class Meta:
        indexes = [models.Index(fields=["month", "user"])]

    def __str__(self) -> str:
        return self.reference
