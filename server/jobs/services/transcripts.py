"""Reading and writing a job's transcript. Writes need the account lock."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from jobs.models import Job, Transcript, TranscriptSegment
from sync.models import RecordType, Tombstone
from sync.services import delete_records, save_record
from transcription import schema


@dataclass(frozen=True)
class TranscriptWithSegments:
    job_id: UUID
    language: str
    updated_at: datetime
    # Named tuples with the attributes of `schema.Segment`.
    segments: list[Any]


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
    return schema.Transcript.model_validate(load_segments([transcript])[0], from_attributes=True)


def load_segments(transcripts: Iterable[Transcript]) -> list[TranscriptWithSegments]:
    """Reads the segments in one query, as tuples: model instances cost several times as much."""
    transcripts_by_id = {
        each.id: TranscriptWithSegments(each.job_id, each.language, each.updated_at, segments=[])
        for each in transcripts
    }
    segments = TranscriptSegment.objects.filter(transcript_id__in=transcripts_by_id)
    for row in segments.values_list("transcript_id", *schema.Segment.model_fields, named=True):
        transcripts_by_id[row.transcript_id].segments.append(row)
    return list(transcripts_by_id.values())


def delete_transcript(job: Job) -> None:
    delete_records(list(Transcript.objects.filter(job=job)))
