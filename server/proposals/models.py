from django.db import models
from django.db.models import Q

from config.timestamps import get_current_time
from sync.models import RecordType, SyncedRecord

MAX_MESSAGE_LENGTH = 5_000


class DeliveryStatus(models.TextChoices):
    PENDING = "pending"
    SENT = "sent"
    FAILED = "failed"


# The customer has, or may have, a proposal in one of these statuses, so it never changes again.
ISSUED_STATUSES = (DeliveryStatus.PENDING, DeliveryStatus.SENT)


class Proposal(SyncedRecord):
    """A job's PDF and the email that carries it: a draft until it is issued, then a revision."""

    record_type = RecordType.PROPOSAL

    job = models.ForeignKey("jobs.Job", models.CASCADE, related_name="proposals")
    recipient_email = models.EmailField(null=True)
    message = models.CharField(max_length=MAX_MESSAGE_LENGTH, blank=True, default="")
    created_at = models.DateTimeField(default=get_current_time)

    # These describe the stored PDF, and are null until it is rendered.
    revision = models.PositiveIntegerField(null=True)
    issue_date = models.DateField(null=True)
    content_hash = models.CharField(max_length=64, null=True)
    pdf_key = models.CharField(max_length=200, null=True)
    pdf_sha256 = models.CharField(max_length=64, null=True)
    page_count = models.PositiveIntegerField(default=0)

    delivery_status = models.CharField(max_length=10, choices=DeliveryStatus, null=True)
    failure_reason = models.TextField(null=True)
    message_id = models.CharField(max_length=400, null=True)
    attempted_at = models.DateTimeField(null=True)
    sent_at = models.DateTimeField(null=True)

    class Meta(SyncedRecord.Meta):
        constraints = [
            models.CheckConstraint(
                condition=Q(delivery_status__in=DeliveryStatus.values), name="proposal_status_valid"
            ),
            models.CheckConstraint(
                condition=Q(delivery_status=None)
                | Q(pdf_key__isnull=False, revision__isnull=False),
                name="proposal_delivery_has_pdf",
            ),
            models.UniqueConstraint(
                fields=["job", "revision"],
                condition=Q(delivery_status__in=[status.value for status in ISSUED_STATUSES]),
                name="proposal_unique_revision",
            ),
        ]

    @property
    def is_issued(self) -> bool:
        return self.delivery_status in ISSUED_STATUSES
