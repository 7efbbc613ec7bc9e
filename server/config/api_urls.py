from django.urls import include, path

urlpatterns = [
    path("", include("portside.ports.urls")),
    path("", include("portside.accounts.urls")),
    path("", include("portside.notifications.urls")),
    path("", include("portside.catalog.urls")),
    path("", include("portside.crews.urls")),
    path("", include("portside.billing.urls")),
    path("", include("portside.ads.urls")),
    path("", include("portside.plays.urls")),
    path("", include("portside.payouts.urls")),
    path("", include("portside.library.urls")),
    path("", include("portside.streaming.urls")),
    path("", include("portside.shows.urls")),
    path("", include("portside.discussions.urls")),
    path("", include("portside.achievements.urls")),
    path("", include("portside.moderation.urls")),
    path("", include("portside.discovery.urls")),
    path("", include("portside.profiles.urls")),
    path("", include("portside.operations.urls")),
]
