from django.conf import settings
from django.db import models

from drafting.schema import MAX_LABEL_LENGTH
from sync.models import RecordType, SyncedRecord


class Template(SyncedRecord):
    record_type = RecordType.TEMPLATE

    # Null for the starter templates, which every account reads and none writes.
    user = models.ForeignKey(  # type: ignore[assignment]
        settings.AUTH_USER_MODEL,
        models.CASCADE,
        null=True,
        db_index=False,
    )
    name = models.CharField(max_length=MAX_LABEL_LENGTH)
    job_type = models.CharField(max_length=MAX_LABEL_LENGTH, blank=True, default="")
    # [{"area", "trade", "description"}]
    tasks = models.JSONField(default=list)

    class Meta(SyncedRecord.Meta):
        constraints = [
            models.CheckConstraint(condition=~models.Q(name=""), name="template_name_not_empty")
        ]

    @property
    def is_starter(self) -> bool:
        return self.user_id is None
