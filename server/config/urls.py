from django.urls import include, path, re_path, register_converter

from core import views
from core.converters import IdConverter

register_converter(IdConverter, "id")

urlpatterns = [
    path("health", views.HealthView.as_view()),
    path("", include("accounts.urls")),
    path("", include("files.urls")),
    path("", include("sharing.urls")),
    path("", include("rounds.urls")),
    # Django bypasses handler404 under DEBUG, so a catch-all route keeps the error shape.
    re_path(r"", views.handle_not_found),
]

handler400 = views.handle_bad_request
handler404 = views.handle_not_found
handler500 = views.handle_server_error
