from typing import Any

from rest_framework import serializers

from accounts.serializers import AccountSerializer, ProfileSerializer
from config.serializers import CachedFieldsSerializer
from job_templates.serializers import TemplateSerializer
from jobs.serializers import JobSerializer, ScopeItemSerializer, TranscriptSerializer
from pricing.serializers import QuoteSerializer, RateSerializer
from proposals.serializers import ProposalSerializer
from sync.models import RecordType, Tombstone


class ChangesQuerySerializer(serializers.Serializer[Any]):
    cursor = serializers.IntegerField(min_value=0, default=0)


class TombstoneSerializer(serializers.Serializer[Tombstone]):
    record_type = serializers.ChoiceField(RecordType.choices)
    id = serializers.UUIDField(source="record_id")
    job_id = serializers.UUIDField(allow_null=True)


class ChangesSerializer(CachedFieldsSerializer):
    cursor = serializers.IntegerField()
    has_more = serializers.BooleanField()
    account = AccountSerializer()
    profile = ProfileSerializer(allow_null=True)
    jobs = JobSerializer(many=True)
    items = ScopeItemSerializer(many=True)
    transcripts = TranscriptSerializer(many=True)
    rates = RateSerializer(many=True)
    templates = TemplateSerializer(many=True)
    quotes = QuoteSerializer(many=True)
    proposals = ProposalSerializer(many=True)
    tombstones = TombstoneSerializer(many=True)
