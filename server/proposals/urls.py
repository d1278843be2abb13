from django.urls import path

from proposals import views

urlpatterns = [
    path("jobs/<uuid:id>/preview", views.PreviewView.as_view()),
    path("jobs/<uuid:id>/send", views.SendView.as_view()),
    path("proposals/<uuid:id>", views.ProposalView.as_view()),
    path("proposals/<uuid:id>/files", views.ProposalFilesView.as_view()),
    path("proposals/<uuid:id>/pdf", views.ProposalPdfView.as_view(), name="proposal-pdf"),
    path(
        "proposals/<uuid:id>/pages/<int:number>",
        views.ProposalPageView.as_view(),
        name="proposal-page",
    ),
]
