from django.urls import include, path

from dev.ads import AdFixtureView
from dev.artist_fixture import ArtistFixtureView
from dev.mail import list_messages
from dev.sessions import DevSessionView

urlpatterns = [
    path("dev/session", DevSessionView.as_view()),
    path("dev/mail", list_messages),
    path("dev/ads", AdFixtureView.as_view()),
    path("dev/artists", ArtistFixtureView.as_view()),
    path("", include("config.urls")),
]
