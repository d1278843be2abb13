"""Hands one email to the SMTP server and classifies the outcome."""

import logging
import smtplib
from contextlib import suppress
from dataclasses import dataclass

from django.core.mail import EmailMessage, get_connection

from proposals.models import DeliveryStatus

logger = logging.getLogger(__name__)

UNREACHABLE_REASON = "The mail server couldn’t be reached."
ADDRESS_REFUSED_REASON = "The mail server refused this address. Check its spelling."
TEMPORARY_REFUSAL_REASON = "The mail server is busy. Try again in a few minutes."
MESSAGE_REFUSED_REASON = "The mail server refused the email."
UNCONFIRMED_REASON = "The mail server stopped answering before it confirmed the email."


@dataclass(frozen=True)
class DeliveryOutcome:
    status: DeliveryStatus
    failure_reason: str | None = None


def deliver_email(email: EmailMessage) -> DeliveryOutcome:
    """Send `email`. The status is PENDING when it is unknown whether the server accepted it."""
    connection = get_connection()
    is_connected = False
    try:
        connection.open()
        is_connected = True
        connection.send_messages([email])
    except OSError as error:  # smtplib.SMTPException is a subclass.
        log_error(email, error)
        if not is_connected:
            return DeliveryOutcome(DeliveryStatus.FAILED, UNREACHABLE_REASON)
        return classify_send_error(error)
    finally:
        # An error in QUIT says nothing about the email.
        with suppress(OSError):
            connection.close()
    return DeliveryOutcome(DeliveryStatus.SENT)


def classify_send_error(error: OSError) -> DeliveryOutcome:
    if isinstance(error, smtplib.SMTPRecipientsRefused):
        [(reply_code, _)] = error.recipients.values()
        reason = ADDRESS_REFUSED_REASON
    elif isinstance(error, smtplib.SMTPResponseException):
        reply_code = error.smtp_code
        reason = MESSAGE_REFUSED_REASON
    else:
        return DeliveryOutcome(DeliveryStatus.PENDING, UNCONFIRMED_REASON)
    is_temporary = 400 <= reply_code < 500
    return DeliveryOutcome(
        DeliveryStatus.FAILED, TEMPORARY_REFUSAL_REASON if is_temporary else reason
    )


def log_error(email: EmailMessage, error: OSError) -> None:
    """Logs no error text, because the server's reply can quote the customer's address."""
    logger.warning(
        "Delivery of %s failed with %s (SMTP code %s)",
        email.extra_headers["Message-ID"],
        type(error).__name__,
        getattr(error, "smtp_code", None),
    )
