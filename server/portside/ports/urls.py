from django.urls import path

from portside.ports import views

urlpatterns = [
    path("ports", views.PortSearchView.as_view()),
    path("ports/nearest", views.NearestPortView.as_view()),
]
