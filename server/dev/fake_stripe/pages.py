"""Stripe's hosted checkout and billing portal."""

from django.http import Http404, HttpRequest, HttpResponse, HttpResponseRedirect
from django.shortcuts import render
from django.views.decorators.csrf import csrf_exempt

from dev.fake_stripe.state import PRICE_CENTS, Subscription, state


@csrf_exempt
def show_checkout(request: HttpRequest, session_id: str) -> HttpResponse:
    session = state.checkout_sessions.get(session_id)
    if session is None or session.status != "open":
        raise Http404
    if request.method == "GET":
        return _render_page(request, "Test checkout", {"pay": "Pay", "back": "Go back"})
    if request.POST["choice"] == "pay":
        session.status = "complete"
        state.subscriptions[session.customer_id] = Subscription(session.price_id, "active")
    return HttpResponseRedirect(session.return_url)


@csrf_exempt
def show_portal(request: HttpRequest, customer_id: str) -> HttpResponse:
    if request.method == "GET":
        choices = {plan_id: f"Switch to {plan_id.title()}" for plan_id in PRICE_CENTS}
        return _render_page(request, "Test billing", {**choices, "cancel": "Cancel subscription"})
    choice = request.POST["choice"]
    status = "canceled" if choice == "cancel" else "active"
    state.subscriptions[customer_id] = Subscription(f"price_{choice}", status)
    return HttpResponseRedirect(request.GET["return"])


def _render_page(request: HttpRequest, title: str, choices: dict[str, str]) -> HttpResponse:
    return render(request, "dev/fake_stripe.html", {"title": title, "choices": choices})
