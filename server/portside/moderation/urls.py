from django.urls import path

from portside.moderation import views
from portside.moderation.models import TargetType

urlpatterns = [
    path("reports", views.ReportListView.as_view()),
    path("tracks/<id:track_id>/reports", views.TrackReportListView.as_view()),
    path("moderation/queue", views.QueueView.as_view()),
    path("moderation/decisions", views.DecisionListView.as_view()),
    path("moderation/restrictions", views.RestrictionListView.as_view()),
    path(
        "moderation/tracks/<id:target_id>/stream",
        views.ReviewStreamView.as_view(),
        {"target_type": TargetType.TRACK},
    ),
    path(
        "moderation/ads/<id:target_id>/stream",
        views.ReviewStreamView.as_view(),
        {"target_type": TargetType.AD},
    ),
]
