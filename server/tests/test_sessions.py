from dataclasses import replace
from uuid import UUID

import jwt
import pytest

from tests.api import create_second_session, refresh_session, sign_out

IMAGE_PATH = f"/images/{UUID(int=1)}"


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("POST", "/auth/refresh"),
        ("POST", "/auth/signout"),
        ("DELETE", "/account"),
        ("GET", "/vault"),
        ("POST", "/vault"),
        ("PUT", "/vault"),
        ("POST", "/sync/push"),
        ("GET", "/sync/pull"),
        ("PUT", IMAGE_PATH),
        ("HEAD", IMAGE_PATH),
        ("GET", IMAGE_PATH),
        ("POST", "/ai/generate"),
    ],
)
def test_private_route_requires_a_token(client, method, path):
    assert client.request(method, path).status_code == 401


def test_malformed_token_is_rejected(client, account):
    assert refresh_session(client, replace(account, token="a.b.c")).status_code == 401


def test_token_signed_with_another_secret_is_rejected(client, account):
    claims = jwt.decode(account.token, options={"verify_signature": False})
    token = jwt.encode(claims, jwt.Key.load("x" * 32, "HS256"), "HS256")

    response = refresh_session(client, replace(account, token=token))

    assert response.status_code == 401


def test_session_expires_after_90_days(client, account, clock):
    clock.advance_time(days=90)

    assert refresh_session(client, account).status_code == 401


def test_refresh_extends_the_session(client, account, clock):
    clock.advance_time(days=89)

    token = refresh_session(client, account).json()["token"]
    clock.advance_time(days=89)

    assert refresh_session(client, replace(account, token=token)).status_code == 200


def test_refresh_keeps_the_previous_token_valid(client, account, clock):
    clock.advance_time(days=1)

    refresh_session(client, account)

    assert refresh_session(client, account).status_code == 200


def test_signout_revokes_the_token(client, account):
    sign_out(client, account)

    assert refresh_session(client, account).status_code == 401


def test_signout_keeps_the_other_sessions(client, account):
    second_session = create_second_session(client, account)

    sign_out(client, account)

    assert refresh_session(client, second_session).status_code == 200
