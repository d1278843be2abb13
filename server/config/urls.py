from django.urls import include, path

urlpatterns = [
    path("", include("accounts.urls")),
    path("", include("billing.urls")),
    path("", include("job_templates.urls")),
    path("", include("jobs.urls")),
    path("", include("pricing.urls")),
    path("", include("proposals.urls")),
    path("", include("sync.urls")),
]

handler400 = "config.errors.handle_bad_request"
handler404 = "config.errors.handle_not_found"
handler500 = "config.errors.handle_server_error"
