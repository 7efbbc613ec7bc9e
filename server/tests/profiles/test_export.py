from portside.profiles.export import export_user_data
from tests.factories import ArtistFactory, TrackFactory, UserFactory
from tests.payouts.helpers import create_payout_details, create_play


def test_the_export_names_the_tracks_that_the_user_played(user):
    create_play(user, TrackFactory(title="Undertow"), 60)

    [play] = export_user_data(user=user)["plays"]

    assert (play["track_title"], play["seconds_played"]) == ("Undertow", 60)


def test_the_export_holds_no_play_of_another_user(user):
    create_play(UserFactory(), TrackFactory(), 60)

    assert export_user_data(user=user)["plays"] == []


def test_the_export_holds_an_artists_payout_details():
    artist = ArtistFactory()
    create_payout_details(artist, account_holder="Ana Reyes")

    [details] = export_user_data(user=artist.user)["artist_payout_details"]

    assert details["account_holder"] == "Ana Reyes"
