from typing import Any

from rest_framework import serializers

from config.serializers import RecordSerializer
from drafting.schema import MAX_DESCRIPTION_LENGTH, MAX_ITEM_COUNT, MAX_LABEL_LENGTH
from job_templates.models import Template


class TemplateTaskSerializer(serializers.Serializer[Any]):
    area = serializers.CharField(max_length=MAX_LABEL_LENGTH)
    trade = serializers.CharField(max_length=MAX_LABEL_LENGTH)
    description = serializers.CharField(max_length=MAX_DESCRIPTION_LENGTH)


class TemplateSerializer(RecordSerializer[Template]):
    tasks = serializers.ListField(
        child=TemplateTaskSerializer(), max_length=MAX_ITEM_COUNT, required=False
    )
    is_starter = serializers.BooleanField(read_only=True)

    class Meta:
        model = Template
        fields = ["id", "name", "job_type", "tasks", "updated_at", "is_starter"]
