import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from portside.catalog.models import Track
from portside.search.index import remove_document
from portside.search.query import PAGE_SIZE, QUERY_MAX_LENGTH, search_documents
from tests.factories import AlbumFactory, TrackFactory


def search_tracks(query, queryset=None):
    queryset = Track.objects.all() if queryset is None else queryset
    return search_documents(kind="track", query=query, queryset=queryset, limit=10)


@pytest.mark.parametrize(
    ("query", "title"),
    [
        ("sovn", "Søvn"),
        ("SØVN", "Søvn"),
        ("Søvn", "Sovn"),
        ("cafe\u0301", "Café"),
        ("ＴＩＤＥ", "Tide"),
        ("strasse", "Straße"),
        ("港町", "夜の港町ブルース"),
        ("港", "夜の港町ブルース"),
        ("ﾌﾞﾙｰｽ", "夜の港町ブルース"),
        ("КИНО", "Кино"),
        ("바다", "푸른 바다에서"),
        ("lo-tide", "Lo\u2010Tide"),
        ("lo tide", "Lo\u2010Tide"),
        ("lotide", "Lo\u2010Tide"),
        ("acdc", "AC/DC"),
        ("acdc", "A Tribute to AC/DC"),
        ("ac/dc", "ACDC"),
        ("!!!", "!!!"),
        ("÷", "÷"),
        ("🔥", "🔥"),
        ("dont stop", "Please Don’t Stop"),
        ("don't stop", "Please Don’t Stop"),
        ("salt and smoke", "Salt & Smoke"),
        ("  radio   low ", "Low Tide Radio"),
        ("a", "Awakening"),
        ("awak", "Awakening"),
        ("transatlanti", "Transatlanticism"),
        ("NOT OR", "Ready or Not"),
    ],
)
def test_query_finds_title(query, title):
    track = TrackFactory(title=title)

    assert search_tracks(query) == [track]


@pytest.mark.parametrize(
    ("query", "title"),
    [
        ("low moon", "Low Tide"),
        ("町港", "夜の港町ブルース"),
        ("???", "!!!"),
        ("", "Low Tide"),
        ("*", "Low Tide"),
        ('"', "Low Tide"),
        ("%", "Low Tide"),
        ('moon" OR "low', "Low Tide"),
        ("terms:low", "Low Tide"),
    ],
)
def test_query_does_not_find_title(query, title):
    TrackFactory(title=title)

    assert search_tracks(query) == []


@settings(deadline=None, suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(st.text(max_size=QUERY_MAX_LENGTH))
def test_any_text_is_a_valid_query(query):
    assert search_tracks(query) == []


def test_query_may_mix_artist_and_title_words():
    track = TrackFactory(title="Undertow", artist__name="Salt Choir")
    TrackFactory(title="Undertow", artist__name="Fern Valley")

    assert search_tracks("Salt Choir - undert") == [track]


def test_matches_rank_as_exact_then_prefix_then_title_word_then_artist():
    TrackFactory(title="Ebb", artist__name="Tide Pool")
    TrackFactory(title="Low Tide")
    TrackFactory(title="Tidewater Blues")
    TrackFactory(title="Tide")

    titles = [track.title for track in search_tracks("tide")]

    assert titles == ["Tide", "Tidewater Blues", "Low Tide", "Ebb"]


def test_shorter_title_ranks_first_among_equal_matches():
    longer = TrackFactory(title="Tide Is Turning")
    shorter = TrackFactory(title="Tide Out")

    assert search_tracks("tide") == [shorter, longer]


def test_more_than_a_page_of_excluded_matches_does_not_hide_an_included_one():
    album = AlbumFactory()
    TrackFactory.create_batch(
        PAGE_SIZE + 1, title="Tide A", hidden=True, album=album, artist=album.artist
    )
    visible = TrackFactory(title="Tide Is Turning")

    assert search_tracks("tide", Track.objects.filter(hidden=False)) == [visible]


def test_removed_document_is_not_found():
    track = TrackFactory(title="Undertow")

    remove_document(kind="track", document_id=track.id)

    assert search_tracks("undertow") == []
