from typing import Any

from rest_framework import serializers

from config.serializers import RecordSerializer, TimestampField
from proposals.models import MAX_MESSAGE_LENGTH, Proposal

INVALID_EMAIL_MESSAGE = "Enter the customer’s email address, like name@example.com."


class ProposalSerializer(RecordSerializer[Proposal]):
    job_id = serializers.UUIDField()

    class Meta:
        model = Proposal
        read_only_fields = [
            "revision",
            "delivery_status",
            "failure_reason",
            "message_id",
            "attempted_at",
            "sent_at",
            "pdf_key",
            "pdf_sha256",
            "page_count",
            "created_at",
        ]
        fields = ["id", "job_id", "recipient_email", "message", "updated_at", *read_only_fields]
        # The services assign revisions, so the model's unique constraint is no input rule.
        validators: list[Any] = []


class PreviewProposalSerializer(serializers.Serializer[Any]):
    proposal_id = serializers.UUIDField()


class SendProposalSerializer(serializers.Serializer[Any]):
    proposal_id = serializers.UUIDField()
    recipient_email = serializers.EmailField(
        max_length=254,
        error_messages=dict.fromkeys(["blank", "invalid", "null"], INVALID_EMAIL_MESSAGE),
    )
    message = serializers.CharField(max_length=MAX_MESSAGE_LENGTH, allow_blank=True, default="")
    pdf_sha256 = serializers.CharField(
        required=False, help_text="Of the previewed PDF. Sending any other PDF is refused."
    )
    should_copy_self = serializers.BooleanField(default=False)
    is_resend = serializers.BooleanField(
        default=False, help_text="Sends a proposal again whose delivery status is `pending`."
    )


class SendResultSerializer(ProposalSerializer):
    has_copy_failed = serializers.SerializerMethodField()

    class Meta(ProposalSerializer.Meta):
        fields = [*ProposalSerializer.Meta.fields, "has_copy_failed"]

    def get_has_copy_failed(self, proposal: Proposal) -> bool:
        return bool(self.context["has_copy_failed"])


class ProposalFilesSerializer(serializers.Serializer[Any]):
    """Relative URLs that need no Authorization header, and work until `expiresAt`."""

    proposal = ProposalSerializer()
    file_name = serializers.CharField()
    pdf_url = serializers.CharField()
    page_urls = serializers.ListField(child=serializers.CharField())
    expires_at = TimestampField()
