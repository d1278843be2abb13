from pathlib import Path
from typing import Any

from django.core.management import BaseCommand, CommandError, CommandParser

from processing.speech_processor import SpeechProcessor
from transcription.errors import InvalidAudioError, SpeechModelError


class Command(BaseCommand):
    help = "Prints the transcript of an audio file as JSON. Needs no database."
    requires_system_checks = []

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("audio_path", type=Path)

    def handle(self, *args: Any, audio_path: Path, **options: Any) -> None:
        try:
            transcript = SpeechProcessor().transcribe_audio(audio_path)
        except (OSError, InvalidAudioError, SpeechModelError) as error:
            raise CommandError(str(error)) from error
        self.stdout.write(transcript.model_dump_json(indent=2))
