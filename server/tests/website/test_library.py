import pytest
from django.urls import reverse

from portside.library.models import Download
from tests.factories import DeviceSessionFactory, TrackFactory, UserFactory


def create_download(*, user, track, device_name="Pixel 9"):
    session = DeviceSessionFactory(user=user, device_name=device_name)
    return Download.objects.create(device_session=session, track=track, quality="normal")


def get_removal_path(download):
    return f"/library/downloads/{download.device_session_id}/{download.track_id}/remove"


def test_likes_continue_on_a_second_page(browser_client, user, monkeypatch):
    monkeypatch.setattr("portside.website.views.library.PAGE_SIZE", 2)
    tracks = TrackFactory.create_batch(3)
    for track in tracks:
        user.likes.create(track=track)

    listed_tracks = browser_client.get("/library?page=2").context["tracks"]

    assert [track.id for track in listed_tracks] == [tracks[0].id]


def test_a_hidden_like_is_counted_but_not_named(browser_client, user):
    user.likes.create(track=TrackFactory(title="Focus Loop", hidden=True))

    page_text = browser_client.get("/library").text

    assert "1 liked track isn’t available right now." in page_text
    assert "Focus Loop" not in page_text


def test_a_track_title_is_escaped_once(browser_client, user):
    user.likes.create(track=TrackFactory(title='"R&B" <3'))

    assert 'data-title="&quot;R&amp;B&quot; &lt;3"' in browser_client.get("/library").text


def test_search_finds_a_track_without_its_diacritics(browser_client):
    track = TrackFactory(title="Søvn")

    results = browser_client.get("/library/search?q=sovn").context["results"]

    assert [result.id for result in results.tracks] == [track.id]


def test_search_results_link_to_their_pages(browser_client):
    track = TrackFactory(artist__name="Salt Flats", album__title="Salt Air")

    page_text = browser_client.get("/library/search?q=salt").text

    assert f'href="{reverse("website:artist", args=[track.artist_id])}"' in page_text
    assert f'href="{reverse("website:album", args=[track.album_id])}"' in page_text


@pytest.mark.parametrize("query", ["a\x00b", "x" * 5000, '"><script>', "*"], ids=range(4))
def test_an_odd_query_finds_nothing(browser_client, query):
    assert "Nothing found" in browser_client.get("/library/search", {"q": query}).text


def test_another_users_playlist_is_not_found(browser_client):
    playlist = UserFactory().playlists.create(name="Private")

    assert browser_client.get(f"/library/playlists/{playlist.id}").status_code == 404


def test_downloads_of_every_device_are_listed(browser_client, user):
    for device_name in ["Pixel 9", "Tablet"]:
        create_download(user=user, track=TrackFactory(), device_name=device_name)

    page_text = browser_client.get("/library/downloads").text

    assert "Pixel 9" in page_text
    assert "Tablet" in page_text


def test_a_download_links_to_its_album(browser_client, user):
    track = TrackFactory()
    create_download(user=user, track=track)

    page_text = browser_client.get("/library/downloads").text

    assert f'href="{reverse("website:album", args=[track.album_id])}"' in page_text


def test_a_hidden_tracks_download_has_no_title(browser_client, user):
    create_download(user=user, track=TrackFactory(title="Focus Loop", hidden=True))

    page_text = browser_client.get("/library/downloads").text

    assert "Unavailable track" in page_text
    assert "Focus Loop" not in page_text


def test_a_download_is_removed_from_one_device_only(browser_client, user):
    track = TrackFactory()
    removed = create_download(user=user, track=track)
    kept = create_download(user=user, track=track)

    browser_client.post(get_removal_path(removed))

    assert list(Download.objects.all()) == [kept]


def test_another_users_download_cannot_be_removed(browser_client):
    download = create_download(user=UserFactory(), track=TrackFactory())

    assert browser_client.post(get_removal_path(download)).status_code == 404
