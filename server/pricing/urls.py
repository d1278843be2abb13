from django.urls import path

from pricing import views

urlpatterns = [
    path("rates", views.RateListView.as_view()),
    path("rates/<uuid:id>", views.RateView.as_view()),
    path("quotes/<uuid:id>", views.QuoteView.as_view()),
]
