from django.http import Http404
from django.urls import include, path, re_path
from django.views.defaults import page_not_found, server_error

from dev import website
from dev.ads import AdFixtureView
from dev.artist_fixture import ArtistFixtureView
from dev.crew_fixture import CrewFixtureView, CrewLapseView, TopListenerJobView
from dev.mail import list_messages
from dev.playback_fixtures import StoredPlaysView, TrackAccessView
from dev.sessions import DevSessionView
from dev.show_fixture import ShowChangeView, ShowFixtureView

urlpatterns = [
    path("dev/session", DevSessionView.as_view()),
    path("dev/mail", list_messages),
    path("dev/ads", AdFixtureView.as_view()),
    path("dev/artists", ArtistFixtureView.as_view()),
    path("dev/shows", ShowFixtureView.as_view()),
    path("dev/show-changes", ShowChangeView.as_view()),
    path("dev/crews", CrewFixtureView.as_view()),
    path("dev/crew-lapses", CrewLapseView.as_view()),
    path("dev/top-listeners", TopListenerJobView.as_view()),
    path("dev/plays", StoredPlaysView.as_view()),
    path("dev/track-access", TrackAccessView.as_view()),
    path("dev/sign-in", website.sign_in_as_test_login),
    path("dev/checkout", website.show_checkout),
    path("dev/server-error", server_error),
    path("", include("config.urls")),
    # DEBUG would replace the website's 404 page with a list of URL patterns.
    re_path(r"^(?!api/)", page_not_found, {"exception": Http404()}),
]
