from portside.catalog.models import Artist
from portside.payouts.artist_selectors import (
    find_current_estimate,
    list_monthly_earnings,
    list_port_audiences,
    render_statements_csv,
)
from portside.payouts.models import ArtistEstimate
from portside.payouts.services import close_ledgers
from portside.payouts.tasks import refresh_artist_earnings
from tests.billing.helpers import create_payment
from tests.factories import PortFactory
from tests.payouts.helpers import create_paying_listener, create_play


def test_estimate_sums_the_splits_and_crew_fees_of_all_listeners(track_a, track_b):
    create_play(create_paying_listener(track_a), track_b, 200)
    create_payment(create_paying_listener(track_a), 400, crew_artist=track_a.artist)

    refresh_artist_earnings()

    estimate = find_current_estimate(artist=track_a.artist)
    assert (estimate.listener_count, estimate.seconds) == (2, 1200)
    assert (estimate.streaming_cents, estimate.crew_cents) == (839 + 1119, 280)


def test_estimate_falls_when_the_listener_plays_another_artist(track_a, track_b):
    listener = create_paying_listener(track_a)
    refresh_artist_earnings()
    create_play(listener, track_b, 200)

    refresh_artist_earnings()

    assert find_current_estimate(artist=track_a.artist).total_cents == 839


def test_estimate_is_removed_after_its_month_closes(track_a, set_time):
    create_paying_listener(track_a)
    refresh_artist_earnings()
    set_time("2027-02-04")
    close_ledgers()

    refresh_artist_earnings()

    assert not ArtistEstimate.objects.exists()


def test_monthly_earnings_join_statements_and_estimates(track_a, set_time):
    create_paying_listener(track_a)
    set_time("2027-02-04")
    create_paying_listener(track_a, 1000)
    refresh_artist_earnings()
    close_ledgers()

    rows = list_monthly_earnings(artist=track_a.artist)

    assert [(row.month, row.total_cents, type(row).__name__) for row in rows] == [
        ("2027-01", 1119, "Statement"),
        ("2027-02", 700, "ArtistEstimate"),
    ]


def test_port_with_fewer_than_three_listeners_is_omitted(track_a):
    large_port, small_port = PortFactory.create_batch(2)
    for port in [large_port] * 3 + [small_port] * 2:
        create_paying_listener(track_a, port=port)

    refresh_artist_earnings()

    audiences = list_port_audiences(artist=track_a.artist)
    assert [(row.port, row.listener_count) for row in audiences] == [(large_port, 3)]


def test_statement_csv_holds_only_the_artists_totals_and_keeps_text_as_text(
    track_a, track_b, set_time
):
    create_play(create_paying_listener(track_a), track_b, 200)
    set_time("2027-02-04")
    close_ledgers()
    artist = Artist(id=track_a.artist_id, name="+44")

    content = render_statements_csv(artist=artist, month="2027-01")

    assert content.splitlines()[1:] == ["2027-01,'+44,1,600,8.39,0,0.00,8.39,,"]
