from django.urls import path

from sync import views

urlpatterns = [path("changes", views.ChangesView.as_view())]
