from typing import ClassVar
from uuid import uuid4

from django.conf import settings
from django.db import models

from config.timestamps import get_current_time


class RecordType(models.TextChoices):
    JOB = "job"
    ITEM = "item"
    RATE = "rate"
    TEMPLATE = "template"
    QUOTE = "quote"
    PROPOSAL = "proposal"
    TRANSCRIPT = "transcript"


class ChangeCounter(models.Model):
    """An account's latest change number. The lock on this row serializes the account's writes."""

    user = models.OneToOneField(settings.AUTH_USER_MODEL, models.CASCADE, primary_key=True)
    value = models.BigIntegerField(default=0)


class SyncedRecord(models.Model):
    """A record in the change feed. Write it with `sync.services.save_record`."""

    record_type: ClassVar[RecordType]

    id = models.UUIDField(primary_key=True, default=uuid4, editable=False)
    user = models.ForeignKey(settings.AUTH_USER_MODEL, models.CASCADE, db_index=False)
    change_number = models.BigIntegerField()
    # The time of the winning client edit. Changes that the server makes leave it as it is.
    updated_at = models.DateTimeField(default=get_current_time)

    class Meta:
        abstract = True
        indexes = [models.Index(fields=["user", "change_number"], name="%(class)s_changes")]


class Tombstone(models.Model):
    user = models.ForeignKey(settings.AUTH_USER_MODEL, models.CASCADE, db_index=False)
    record_type = models.CharField(max_length=20, choices=RecordType)
    record_id = models.UUIDField()
    job_id = models.UUIDField(null=True)
    change_number = models.BigIntegerField()

    class Meta:
        indexes = [models.Index(fields=["user", "change_number"], name="tombstone_changes")]
        constraints = [
            models.UniqueConstraint(
                fields=["user", "record_type", "record_id"], name="tombstone_unique_record"
            )
        ]


class WriteReceipt(models.Model):
    """Identifies an applied write whose future `updatedAt` was clamped.

    Without it, a repeat of that request would be clamped to a later time and applied again.
    """

    user = models.ForeignKey(settings.AUTH_USER_MODEL, models.CASCADE, db_index=False)
    record_key = models.CharField(max_length=60)
    client_updated_at = models.DateTimeField()

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["user", "record_key", "client_updated_at"], name="receipt_unique_write"
            )
        ]
