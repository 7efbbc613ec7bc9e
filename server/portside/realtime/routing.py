from channels.sessions import SessionMiddlewareStack
from django.urls import path

from portside.realtime.consumer import EventConsumer

websocket_urlpatterns = [path("ws", SessionMiddlewareStack(EventConsumer.as_asgi()))]
