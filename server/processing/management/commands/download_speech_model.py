from typing import Any

from django.conf import settings
from django.core.management import BaseCommand, CommandError, CommandParser
from moonshine_voice import MoonshineError

from transcription.speech_models import DOWNLOADABLE_MODEL_NAMES, download_model


class Command(BaseCommand):
    help = "Downloads a Moonshine model from its makers' server into SPEECH_MODEL_DIRECTORY."
    requires_system_checks = []

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument(
            "name", nargs="?", choices=DOWNLOADABLE_MODEL_NAMES, default="medium-streaming"
        )

    def handle(self, *args: Any, name: str, **options: Any) -> None:
        try:
            model = download_model(name, settings.SPEECH_MODEL_DIRECTORY)
        except (OSError, ValueError, MoonshineError) as error:
            raise CommandError(f"Cannot download the {name} model: {error}") from error
        self.stdout.write(f"Installed {model.path}. Select it with SPEECH_MODEL={name}.")
