from django.urls import path

from portside.library import views

urlpatterns = [
    path("library/likes", views.LikeListView.as_view()),
    path("library/like-ids", views.LikeIdsView.as_view()),
    path("library/likes/<id:track_id>", views.LikeView.as_view()),
    path("library/playlists", views.PlaylistListView.as_view()),
    path("library/playlists/<id:playlist_id>", views.PlaylistView.as_view()),
    path(
        "library/playlists/<id:playlist_id>/tracks/<id:track_id>", views.PlaylistTrackView.as_view()
    ),
    path("library/playlists/<id:playlist_id>/moves", views.PlaylistMoveView.as_view()),
    path("library/downloads", views.DownloadListView.as_view()),
    path("library/downloads/<id:track_id>", views.DownloadView.as_view()),
]
