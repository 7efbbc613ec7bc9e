from celery import shared_task

from portside.achievements import services, top_listeners


@shared_task
def award_badges() -> None:
    services.award_pending_badges()
    services.announce_pending_awards()


@shared_task
def rank_top_listeners() -> None:
    top_listeners.rank_top_listeners()
