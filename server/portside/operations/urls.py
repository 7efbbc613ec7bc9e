from django.urls import path

from portside.operations.views import HealthView

urlpatterns = [path("health", HealthView.as_view())]
