from django.urls import path

from portside.profiles import views

urlpatterns = [
    path("auth/session", views.SessionView.as_view()),
    path("me", views.MeView.as_view()),
]
