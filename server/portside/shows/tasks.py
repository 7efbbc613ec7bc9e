from celery import shared_task

from portside.shows.services.announcements import deliver_announcements, queue_chat_openings


@shared_task
def send_show_notifications() -> None:
    queue_chat_openings()
    deliver_announcements()
