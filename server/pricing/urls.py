from django.urls import path

from pricing import views
from pricing.rate_files.views import RateExportView, RateImportPreviewView, RateImportView

urlpatterns = [
    path("rates", views.RateListView.as_view()),
    path("rates/import-preview", RateImportPreviewView.as_view()),
    path("rates/import", RateImportView.as_view()),
    path("rates/export", RateExportView.as_view()),
    path("rates/<uuid:id>", views.RateView.as_view()),
    path("quotes/<uuid:id>", views.QuoteView.as_view()),
]
