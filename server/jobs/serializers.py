from typing import Any

from rest_framework import serializers

from config.serializers import (
    FlatListSerializer,
    OptionalEmailField,
    RecordSerializer,
    Sha256Field,
    TimestampField,
    UploadField,
)
from drafting.schema import MAX_ITEM_COUNT
from jobs.models import Job, Recording, ScopeItem
from jobs.scope_hash import compute_scope_hash
from jobs.services.transcripts import TranscriptWithSegments

JOB_CLIENT_FIELDS = [
    "customer_name",
    "customer_email",
    "site_address",
    "template_id",
    "created_at",
    "updated_at",
]
JOB_SERVER_FIELDS = [
    "status",
    "failure_reason",
    "progress_pct",
    "approved_at",
    "sent_at",
    "item_order_updated_at",
    "possibly_missed_segment_indexes",
    "is_over_limit",
]


class RecordingSerializer(serializers.Serializer[Recording]):
    id = serializers.UUIDField()
    duration_sec = serializers.IntegerField()
    size_bytes = serializers.IntegerField()


class JobSerializer(RecordSerializer[Job]):
    customer_email = OptionalEmailField()
    template_id = serializers.UUIDField(allow_null=True, required=False)
    recording = RecordingSerializer(allow_null=True, read_only=True)

    class Meta:
        model = Job
        fields = ["id", *JOB_CLIENT_FIELDS, *JOB_SERVER_FIELDS, "recording"]
        read_only_fields = JOB_SERVER_FIELDS


class JobDetailSerializer(JobSerializer):
    scope_hash = serializers.SerializerMethodField()

    class Meta(JobSerializer.Meta):
        fields = [*JobSerializer.Meta.fields, "scope_hash"]

    def get_scope_hash(self, job: Job) -> str:
        return compute_scope_hash(job.items.all())


class ApprovalSerializer(serializers.Serializer[Any]):
    scope_hash = Sha256Field()


class ScopeItemSerializer(RecordSerializer[ScopeItem]):
    job_id = serializers.UUIDField()
    rate_id = serializers.UUIDField(allow_null=True, required=False)

    class Meta:
        model = ScopeItem
        list_serializer_class = FlatListSerializer
        fields = [
            "id",
            "job_id",
            "area",
            "trade",
            "description",
            "quantity",
            "unit",
            "quantity_expression",
            "flag",
            "flag_reason",
            "source_segment_idx",
            "rate_id",
            "is_excluded",
            "sort_order",
            "updated_at",
        ]
        # The app hashes these texts too, so they are stored exactly as sent.
        extra_kwargs = {
            name: {"trim_whitespace": False} for name in ("area", "trade", "description", "unit")
        }


class ItemOrderSerializer(serializers.Serializer[Any]):
    item_ids = serializers.ListField(child=serializers.UUIDField(), max_length=MAX_ITEM_COUNT)
    updated_at = TimestampField()


class TranscriptSegmentSerializer(serializers.Serializer[Any]):
    start_sec = serializers.FloatField()
    end_sec = serializers.FloatField()
    speaker = serializers.CharField(allow_null=True)
    text = serializers.CharField()

    class Meta:
        list_serializer_class = FlatListSerializer


class TranscriptSerializer(serializers.Serializer[TranscriptWithSegments]):
    job_id = serializers.UUIDField()
    language = serializers.CharField()
    segments = TranscriptSegmentSerializer(many=True)
    updated_at = TimestampField()


class RecordingUploadSerializer(serializers.Serializer[Any]):
    recording_id = serializers.UUIDField()
    file = UploadField()


class RecordingReceiptSerializer(serializers.Serializer[Recording]):
    remote_key = serializers.CharField()
    sha256 = serializers.CharField()
    md5 = serializers.CharField()
    size_bytes = serializers.IntegerField()
    duration_sec = serializers.IntegerField()


class AudioUrlSerializer(serializers.Serializer[Any]):
    url = serializers.CharField()
    expires_at = TimestampField()


class SearchQuerySerializer(serializers.Serializer[Any]):
    query = serializers.CharField(max_length=200, allow_blank=True)


class SearchResultSerializer(serializers.Serializer[Any]):
    job_id = serializers.UUIDField()
    segment_index = serializers.IntegerField(allow_null=True)
    item_id = serializers.UUIDField(allow_null=True)
    start_sec = serializers.FloatField(allow_null=True)
    text = serializers.CharField()


class SearchResultsSerializer(serializers.Serializer[Any]):
    results = SearchResultSerializer(many=True)
