from django.urls import path

from files import views

urlpatterns = [
    path("files", views.FileListView.as_view()),
    path("files/<id:file_id>", views.FileView.as_view()),
    path("files/<id:file_id>/entries/<id:entry_id>", views.EntryView.as_view()),
    path("files/<id:file_id>/entry-batches", views.EntryBatchView.as_view()),
    path("projects", views.ProjectListView.as_view()),
    path("projects/<id:project_id>", views.ProjectView.as_view()),
]
