from typing import Any

from django.core.management import BaseCommand, CommandError

from processing.worker import run_worker
from transcription.errors import SpeechModelError


class Command(BaseCommand):
    help = "Loads the speech model, then runs background tasks until it is stopped."

    def handle(self, *args: Any, **options: Any) -> None:
        try:
            run_worker()
        except SpeechModelError as error:
            raise CommandError(str(error)) from error
