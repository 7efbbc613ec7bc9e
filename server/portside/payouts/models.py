from django.db import models


class LedgerStatus(models.TextChoices):
    OPEN = "open"
    CLOSED = "closed"
    PAID = "paid"


class MonthlyLedger(models.Model):
    """One listener's closed month. An open month is computed on request and has no row."""

    user = models.ForeignKey("accounts.User", models.PROTECT, db_index=False)
    month = models.CharField(max_length=7)
    revenue_cents = models.PositiveIntegerField()
    artist_pool_cents = models.PositiveIntegerField()
    carry_in_cents = models.PositiveIntegerField(default=0)
    carry_out_cents = models.PositiveIntegerField(default=0)
    carry_out_micros = models.PositiveIntegerField(default=0)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["user", "month"], name="unique_ledger")]


class PayoutLine(models.Model):
    ledger = models.ForeignKey(MonthlyLedger, models.PROTECT, related_name="lines", db_index=False)
    artist = models.ForeignKey("catalog.Artist", models.PROTECT, db_index=False)
    seconds = models.PositiveIntegerField()
    amount_cents = models.PositiveIntegerField()

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["ledger", "artist"], name="unique_payout_line")
        ]
