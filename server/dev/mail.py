"""A mail backend that writes each message as a file that mail clients open."""

from collections.abc import Sequence
from pathlib import Path
from uuid import uuid4

from django.conf import settings
from django.core.mail import EmailMessage
from django.core.mail.backends.base import BaseEmailBackend
from django.utils import timezone


class EmlFileBackend(BaseEmailBackend):
    def send_messages(self, email_messages: Sequence[EmailMessage]) -> int:
        output_directory = Path(settings.EMAIL_FILE_PATH)
        output_directory.mkdir(parents=True, exist_ok=True)
        for message in email_messages:
            file_name = f"{timezone.now():%Y%m%d-%H%M%S}-{uuid4().hex[:8]}.eml"
            (output_directory / file_name).write_bytes(message.message().as_bytes())
        return len(email_messages)
