from django.urls import path

from jobs.views import items, jobs, recordings, transcripts

urlpatterns = [
    path("jobs", jobs.JobListView.as_view()),
    path("jobs/<uuid:id>", jobs.JobView.as_view()),
    path("jobs/<uuid:id>/process", jobs.ProcessView.as_view()),
    path("jobs/<uuid:id>/manual-scope", jobs.ManualScopeView.as_view()),
    path("jobs/<uuid:id>/approve", jobs.ApproveView.as_view()),
    path("jobs/<uuid:id>/items", items.ItemListView.as_view()),
    path("jobs/<uuid:id>/item-order", items.ItemOrderView.as_view()),
    path("items/<uuid:id>", items.ItemView.as_view()),
    path("jobs/<uuid:id>/recording", recordings.RecordingView.as_view()),
    path("jobs/<uuid:id>/audio-url", recordings.AudioUrlView.as_view()),
    path("jobs/<uuid:id>/audio", recordings.AudioView.as_view(), name="audio"),
    path("jobs/<uuid:id>/transcript", transcripts.TranscriptView.as_view()),
    path("search", transcripts.SearchView.as_view()),
]
