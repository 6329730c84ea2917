import pytest
from redis import RedisError

from core.rates import parse_rates
from tests.support.client import create_client


def request_code_from(client, email, forwarded_for):
    headers = {"X-Forwarded-For": forwarded_for}
    return client.request("POST", "/auth/code", {"email": email}, headers=headers)


@pytest.fixture
def _trust_one_proxy(settings):
    settings.REST_FRAMEWORK = {**settings.REST_FRAMEWORK, "NUM_PROXIES": 1}


@pytest.mark.parametrize(
    ("rates", "window_seconds"), [("1/hour,9/day", 3600), ("9/hour,1/day", 86400)]
)
def test_code_requests_are_limited_per_address(anonymous, set_rate_limit, rates, window_seconds):
    set_rate_limit("code_requests_per_email", rates)
    anonymous.post("/auth/code", email="owner@example.com")

    response = anonymous.post("/auth/code", email="owner@example.com")

    assert (response.status, response.outcome) == (429, "rate_limited")
    assert 0 < int(response.headers["Retry-After"]) <= window_seconds


def test_forged_forwarded_header_does_not_evade_the_ip_limit(anonymous, set_rate_limit):
    set_rate_limit("code_requests_per_ip", "1/hour")
    request_code_from(anonymous, "first@example.com", "192.0.2.1")

    assert request_code_from(anonymous, "second@example.com", "192.0.2.2").status == 429


@pytest.mark.usefixtures("_trust_one_proxy")
@pytest.mark.parametrize(
    ("first_header", "second_header", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.2", 204),
        ("192.0.2.1", "198.51.100.7, 192.0.2.1", 429),
        ("2001:db8::1", "2001:db8::2", 429),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 204),
    ],
)
def test_trusted_proxy_identifies_the_client(
    anonymous, set_rate_limit, first_header, second_header, expected_status
):
    set_rate_limit("code_requests_per_ip", "1/hour")
    request_code_from(anonymous, "first@example.com", first_header)

    response = request_code_from(anonymous, "second@example.com", second_header)

    assert response.status == expected_status


def test_forty_users_sign_in_from_one_ip_address(sign_in):
    clients = [sign_in(f"student{index}@example.com") for index in range(40)]

    assert len({client.token for client in clients}) == 40


@pytest.mark.parametrize("limit_name", ["wrong_codes_per_email", "wrong_codes_per_ip"])
def test_wrong_codes_are_limited(anonymous, request_code, set_rate_limit, limit_name):
    set_rate_limit(limit_name, "1/hour")
    anonymous.post("/auth/verify", email="owner@example.com", code="wrong")
    code = request_code("owner@example.com")

    assert anonymous.post("/auth/verify", email="owner@example.com", code=code).status == 429


def test_correct_code_does_not_count_as_wrong(sign_in, set_rate_limit):
    set_rate_limit("wrong_codes_per_email", "1/hour")
    sign_in("owner@example.com")

    assert sign_in("owner@example.com").get("/account").status == 200


@pytest.mark.parametrize("limit_name", ["wrong_join_codes_per_user", "wrong_join_codes_per_ip"])
def test_wrong_join_codes_are_limited(outsider, set_rate_limit, limit_name):
    set_rate_limit(limit_name, "1/hour")
    outsider.post("/join", code="AAAAAA")

    assert outsider.post("/join", code="AAAAAA").status == 429


def test_invitation_over_the_limit_adds_no_guest(owner, set_rate_limit):
    set_rate_limit("invitations_per_user", "1/hour")
    file = owner.create_file()
    owner.invite(file, create_client("viewer"), "viewer")

    response = owner.post(f"{file}/guests", email="second@example.com", role="viewer")

    assert response.status == 429
    assert len(owner.get_snapshot(file)["members"]) == 2


def test_sign_in_is_refused_while_attempts_cannot_be_counted(anonymous, monkeypatch):
    def raise_redis_error(*args, **kwargs):
        raise RedisError

    monkeypatch.setattr("core.rate_limits.cache.add", raise_redis_error)

    response = anonymous.post("/auth/verify", email="owner@example.com", code="123456")

    assert (response.status, response.outcome) == (503, "service_unavailable")


def test_malformed_rate_setting_is_named():
    with pytest.raises(ValueError, match="'10/week'"):
        parse_rates("5/hour,10/week")
