from django.urls import path

from portside.plays import views

urlpatterns = [
    path("plays", views.PlayUploadView.as_view()),
    path("me/recent-tracks", views.RecentTracksView.as_view()),
]
