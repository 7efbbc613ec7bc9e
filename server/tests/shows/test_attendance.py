from datetime import timedelta
from functools import partial

import pytest
from django.utils import timezone

from portside.shows import services
from tests.factories import ShowFactory, UserFactory
from tests.helpers import create_api_client, get_error_code, run_concurrently


def get_counts(show):
    show.refresh_from_db()
    return {"hot": show.hot_votes, "going": show.going_count, "interested": show.interested_count}


def test_a_repeated_hot_vote_counts_once(api_client):
    url = f"/api/v1/shows/{ShowFactory().id}/hot-vote"
    api_client.put(url)

    show = api_client.put(url).json()

    assert (show["hotVotes"], show["hasHotVote"]) == (1, True)


def test_a_repeated_removal_keeps_the_votes_of_others(api_client):
    url = f"/api/v1/shows/{ShowFactory().id}/hot-vote"
    create_api_client(UserFactory()).put(url)
    api_client.put(url)
    api_client.delete(url)

    show = api_client.delete(url).json()

    assert (show["hotVotes"], show["hasHotVote"]) == (1, False)


def test_changing_an_rsvp_moves_it_between_the_counts(api_client):
    url = f"/api/v1/shows/{ShowFactory().id}/rsvp"
    api_client.put(url, {"kind": "interested"})

    show = api_client.put(url, {"kind": "going"}).json()

    assert (show["goingCount"], show["interestedCount"], show["rsvpKind"]) == (1, 0, "going")


def test_removing_an_rsvp_lowers_its_count(api_client):
    url = f"/api/v1/shows/{ShowFactory().id}/rsvp"
    api_client.put(url, {"kind": "going"})

    show = api_client.delete(url).json()

    assert (show["goingCount"], show["rsvpKind"]) == (0, None)


@pytest.mark.django_db(transaction=True)
def test_concurrent_double_taps_count_each_user_once():
    show = ShowFactory()
    requests = []
    for user in UserFactory.create_batch(4) * 2:
        requests.append(partial(services.add_hot_vote, user=user, show_id=show.id))
        requests.append(partial(services.set_rsvp, user=user, show_id=show.id, kind="going"))

    run_concurrently(requests)

    assert get_counts(show) == {"hot": 4, "going": 4, "interested": 0}


def test_a_cancelled_show_takes_no_rsvp(api_client):
    show = ShowFactory(cancelled_at=timezone.now())

    response = api_client.put(f"/api/v1/shows/{show.id}/rsvp", {"kind": "going"})

    assert get_error_code(response) == "show_cancelled"


def test_an_ended_show_takes_no_vote(api_client):
    show = ShowFactory(starts_at=timezone.now() - timedelta(hours=25))

    assert get_error_code(api_client.put(f"/api/v1/shows/{show.id}/hot-vote")) == "show_ended"


def test_removing_the_attendance_of_a_user_keeps_that_of_others(user):
    show = ShowFactory()
    for attendee in (user, UserFactory()):
        services.add_hot_vote(user=attendee, show_id=show.id)
        services.set_rsvp(user=attendee, show_id=show.id, kind="interested")

    services.remove_user_attendance(user=user)

    assert get_counts(show) == {"hot": 1, "going": 0, "interested": 1}
