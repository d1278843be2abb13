from typing import Any

from rest_framework import serializers

from billing.models import Plan, PlanId
from billing.services.subscriptions import is_purchasable


class PlanSerializer(serializers.ModelSerializer[Plan]):
    is_purchasable = serializers.SerializerMethodField()

    class Meta:
        model = Plan
        fields = ["id", "name", "monthly_job_limit", "monthly_price_cents", "is_purchasable"]

    def get_is_purchasable(self, plan: Plan) -> bool:
        return is_purchasable(plan)


class PlanListSerializer(serializers.Serializer[Any]):
    plans = PlanSerializer(many=True)
    has_subscription = serializers.BooleanField()


class CheckoutSerializer(serializers.Serializer[Any]):
    plan_id = serializers.ChoiceField(PlanId.choices)


class BillingPageSerializer(serializers.Serializer[Any]):
    url = serializers.URLField()
