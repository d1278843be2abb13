from decimal import Decimal

from django.contrib.postgres.fields import ArrayField
from django.contrib.postgres.indexes import GinIndex
from django.contrib.postgres.search import SearchVector, SearchVectorField
from django.core.validators import MaxValueValidator, MinValueValidator
from django.db import models
from django.db.models import Q
from django.db.models.expressions import CombinedExpression

from config.timestamps import get_current_time
from drafting.schema import MAX_DESCRIPTION_LENGTH, MAX_LABEL_LENGTH, MAX_QUANTITY
from sync.models import RecordType, SyncedRecord

# Migration 0003 creates these copies of PostgreSQL's "english" and "simple" that remove accents.
STEM_SEARCH_CONFIG = "english_unaccent"
WORD_SEARCH_CONFIG = "simple_unaccent"


def _create_search_vector(*field_names: str) -> CombinedExpression:
    """Holds stems, so "cabinets" finds "cabinet", and whole words, so "painti" finds "painting"."""
    stems = SearchVector(*field_names, config=STEM_SEARCH_CONFIG)
    return stems + SearchVector(*field_names, config=WORD_SEARCH_CONFIG)


class JobStatus(models.TextChoices):
    DRAFT_RECORDING = "draft_recording"
    QUEUED = "queued"
    TRANSCRIBING = "transcribing"
    DRAFTING = "drafting"
    REVIEW = "review"
    APPROVED = "approved"
    SENT = "sent"
    FAILED = "failed"


APPROVED_STATUSES = (JobStatus.APPROVED, JobStatus.SENT)


class ItemFlag(models.TextChoices):
    NONE = "none"
    UNCLEAR = "unclear"
    ASSUMED = "assumed"


class Job(SyncedRecord):
    record_type = RecordType.JOB

    customer_name = models.CharField(max_length=200, blank=True, default="")
    customer_email = models.EmailField(null=True, blank=True)
    site_address = models.CharField(max_length=500, null=True, blank=True)
    template = models.ForeignKey("job_templates.Template", models.SET_NULL, null=True)
    created_at = models.DateTimeField(default=get_current_time)

    status = models.CharField(max_length=20, choices=JobStatus, default=JobStatus.DRAFT_RECORDING)
    failure_reason = models.TextField(null=True)
    progress_pct = models.PositiveSmallIntegerField(default=0)
    # Identifies the current processing run. A run whose id differs commits nothing.
    attempt_id = models.UUIDField(null=True)
    approved_at = models.DateTimeField(null=True)
    sent_at = models.DateTimeField(null=True)
    item_order_updated_at = models.DateTimeField(null=True)
    possibly_missed_segment_indexes = ArrayField(models.PositiveIntegerField(), default=list)
    is_over_limit = models.BooleanField(default=False)

    class Meta(SyncedRecord.Meta):
        indexes = [
            *SyncedRecord.Meta.indexes,
            models.Index(fields=["user", "-created_at"], name="job_newest_first"),
            models.Index(fields=["user"], condition=Q(is_over_limit=True), name="job_over_limit"),
        ]
        constraints = [
            models.CheckConstraint(
                condition=Q(status__in=JobStatus.values), name="job_status_valid"
            ),
            models.CheckConstraint(condition=Q(progress_pct__lte=100), name="job_progress_range"),
        ]


class Recording(models.Model):
    """A job's audio. The checksums and the size describe the upload, before it was remuxed."""

    id = models.UUIDField(primary_key=True, editable=False)
    job = models.OneToOneField(Job, models.CASCADE, related_name="recording")
    # The path of the M4A file under MEDIA_ROOT.
    remote_key = models.CharField(max_length=200)
    sha256 = models.CharField(max_length=64)
    md5 = models.CharField(max_length=32)
    size_bytes = models.PositiveIntegerField()
    duration_sec = models.PositiveIntegerField()


class Transcript(SyncedRecord):
    """A job's transcript. Its id is the job's id. Write it with `jobs.services.transcripts`."""

    record_type = RecordType.TRANSCRIPT

    job = models.OneToOneField(Job, models.CASCADE, related_name="transcript")
    language = models.CharField(max_length=20)
    # Lets the change feed bound a page without reading the segments.
    segment_count = models.PositiveIntegerField()

    class Meta(SyncedRecord.Meta):
        constraints = [
            models.CheckConstraint(condition=Q(id=models.F("job")), name="transcript_id_is_job_id")
        ]


class TranscriptSegment(models.Model):
    transcript = models.ForeignKey(
        Transcript, models.CASCADE, related_name="segments", db_index=False
    )
    index = models.PositiveIntegerField()
    start_sec = models.FloatField()
    end_sec = models.FloatField()
    speaker = models.CharField(max_length=MAX_LABEL_LENGTH, null=True)
    text = models.TextField()
    search_vector = models.GeneratedField(
        expression=_create_search_vector("text"),
        output_field=SearchVectorField(),
        db_persist=True,
    )

    class Meta:
        ordering = ["index"]
        indexes = [GinIndex(fields=["search_vector"], name="segment_search")]
        constraints = [
            models.UniqueConstraint(fields=["transcript", "index"], name="segment_unique_index")
        ]


class ScopeItem(SyncedRecord):
    record_type = RecordType.ITEM

    job = models.ForeignKey(Job, models.CASCADE, related_name="items")
    area = models.CharField(max_length=MAX_LABEL_LENGTH)
    trade = models.CharField(max_length=MAX_LABEL_LENGTH)
    description = models.CharField(max_length=MAX_DESCRIPTION_LENGTH)
    quantity = models.DecimalField(
        max_digits=10,
        decimal_places=3,
        null=True,
        validators=[MinValueValidator(Decimal(0)), MaxValueValidator(Decimal(MAX_QUANTITY))],
    )
    unit = models.CharField(max_length=MAX_LABEL_LENGTH, null=True, blank=True)
    quantity_expression = models.CharField(max_length=MAX_LABEL_LENGTH, null=True, blank=True)
    flag = models.CharField(max_length=10, choices=ItemFlag, default=ItemFlag.NONE)
    flag_reason = models.CharField(max_length=MAX_DESCRIPTION_LENGTH, null=True, blank=True)
    source_segment_idx = models.PositiveIntegerField(null=True)
    rate = models.ForeignKey("pricing.Rate", models.SET_NULL, null=True)
    is_excluded = models.BooleanField(default=False)
    sort_order = models.IntegerField(default=0)
    search_vector = models.GeneratedField(
        expression=_create_search_vector("area", "description"),
        output_field=SearchVectorField(),
        db_persist=True,
    )

    class Meta(SyncedRecord.Meta):
        ordering = ["sort_order", "id"]
        indexes = [
            *SyncedRecord.Meta.indexes,
            GinIndex(fields=["search_vector"], name="item_search"),
        ]
        constraints = [
            models.CheckConstraint(condition=Q(flag__in=ItemFlag.values), name="item_flag_valid"),
            models.CheckConstraint(
                condition=Q(quantity__range=(0, MAX_QUANTITY)), name="item_quantity_range"
            ),
        ]
