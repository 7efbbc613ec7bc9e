from celery import shared_task

from portside.billing import access, cancellations


@shared_task
def send_cancellations() -> None:
    cancellations.send_cancellations()


@shared_task
def maintain_subscriptions() -> None:
    access.broadcast_lapses()
    cancellations.cancel_unavailable_subscriptions()
    cancellations.send_cancellations()
