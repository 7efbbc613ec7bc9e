from django.urls import include, path

from dev.artist_fixture import ArtistFixtureView

urlpatterns = [
    path("dev/artists", ArtistFixtureView.as_view()),
    path("", include("config.urls")),
]
