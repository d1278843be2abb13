from django.urls import path

from billing import callbacks, views

urlpatterns = [
    path("plans", views.PlanListView.as_view()),
    path("billing/checkout", views.CheckoutView.as_view()),
    path("billing/portal", views.PortalView.as_view()),
    path("billing/return", callbacks.handle_return, name="billing-return"),
    path("billing/webhook", callbacks.handle_webhook),
]
