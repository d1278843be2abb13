import json
from pathlib import Path
from typing import Any

from django.conf import settings
from django.core.management import BaseCommand, CommandError, CommandParser
from pydantic import ValidationError

from drafting.language_model import DrafterUnavailableError
from drafting.pipeline import build_draft
from drafting.schema import ChecklistTask, InvalidDraftError
from processing.drafter import create_drafter
from processing.pipeline import INVALID_DRAFT_REASON
from transcription.schema import Transcript


class Command(BaseCommand):
    help = "Prints the draft scope of a transcript as JSON. Needs no database."
    requires_system_checks = []

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("transcript_path", type=Path, help="JSON as transcribe_audio prints it")
        parser.add_argument(
            "--template",
            choices=read_starter_checklists(),
            help="job type of the starter template to use as the checklist",
        )

    def handle(
        self, *args: Any, transcript_path: Path, template: str | None, **options: Any
    ) -> None:
        try:
            transcript = Transcript.model_validate_json(transcript_path.read_text("utf-8-sig"))
        except (OSError, UnicodeDecodeError, ValidationError) as error:
            raise CommandError(f"Cannot read {transcript_path}: {error}") from error
        checklist = read_starter_checklists()[template] if template else []
        try:
            draft = build_draft(transcript.segments, checklist, create_drafter())
        except (InvalidDraftError, DrafterUnavailableError) as error:
            raise CommandError(f"{INVALID_DRAFT_REASON}: {error}") from error
        self.stdout.write(draft.model_dump_json(indent=2))


def read_starter_checklists() -> dict[str, list[ChecklistTask]]:
    path = settings.BASE_DIR / "job_templates" / "starter_templates.json"
    return {
        template["jobType"]: [ChecklistTask.model_validate(task) for task in template["tasks"]]
        for template in json.loads(path.read_bytes())
    }
