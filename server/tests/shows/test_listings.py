from datetime import datetime

import pytest

from portside.common.errors import ServiceError
from portside.shows.selectors import format_venue_time
from portside.shows.services import cancel_show, create_show, erase_artist_shows, update_show
from tests.factories import ArtistFactory, PortFactory, ShowFactory

parse_time = datetime.fromisoformat
AMBIGUOUS_TIME = parse_time("2027-10-31T02:30")


def get_refusal_code(service, **arguments):
    with pytest.raises(ServiceError) as refusal:
        service(**arguments)
    return refusal.value.code


def test_berlin_show_at_2000_in_july_is_stored_as_1800_utc(show_fields):
    assert create_show(**show_fields).starts_at == parse_time("2027-07-10T18:00Z")


def test_show_time_is_formatted_in_the_time_zone_of_the_venue(show_fields):
    show = create_show(**show_fields)

    assert format_venue_time(show=show, instant=show.starts_at) == "Sat, Jul 10 at 8:00 PM"


@pytest.mark.parametrize(
    ("overrides", "expected_code"),
    [
        ({"local_starts_at": parse_time("2027-03-28T02:30")}, "starts_at_nonexistent"),
        ({"local_starts_at": AMBIGUOUS_TIME}, "starts_at_ambiguous"),
        ({"local_starts_at": parse_time("2027-02-01T12:30")}, "starts_at_past"),
        ({"local_starts_at": parse_time("0001-01-01T00:00")}, "starts_at_past"),
        ({"local_starts_at": parse_time("9999-12-31T23:59")}, "starts_at_too_late"),
        ({"venue_name": "  "}, "venue_name_required"),
        ({"venue_name": "x" * 121}, "venue_name_too_long"),
        ({"description": "x" * 2001}, "description_too_long"),
        ({"coordinates": "13.405, 52.52"}, "coordinates_too_far"),
        ({"ticket_url": "http://tickets.example/1"}, "ticket_url_invalid"),
        ({"ticket_url": "javascript:alert(1)"}, "ticket_url_invalid"),
        ({"ticket_url": "https://tickets.example@other.example"}, "ticket_url_invalid"),
        ({"ticket_url": "at the door"}, "ticket_url_invalid"),
    ],
)
def test_invalid_input_is_refused_with_its_cause(show_fields, overrides, expected_code):
    assert get_refusal_code(create_show, **show_fields | overrides) == expected_code


@pytest.mark.parametrize(
    ("occurrence", "expected"), [("first", "2027-10-31T00:30Z"), ("second", "2027-10-31T01:30Z")]
)
def test_occurrence_resolves_an_ambiguous_time(show_fields, occurrence, expected):
    show_fields["local_starts_at"] = AMBIGUOUS_TIME

    assert create_show(**show_fields, occurrence=occurrence).starts_at == parse_time(expected)


@pytest.mark.parametrize("text", [" tickets.example/1 ", "HTTPS://tickets.example/1"])
def test_ticket_link_is_stored_as_https(show_fields, text):
    assert create_show(**show_fields, ticket_url=text).ticket_url == "https://tickets.example/1"


@pytest.mark.parametrize(
    ("coordinates", "expected"), [("", (52.52, 13.405)), ("52.499, 13.445", (52.499, 13.445))]
)
def test_pin_is_the_pasted_one_or_the_city(show_fields, coordinates, expected):
    show = create_show(**show_fields, coordinates=coordinates)

    assert (show.lat, show.lng) == expected


def test_submitting_a_show_twice_is_refused(show_fields):
    create_show(**show_fields)

    assert get_refusal_code(create_show, **show_fields) == "starts_at_taken"


def test_suspended_artist_cannot_list_a_show(show_fields):
    show_fields["artist"] = ArtistFactory(status="suspended")

    assert get_refusal_code(create_show, **show_fields) == "artist_suspended"


def test_daily_number_of_new_shows_is_limited(show_fields):
    ShowFactory.create_batch(100, artist=show_fields["artist"])

    assert get_refusal_code(create_show, **show_fields) == "rate_limited"


def test_rescheduling_moves_the_chat_window(show_fields):
    show = create_show(**show_fields)
    show_fields["local_starts_at"] = parse_time("2027-08-20T21:00")

    updated = update_show(show_id=show.id, **show_fields)

    assert updated.rescheduled_from == show.starts_at
    assert updated.chat_opens_at == parse_time("2027-08-13T19:00Z")


def test_editing_keeps_an_ambiguous_time_that_was_already_resolved(show_fields):
    show_fields["local_starts_at"] = AMBIGUOUS_TIME
    show = create_show(**show_fields, occurrence="second")

    updated = update_show(show_id=show.id, **show_fields, description="All ages")

    assert (updated.starts_at, updated.rescheduled_from) == (show.starts_at, None)


def test_moving_to_another_time_zone_keeps_the_wall_clock_time(show_fields):
    show = create_show(**show_fields)
    show_fields["port"] = PortFactory(time_zone="Europe/London")

    assert update_show(show_id=show.id, **show_fields).starts_at == parse_time("2027-07-10T19:00Z")


def test_artist_cannot_edit_the_show_of_another(show_fields):
    assert get_refusal_code(update_show, show_id=ShowFactory().id, **show_fields) == "not_found"


def test_artist_cannot_cancel_the_show_of_another():
    code = get_refusal_code(cancel_show, artist=ArtistFactory(), show_id=ShowFactory().id)

    assert code == "not_found"


def test_cancelled_show_cannot_be_edited(show_fields):
    show = create_show(**show_fields)
    cancel_show(artist=show.artist, show_id=show.id)

    assert get_refusal_code(update_show, show_id=show.id, **show_fields) == "show_cancelled"


def test_erasing_the_shows_of_an_artist_leaves_none_of_their_text():
    show = ShowFactory(description="All ages", ticket_url="https://tickets.example/1")

    erase_artist_shows(artist=show.artist)

    show.refresh_from_db()
    assert (show.venue_name, show.description, show.ticket_url) == ("", "", "")
