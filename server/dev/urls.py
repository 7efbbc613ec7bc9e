from django.urls import include, path

from dev.ads import AdFixtureView
from dev.artist_fixture import ArtistFixtureView

urlpatterns = [
    path("dev/ads", AdFixtureView.as_view()),
    path("dev/artists", ArtistFixtureView.as_view()),
    path("", include("config.urls")),
]
