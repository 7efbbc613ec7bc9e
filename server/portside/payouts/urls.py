from django.urls import path

from portside.payouts import views

urlpatterns = [
    path("me/ledgers", views.LedgerListView.as_view()),
    path("me/ledgers/<str:month>", views.LedgerView.as_view()),
]
