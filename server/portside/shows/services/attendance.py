"""RSVPs and hot votes. Each call is idempotent and updates the show's running totals."""

from django.db import transaction
from django.db.models import F
from django.utils import timezone

from portside.accounts.models import User
from portside.common.errors import ServiceError
from portside.shows.models import HotVote, Rsvp, RsvpKind, Show
from portside.shows.selectors import get_visible_show

RSVP_COUNT_FIELDS: dict[str, str] = {
    RsvpKind.GOING: "going_count",
    RsvpKind.INTERESTED: "interested_count",
}


def check_show_active(*, show: Show) -> None:
    if show.cancelled_at:
        raise ServiceError(
            code="show_cancelled", message="This show was cancelled.", status_code=409
        )
    if timezone.now() >= show.chat_closes_at:
        raise ServiceError(code="show_ended", message="This show is over.", status_code=409)


def change_count(*, show_id: int, field_name: str, difference: int) -> None:
    Show.objects.filter(id=show_id).update(**{field_name: F(field_name) + difference})


@transaction.atomic
def set_rsvp(*, user: User, show_id: int, kind: str) -> None:
    check_show_active(show=get_visible_show(show_id=show_id))
    remove_rsvp(user=user, show_id=show_id)
    Rsvp.objects.create(show_id=show_id, user=user, kind=kind)
    change_count(show_id=show_id, field_name=RSVP_COUNT_FIELDS[kind], difference=1)


@transaction.atomic
def remove_rsvp(*, user: User, show_id: int) -> None:
    if rsvp := Rsvp.objects.filter(show=show_id, user=user).first():
        rsvp.delete()
        change_count(show_id=show_id, field_name=RSVP_COUNT_FIELDS[rsvp.kind], difference=-1)


@transaction.atomic
def add_hot_vote(*, user: User, show_id: int) -> None:
    check_show_active(show=get_visible_show(show_id=show_id))
    _, is_created = HotVote.objects.get_or_create(show_id=show_id, user=user)
    if is_created:
        change_count(show_id=show_id, field_name="hot_votes", difference=1)


@transaction.atomic
def remove_hot_vote(*, user: User, show_id: int) -> None:
    deleted_count, _ = HotVote.objects.filter(show=show_id, user=user).delete()
    if deleted_count:
        change_count(show_id=show_id, field_name="hot_votes", difference=-1)


@transaction.atomic
def remove_user_attendance(*, user: User) -> None:
    """Remove every RSVP and hot vote of user, for account deletion."""
    for kind, field_name in RSVP_COUNT_FIELDS.items():
        shows = Show.objects.filter(rsvps__user=user, rsvps__kind=kind)
        shows.update(**{field_name: F(field_name) - 1})
    Show.objects.filter(votes__user=user).update(hot_votes=F("hot_votes") - 1)
    Rsvp.objects.filter(user=user).delete()
    HotVote.objects.filter(user=user).delete()
