from django.urls import path

from portside.shows import views

urlpatterns = [
    path("shows", views.ShowListView.as_view()),
    path("shows/<id:show_id>", views.ShowView.as_view()),
    path("shows/<id:show_id>/rsvp", views.RsvpView.as_view()),
    path("shows/<id:show_id>/hot-vote", views.HotVoteView.as_view()),
]
