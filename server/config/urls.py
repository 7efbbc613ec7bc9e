from django.contrib import admin
from django.urls import include, path

urlpatterns = [
    path("api/v1/", include("config.api_urls")),
    path("admin/", admin.site.urls),
    path("", include("portside.shows.public_urls")),
    path("", include("portside.studio.urls")),
    path("", include("portside.website.urls")),
]
