from django.urls import path

from dev.fake_stripe import api, pages
from dev.fake_stripe.api import create_view

urlpatterns = [
    path("v1/prices/<price_id>", create_view("GET", api.get_price)),
    path("v1/customers", create_view("POST", api.create_customer)),
    path("v1/customers/<customer_id>", create_view("DELETE", api.delete_customer)),
    path("v1/subscriptions", create_view("GET", api.list_subscriptions)),
    path("v1/checkout/sessions", create_view("POST", api.create_checkout_session)),
    path(
        "v1/checkout/sessions/<session_id>/expire", create_view("POST", api.expire_checkout_session)
    ),
    path("v1/billing_portal/sessions", create_view("POST", api.create_portal_session)),
    path("checkout/<session_id>", pages.show_checkout, name="fake-checkout"),
    path("portal/<customer_id>", pages.show_portal, name="fake-portal"),
]
