from celery import shared_task

from portside.common.task_queue import enqueue_task
from portside.payouts import estimates, mail, services


@shared_task
def close_ledgers() -> None:
    services.close_ledgers()
    enqueue_task(send_monthly_mail)


@shared_task
def send_monthly_mail() -> None:
    mail.send_monthly_mail()


@shared_task
def refresh_artist_earnings() -> None:
    estimates.refresh_artist_estimates()
    estimates.refresh_port_audiences()
