from django.urls import path

from portside.studio.views import albums, crew, earnings, profile, shows, tracks

app_name = "studio"
urlpatterns = [
    path("studio", albums.show_albums, name="albums"),
    path("studio/start", profile.create_profile, name="create-profile"),
    path("studio/profile", profile.edit_profile, name="profile"),
    path("studio/albums", albums.start_album, name="start-album"),
    path("studio/albums/<id:album_id>", albums.edit_album, name="album"),
    path("studio/albums/<id:album_id>/status", albums.change_status, name="album-status"),
    path("studio/albums/<id:album_id>/uploads", tracks.receive_audio, name="upload"),
    path("studio/uploads/<id:upload_id>/dismiss", tracks.dismiss_upload, name="dismiss-upload"),
    path("studio/tracks/<id:track_id>", tracks.edit_track, name="track"),
    path("studio/tracks/<id:track_id>/audio", tracks.receive_replacement, name="replace-audio"),
    path("studio/tracks/<id:track_id>/move", tracks.move_track, name="move-track"),
    path("studio/tracks/<id:track_id>/status", tracks.change_status, name="track-status"),
    path("studio/shows", shows.show_listings, name="shows"),
    path("studio/shows/new", shows.edit_listing, name="new-show"),
    path("studio/shows/<id:show_id>", shows.edit_listing, name="show"),
    path("studio/shows/<id:show_id>/cancel", shows.cancel_listing, name="cancel-show"),
    path("studio/crew", crew.edit_crew, name="crew"),
    path("studio/crew/disable", crew.close_crew, name="disable-crew"),
    path("studio/earnings", earnings.show_earnings, name="earnings"),
    path("studio/earnings/statements.csv", earnings.download_statements, name="statements"),
    path("studio/earnings/payout-details", earnings.edit_payout_details, name="payout-details"),
]
