"""Public HTML pages that lead from a link to the app. They run no query and reveal nothing."""

from django.conf import settings
from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.views.decorators.http import require_safe

from core.fields import normalize_code
from sharing.join_codes import is_well_formed

CONTENT_SECURITY_POLICY = (
    "default-src 'none'; style-src 'unsafe-inline'; img-src data:; frame-ancestors 'none'"
)


@require_safe
def render_join_page(request: HttpRequest, code: str) -> HttpResponse:
    code = normalize_code(code)
    if not is_well_formed(code):
        return render_page(request, "sharing/join_invalid.html", status=404)
    return render_page(request, "sharing/join.html", code=code)


@require_safe
def render_open_page(request: HttpRequest) -> HttpResponse:
    """The invitation mail links here, because mail clients strip `sparkfold://` links."""
    return render_page(request, "sharing/open.html")


def render_page(
    request: HttpRequest, template_name: str, *, status: int = 200, code: str = ""
) -> HttpResponse:
    context = {
        "code": code,
        "ios_store_url": settings.IOS_STORE_URL,
        "android_store_url": settings.ANDROID_STORE_URL,
    }
    response = render(request, template_name, context, status=status)
    response["Content-Security-Policy"] = CONTENT_SECURITY_POLICY
    response["X-Robots-Tag"] = "noindex"
    return response
