import logging

from django.core.mail import send_mail
from django.db import connection
from django.template.loader import render_to_string

logger = logging.getLogger(__name__)


def send_templated_mail(
    *, recipient: str, subject: str, template_name: str, context: dict[str, object]
) -> bool:
    """Send the `.txt` and `.html` templates as one message. Return whether SMTP accepted it."""
    if not connection.in_atomic_block:
        # Returns the connection to the pool, which a stalled SMTP server would otherwise drain.
        connection.close()
    try:
        send_mail(
            # A subject can quote user text, and a header cannot contain a line break.
            subject=" ".join(subject.split()),
            message=render_to_string(f"{template_name}.txt", context),
            html_message=render_to_string(f"{template_name}.html", context),
            from_email=None,
            recipient_list=[recipient],
        )
    except (OSError, ValueError):
        # SMTPException is an OSError. ValueError means that the address cannot be encoded.
        logger.exception("Sending %s failed", template_name)
        return False
    return True
