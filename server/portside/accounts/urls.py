from django.urls import path

from portside.accounts import views

urlpatterns = [
    path("auth/code", views.SignInCodeView.as_view()),
    path("auth/renewal", views.RenewalView.as_view()),
    path("auth/web-link", views.WebLinkView.as_view()),
    path("me/blocks", views.BlockListView.as_view()),
    path("me/blocks/<id:user_id>", views.BlockView.as_view()),
]
