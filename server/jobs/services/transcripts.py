"""Reading and writing a job's transcript. Writes need the account lock."""

from jobs.models import Job, Transcript, TranscriptSegment
from sync.models import RecordType, Tombstone
from sync.services import delete_records, save_record
from transcription import schema


def save_transcript(job: Job, content: schema.Transcript) -> Transcript:
    """Stores `content` in place of any earlier transcript of `job`."""
    Transcript.objects.filter(job=job).delete()
    # The new transcript reuses the id of a deleted one, so the feed must not hold both.
    Tombstone.objects.filter(
        user_id=job.user_id, record_type=RecordType.TRANSCRIPT, record_id=job.id
    ).delete()
    transcript = Transcript(
        id=job.id,
        user_id=job.user_id,
        job=job,
        language=content.language,
        segment_count=len(content.segments),
    )
    save_record(transcript)
    TranscriptSegment.objects.bulk_create(
        TranscriptSegment(transcript=transcript, index=index, **segment.model_dump(by_alias=False))
        for index, segment in enumerate(content.segments)
    )
    return transcript


def load_transcript(job: Job) -> schema.Transcript | None:
    transcript = Transcript.objects.filter(job=job).first()
    if transcript is None:
        return None
    rows = transcript.segments.values("start_sec", "end_sec", "speaker", "text")
    return schema.Transcript(
        language=transcript.language, segments=[schema.Segment(**row) for row in rows]
    )


def delete_transcript(job: Job) -> None:
    delete_records(list(Transcript.objects.filter(job=job)))
