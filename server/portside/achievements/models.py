from django.core.exceptions import ValidationError
from django.db import models
from django.utils import timezone


class GoalType(models.TextChoices):
    MINUTES = "minutes"
    NEW_ARTISTS = "newArtists"
    LOCAL_ARTISTS = "localArtists"


class BadgeId(models.TextChoices):
    TOP_LISTENER = "topListener"
    LOCAL_ARTISTS = "localArtists"
    NEW_ARTISTS = "newArtists"
    MINUTES = "minutes"
    FIRST_PLAY = "firstPlay"
    STREAK_3 = "streak3"
    STREAK_7 = "streak7"
    STREAK_30 = "streak30"
    STREAK_100 = "streak100"
    ARTISTS_25 = "artists25"


CHALLENGE_TITLES: dict[str, str] = {
    GoalType.MINUTES: "Listen for {target} minutes",
    GoalType.NEW_ARTISTS: "Discover {target} new artists",
    GoalType.LOCAL_ARTISTS: "Hear {target} local artists",
}


class Challenge(models.Model):
    """One goal for the week that starts on week_start in each port's own time zone."""

    week_start = models.DateField()
    goal_type = models.CharField(max_length=16, choices=GoalType)
    target = models.PositiveIntegerField()

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["week_start", "goal_type"], name="unique_challenge")
        ]

    def __str__(self) -> str:
        return self.title

    def clean(self) -> None:
        if self.week_start and self.week_start.weekday() != 0:
            raise ValidationError({"week_start": "A week starts on a Monday."})
        if self.target == 0:
            raise ValidationError({"target": "The target must be at least 1."})

    @property
    def title(self) -> str:
        return CHALLENGE_TITLES[self.goal_type].format(target=self.target)

    @property
    def badge_id(self) -> BadgeId:
        return BadgeId(self.goal_type)


class Badge(models.Model):
    """A kind of award. A data migration creates one row for each BadgeId."""

    id = models.CharField(max_length=32, primary_key=True)
    name = models.CharField(max_length=60)
    description = models.CharField(max_length=200)
    position = models.PositiveIntegerField(default=0)

    def __str__(self) -> str:
        return self.name


class BadgeAward(models.Model):
    """Earned once for each artist (Top 1%), once for each challenge, or otherwise once."""

    user = models.ForeignKey("accounts.User", models.CASCADE, related_name="badge_awards")
    badge = models.ForeignKey(Badge, models.PROTECT)
    artist = models.ForeignKey("catalog.Artist", models.CASCADE, null=True, blank=True)
    challenge = models.ForeignKey(Challenge, models.PROTECT, null=True, blank=True)
    earned_at = models.DateTimeField(default=timezone.now)
    # Set for Top 1% only. A lapsed award stays in the listener's history.
    valid_until = models.DateTimeField(null=True, blank=True)
    is_seen = models.BooleanField(default=False)
    is_announced = models.BooleanField(default=False)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["user", "badge", "artist"], name="unique_artist_award"),
            models.UniqueConstraint(fields=["user", "challenge"], name="unique_challenge_award"),
            models.UniqueConstraint(
                fields=["user", "badge"],
                condition=models.Q(artist=None, challenge=None),
                name="unique_milestone_award",
            ),
        ]
        indexes = [
            models.Index(
                fields=["id"], condition=models.Q(is_announced=False), name="unannounced_awards"
            )
        ]

    def __str__(self) -> str:
        return f"{self.badge_id} of user {self.user_id}"

    @property
    def is_active(self) -> bool:
        return self.valid_until is None or timezone.now() < self.valid_until


class BadgeScan(models.Model):
    """A single row: the periodic job has evaluated all listening uploaded before scanned_until."""

    scanned_until = models.DateTimeField()


class ArtistRanking(models.Model):
    """The result of an artist's latest weekly listener ranking."""

    artist = models.OneToOneField(
        "catalog.Artist", models.CASCADE, primary_key=True, related_name="ranking"
    )
    week_start = models.DateField()
    # Item i is the most seconds among the lowest (i + 1)% of listeners. Empty without listeners.
    percentile_seconds = models.JSONField()
