from django.db import models
from django.utils import timezone


class Crew(models.Model):
    artist = models.OneToOneField("catalog.Artist", models.CASCADE, primary_key=True)
    # False stops new sales and renewals. Memberships run until their valid_until.
    is_enabled = models.BooleanField(default=True)
    price_cents = models.PositiveIntegerField()
    created_at = models.DateTimeField(default=timezone.now)

    def __str__(self) -> str:
        return f"Crew of {self.artist}"


class MembershipSource(models.TextChoices):
    WEB = "web"
    TOP_LISTENER = "topListener"


class CrewMember(models.Model):
    """Access from one source. Separate rows keep a badge from shortening a paid membership."""

    artist = models.ForeignKey("catalog.Artist", models.CASCADE, related_name="crew_members")
    user = models.ForeignKey("accounts.User", models.CASCADE, related_name="crew_memberships")
    source = models.CharField(max_length=16, choices=MembershipSource)
    valid_until = models.DateTimeField()

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["user", "artist", "source"], name="unique_crew_member")
        ]
        indexes = [models.Index(fields=["artist", "valid_until", "user"])]

    def __str__(self) -> str:
        return f"{self.user} in {self.artist}'s Crew"
