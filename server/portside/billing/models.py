from django.db import models
from django.utils import timezone

from portside.common.immutable import ImmutableModel

REFERENCE_MAX_LENGTH = 200


class ClosedMonth(models.Model):
    """A month that accepts no more money or plays. The row is the first write of its close."""

    month = models.CharField(max_length=7, primary_key=True)
    started_at = models.DateTimeField(default=timezone.now)
    finished_at = models.DateTimeField(null=True, blank=True)

    def __str__(self) -> str:
        return self.month


class Subscription(models.Model):
    """The renewal state of the paid tier, or of one Crew when crew_artist is set.

    Every field is derived from payments, refunds and cancellations by refresh_subscription.
    """

    user = models.ForeignKey("accounts.User", models.PROTECT, related_name="subscriptions")
    crew_artist = models.ForeignKey(
        "catalog.Artist", models.PROTECT, null=True, blank=True, related_name="+"
    )
    paid_through = models.DateTimeField(null=True, blank=True)
    will_renew = models.BooleanField(default=False)
    # paid_through plus the renewal grace.
    access_ends_at = models.DateTimeField(null=True, blank=True)
    is_lapse_broadcast = models.BooleanField(default=False)

    class Meta:
        indexes = [
            models.Index(
                fields=["access_ends_at"],
                condition=models.Q(is_lapse_broadcast=False),
                name="subscription_pending_lapse",
            )
        ]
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

    def __str__(self) -> str:
        return f"Subscription {self.pk}"


class Cancellation(models.Model):
    """Stops the renewal of every payment that was received up to cancelled_at."""

    subscription = models.ForeignKey(Subscription, models.PROTECT, related_name="cancellations")
    cancelled_at = models.DateTimeField()
    is_known_to_gateway = models.BooleanField(db_index=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["subscription", "cancelled_at"], name="unique_cancellation"
            )
        ]


class Payment(ImmutableModel):
    """Money received, net of tax, for the paid tier, or for one Crew when crew_artist is set."""

    user = models.ForeignKey("accounts.User", models.PROTECT, related_name="payments")
    crew_artist = models.ForeignKey(
        "catalog.Artist", models.PROTECT, null=True, blank=True, related_name="+"
    )
    reference = models.CharField(max_length=REFERENCE_MAX_LENGTH, unique=True)
    amount_cents = models.PositiveIntegerField()
    received_at = models.DateTimeField()
    period_start = models.DateTimeField()
    period_end = models.DateTimeField()
    will_renew = models.BooleanField(default=False)
    # Derived: period_end, moved by the renewal grace or by a full refund. None means period_end.
    access_ends_at = models.DateTimeField(null=True, blank=True)
    month = models.CharField(max_length=7)

    class Meta:
        indexes = [models.Index(fields=["month", "user"])]

    def __str__(self) -> str:
        return self.reference


class Refund(ImmutableModel):
    payment = models.ForeignKey(Payment, models.PROTECT, related_name="refunds")
    reference = models.CharField(max_length=REFERENCE_MAX_LENGTH, unique=True)
    amount_cents = models.PositiveIntegerField()
    refunded_at = models.DateTimeField()
    recorded_at = models.DateTimeField(default=timezone.now)
    # True when the payment's month had closed at recorded_at, so the platform bears the refund.
    is_late = models.BooleanField()
    # The payment's month, or the month of recorded_at for a late refund.
    month = models.CharField(max_length=7, db_index=True)

    def __str__(self) -> str:
        return self.reference


class PendingRefund(models.Model):
    """A refund that the webhook delivered before its payment. It is applied with the payment."""

    payment_reference = models.CharField(max_length=REFERENCE_MAX_LENGTH, db_index=True)
    reference = models.CharField(max_length=REFERENCE_MAX_LENGTH, unique=True)
    amount_cents = models.PositiveIntegerField()
    refunded_at = models.DateTimeField()

    def __str__(self) -> str:
        return self.reference
