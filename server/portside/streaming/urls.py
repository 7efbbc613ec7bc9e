from django.urls import path

from portside.streaming import views

urlpatterns = [
    path("tracks/<id:track_id>/stream", views.StreamUrlView.as_view()),
    path("tracks/<id:track_id>/download", views.DownloadUrlView.as_view()),
]
