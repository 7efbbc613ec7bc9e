from django.urls import path

from portside.notifications import views

urlpatterns = [
    path("notifications", views.NotificationListView.as_view()),
    path("notifications/read", views.NotificationsReadView.as_view()),
]
