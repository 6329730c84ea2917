import socket

import pytest

from accounts.models import SignInCode
from tests.support.smtp_server import extract_code

EMAIL = "newcomer@example.com"


def get_content(message, subtype):
    return message.get_body([subtype]).get_content()


def test_code_arrives_over_smtp_as_text_and_html(anonymous, smtp_server):
    anonymous.post("/auth/code", email=EMAIL)

    [message] = smtp_server.messages
    code = extract_code(message["Subject"])
    assert message["To"] == EMAIL
    assert code in get_content(message, "plain")
    assert code in get_content(message, "html")
    assert anonymous.post("/auth/verify", email=EMAIL, code=code).status == 200


def test_refused_mail_is_reported_and_stores_no_code(anonymous, smtp_server):
    smtp_server.reply = "554 Refused"

    response = anonymous.post("/auth/code", email=EMAIL)

    assert (response.status, response.outcome) == (503, "mail_unavailable")
    assert not SignInCode.objects.exists()


def test_refused_mail_does_not_count_against_the_limit(anonymous, smtp_server, set_rate_limit):
    set_rate_limit("code_requests_per_email", "1/hour")
    smtp_server.reply = "554 Refused"
    anonymous.post("/auth/code", email=EMAIL)
    smtp_server.reply = "250 OK"

    assert anonymous.post("/auth/code", email=EMAIL).status == 204


@pytest.mark.usefixtures("smtp_server")
def test_unresponsive_smtp_server_times_out(anonymous, settings):
    with socket.create_server(("127.0.0.1", 0)) as listener:
        settings.EMAIL_PORT = listener.getsockname()[1]
        settings.EMAIL_TIMEOUT = 0.1

        assert anonymous.post("/auth/code", email=EMAIL).outcome == "mail_unavailable"


def test_invitation_keeps_markup_as_text(owner, smtp_server):
    title = '<img src=x> & "카페"'
    file = owner.create_file(title=title)

    owner.post(f"{file}/guests", email=EMAIL, role="viewer")

    [message] = smtp_server.messages
    # Python's parser keeps the white space of a header that is folded at its start.
    assert message["Subject"].lstrip() == f"Owner shared “{title}” with you"
    assert title in get_content(message, "plain")
    assert "&lt;img src=x&gt; &amp; &quot;카페&quot;" in get_content(message, "html")


def test_line_break_in_a_title_adds_no_header(owner, smtp_server):
    file = owner.create_file(title="Names\r\nBcc: other@example.com")

    owner.post(f"{file}/guests", email=EMAIL, role="viewer")

    [message] = smtp_server.messages
    assert message["Bcc"] is None


def test_guest_stays_if_the_invitation_is_refused(owner, smtp_server):
    smtp_server.reply = "554 Refused"
    file = owner.create_file()

    response = owner.post(f"{file}/guests", email=EMAIL, role="viewer")

    assert owner.get_snapshot(file)["members"][1] == response.body
