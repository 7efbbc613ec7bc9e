from django.db import models
from django.utils import timezone


class SponsorAd(models.Model):
    sponsor_name = models.CharField(max_length=120)
    video = models.FileField(upload_to="ads")
    duration_sec = models.PositiveIntegerField()
    price_per_view_micros = models.PositiveBigIntegerField()
    budget_micros = models.PositiveBigIntegerField()
    spent_micros = models.PositiveBigIntegerField(default=0)
    port = models.ForeignKey("ports.Port", models.PROTECT, null=True, blank=True)
    is_active = models.BooleanField(default=True)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=models.Q(spent_micros__lte=models.F("budget_micros")),
                name="ad_spend_within_budget",
            )
        ]

    def __str__(self) -> str:
        return self.sponsor_name


class AdReward(models.Model):
    """One verified ad view. A micro is a millionth of a dollar."""

    user = models.ForeignKey("accounts.User", models.PROTECT, related_name="ad_rewards")
    ad = models.ForeignKey(SponsorAd, models.PROTECT, related_name="rewards")
    network_txn_id = models.CharField(max_length=64, unique=True)
    revenue_micros = models.PositiveBigIntegerField()
    granted_at = models.DateTimeField(default=timezone.now)
    month = models.CharField(max_length=7)

    class Meta:
        indexes = [
            models.Index(fields=["month", "user"]),
            models.Index(fields=["user", "granted_at"]),
        ]
