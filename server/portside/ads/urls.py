from django.urls import path

from portside.ads import views

urlpatterns = [
    path("ads/availability", views.AdAvailabilityView.as_view()),
    path("ads/views", views.AdViewIssueView.as_view()),
    path("ads/verify", views.AdVerificationView.as_view()),
]
