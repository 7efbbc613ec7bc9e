from django.urls import path

from portside.billing import views

urlpatterns = [path("billing/webhook", views.WebhookView.as_view())]
