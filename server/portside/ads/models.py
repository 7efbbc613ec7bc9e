from django.db import models
from django.utils import timezone

from portside.common.immutable import ImmutableModel


class SponsorAd(models.Model):
    sponsor_name = models.CharField(max_length=120)
    video = models.FileField(upload_to="ads", help_text="An MP4 file with H.264 video.")
    duration_sec = models.PositiveIntegerField()
    price_per_view_micros = models.PositiveBigIntegerField(
        help_text="In millionths of a dollar: 4000 is $4 for 1,000 views."
    )
    budget_micros = models.PositiveBigIntegerField(
        help_text="In millionths of a dollar: 50000000 is $50."
    )
    spent_micros = models.PositiveBigIntegerField(default=0)
    port = models.ForeignKey(
        "ports.Port", models.PROTECT, null=True, blank=True, help_text="Leave empty for all ports."
    )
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


class AdView(models.Model):
    """A user's unverified view. Until reserved_until, it reserves price_micros of ad's budget."""

    user = models.OneToOneField("accounts.User", models.CASCADE, related_name="+")
    ad = models.ForeignKey(SponsorAd, models.PROTECT, related_name="views", db_index=False)
    network_txn_id = models.CharField(max_length=64, unique=True)
    price_micros = models.PositiveBigIntegerField()
    completes_at = models.DateTimeField()
    reserved_until = models.DateTimeField()

    class Meta:
        indexes = [models.Index(fields=["ad", "reserved_until", "price_micros"])]


class RewardUsage(models.Model):
    """The limits that a user's latest reward reset."""

    user = models.OneToOneField(
        "accounts.User", models.CASCADE, primary_key=True, related_name="reward_usage"
    )
    stream_url_count = models.PositiveIntegerField(default=0)
    tolerance_seconds_left = models.PositiveIntegerField(default=0)


class AdReward(ImmutableModel):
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

    def __str__(self) -> str:
        return f"Ad reward {self.pk}"
