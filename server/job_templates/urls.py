from django.urls import path

from job_templates import views

urlpatterns = [
    path("templates", views.TemplateListView.as_view()),
    path("templates/<uuid:id>", views.TemplateView.as_view()),
]
