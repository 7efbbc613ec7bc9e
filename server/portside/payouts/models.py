from django.db import models
from django.utils import timezone

from portside.common.immutable import ImmutableModel

ACCOUNT_HOLDER_MAX_LENGTH = 140
TRANSFER_REFERENCE_PREFIX = "PORTSIDE-"


class LedgerStatus(models.TextChoices):
    OPEN = "open"
    CLOSED = "closed"
    PAID = "paid"


class TransferStatus(models.TextChoices):
    PENDING = "pending"
    PAID = "paid"
    FAILED = "failed"


class MonthlyLedger(ImmutableModel):
    """One listener's closed month. An open month is computed on request and has no row.

    split.LedgerTotals describes the amounts.
    """

    user = models.ForeignKey("accounts.User", models.PROTECT, db_index=False)
    month = models.CharField(max_length=7)
    payment_cents = models.PositiveIntegerField(default=0)
    ad_revenue_micros = models.PositiveBigIntegerField(default=0)
    revenue_cents = models.PositiveIntegerField()
    platform_cents = models.PositiveIntegerField(default=0)
    artist_pool_cents = models.PositiveIntegerField()
    carry_in_cents = models.PositiveIntegerField(default=0)
    carry_in_micros = models.PositiveIntegerField(default=0)
    carry_out_cents = models.PositiveIntegerField(default=0)
    carry_out_micros = models.PositiveIntegerField(default=0)
    refund_due_cents = models.PositiveIntegerField(default=0)
    mailed_at = models.DateTimeField(null=True, blank=True)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["user", "month"], name="unique_ledger")]
        indexes = [
            models.Index(fields=["month", "user"]),
            models.Index(fields=["id"], condition=models.Q(mailed_at=None), name="unmailed_ledger"),
        ]

    def __str__(self) -> str:
        return f"Ledger {self.month} of user {self.user_id}"


class PayoutLine(ImmutableModel):
    ledger = models.ForeignKey(MonthlyLedger, models.PROTECT, related_name="lines", db_index=False)
    artist = models.ForeignKey("catalog.Artist", models.PROTECT, db_index=False)
    seconds = models.PositiveIntegerField()
    amount_cents = models.PositiveIntegerField()

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["ledger", "artist"], name="unique_payout_line")
        ]


class CrewFeeLine(ImmutableModel):
    """What a listener paid for one Crew in a month, and the artist's share of it."""

    ledger = models.ForeignKey(
        MonthlyLedger, models.PROTECT, related_name="crew_fees", db_index=False
    )
    artist = models.ForeignKey("catalog.Artist", models.PROTECT, db_index=False)
    fee_cents = models.PositiveIntegerField()
    amount_cents = models.PositiveIntegerField()

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["ledger", "artist"], name="unique_crew_fee_line")
        ]


class DueRefund(models.Model):
    """The pool of a deleted listener who never played, which staff return to them."""

    ledger = models.OneToOneField(MonthlyLedger, models.PROTECT, related_name="due_refund")
    refunded_at = models.DateTimeField(null=True, blank=True)

    def __str__(self) -> str:
        return f"Due refund {self.pk}"


class PayoutDetails(models.Model):
    artist = models.OneToOneField(
        "catalog.Artist", models.CASCADE, primary_key=True, related_name="payout_details"
    )
    account_holder = models.CharField(max_length=ACCOUNT_HOLDER_MAX_LENGTH)
    account_number = models.CharField("account number or IBAN", max_length=34)
    bank_code = models.CharField("routing number or BIC", max_length=11)
    # Set by a failed transfer. No new transfer is created until the details are saved again.
    needs_review = models.BooleanField(default=False)
    updated_at = models.DateTimeField(default=timezone.now)

    class Meta:
        verbose_name_plural = "payout details"

    def __str__(self) -> str:
        return f"Payout details of {self.artist}"


class Transfer(models.Model):
    artist = models.ForeignKey("catalog.Artist", models.PROTECT, related_name="transfers")
    amount_cents = models.PositiveIntegerField()
    status = models.CharField(
        max_length=8, choices=TransferStatus, default=TransferStatus.PENDING, db_index=True
    )
    created_at = models.DateTimeField(default=timezone.now)
    exported_at = models.DateTimeField(null=True, blank=True)
    settled_at = models.DateTimeField(null=True, blank=True)

    def __str__(self) -> str:
        return self.reference

    @property
    def reference(self) -> str:
        return f"{TRANSFER_REFERENCE_PREFIX}{self.pk}"


class ArtistEarnings(models.Model):
    """The sums of one artist's payout lines and Crew fee lines in one month."""

    artist = models.ForeignKey("catalog.Artist", models.PROTECT, db_index=False)
    month = models.CharField(max_length=7, db_index=True)
    listener_count = models.PositiveIntegerField(default=0)
    seconds = models.PositiveBigIntegerField(default=0)
    streaming_cents = models.PositiveIntegerField(default=0)
    crew_member_count = models.PositiveIntegerField(default=0)
    crew_cents = models.PositiveIntegerField(default=0)

    class Meta:
        abstract = True

    @property
    def total_cents(self) -> int:
        return self.streaming_cents + self.crew_cents


class Statement(ArtistEarnings, ImmutableModel):
    # None while the statement is part of the artist's balance. A failed transfer resets it.
    transfer = models.ForeignKey(
        Transfer, models.PROTECT, null=True, blank=True, related_name="statements"
    )
    mailed_at = models.DateTimeField(null=True, blank=True, db_index=True)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["artist", "month"], name="unique_statement")]

    def __str__(self) -> str:
        return f"Statement {self.month} of artist {self.artist_id}"


class ArtistEstimate(ArtistEarnings):
    """An open month's earnings as of computed_at."""

    computed_at = models.DateTimeField()

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["artist", "month"], name="unique_artist_estimate")
        ]


class PortAudience(models.Model):
    """How many of an artist's recent listeners belong to one port, as of computed_at."""

    artist = models.ForeignKey("catalog.Artist", models.CASCADE, db_index=False)
    port = models.ForeignKey("ports.Port", models.CASCADE, db_index=False)
    listener_count = models.PositiveIntegerField()
    computed_at = models.DateTimeField()

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["artist", "port"], name="unique_port_audience")
        ]
