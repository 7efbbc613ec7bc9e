import uuid
from datetime import timedelta

from django.contrib.auth.models import AbstractBaseUser, BaseUserManager, PermissionsMixin
from django.db import models
from django.utils import timezone

DISPLAY_NAME_MAX_LENGTH = 40
SESSION_LIFETIME = timedelta(days=90)


class Role(models.TextChoices):
    LISTENER = "listener"
    ARTIST = "artist"
    MODERATOR = "moderator"


class Tier(models.TextChoices):
    FREE = "free"
    PAID = "paid"


def normalize_email(email: str) -> str:
    return email.strip().lower()


class UserManager(BaseUserManager["User"]):
    def get_by_natural_key(self, username: str | None) -> "User":
        return self.get(email=normalize_email(username or ""))

    def create_superuser(self, email: str, password: str | None = None) -> "User":
        user = self.model(email=normalize_email(email), is_staff=True, is_superuser=True)
        user.set_password(password)
        user.save()
        return user


class User(AbstractBaseUser, PermissionsMixin):
    """An account. Deletion erases its personal fields and keeps the row for the ledgers."""

    email = models.EmailField(unique=True, null=True, blank=True)
    display_name = models.CharField(max_length=DISPLAY_NAME_MAX_LENGTH, blank=True)
    role = models.CharField(max_length=16, choices=Role, default=Role.LISTENER)
    port = models.ForeignKey("ports.Port", models.PROTECT, null=True, blank=True)
    # Derived from payments, renewal grace included. Only billing services write it.
    paid_tier_expires_at = models.DateTimeField(null=True, blank=True)
    # Only ads services write it.
    free_seconds_left = models.PositiveIntegerField(default=0)
    is_on_leaderboards = models.BooleanField(default=True)
    muted_notification_kinds = models.JSONField(default=list, blank=True)
    posting_banned_at = models.DateTimeField(null=True, blank=True)
    is_active = models.BooleanField(default=True)
    is_staff = models.BooleanField(default=False)
    created_at = models.DateTimeField(default=timezone.now)
    deleted_at = models.DateTimeField(null=True, blank=True)

    USERNAME_FIELD = "email"
    objects = UserManager()

    class Meta:
        indexes = [
            models.Index(
                fields=["id"],
                condition=models.Q(is_on_leaderboards=False) | models.Q(is_active=False),
                name="user_unranked",
            ),
            models.Index(
                fields=["id"],
                condition=models.Q(posting_banned_at__isnull=False),
                name="user_banned",
            ),
        ]

    def __str__(self) -> str:
        return self.email or f"Deleted user {self.pk}"

    def clean(self) -> None:
        self.email = normalize_email(self.email) if self.email else None

    @property
    def tier(self) -> Tier:
        expires_at = self.paid_tier_expires_at
        return Tier.PAID if expires_at and timezone.now() < expires_at else Tier.FREE


class DeviceSession(models.Model):
    """One sign-in on a phone or in a browser. Deleting the row revokes it."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    user = models.ForeignKey(User, models.CASCADE, related_name="device_sessions")
    # Set for a web view that the app opened, which ends with the app's session.
    parent = models.ForeignKey("self", models.CASCADE, null=True, blank=True)
    device_name = models.CharField(max_length=100, blank=True)
    platform = models.CharField(max_length=20, blank=True)
    app_version = models.CharField(max_length=40, blank=True)
    created_at = models.DateTimeField(default=timezone.now)
    expires_at = models.DateTimeField(db_index=True)

    def __str__(self) -> str:
        return self.device_name or str(self.id)


class Block(models.Model):
    blocker = models.ForeignKey(User, models.CASCADE, related_name="blocks")
    blocked = models.ForeignKey(User, models.CASCADE, related_name="+")
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["blocker", "blocked"], name="unique_block"),
            models.CheckConstraint(
                condition=~models.Q(blocker=models.F("blocked")), name="no_self_block"
            ),
        ]


class SignInCode(models.Model):
    """An emailed code. The row outlives the code, because the throttles count rows."""

    email_hash = models.CharField(max_length=64)
    client_hash = models.CharField(max_length=64)
    code_hash = models.CharField(max_length=64)
    attempt_count = models.PositiveSmallIntegerField(default=0)
    created_at = models.DateTimeField(default=timezone.now)
    used_at = models.DateTimeField(null=True, blank=True)

    class Meta:
        indexes = [
            models.Index(fields=["email_hash", "created_at"]),
            models.Index(fields=["client_hash", "created_at"]),
        ]


class WebLink(models.Model):
    """A single-use token that signs a web view in as a child of session."""

    token_hash = models.CharField(max_length=64, primary_key=True)
    session = models.ForeignKey(DeviceSession, models.CASCADE, related_name="+")
    expires_at = models.DateTimeField()
