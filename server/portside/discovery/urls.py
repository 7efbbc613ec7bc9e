from django.urls import path

from portside.discovery import views

urlpatterns = [
    path("home", views.HomeView.as_view()),
    path("search", views.SearchView.as_view()),
    path("artists/<id:artist_id>", views.ArtistProfileView.as_view()),
    path("ports/<id:port_id>/artists", views.PortArtistListView.as_view()),
    path("ports/<id:port_id>/report", views.PortReportView.as_view()),
]
