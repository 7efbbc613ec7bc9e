from django.urls import path

from portside.discussions import views

urlpatterns = [
    path("messages", views.MessageListView.as_view()),
    path("messages/<id:message_id>", views.MessageView.as_view()),
    path("talk/posts", views.TalkPostListView.as_view()),
    path("talk/posts/<id:post_id>", views.TalkPostView.as_view()),
    path("talk/tags", views.PopularTagListView.as_view()),
]
