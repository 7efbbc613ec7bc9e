import pytest
from django.core.management import call_command
from django.db import connection

from portside.catalog.models import Artist
from portside.search.index import index_document
from portside.search.query import search_documents
from tests.factories import ArtistFactory


def search_artists(query):
    return search_documents(kind="artist", query=query, queryset=Artist.objects.all(), limit=10)


def test_indexing_again_replaces_the_text():
    artist = ArtistFactory(name="Salt Choir")

    index_document(kind="artist", document_id=artist.id, text="Fern River")

    assert search_artists("salt") == []
    assert search_artists("fern") == [artist]


def test_kinds_with_the_same_document_id_are_separate():
    artist = ArtistFactory(name="Salt Choir")

    index_document(kind="track", document_id=artist.id, text="Fern River")

    assert search_artists("salt") == [artist]
    assert search_artists("fern") == []


@pytest.mark.django_db(transaction=True)
def test_flush_empties_the_full_text_table():
    artist = ArtistFactory(name="Salt Choir")

    call_command("flush", interactive=False)

    with connection.cursor() as cursor:
        port_term = f"0p{artist.home_port_id}"
        cursor.execute("SELECT rowid FROM search_fts WHERE search_fts MATCH %s", [port_term])
        assert cursor.fetchall() == []
