from django.urls import path

from portside.crews.views import CrewBoardView

urlpatterns = [
    path("crews/<id:artist_id>", CrewBoardView.as_view()),
]
