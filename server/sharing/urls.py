from django.urls import path

from sharing import pages, views

urlpatterns = [
    path("files/<id:file_id>/guests", views.GuestListView.as_view()),
    path("files/<id:file_id>/guests/<id:user_id>", views.GuestView.as_view()),
    path("files/<id:file_id>/join-code", views.JoinCodeView.as_view()),
    path("join", views.JoinView.as_view()),
    path("j/<str:code>", pages.render_join_page),
    path("open", pages.render_open_page),
]
