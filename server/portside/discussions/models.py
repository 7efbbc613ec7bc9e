from dataclasses import dataclass

from django.db import models
from django.utils import timezone

from portside.catalog.models import Artist

MESSAGE_BODY_MAX_LENGTH = 2000
POST_TITLE_MAX_LENGTH = 120
POST_BODY_MAX_LENGTH = 5000
TAG_MAX_LENGTH = 30
MAX_TAG_COUNT = 3
CLIENT_ID_MAX_LENGTH = 64


@dataclass(frozen=True)
class Attribution:
    """The author as readers see them. artist is set when the artist badge applies."""

    id: int
    display_name: str
    artist: Artist | None = None


class TalkPost(models.Model):
    """A Local Talk post. Deletion erases its text and keeps the row for replies."""

    port = models.ForeignKey("ports.Port", models.PROTECT, related_name="talk_posts")
    author = models.ForeignKey("accounts.User", models.SET_NULL, null=True, blank=True)
    title = models.CharField(max_length=POST_TITLE_MAX_LENGTH)
    body = models.TextField(max_length=POST_BODY_MAX_LENGTH)
    # The author's optional idempotency key.
    client_id = models.CharField(max_length=CLIENT_ID_MAX_LENGTH, blank=True)
    reply_count = models.PositiveIntegerField(default=0)
    flagged = models.BooleanField(default=False)
    created_at = models.DateTimeField(default=timezone.now)
    deleted_at = models.DateTimeField(null=True, blank=True)

    class Meta:
        indexes = [models.Index(fields=["port", "-created_at"])]

    def __str__(self) -> str:
        return self.title or f"Deleted post {self.pk}"

    @property
    def attribution(self) -> Attribution | None:
        if self.author is None or self.deleted_at:
            return None
        return Attribution(self.author.id, self.author.display_name)

    @property
    def is_deleted(self) -> bool:
        return self.deleted_at is not None

    @property
    def tag_names(self) -> list[str]:
        return [tag.name for tag in self.tags.all()]


class TalkTag(models.Model):
    post = models.ForeignKey(TalkPost, models.CASCADE, related_name="tags")
    name = models.CharField(max_length=TAG_MAX_LENGTH)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["post", "name"], name="unique_talk_tag")]
        indexes = [models.Index(fields=["name", "post"])]
        ordering = ("id",)


class ParentType(models.TextChoices):
    SHOW = "show"
    SHOW_CHAT = "showChat"
    TALK = "talk"
    CREW = "crew"


class Message(models.Model):
    """A show comment, chat message, Talk reply or Crew post.

    parent_id is the ID of a Show, a TalkPost or, for ParentType.CREW, an Artist.
    Deletion erases the body. The row stays for replies, retries and the rate limit.
    """

    parent_type = models.CharField(max_length=16, choices=ParentType)
    parent_id = models.BigIntegerField()
    # The Crew post that this message replies to.
    thread = models.ForeignKey("self", models.CASCADE, null=True, blank=True)
    author = models.ForeignKey("accounts.User", models.SET_NULL, null=True, blank=True)
    # Set when the author is the artist of the show or the Crew. It gives the artist badge.
    artist = models.ForeignKey(Artist, models.SET_NULL, null=True, blank=True, related_name="+")
    body = models.TextField(max_length=MESSAGE_BODY_MAX_LENGTH)
    # The sender's idempotency key: a retry with the same value creates no second row.
    client_id = models.CharField(max_length=CLIENT_ID_MAX_LENGTH)
    reply_count = models.PositiveIntegerField(default=0)
    flagged = models.BooleanField(default=False)
    created_at = models.DateTimeField(default=timezone.now)
    deleted_at = models.DateTimeField(null=True, blank=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["author", "client_id"], name="unique_message_client_id")
        ]
        indexes = [
            models.Index(fields=["parent_type", "parent_id", "thread", "-id"]),
            models.Index(fields=["author", "created_at"]),
        ]

    def __str__(self) -> str:
        return f"Message {self.pk} in {self.parent_type} {self.parent_id}"

    @property
    def attribution(self) -> Attribution | None:
        if self.author is None or self.deleted_at:
            return None
        return Attribution(self.author.id, self.author.display_name, self.artist)

    @property
    def is_deleted(self) -> bool:
        return self.deleted_at is not None
