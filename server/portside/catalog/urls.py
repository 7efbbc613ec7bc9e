from django.urls import path

from portside.catalog import views

urlpatterns = [
    path("albums/<id:album_id>", views.AlbumView.as_view()),
    path("tracks/<id:track_id>", views.TrackView.as_view()),
    path("artists/<id:artist_id>/tracks", views.ArtistTrackListView.as_view()),
]
