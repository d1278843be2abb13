from django.urls import path

from billing.views import callbacks, plans

urlpatterns = [
    path("plans", plans.PlanListView.as_view()),
    path("billing/checkout", plans.CheckoutView.as_view()),
    path("billing/portal", plans.PortalView.as_view()),
    path("billing/return", callbacks.handle_return, name="billing-return"),
    path("billing/webhook", callbacks.handle_webhook),
]
