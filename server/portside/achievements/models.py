from django.db import models
from django.utils import timezone


class GoalType(models.TextChoices):
    MINUTES = "minutes"
    NEW_ARTISTS = "newArtists"
    LOCAL_ARTISTS = "localArtists"


class Challenge(models.Model):
    week_start = models.DateField()
    goal_type = models.CharField(max_length=16, choices=GoalType)
    target = models.PositiveIntegerField()

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["week_start", "goal_type"], name="unique_challenge")
        ]


class Badge(models.Model):
    id = models.CharField(max_length=32, primary_key=True)
    name = models.CharField(max_length=60)
    description = models.CharField(max_length=200)

    def __str__(self) -> str:
        return self.name


class BadgeAward(models.Model):
    user = models.ForeignKey("accounts.User", models.CASCADE, related_name="badge_awards")
    badge = models.ForeignKey(Badge, models.PROTECT)
    artist = models.ForeignKey("catalog.Artist", models.CASCADE, null=True, blank=True)
    challenge = models.ForeignKey(Challenge, models.PROTECT, null=True, blank=True)
    earned_at = models.DateTimeField(default=timezone.now)
