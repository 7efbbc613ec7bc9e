from django.urls import path

from portside.achievements import views

urlpatterns = [
    path("me/achievements", views.AchievementsView.as_view()),
    path("me/badges/seen", views.BadgesSeenView.as_view()),
]
