"""The billing routes that the app calls."""

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from billing.serializers import BillingPageSerializer, CheckoutSerializer, PlanListSerializer
from billing.services import subscriptions
from billing.views.callbacks import build_return_url
from config.views import get_user, validate_data


class PlanListView(APIView):
    @extend_schema("getPlans", responses=PlanListSerializer)
    def get(self, request: Request) -> Response:
        plans = subscriptions.list_plans()
        has_subscription = subscriptions.has_subscription(get_user(request))
        return Response(
            PlanListSerializer({"plans": plans, "has_subscription": has_subscription}).data
        )


class CheckoutView(APIView):
    throttle_scope = "billing"

    @extend_schema("createCheckout", request=CheckoutSerializer, responses=BillingPageSerializer)
    def post(self, request: Request) -> Response:
        user = get_user(request)
        plan_id = validate_data(CheckoutSerializer, request.data)["plan_id"]
        url = subscriptions.create_checkout_url(user, plan_id, build_return_url(request, user))
        return Response({"url": url})


class PortalView(APIView):
    throttle_scope = "billing"

    @extend_schema("createBillingPortal", request=None, responses=BillingPageSerializer)
    def post(self, request: Request) -> Response:
        user = get_user(request)
        url = subscriptions.create_portal_url(user, build_return_url(request, user))
        return Response({"url": url})
