"""One shape for everything that can be reported or ruled on."""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from typing import Any, NamedTuple

from django.db.models import QuerySet

from portside.accounts.models import User
from portside.ads.models import SponsorAd
from portside.catalog.models import Artist, ArtistStatus, Track, TrackStatus
from portside.common.errors import NotFoundError
from portside.discussions.models import Message, TalkPost
from portside.moderation.models import TargetType
from portside.shows.models import Show


@dataclass(frozen=True)
class DisplayName:
    """The name of user as a piece of content, which can be removed without banning user."""

    user: User

    @property
    def id(self) -> int:
        return self.user.id


TargetRow = Track | TalkPost | Message | Show | SponsorAd | Artist | User | DisplayName

TARGET_QUERYSETS: dict[str, QuerySet[Any]] = {
    TargetType.TRACK: Track.objects.exclude(status=TrackStatus.DRAFT).select_related(
        "artist__user", "album"
    ),
    TargetType.TALK_POST: TalkPost.objects.select_related("author").prefetch_related("tags"),
    TargetType.MESSAGE: Message.objects.select_related("author"),
    TargetType.SHOW: Show.objects.select_related("artist__user"),
    TargetType.AD: SponsorAd.objects.all(),
    TargetType.ARTIST: Artist.objects.select_related("user"),
    TargetType.USER: User.objects.all(),
    TargetType.DISPLAY_NAME: User.objects.all(),
}


class TargetKey(NamedTuple):
    type: str
    id: int


@dataclass(frozen=True)
class Target:
    type: TargetType
    row: TargetRow
    title: str
    # True when the row is hidden, deleted, suspended or banned, whichever applies to its type.
    is_restricted: bool
    text: str = ""
    owner: User | None = None
    artist: Artist | None = None
    artwork_key: str = ""

    @property
    def id(self) -> int:
        return self.row.id

    @property
    def key(self) -> TargetKey:
        return TargetKey(self.type, self.id)


def describe_target(row: TargetRow) -> Target:
    match row:
        case Track():
            return Target(
                type=TargetType.TRACK,
                row=row,
                title=row.title,
                is_restricted=row.hidden,
                text=row.album.title,
                owner=row.artist.user,
                artist=row.artist,
                artwork_key=row.album.artwork_key,
            )
        case Show():
            return Target(
                type=TargetType.SHOW,
                row=row,
                title=str(row),
                is_restricted=row.hidden,
                text=f"{row.description}\n{row.ticket_url}".strip(),
                owner=row.artist.user,
                artist=row.artist,
                artwork_key=row.artist.artwork_key,
            )
        case Artist():
            return Target(
                type=TargetType.ARTIST,
                row=row,
                title=row.name,
                is_restricted=row.status == ArtistStatus.SUSPENDED,
                text=row.bio,
                owner=row.user,
                artist=row,
                artwork_key=row.artwork_key,
            )
        case TalkPost():
            text = " ".join([row.body, *(f"#{name}" for name in row.tag_names)])
            return Target(TargetType.TALK_POST, row, row.title, row.is_deleted, text, row.author)
        case Message():
            return Target(TargetType.MESSAGE, row, "", row.is_deleted, row.body, row.author)
        case SponsorAd():
            return Target(TargetType.AD, row, row.sponsor_name, not row.is_active)
        case User():
            is_banned = row.posting_banned_at is not None
            return Target(TargetType.USER, row, row.display_name, is_banned, owner=row)
        case DisplayName(user=user):
            name = user.display_name
            return Target(TargetType.DISPLAY_NAME, row, name, is_restricted=not name, owner=user)


def load_targets(*, keys: Iterable[TargetKey]) -> dict[TargetKey, Target]:
    """Load the targets of keys with a constant number of queries. Missing rows are left out."""
    ids_by_type = defaultdict(list)
    for key in keys:
        ids_by_type[key.type].append(key.id)
    targets = (
        describe_target(DisplayName(row) if target_type == TargetType.DISPLAY_NAME else row)
        for target_type, ids in ids_by_type.items()
        for row in TARGET_QUERYSETS[target_type].filter(id__in=ids)
    )
    return {target.key: target for target in targets}


def get_target(*, key: TargetKey) -> Target:
    target = load_targets(keys=[key]).get(key)
    if target is None:
        raise create_not_found_error()
    return target


def create_not_found_error() -> NotFoundError:
    return NotFoundError("This is no longer available.")
