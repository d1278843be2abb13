from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from accounts.models import BusinessProfile, User
from accounts.services.logos import get_logo_url
from billing.models import PlanId
from billing.services.usage import get_usage
from config.serializers import (
    CachedFieldsSerializer,
    OptionalEmailField,
    RecordSerializer,
    TimestampField,
    UploadField,
)

NAME_REQUIRED_MESSAGE = "Business name required"


class PasswordSerializer(serializers.Serializer[Any]):
    password = serializers.CharField(max_length=256, trim_whitespace=False)


class EmailSerializer(serializers.Serializer[Any]):
    email = serializers.EmailField(max_length=254)


class CredentialsSerializer(EmailSerializer, PasswordSerializer):
    pass


class PasswordResetSerializer(CredentialsSerializer):
    code = serializers.CharField(max_length=32)


class RefreshTokenSerializer(serializers.Serializer[Any]):
    refresh_token = serializers.CharField()


class AuthTokensSerializer(serializers.Serializer[Any]):
    access_token = serializers.CharField()
    refresh_token = serializers.CharField()


class UsageSerializer(CachedFieldsSerializer):
    job_count = serializers.IntegerField()
    monthly_job_limit = serializers.IntegerField(allow_null=True)
    resets_at = TimestampField()


class AccountSerializer(CachedFieldsSerializer):
    id = serializers.UUIDField()
    email = serializers.CharField()
    plan_id = serializers.ChoiceField(PlanId.choices)
    plan_name = serializers.CharField(source="plan.name")
    created_at = TimestampField()
    usage = serializers.SerializerMethodField()

    @extend_schema_field(UsageSerializer)
    def get_usage(self, user: User) -> dict[str, Any]:
        return UsageSerializer(get_usage(user)).data


class ProfileSerializer(RecordSerializer[BusinessProfile]):
    email = OptionalEmailField()
    logo_url = serializers.SerializerMethodField()

    class Meta:
        model = BusinessProfile
        fields = [
            "name",
            "phone",
            "email",
            "address",
            "license_no",
            "tax_rate_pct",
            "proposal_terms",
            "validity_days",
            "updated_at",
            "logo_url",
        ]
        extra_kwargs = {
            "name": {
                "error_messages": dict.fromkeys(
                    ("blank", "null", "required"), NAME_REQUIRED_MESSAGE
                )
            }
        }

    def get_logo_url(self, profile: BusinessProfile) -> str | None:
        return get_logo_url(profile)


class LogoUploadSerializer(serializers.Serializer[Any]):
    file = UploadField()
