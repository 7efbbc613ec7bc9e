import os

from django.core.wsgi import get_wsgi_application
from servestatic import ServeStatic

from config.garbage_collection import tune_garbage_collection
from config.static_files import create_static_server

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

application = create_static_server(ServeStatic, application=get_wsgi_application())
tune_garbage_collection()
