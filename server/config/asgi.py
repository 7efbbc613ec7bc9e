import os

from django.core.asgi import get_asgi_application

from config.garbage_collection import tune_garbage_collection

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

# Django must be set up before the modules below import models.
django_application = get_asgi_application()

from channels.routing import ProtocolTypeRouter, URLRouter  # noqa: E402
from servestatic import ServeStaticASGI  # noqa: E402

from config.static_files import create_static_server  # noqa: E402
from portside.media.asgi import create_http_application  # noqa: E402
from portside.realtime.routing import websocket_urlpatterns  # noqa: E402

application = ProtocolTypeRouter(
    {
        "http": create_http_application(
            django_application=create_static_server(ServeStaticASGI, application=django_application)
        ),
        "websocket": URLRouter(websocket_urlpatterns),
    }
)
tune_garbage_collection()
