from django.urls import path
from django.views.generic import RedirectView

from portside.website.views import account, catalog, library, public, sign_in, subscriptions

app_name = "website"
urlpatterns = [
    path("", public.show_landing, name="landing"),
    path("terms", public.show_legal_page, {"page_name": "terms"}),
    path("privacy", public.show_legal_page, {"page_name": "privacy"}),
    path("contact", public.show_legal_page, {"page_name": "contact"}),
    path("favicon.ico", RedirectView.as_view(url="/static/website/images/icon.png")),
    path("sign-in", sign_in.request_code, name="sign-in"),
    path("sign-in/code", sign_in.enter_code, name="enter-code"),
    path("sign-in/resend", sign_in.resend_code, name="resend-code"),
    path("sign-in/name", sign_in.choose_name, name="choose-name"),
    path("app-sign-in", sign_in.sign_in_from_app, name="app-sign-in"),
    path("sign-out", sign_in.sign_out, name="sign-out"),
    path("account", account.show_account, name="account"),
    path("account/subscribe", subscriptions.start_checkout, name="subscribe"),
    path("account/cancel", subscriptions.cancel_subscription, name="cancel-tier"),
    path("account/devices/<uuid:device_id>/revoke", account.revoke_device, name="revoke-device"),
    path("account/export", account.download_data, name="export"),
    path("account/delete", account.confirm_deletion, name="delete-account"),
    path("library", library.show_likes, name="library"),
    path("library/search", library.show_search, name="search"),
    path("library/playlists", library.show_playlists, name="playlists"),
    path("library/playlists/<id:playlist_id>", library.show_playlist, name="playlist"),
    path("library/downloads", library.show_downloads, name="downloads"),
    path(
        "library/downloads/<uuid:device_id>/<id:track_id>/remove",
        library.remove_download,
        name="remove-download",
    ),
    path("artists/<id:artist_id>", catalog.show_artist, name="artist"),
    path("albums/<id:album_id>", catalog.show_album, name="album"),
    path("shows/<id:show_id>", catalog.show_listing, name="show"),
    path("crews/<id:artist_id>", subscriptions.show_crew, name="crew"),
    path("crews/<id:artist_id>/join", subscriptions.start_checkout, name="join-crew"),
    path("crews/<id:artist_id>/cancel", subscriptions.cancel_subscription, name="cancel-crew"),
]
