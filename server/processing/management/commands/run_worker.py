import logging
import signal
from typing import Any

from django.core.management import BaseCommand, CommandError, call_command

from processing.processor import get_processor
from transcription.errors import SpeechModelError

logger = logging.getLogger(__name__)


class Command(BaseCommand):
    help = "Loads the speech model, then runs background tasks until it is stopped."

    def handle(self, *args: Any, **options: Any) -> None:
        try:
            get_processor().warm_up()
        except SpeechModelError as error:
            raise CommandError(str(error)) from error
        logger.info("Worker ready")
        call_command("procrastinate", "worker")
        # A supervisor may repeat the terminal's SIGINT while the recognizer processes are exiting.
        signal.signal(signal.SIGINT, signal.SIG_IGN)
