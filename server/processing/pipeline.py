"""One run of a job: transcribe, draft, save."""

import logging

from drafting.language_model import DrafterUnavailableError
from drafting.schema import ChecklistTask, InvalidDraftError
from jobs.services.transcripts import load_transcript
from jobs.storage import get_path
from processing.attempt import Attempt
from processing.processor import get_processor
from transcription.errors import InvalidAudioError

logger = logging.getLogger(__name__)

NO_SPEECH_REASON = "No speech detected"
INVALID_DRAFT_REASON = "Draft could not be built"
DRAFTER_UNAVAILABLE_REASON = "The drafting service isn't responding. Your recording is safe."
REPEATED_CRASH_REASON = "Processing kept stopping unexpectedly. Your recording is safe."

MAX_RUN_COUNT = 3


class NoSpeechError(Exception):
    """The recognizer found no words in the recording."""


def run_attempt(attempt: Attempt, previous_run_count: int) -> None:
    """Move the job to review or to failed. Any other exception counts as a crash."""
    if previous_run_count >= MAX_RUN_COUNT:
        _fail_attempt(attempt, REPEATED_CRASH_REASON)
        return
    try:
        _transcribe_and_draft(attempt)
    except NoSpeechError:
        _fail_attempt(attempt, NO_SPEECH_REASON)
    except InvalidAudioError as error:
        _fail_attempt(attempt, str(error))
    except InvalidDraftError:
        _fail_attempt(attempt, INVALID_DRAFT_REASON)
    except DrafterUnavailableError as error:
        logger.warning("%s", error)
        _fail_attempt(attempt, DRAFTER_UNAVAILABLE_REASON)


def _transcribe_and_draft(attempt: Attempt) -> None:
    processor = get_processor()
    job = attempt.start_transcribing()
    audio_path = get_path(job.recording.remote_key)
    duration_sec = max(job.recording.duration_sec, 1)
    transcript = load_transcript(job) or processor.transcribe_audio(
        audio_path, lambda position_sec: attempt.report_progress(position_sec / duration_sec)
    )
    if not transcript.segments:
        raise NoSpeechError

    # The job is read again because the contractor can choose the template after the upload.
    job, transcript = attempt.start_drafting(transcript)
    logger.info("Transcribed %d s into %d segments", duration_sec, len(transcript.segments))
    tasks = job.template.tasks if job.template else []
    checklist = [ChecklistTask.model_validate(task) for task in tasks]
    draft = processor.draft_scope(audio_path, transcript.segments, checklist)
    attempt.save_draft(draft)
    logger.info("Drafted %d items", len(draft.items))


def _fail_attempt(attempt: Attempt, failure_reason: str) -> None:
    attempt.save_failure(failure_reason)
    logger.warning("Processing failed: %s", failure_reason)
