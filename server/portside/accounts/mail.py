from typing import Any

from django.conf import settings
from django.core.mail import send_mail
from django.template.loader import render_to_string


def send_templated_mail(
    *, to: str, subject: str, template_name: str, context: dict[str, Any]
) -> None:
    """Send template_name.txt and template_name.html, which extend mail/base.txt and .html.

    Call it outside a transaction. A delivery failure raises OSError.
    """
    # A header cannot contain a line break, and subject may quote a user's text.
    subject = " ".join(subject.split())
    context = {
        "subject": subject,
        "public_url": settings.PUBLIC_URL,
        "support_email": settings.SUPPORT_EMAIL,
        **context,
    }
    send_mail(
        subject=subject,
        message=render_to_string(f"{template_name}.txt", context).strip(),
        html_message=render_to_string(f"{template_name}.html", context),
        from_email=None,
        recipient_list=[to],
    )
