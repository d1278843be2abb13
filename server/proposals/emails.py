"""Composes the email that carries a proposal."""

from dataclasses import dataclass
from email.headerregistry import Address
from email.utils import make_msgid

from django.conf import settings
from django.core.mail import EmailMultiAlternatives
from django.template.loader import render_to_string

from proposals.pdf.document import ProposalDocument


@dataclass(frozen=True)
class ProposalEmail:
    document: ProposalDocument
    accent_color: str
    pdf: bytes
    file_name: str
    message: str
    message_id: str
    recipient_email: str
    contractor_email: str


def create_message_id() -> str:
    return make_msgid(domain=settings.DEFAULT_FROM_EMAIL.rpartition("@")[2])


def compose_customer_email(content: ProposalEmail) -> EmailMultiAlternatives:
    email = compose_email(content, copied_recipient=None)
    email.to = [content.recipient_email]
    email.reply_to = [content.contractor_email]
    email.extra_headers["Message-ID"] = content.message_id
    return email


def compose_contractor_copy(content: ProposalEmail) -> EmailMultiAlternatives:
    """The copy is an email of its own.

    As a Bcc it would hide a refusal of the customer's address, because SMTP reports success when
    any one recipient is accepted.
    """
    email = compose_email(content, copied_recipient=content.recipient_email)
    email.to = [content.contractor_email]
    email.reply_to = [content.recipient_email]
    email.extra_headers["Message-ID"] = create_message_id()
    return email


def compose_email(content: ProposalEmail, copied_recipient: str | None) -> EmailMultiAlternatives:
    document = content.document
    business = document.business
    subject = f"Your {'revised ' if document.revision > 1 else ''}proposal from {business.name}"
    license_line = business.license_no and f"License {business.license_no}"
    contact_lines = [*business.address.splitlines(), business.phone, business.email, license_line]
    context = {
        "subject": subject,
        "document": document,
        "accent_color": content.accent_color,
        "message": content.message.strip(),
        "site_address": ", ".join(document.customer.site_address.splitlines()),
        "contact_lines": [line for line in contact_lines if line],
        "copied_recipient": copied_recipient,
    }
    email = EmailMultiAlternatives(
        subject=f"Copy: {subject}" if copied_recipient else subject,
        body=render_to_string("proposals/email.txt", context),
        from_email=str(Address(business.name, addr_spec=settings.DEFAULT_FROM_EMAIL)),
    )
    email.attach_alternative(render_to_string("proposals/email.html", context), "text/html")
    email.attach(content.file_name, content.pdf, "application/pdf")
    return email
