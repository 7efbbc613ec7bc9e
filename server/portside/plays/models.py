"""Play events, and running totals that hold counted plays only."""

from django.db import models

MIN_COUNTED_SECONDS = 30


class PlayEvent(models.Model):
    """One play. It is counted when seconds_played reaches MIN_COUNTED_SECONDS."""

    user = models.ForeignKey("accounts.User", models.PROTECT, db_index=False)
    track = models.ForeignKey("catalog.Track", models.PROTECT, db_index=False)
    artist = models.ForeignKey("catalog.Artist", models.PROTECT, db_index=False)
    started_at = models.DateTimeField()
    seconds_played = models.PositiveIntegerField()
    offline = models.BooleanField(default=False)
    time_zone = models.CharField(max_length=64)
    month = models.CharField(max_length=7)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["user", "started_at", "track"], name="unique_play")
        ]
        # Covers the weekly listener ranking, which then reads no table rows.
        indexes = [models.Index(fields=["artist", "started_at", "user", "seconds_played"])]

    def __str__(self) -> str:
        return f"Play {self.pk} of track {self.track_id}"


class PlayExtension(models.Model):
    """Growth of a play that was reported after the play's booking month had closed."""

    play = models.ForeignKey(PlayEvent, models.PROTECT, related_name="extensions", db_index=False)
    # The play's total length after this extension.
    seconds_played = models.PositiveIntegerField()
    # The seconds that this extension credits to month.
    counted_seconds = models.PositiveIntegerField()
    month = models.CharField(max_length=7, db_index=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["play", "seconds_played"], name="unique_play_extension")
        ]


class MonthlyArtistTotal(models.Model):
    """The input of the split: one listener's seconds for one artist in one booking month."""

    user = models.ForeignKey("accounts.User", models.PROTECT, db_index=False)
    month = models.CharField(max_length=7)
    artist = models.ForeignKey("catalog.Artist", models.PROTECT, db_index=False)
    seconds = models.PositiveIntegerField()

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["user", "month", "artist"], name="unique_monthly_total")
        ]


class DailyTotal(models.Model):
    """A listener's seconds on one date of the time zone that each play carried."""

    user = models.ForeignKey("accounts.User", models.CASCADE, db_index=False)
    date = models.DateField()
    seconds = models.PositiveIntegerField()
    updated_at = models.DateTimeField(db_index=True)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["user", "date"], name="unique_daily_total")]


class PlayedArtist(models.Model):
    user = models.ForeignKey("accounts.User", models.CASCADE, db_index=False)
    artist = models.ForeignKey("catalog.Artist", models.CASCADE)
    first_played_at = models.DateTimeField()

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["user", "artist"], name="unique_played_artist")
        ]


class WeeklyListenerTotal(models.Model):
    """A listener's seconds in the port that they belonged to when the play was uploaded."""

    port = models.ForeignKey("ports.Port", models.PROTECT, db_index=False)
    week_start = models.DateField()
    user = models.ForeignKey("accounts.User", models.CASCADE, db_index=False)
    seconds = models.PositiveIntegerField()

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["port", "week_start", "user"], name="unique_weekly_listener_total"
            )
        ]
        indexes = [
            models.Index(fields=["port", "week_start", "-seconds", "user"]),
            # Without this covering index, SQLite reads one user's weeks by scanning the one above.
            models.Index(fields=["user", "week_start", "port", "seconds"]),
        ]


class WeeklyArtistTotal(models.Model):
    """The seconds that a port's listeners played one artist in one week."""

    port = models.ForeignKey("ports.Port", models.PROTECT, db_index=False)
    week_start = models.DateField()
    artist = models.ForeignKey("catalog.Artist", models.CASCADE, db_index=False)
    seconds = models.PositiveIntegerField()

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["port", "week_start", "artist"], name="unique_weekly_artist_total"
            )
        ]
        indexes = [models.Index(fields=["port", "week_start", "-seconds"])]
