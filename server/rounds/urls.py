from django.urls import path

from rounds import views

urlpatterns = [
    path("files/<id:file_id>/rounds/<id:round_id>", views.RoundView.as_view()),
    path("files/<id:file_id>/rounds/<id:round_id>/end", views.RoundEndView.as_view()),
    path("files/<id:file_id>/rounds/<id:round_id>/votes", views.BallotView.as_view()),
]
