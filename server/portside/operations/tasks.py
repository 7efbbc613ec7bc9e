from datetime import timedelta
from typing import Any

from celery import shared_task
from django.contrib.sessions.models import Session
from django.db.models import QuerySet
from django.utils import timezone

from portside.accounts.models import DeviceSession, SignInCode, WebLink
from portside.accounts.throttles import LONGEST_THROTTLE_WINDOW
from portside.common.batching import batch_transaction
from portside.notifications.models import Notification
from portside.search.compaction import compact_index
from portside.staff.models import LoginAttempt

NOTIFICATION_RETENTION = timedelta(days=180)
DELETE_CHUNK_SIZE = 500


@shared_task
def delete_expired_rows() -> None:
    now = timezone.now()
    delete_in_chunks(SignInCode.objects.filter(created_at__lte=now - LONGEST_THROTTLE_WINDOW))
    delete_in_chunks(LoginAttempt.objects.filter(created_at__lte=now - LONGEST_THROTTLE_WINDOW))
    delete_in_chunks(WebLink.objects.filter(expires_at__lte=now))
    delete_in_chunks(DeviceSession.objects.filter(expires_at__lte=now))
    delete_in_chunks(Session.objects.filter(expire_date__lte=now))
    delete_in_chunks(Notification.objects.filter(created_at__lte=now - NOTIFICATION_RETENTION))
    compact_index()


def delete_in_chunks(rows: QuerySet[Any]) -> None:
    while primary_keys := list(rows.values_list("pk", flat=True)[:DELETE_CHUNK_SIZE]):
        with batch_transaction():
            rows.filter(pk__in=primary_keys).delete()
