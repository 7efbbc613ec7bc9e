from django.urls import path

from portside.shows.views import download_calendar_file

urlpatterns = [
    path("shows/<id:show_id>/calendar.ics", download_calendar_file, name="show-calendar"),
]
