"""A mail backend that delivers nothing, and the inbox that shows what it was given."""

import json
import time
from collections.abc import Sequence
from hashlib import sha256
from pathlib import Path

from django.conf import settings
from django.core.mail import EmailMessage
from django.core.mail.backends.base import BaseEmailBackend
from django.http import HttpRequest, JsonResponse
from django.utils import timezone
from django.views.decorators.http import require_GET

from portside.accounts.models import normalize_email

INBOX_PAGE_SIZE = 20


def get_mail_directory() -> Path:
    return Path(settings.DATA_DIRECTORY) / "mail"


class InboxEmailBackend(BaseEmailBackend):
    """Prints each message and stores it in a file, which the server and the workers share."""

    def send_messages(self, email_messages: Sequence[EmailMessage]) -> int:
        for message in email_messages:
            print(
                f"To: {', '.join(message.to)}\nSubject: {message.subject}\n\n{message.body}\n",
                flush=True,
            )
            for recipient in message.to:
                store_message(message=message, recipient=recipient)
        return len(email_messages)


def get_recipient_key(recipient: str) -> str:
    return sha256(normalize_email(recipient).encode()).hexdigest()


def store_message(*, message: EmailMessage, recipient: str) -> None:
    alternatives = getattr(message, "alternatives", [])
    record = {
        "to": recipient,
        "subject": message.subject,
        "text": message.body,
        "html": alternatives[0].content if alternatives else None,
        "sentAt": timezone.now().isoformat(),
    }
    get_mail_directory().mkdir(exist_ok=True)
    path = get_mail_directory() / f"{time.time_ns()}-{get_recipient_key(recipient)}.partial"
    path.write_text(json.dumps(record))
    # The rename keeps a concurrent reader from seeing a partial file.
    path.rename(path.with_suffix(".json"))


@require_GET
def list_messages(request: HttpRequest) -> JsonResponse:
    """Reply with the latest messages, newest first, for the address in ?to= or for everyone."""
    recipient = request.GET.get("to")
    recipient_key = get_recipient_key(recipient) if recipient else "*"
    paths = sorted(get_mail_directory().glob(f"*-{recipient_key}.json"), reverse=True)
    return JsonResponse(
        {"results": [json.loads(path.read_text()) for path in paths[:INBOX_PAGE_SIZE]]}
    )
