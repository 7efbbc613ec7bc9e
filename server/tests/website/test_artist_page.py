from tests.factories import ArtistFactory, CrewFactory, CrewMemberFactory


def test_an_open_crew_is_offered(browser_client):
    artist = CrewFactory().artist

    assert "Join the Crew" in browser_client.get(f"/artists/{artist.id}").text


def test_a_closed_crew_is_not_offered(browser_client):
    artist = CrewFactory(is_enabled=False).artist

    assert "the Crew" not in browser_client.get(f"/artists/{artist.id}").text


def test_a_member_of_a_closed_crew_keeps_its_card(browser_client, user):
    artist = CrewFactory(is_enabled=False).artist
    CrewMemberFactory(artist=artist, user=user)

    assert "You’re in the Crew" in browser_client.get(f"/artists/{artist.id}").text


def test_an_artist_without_a_crew_sees_no_crew_card(browser_client, user):
    artist = ArtistFactory(user=user)

    assert "the Crew" not in browser_client.get(f"/artists/{artist.id}").text
